import { type Schedule, currentOpening } from "../stores/hours";
import { after, dayMs, hourMs } from "../time/seoul";

/** How long after closing the parties in line can still be seated. */
export const graceMs = hourMs;
/** Where one opening runs into the next, a wait still ends within this. */
export const longestWaitMs = dayMs;

/** When the doors next shut, passing over day boundaries at which they stay open. `now` if shut. */
export function nextClosing(schedule: Schedule, now: Date): Date {
  const latest = after(now, longestWaitMs - graceMs);
  let closing = now;
  while (closing < latest) {
    const opening = currentOpening(schedule, closing);
    if (!opening) return closing;
    closing = opening.closesAt;
  }
  return latest;
}
