import type { Board } from "@store-stamp/contract/waitlist/line";
import { useEffect } from "react";

const askEveryMs = 1_500;

/** A call becomes late by time alone, which no change announces. So ask while one is on its way. */
export function useDeliveryWatch(board: Board | undefined, refetch: () => unknown): void {
  const isOnItsWay = board?.active.some(
    ({ callDelivery }) => callDelivery?.state === "queued" && !callDelivery.late,
  );
  useEffect(() => {
    if (!isOnItsWay) return;
    const timer = setTimeout(refetch, askEveryMs);
    return () => clearTimeout(timer);
  }, [isOnItsWay, board, refetch]);
}
