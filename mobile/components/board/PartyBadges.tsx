import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import { stateTones } from "@/components/waitlist/stateTones";

import { whyCallIsUnheard } from "./boardViews";
import { spellTable } from "./partyText";

interface PartyBadgesProps {
  party: BoardParty;
}

export default function PartyBadges({ party }: PartyBadgesProps) {
  const { t } = useTranslation();
  const { state, cancelledBy } = party;
  const isCalled = state === "called";
  const unheard = whyCallIsUnheard(party);
  const ending = state === "seated" || state === "noshow" ? state : cancelledBy;
  return (
    <>
      {ending && <Badge tone={stateTones[state]} label={t(`board.endings.${ending}`)} />}
      {party.table && <Badge tone="neutral" label={spellTable(party.table)} />}
      {isCalled && party.onMyWay && <Badge label={t("board.onMyWay")} />}
      {unheard && <Badge tone="danger" label={t(`board.unheard.${unheard}`)} />}
      {party.picksChanged && <Badge tone="warn" label={t("board.picksChanged")} />}
    </>
  );
}
