import { useEffect, useEffectEvent } from "react";

import type { DigitEntry } from "@/store/digitEntry";

const walkedAwayMs = 45_000;
const refusalShownMs = 10_000;

interface Visit {
  entry: DigitEntry;
  /** A refusal is on screen, beside the number that was refused. */
  isRefused: boolean;
  /** Whatever else a touch changes. */
  choices: string;
  onGone: () => void;
}

/** Calls `onGone` once nobody has touched the door tablet for a while. */
export function useWalkAway({ entry, isRefused, choices, onGone }: Visit): void {
  const leave = useEffectEvent(onGone);
  useEffect(() => {
    const wait = () => setTimeout(() => leave(), isRefused ? refusalShownMs : walkedAwayMs);
    let timer = wait();
    const unsubscribe = entry.store.subscribe(() => {
      clearTimeout(timer);
      timer = wait();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [entry, isRefused, choices]);
}
