import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { maxTableLength } from "@store-stamp/contract/waitlist/wait";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Pill from "@/components/ui/Pill";
import TextField from "@/components/ui/TextField";

import { useHost } from "./hostContext";
import { forParty } from "./partyText";

const numbered = Array.from({ length: 20 }, (_, index) => String(index + 1));

interface TableSheetProps {
  board: Board;
  party: BoardParty;
  onClose: () => void;
}

/** Names a party's table, and seats it there if it is still in line. Names typed today are offered. */
export default function TableSheet({ board, party: latest, onClose }: TableSheetProps) {
  const { t } = useTranslation();
  const { actions } = useHost();
  // What the host decided on, whatever a colleague does to the party while this is open.
  const [party] = useState(latest);
  const [tables] = useState(() => [
    ...new Set([...numbered, ...board.ended.flatMap(({ table }) => table ?? []).sort()]),
  ]);
  const [typed, setTyped] = useState(party.table ?? "");
  const title = forParty(party, t(party.endedAt ? "board.table.set" : "board.table.seatAt"));

  function choose(table: string) {
    actions.giveTable(party, table, title);
    onClose();
  }
  return (
    <ConfirmSheet
      open
      title={title}
      confirmLabel={t(party.endedAt ? "common.save" : "board.actions.seat")}
      onConfirm={() => choose(typed)}
      onClose={onClose}
    >
      <View
        role="radiogroup"
        aria-label={t("board.table.label")}
        className="flex-row flex-wrap gap-2"
      >
        {tables.map((table) => (
          <Pill
            key={table}
            role="radio"
            label={table}
            selected={table === party.table}
            onPress={() => choose(table)}
            className="min-w-14 px-3"
          />
        ))}
      </View>
      <TextField
        label={t("board.table.other")}
        maxLength={maxTableLength}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => choose(typed)}
      />
    </ConfirmSheet>
  );
}
