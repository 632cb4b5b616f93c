import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import QrCode from "@/components/ui/QrCode";
import Text from "@/components/ui/Text";

import { spellAhead, spellEstimate } from "./waitText";

export type JoinedWait = Wait & { link: string | null };

interface JoinedTicketProps {
  wait: JoinedWait;
  /** For a tablet that faces the guest. */
  large?: boolean;
}

/** What a party added at the store is shown: its number, and its link to scan. */
export default function JoinedTicket({ wait, large }: JoinedTicketProps) {
  const { t } = useTranslation();
  const { queueNo, partySize, partiesAhead, estimatedMinutes, link } = wait;
  const place = [spellAhead(wait), ...(partiesAhead > 0 ? [spellEstimate(estimatedMinutes)] : [])];
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-16 gap-y-2">
      <View role="status" className="max-w-full items-center">
        <Text
          variant="plain"
          color="brand"
          className={`font-bold leading-tight ${large ? "text-8xl" : "text-6xl"}`}
        >
          {t("wait.number", { number: queueNo })}
        </Text>
        <Text variant={large ? "section" : "strong"} className="text-center">
          {[t("wait.people", { count: partySize }), ...place].join(" · ")}
        </Text>
      </View>
      {link && (
        <View className="w-72 max-w-full">
          <QrCode value={link} label={t("board.add.qr")} size={large ? 260 : 200} />
          <Text
            variant={wait.noPhone ? "strong" : "body"}
            color={wait.noPhone ? "ink" : "muted"}
            className="text-center"
          >
            {t(wait.noPhone ? "board.add.scanTicket" : "board.add.scan")}
          </Text>
        </View>
      )}
    </View>
  );
}
