import { pauseLine } from "@store-stamp/contract/waitlist/endpoints";
import type { Board } from "@store-stamp/contract/waitlist/line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Sheet from "@/components/ui/Sheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useIsWide } from "@/hooks/ui/useIsWide";
import { useOwnStoreId } from "@/store/session";

import BoardOverview from "./BoardOverview";

interface LineControlsProps {
  board: Board;
  /** Shares the whole width, in a footer. */
  fill?: boolean;
  onAdd: () => void;
}

/** Pause or resume joining, and add a party. A phone opens the overview from here too. */
export default function LineControls({ board, fill, onAdd }: LineControlsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const storeId = useOwnStoreId();
  const isWide = useIsWide();
  const [overviewOpen, setOverviewOpen] = useState(false);
  const pause = useApiMutation(pauseLine);
  const { state, paused } = board;
  const label = t(paused ? "board.resume" : "board.pause");
  const size = fill && isWide ? "large" : "medium";

  return (
    <View>
      <View className="flex-row items-center justify-end gap-2">
        {!isWide && (
          <IconButton
            icon="stats-chart-outline"
            label={t("board.overview")}
            onPress={() => setOverviewOpen(true)}
          />
        )}
        <Button
          size={size}
          variant={paused ? "dark" : "secondary"}
          label={label}
          loading={pause.isPending}
          disabled={!online || state === "off" || state === "closed"}
          onPress={() =>
            pause.mutate(
              { params: { storeId }, body: { paused: !paused, seen: { paused } } },
              { label },
            )
          }
        />
        <Button
          size={size}
          icon="add"
          label={t("board.add.action")}
          className={fill ? "flex-1" : ""}
          disabled={!online || state !== "open"}
          onPress={onAdd}
        />
      </View>
      <Sheet open={overviewOpen} title={t("board.overview")} onClose={() => setOverviewOpen(false)}>
        <BoardOverview board={board} />
      </Sheet>
    </View>
  );
}
