import { renameSync, writeFileSync } from "node:fs";
import { join } from "node:path";

/** Give `settings` to a server's process. Its clock then runs `shift` days from the real one. */
export function movableClock(folder: string) {
  const CLOCK_SHIFT = join(folder, "clock-shift");
  function shift(days: number): void {
    // Renamed into place, so that the server never reads half of it.
    writeFileSync(`${CLOCK_SHIFT}.next`, String(days));
    renameSync(`${CLOCK_SHIFT}.next`, CLOCK_SHIFT);
  }
  shift(0);
  return {
    shift,
    settings: { CLOCK_SHIFT, NODE_OPTIONS: "--import ./server/testing/shiftedClock.js" },
  };
}
