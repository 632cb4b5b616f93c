import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LockedScreen from "@/components/locked/LockedScreen";
import DigitPad from "@/components/pad/DigitPad";
import PhoneDigits from "@/components/pad/PhoneDigits";
import PrivacyText from "@/components/pad/PrivacyText";
import Card from "@/components/ui/Card";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

import DoorLine from "./DoorLine";
import DoorSubmit from "./DoorSubmit";
import NoPhoneButton from "./NoPhoneButton";
import PartySizeTiles from "./PartySizeTiles";

interface DoorOnTabletProps {
  visit: Visit;
  sideBySide: boolean;
}

export default function DoorOnTablet({ visit, sideBySide }: DoorOnTabletProps) {
  const { t } = useTranslation();
  const { entry, partySize, setPartySize } = visit;
  const submitting = (
    <>
      <DoorSubmit visit={visit} />
      <NoPhoneButton visit={visit} />
    </>
  );
  return (
    <LockedScreen
      refusal={visit.step === "noPhone" ? undefined : visit.failure}
      footer={!sideBySide && submitting}
    >
      <View className={`grow gap-3 ${sideBySide ? "flex-row" : ""}`}>
        <View className={`gap-3 ${sideBySide ? "flex-1" : ""}`}>
          <DoorLine visit={visit} />
          <Card title={t("board.door.prompt")} className={sideBySide ? "grow" : ""}>
            <PartySizeTiles oneRow={!sideBySide} value={partySize} onChange={setPartySize} />
            <PrivacyText />
          </Card>
        </View>
        <Card className={sideBySide ? "flex-1" : "grow"}>
          <PhoneDigits entry={entry} size="large" />
          <DigitPad
            entry={entry}
            large={sideBySide}
            disabled={!visit.isOpen}
            onSubmit={visit.submit}
          />
          {sideBySide && submitting}
        </Card>
      </View>
    </LockedScreen>
  );
}
