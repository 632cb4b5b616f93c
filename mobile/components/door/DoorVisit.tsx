import { privacyVersion } from "@store-stamp/contract/privacy";
import { getLine, joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LockedScreen from "@/components/locked/LockedScreen";
import DigitPad from "@/components/pad/DigitPad";
import PhoneDigits from "@/components/pad/PhoneDigits";
import PrivacyText from "@/components/pad/PrivacyText";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import QueryState from "@/components/ui/QueryState";
import LineSummaryCard from "@/components/waitlist/LineSummaryCard";
import PartySizeSelector, { usualPartySize } from "@/components/waitlist/PartySizeSelector";
import { spellJoining } from "@/components/waitlist/waitText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { usePhoneEntry } from "@/hooks/pad/useDigitEntry";
import { useWalkAway } from "@/hooks/waitlist/useWalkAway";
import { useOwnStoreId } from "@/store/session";

import DoorTicket from "./DoorTicket";
import PartySizeTiles from "./PartySizeTiles";

interface DoorVisitProps {
  onOver: () => void;
}

/** One party at the door tablet, from its first touch to its number. */
export default function DoorVisit({ onOver }: DoorVisitProps) {
  const { t } = useTranslation();
  const layout = useCounterLayout();
  const [isTablet, sideBySide] = [layout !== "phone", layout === "sideways"];
  const online = useOnline();
  const storeId = useOwnStoreId();
  const line = useApiQuery(getLine, { params: { storeId } }, { poll: true });
  const { entry, phone } = usePhoneEntry();
  const [partySize, setPartySize] = useState(usualPartySize);
  const join = useApiMutation(joinWaitlist, { label: spellJoining });

  const isSameNumber = join.variables?.body.phone === phone;
  const failure = isSameNumber ? join.error : null;

  useWalkAway({
    entry,
    isRefused: failure !== null && failure.code !== "unsettled",
    choices: `${partySize} ${join.status}`,
    onGone() {
      const isTouched = entry.digits() !== "" || partySize !== usualPartySize || join.isError;
      if (isTouched && !join.isPending && !join.isSuccess) onOver();
    },
  });

  if (join.data) return <DoorTicket wait={join.data} onOver={onOver} />;

  const isOpen = online && line.data?.state === "open";
  const submit = () => {
    if (!phone || !isOpen || join.isPending) return;
    // Another number may be the next guest's, who must not be handed an unanswered join's ticket.
    const isAnother = !join.isIdle && !isSameNumber;
    join.mutate({ body: { storeId, partySize, phone, privacyVersion } }, { isAnother });
  };

  const submitting = (
    <>
      <Banner tone="danger" message={failure?.message} />
      <Button
        label={t("board.door.submit")}
        disabled={!phone || !isOpen}
        loading={join.isPending}
        onPress={submit}
      />
    </>
  );

  return (
    <LockedScreen footer={!sideBySide && submitting}>
      <View className={`grow gap-3 ${sideBySide ? "flex-row" : ""}`}>
        <View className={`gap-3 ${sideBySide ? "flex-1" : ""}`}>
          <OfflineBanner />
          <QueryState compact query={line}>
            {(loaded) => <LineSummaryCard line={loaded} />}
          </QueryState>
          <Card title={t("board.door.prompt")} className={sideBySide ? "grow" : ""}>
            {isTablet ? (
              <PartySizeTiles oneRow={!sideBySide} value={partySize} onChange={setPartySize} />
            ) : (
              <PartySizeSelector value={partySize} onChange={setPartySize} />
            )}
            <PrivacyText />
          </Card>
        </View>
        <Card className={sideBySide ? "flex-1" : "grow"}>
          <PhoneDigits entry={entry} size={isTablet ? "large" : "regular"} />
          <DigitPad entry={entry} large={sideBySide} disabled={!isOpen} onSubmit={submit} />
          {sideBySide && submitting}
        </Card>
      </View>
    </LockedScreen>
  );
}
