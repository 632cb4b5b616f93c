import { FlashList } from "@shopify/flash-list";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import PartyPicks from "@/components/cart/PartyPicks";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import ListCell from "@/components/ui/ListCell";
import PillSelector from "@/components/ui/PillSelector";
import { useIsWide } from "@/hooks/ui/useIsWide";

import BoardOverview from "./BoardOverview";
import { type BoardView, findParty, viewsOf } from "./boardViews";
import EmptyBoard from "./EmptyBoard";
import JustDone from "./JustDone";
import PartyRow from "./PartyRow";
import PartySheet from "./PartySheet";
import TableSheet from "./TableSheet";

interface LineBoardProps {
  board: Board;
  /** At the right of the filters, on a screen with room for them. */
  controls?: ReactNode;
}

export default function LineBoard({ board, controls }: LineBoardProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [tab, setTab] = useState<BoardView["value"]>("all");
  const views = viewsOf(board);
  const { value: view, parties } = views.find(({ value }) => value === tab) ?? views[0];
  const panel = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<"party" | "table" | null>(null);

  function select(id: string) {
    setSelectedId(id);
    panel.current?.scrollTo({ y: 0, animated: false });
  }

  function open(kind: typeof sheet, id: string) {
    select(id);
    setSheet(kind);
  }

  const chosen = findParty(board, selectedId);
  const selected = isWide ? (chosen ?? views[0].parties[0]) : undefined;
  const { state } = board;
  const isExplainedByEmptyBoard =
    board.active.length === 0 && (state === "off" || state === "closed");
  const picksOf = ({ id, queueNo }: BoardParty) => (
    <Card title={t("board.picksOf", { number: queueNo })}>
      <PartyPicks key={id} waitId={id} />
    </Card>
  );
  const justDone = <JustDone board={board} onTable={({ id }) => open("table", id)} />;

  return (
    <View className="flex-1 flex-row gap-4">
      <View className="flex-1 gap-2">
        <View className="flex-row items-end justify-between gap-2">
          <View className="max-w-xl flex-1 overflow-hidden">
            <PillSelector
              label={t("board.filter")}
              layout="fill"
              options={views}
              value={view}
              onChange={setTab}
            />
          </View>
          {controls}
        </View>
        {state !== "open" && !isExplainedByEmptyBoard && (
          <Banner tone="warn" icon="pause-circle-outline" message={t(`board.states.${state}`)} />
        )}
        <FlashList
          CellRendererComponent={ListCell}
          key={view}
          data={parties}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <PartyRow
              party={item}
              selected={item.id === selected?.id}
              isFirst={index === 0}
              isLast={index === parties.length - 1}
              onSelect={() => select(item.id)}
              onMore={() => open("party", item.id)}
            />
          )}
          ListFooterComponent={<View className="h-3" />}
          ListEmptyComponent={<EmptyBoard board={board} view={view} />}
          maintainVisibleContentPosition={{ disabled: true }}
          showsVerticalScrollIndicator={false}
          tabIndex={0}
        />
        {!isWide && justDone}
      </View>
      {isWide && (
        <View className="w-72 lg:w-80 xl:w-[360px]">
          <ScrollView ref={panel} tabIndex={0} showsVerticalScrollIndicator={false}>
            <View className="gap-3 pb-5">
              {selected && picksOf(selected)}
              <BoardOverview board={board} />
            </View>
          </ScrollView>
          {justDone}
        </View>
      )}
      {sheet === "table" && chosen && (
        <TableSheet board={board} party={chosen} onClose={() => setSheet(null)} />
      )}
      {sheet === "party" && chosen && (
        <PartySheet party={chosen} onClose={() => setSheet(null)} onTable={() => setSheet("table")}>
          {!isWide && picksOf(chosen)}
        </PartySheet>
      )}
    </View>
  );
}
