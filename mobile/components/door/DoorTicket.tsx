import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import LockedScreen from "@/components/locked/LockedScreen";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import JoinedTicket, { type JoinedWait } from "@/components/waitlist/JoinedTicket";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useNow } from "@/hooks/ui/useNow";

/** The QR code can cancel the wait, so it is not left up for the next party. */
const shownForSeconds = 30;
/** For a guest with no number, who gets no message with the link. */
const onlyTicketSeconds = 60;

interface DoorTicketProps {
  wait: JoinedWait;
  onOver: () => void;
}

export default function DoorTicket({ wait, onOver }: DoorTicketProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const now = useNow();
  const [shownAt] = useState(now);
  const secondsLeft =
    (wait.noPhone ? onlyTicketSeconds : shownForSeconds) - Math.round((now - shownAt) / 1_000);
  useEffect(() => {
    if (secondsLeft <= 0) onOver();
  }, [secondsLeft, onOver]);

  return (
    <LockedScreen
      footer={
        <Button
          label={t("board.door.finish", { count: secondsLeft })}
          aria-label={t("common.confirm")}
          onPress={onOver}
        />
      }
    >
      <Card className="grow justify-center">
        <Text variant="title" role="heading" aria-level={2} className="pb-4 text-center">
          {t("board.add.done")}
        </Text>
        <JoinedTicket wait={wait} large={isWide} />
      </Card>
    </LockedScreen>
  );
}
