import { minuteMs } from "@store-stamp/contract/time/seoul";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";

import ActionButton from "./ActionButton";
import { useServerNow } from "./hostContext";
import { forParty, spellTable } from "./partyText";

/** When staff last moved the party out of sight, by postponing it or taking it off the list. */
function movedAt({ postponed, endedAt, state, cancelledBy }: BoardParty): number {
  const isByStaff = state !== "cancelled" || cancelledBy === "staff";
  return Date.parse(postponed?.at ?? (isByStaff ? endedAt : null) ?? "") || 0;
}

function Bar({ text, children }: { text: string; children: ReactNode }) {
  return (
    <View className="mb-2 flex-row items-center gap-1 rounded-2xl bg-ink py-1 pl-4 pr-1 md:mt-2">
      <Text variant="label" color="surface" role="status" className="flex-1">
        {text}
      </Text>
      {children}
    </View>
  );
}

interface JustDoneProps {
  board: Board;
  onTable: (party: BoardParty) => void;
}

/** For a minute: the latest such move, with its undo, and a seated party's table. */
export default function JustDone({ board, onTable }: JustDoneProps) {
  const { t } = useTranslation();
  const now = useServerNow();
  const [party] = [...board.active, ...board.ended]
    .filter((each) => now < movedAt(each) + minuteMs)
    .sort((one, other) => movedAt(other) - movedAt(one));
  if (!party) return null;

  const { postponed, queueNo, state, table } = party;
  const undo = { party, variant: "dark", size: "small", label: t("board.undo") } as const;
  if (postponed) {
    return (
      <Bar text={t("board.postponed", { from: postponed.queueNo, to: queueNo })}>
        <ActionButton {...undo} action="undoPostpone" />
      </Bar>
    );
  }
  const ending = state === "seated" || state === "noshow" ? state : "staff";
  return (
    <Bar text={forParty(party, t(`board.endings.${ending}`))}>
      <ActionButton {...undo} action="restore" />
      {state === "seated" && (
        <Button
          variant="soft"
          size="small"
          label={table ? spellTable(table) : t("board.table.set")}
          onPress={() => onTable(party)}
        />
      )}
    </Bar>
  );
}
