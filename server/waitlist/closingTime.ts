import { type Schedule, currentOpening } from "@store-stamp/contract/stores/hours";
import { after, dayMs, hourMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, gt, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import type { StoreRow } from "../stores/tables";
import { linePauses, waits } from "./tables";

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

/** The business day that the host is working, which outlasts the closing by the grace. */
export function hostsDay(schedule: Schedule, now: Date): string {
  const opening = currentOpening(schedule, now) ?? currentOpening(schedule, after(now, -graceMs));
  return opening?.businessDay ?? seoulDay(now);
}

/** Under the store's lock: the parties in line, and a pause, now last until the new closing. */
export async function followNewHours({ db, now }: Scope, store: StoreRow): Promise<void> {
  const closing = nextClosing(store, now);
  const isShut = closing <= now;
  await db
    .update(waits)
    .set({ closesAt: closing })
    .where(
      and(
        eq(waits.storeId, store.id),
        isNull(waits.endedAt),
        isShut ? gt(waits.closesAt, now) : undefined,
      ),
    );
  await db
    .update(linePauses)
    .set({ until: closing })
    .where(and(eq(linePauses.storeId, store.id), gt(linePauses.until, now)));
}
