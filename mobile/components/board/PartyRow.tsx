import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useIsRoomy, useIsWide } from "@/hooks/ui/useIsWide";

import ActionButton from "./ActionButton";
import { useHost } from "./hostContext";
import PartyBadges from "./PartyBadges";
import { forParty, spellParty, spellStay } from "./partyText";

interface PartyRowProps {
  party: BoardParty;
  selected: boolean;
  onSelect: () => void;
  onMore: () => void;
}

/** A narrow row shows only the next step. The party's sheet has every action. */
export default function PartyRow({ party, selected, onSelect, onMore }: PartyRowProps) {
  const { t } = useTranslation();
  const { now } = useHost();
  const isWide = useIsWide();
  const fitsTwo = useIsRoomy();
  const [next, other] =
    party.state === "called" ? (["seat", "call"] as const) : (["call", "seat"] as const);
  // A seated party leaves the list, and a phone has no panel that would keep its picks in view.
  const opensPicks = !isWide && next === "seat" && party.pickCount > 0;
  // The thicker border takes its point from the padding, so that selecting moves nothing.
  const look = selected
    ? "border-2 border-brand-bright bg-brand-soft pr-[11px]"
    : "border border-line bg-surface p-px pr-3";

  return (
    <View className={`flex-row items-center gap-2 rounded-3xl ${look}`}>
      <Touchable
        aria-current={selected}
        onPress={isWide ? onSelect : onMore}
        className="flex-1 flex-row items-center gap-3 py-3.5 pl-3"
      >
        <Text
          variant={isWide ? "figure" : "title"}
          color={party.endedAt ? "faint" : "brand"}
          className={`text-center ${isWide ? "min-w-12" : "min-w-9"}`}
        >
          {party.queueNo}
        </Text>
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text variant="strong">{spellParty(party)}</Text>
            <PartyBadges party={party} />
          </View>
          <Text variant="caption">{spellStay(party, now)}</Text>
        </View>
      </Touchable>
      {party.endedAt ? (
        <ActionButton party={party} action="restore" variant="secondary" />
      ) : (
        <>
          {fitsTwo && (
            <ActionButton party={party} action={other} variant="secondary" onDone={onSelect} />
          )}
          <ActionButton party={party} action={next} onDone={opensPicks ? onMore : onSelect} />
          {isWide && (
            <IconButton
              icon="ellipsis-horizontal"
              label={forParty(party, t("board.actions.more"))}
              onPress={onMore}
            />
          )}
        </>
      )}
    </View>
  );
}
