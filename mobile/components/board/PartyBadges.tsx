import { minuteMs } from "@store-stamp/contract/time/seoul";
import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { noShowFrom } from "@store-stamp/contract/waitlist/wait";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import { stateTones } from "@/components/waitlist/waitText";

import { whyCallIsUnheard } from "./boardViews";
import { useServerNow } from "./hostContext";
import { spellClock, spellTable } from "./partyText";

function CalledBadge({ calledAt }: { calledAt: string }) {
  const { t } = useTranslation();
  const now = useServerNow();
  const sinceMs = now - Date.parse(calledAt);
  return now < noShowFrom(calledAt) ? (
    <Badge tone="warn" label={t("board.calledAgo", { time: spellClock(sinceMs) })} />
  ) : (
    <Badge tone="danger" label={t("board.overdue", { count: Math.floor(sinceMs / minuteMs) })} />
  );
}

interface PartyBadgesProps {
  party: BoardParty;
}

export default function PartyBadges({ party }: PartyBadgesProps) {
  const { t } = useTranslation();
  const { state, calledAt, cancelledBy } = party;
  const isCalled = state === "called";
  const unheard = whyCallIsUnheard(party);
  const ending = state === "seated" || state === "noshow" ? state : cancelledBy;
  return (
    <>
      {ending && <Badge tone={stateTones[state]} label={t(`board.endings.${ending}`)} />}
      {party.table && <Badge tone="neutral" label={spellTable(party.table)} />}
      {isCalled && calledAt && <CalledBadge calledAt={calledAt} />}
      {isCalled && party.onMyWay && <Badge label={t("board.onMyWay")} />}
      {unheard && <Badge tone="danger" label={t(`board.unheard.${unheard}`)} />}
      {party.donePicking && <Badge label={t("board.donePicking")} />}
      {party.picksChanged && <Badge tone="warn" label={t("board.picksChanged")} />}
    </>
  );
}
