import { useIsFocused } from "expo-router";
import { useShallow } from "zustand/react/shallow";

import { useWrites, type Write } from "@/services/writes/write";

export type TrayWrite = Write & { state: Exclude<Write["state"], "sending"> };

function isNews(write: Write): write is TrayWrite {
  if (write.shownBy !== "tray" || write.state === "sending") return false;
  return write.state !== "settled" || write.settledLateAt !== undefined;
}

/** What the tray of the screen in view shows, newest first. */
export function useTrayWrites(since = 0): TrayWrite[] {
  const inView = useIsFocused();
  return useWrites(
    useShallow(({ writes }) =>
      writes
        .filter(isNews)
        .filter(({ madeAt }) => inView && madeAt >= since)
        .reverse(),
    ),
  );
}
