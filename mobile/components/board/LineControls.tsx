import { getBoard, pauseLine } from "@store-stamp/contract/waitlist/endpoints";
import type { Board } from "@store-stamp/contract/waitlist/line";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/useApiMutation";
import { useOnline } from "@/hooks/useOnline";
import { useOwnStoreId } from "@/store/session";

import AddPartySheet from "./AddPartySheet";

interface LineControlsProps {
  board: Board;
  /** Shares the whole width, in a footer. */
  fill?: boolean;
}

/** Pause or resume joining, and add a party. */
export default function LineControls({ board, fill }: LineControlsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const storeId = useOwnStoreId();
  const [adding, setAdding] = useState(false);
  const pause = useApiMutation(pauseLine, { refreshes: [getBoard] });
  const { state, paused } = board;
  const size = fill ? "large" : "medium";

  return (
    <View className="gap-2">
      <Banner tone="danger" message={pause.error?.message} onDismiss={pause.reset} />
      <View className="flex-row justify-end gap-2">
        <Button
          size={size}
          variant={paused ? "dark" : "secondary"}
          label={t(paused ? "board.resume" : "board.pause")}
          loading={pause.isPending}
          disabled={!online || state === "off" || state === "closed"}
          onPress={() => pause.mutate({ params: { storeId }, body: { paused: !paused } })}
        />
        <Button
          size={size}
          icon="add"
          label={t("board.add.action")}
          className={fill ? "flex-1" : ""}
          disabled={!online || state !== "open"}
          onPress={() => setAdding(true)}
        />
      </View>
      {adding && <AddPartySheet onClose={() => setAdding(false)} />}
    </View>
  );
}
