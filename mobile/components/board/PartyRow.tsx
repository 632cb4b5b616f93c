import type { BoardParty } from "@store-stamp/contract/waitlist/line";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import { useIsRoomy, useIsWide } from "@/hooks/ui/useIsWide";

import ActionButton from "./ActionButton";
import PartyBadges from "./PartyBadges";
import PartyProgress from "./PartyProgress";
import { forParty, spellParty } from "./partyText";

interface PartyRowProps {
  party: BoardParty;
  selected: boolean;
  /** The rows make one card, whose corners are theirs. */
  isFirst: boolean;
  isLast: boolean;
  onSelect: () => void;
  onMore: () => void;
}

/** A narrow row shows only the next step. The party's sheet has every action. */
export default function PartyRow(props: PartyRowProps) {
  const { party, selected, isFirst, isLast, onSelect, onMore } = props;
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isRoomy = useIsRoomy();
  const isCalled = party.state === "called";
  // A seated party leaves the list, and a phone has no panel that would keep its picks in view.
  const opensPicks = !isWide && isCalled && (party.pickCount > 0 || party.note !== "");
  const fill = selected ? "bg-brand-soft" : isCalled ? "bg-warn-soft" : "bg-surface";
  const ends = `${isFirst ? "rounded-t-2xl" : ""} ${isLast ? "rounded-b-2xl" : ""}`;

  return (
    <View
      className={`-mb-px flex-row items-center gap-2 overflow-hidden border border-line pr-3 ${ends} ${fill}`}
    >
      {selected && <View className="absolute inset-y-0 left-0 w-1.5 bg-brand-bright" />}
      <Touchable
        aria-current={selected}
        meaning={party.id}
        onPress={isWide ? onSelect : onMore}
        className={`flex-1 flex-row items-center gap-3 pl-3 ${isWide ? "py-[3px]" : "py-2"}`}
      >
        <Text
          variant="title"
          color={party.endedAt ? "faint" : isCalled ? "warn" : "brand"}
          className={`text-center ${isWide ? "min-w-14" : "min-w-9"}`}
        >
          {party.queueNo}
        </Text>
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text variant="strong">{spellParty(party)}</Text>
            <PartyBadges party={party} />
          </View>
          <View className={isRoomy ? "flex-row flex-wrap gap-x-2" : ""}>
            <PartyProgress party={party} />
            {party.note !== "" && (
              <Text
                variant="label"
                color="danger"
                numberOfLines={isWide ? 1 : 2}
                className={isRoomy ? "shrink grow basis-32" : ""}
              >
                {party.note.replace(/\s*\n\s*/g, " / ")}
              </Text>
            )}
          </View>
        </View>
      </Touchable>
      {party.endedAt ? (
        <ActionButton party={party} action="restore" variant="secondary" />
      ) : (
        <>
          {(isRoomy || !isCalled) && (
            <ActionButton
              party={party}
              action="call"
              variant={isCalled ? "secondary" : "primary"}
              onDone={onSelect}
            />
          )}
          {(isRoomy || isCalled) && (
            <ActionButton
              party={party}
              action="seat"
              variant={isCalled ? "dark" : "secondary"}
              onDone={opensPicks ? onMore : onSelect}
            />
          )}
        </>
      )}
      {isWide && (
        <IconButton
          icon="ellipsis-horizontal"
          variant="ghost"
          label={forParty(party, t("board.actions.more"))}
          onPress={onMore}
        />
      )}
    </View>
  );
}
