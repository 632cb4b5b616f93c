import { getDisplay } from "@store-stamp/contract/waitlist/endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Banner from "@/components/ui/Banner";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useIsStale } from "@/hooks/api/useIsStale";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useSoundNeedsTouch } from "@/services/chime";
import { useOwnStoreId } from "@/store/session";
import { formatTime } from "@/utils/format";

import CalledPanel from "./CalledPanel";
import NextPanel from "./NextPanel";

interface DisplayBoardProps {
  /** At the right of the store's name: the way out, for staff. */
  action?: ReactNode;
}

/** Called and next numbers for the whole room. Its type grows with the screen, up to a television's. */
export default function DisplayBoard({ action }: DisplayBoardProps) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideways = width > height;
  const unit = Math.min(Math.max(width, height) / 1.5, Math.min(width, height)) / 100;
  const query = useApiQuery(getDisplay, { params: { storeId: useOwnStoreId() } }, { poll: true });
  const stale =
    useIsStale(query) && t("board.display.stale", { time: formatTime(query.dataUpdatedAt) });
  const silent = useSoundNeedsTouch() && t("board.display.touchForSound");
  const gap = 2 * unit;

  return (
    <View
      role="main"
      className="flex-1 bg-ground"
      style={{ gap, padding: gap, paddingTop: gap + top, paddingBottom: gap + bottom }}
    >
      <View className="flex-row items-center gap-3">
        <Text
          variant="plain"
          role="heading"
          numberOfLines={1}
          className="flex-1 font-bold"
          style={{ fontSize: 5 * unit, paddingLeft: unit }}
        >
          {useOwnStore().data?.name}
        </Text>
        {action}
      </View>
      <QueryState query={query}>
        {(display) => (
          <View className={`flex-1 ${isSideways ? "flex-row" : ""}`} style={{ gap }}>
            <CalledPanel called={display.called} unit={unit} />
            <NextPanel display={display} unit={unit} />
          </View>
        )}
      </QueryState>
      <Banner tone={stale ? "warn" : "neutral"} message={stale || silent || null} />
    </View>
  );
}
