import { minuteMs } from "@store-stamp/contract/time/seoul";
import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { noShowFrom } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import Text from "@/components/ui/Text";

import { useHost, useServerNow } from "./hostContext";
import { spellClock, spellPicks, spellStay } from "./partyText";

function CalledAgo({ calledAt }: { calledAt: string }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const sinceMs = now - Date.parse(calledAt);
  const isOverdue = now >= noShowFrom(calledAt);
  return (
    <Text variant="label" color={isOverdue ? "danger" : "warn"}>
      {isOverdue
        ? t("board.overdue", { count: Math.floor(sinceMs / minuteMs) })
        : t("board.calledAgo", { time: spellClock(sinceMs) })}
    </Text>
  );
}

interface PartyProgressProps {
  party: BoardParty;
}

/** How long the party has waited or been called, and how far it is with its picks. */
export default function PartyProgress({ party }: PartyProgressProps) {
  const { t } = useTranslation();
  const { now } = useHost();
  const { state, calledAt, donePicking, pickCount } = party;
  return (
    <Text variant="caption" className="shrink-0">
      {state === "called" && calledAt ? <CalledAgo calledAt={calledAt} /> : spellStay(party, now)}
      {" · "}
      {donePicking ? (
        <Text variant="label" color="brand">
          {t("board.donePicking", { count: pickCount })}
        </Text>
      ) : (
        spellPicks(party)
      )}
    </Text>
  );
}
