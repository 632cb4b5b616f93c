import { FlashList } from "@shopify/flash-list";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import PartyPicks from "@/components/cart/PartyPicks";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import { useIsWide } from "@/hooks/ui/useIsWide";

import BoardOverview from "./BoardOverview";
import { type BoardView, boardViews, findParty, partiesIn } from "./boardViews";
import EmptyBoard from "./EmptyBoard";
import PartyRow from "./PartyRow";
import PartySheet from "./PartySheet";

interface LineBoardProps {
  board: Board;
  /** At the right of the filters, on a screen with room for them. */
  controls?: ReactNode;
}

export default function LineBoard({ board, controls }: LineBoardProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [view, setView] = useState<BoardView>("all");
  const panel = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheetOpen, setSheetOpen] = useState(false);

  function select(id: string) {
    setSelectedId(id);
    panel.current?.scrollTo({ y: 0, animated: false });
  }

  const chosen = findParty(board, selectedId);
  const selected = isWide ? (chosen ?? board.active[0]) : undefined;
  const { state } = board;
  const isExplainedByEmptyBoard =
    board.active.length === 0 && (state === "off" || state === "closed");
  const picksOf = ({ id, queueNo }: BoardParty) => (
    <Card title={t("board.picksOf", { number: queueNo })}>
      <PartyPicks key={id} waitId={id} />
    </Card>
  );

  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-1 gap-3">
        <View className="flex-row items-end justify-between gap-2">
          <View className="max-w-md flex-1">
            <PillSelector
              label={t("board.filter")}
              layout="fill"
              options={boardViews.map((value) => ({
                value,
                label: t(`board.views.${value}`, { count: board.active.length }),
              }))}
              value={view}
              onChange={setView}
            />
          </View>
          {controls}
        </View>
        {state !== "open" && !isExplainedByEmptyBoard && (
          <Banner tone="warn" icon="pause-circle-outline" message={t(`board.states.${state}`)} />
        )}
        <FlashList
          key={view}
          data={partiesIn(board, view)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View className="pb-3">
              <PartyRow
                party={item}
                selected={item.id === selected?.id}
                onSelect={() => select(item.id)}
                onMore={() => {
                  select(item.id);
                  setSheetOpen(true);
                }}
              />
            </View>
          )}
          ListEmptyComponent={<EmptyBoard board={board} view={view} />}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          tabIndex={0}
        />
      </View>
      {isWide && (
        <View className="w-72 lg:w-80 xl:w-[360px]">
          <ScrollView ref={panel} tabIndex={0} showsVerticalScrollIndicator={false}>
            <View className="gap-3 pb-5">
              {selected && picksOf(selected)}
              <BoardOverview board={board} />
            </View>
          </ScrollView>
        </View>
      )}
      {sheetOpen && chosen && (
        <PartySheet party={chosen} onClose={() => setSheetOpen(false)}>
          {!isWide && picksOf(chosen)}
        </PartySheet>
      )}
    </View>
  );
}
