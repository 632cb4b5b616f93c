import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LockedScreen from "@/components/locked/LockedScreen";
import DigitPad from "@/components/pad/DigitPad";
import PhoneDigits from "@/components/pad/PhoneDigits";
import PrivacyText from "@/components/pad/PrivacyText";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

import DoorLine from "./DoorLine";
import DoorSubmit from "./DoorSubmit";
import NoPhoneButton from "./NoPhoneButton";
import PartySizeTiles from "./PartySizeTiles";

/** The size, and then the number, so that neither needs scrolling. */
export default function DoorOnPhone({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  const { entry, partySize, setPartySize, setStep, isOpen } = visit;

  if (visit.step === "number") {
    return (
      <LockedScreen key="number" refusal={visit.failure} footer={<DoorSubmit visit={visit} />}>
        <Card className="grow">
          <View className="flex-row items-center gap-3">
            <IconButton
              icon="arrow-back"
              label={t("common.back")}
              onPress={() => setStep("size")}
            />
            <View className="flex-1">
              <PhoneDigits
                entry={entry}
                size="small"
                label={t("board.door.numberOf", { count: partySize })}
              />
            </View>
          </View>
          <DigitPad entry={entry} disabled={!isOpen} onSubmit={visit.submit} />
        </Card>
        <PrivacyText dense />
      </LockedScreen>
    );
  }
  const footer = (
    <>
      <Button
        label={t("wait.join.submit", { count: partySize })}
        disabled={!isOpen}
        onPress={() => setStep("number")}
      />
      <NoPhoneButton visit={visit} />
    </>
  );
  return (
    <LockedScreen footer={footer}>
      <DoorLine visit={visit} />
      <Card className="grow">
        <PartySizeTiles oneRow={false} value={partySize} onChange={setPartySize} />
      </Card>
    </LockedScreen>
  );
}
