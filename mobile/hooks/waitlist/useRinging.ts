import { useEffect } from "react";

import { chime } from "@/services/chime";

const everyMs = 5_000;
const mostRings = 12;

/** Chimes at once, and on for a minute or until `isOn` ends. */
export function useRinging(isOn: boolean): void {
  useEffect(() => {
    if (!isOn) return;
    const timers = Array.from({ length: mostRings }, (_, ring) =>
      setTimeout(chime, ring * everyMs),
    );
    return () => timers.forEach(clearTimeout);
  }, [isOn]);
}
