import { openStateAt } from "@store-stamp/contract/stores/hours";
import { after } from "@store-stamp/contract/time/seoul";
import type { Line, LineState } from "@store-stamp/contract/waitlist/line";
import { maxPartiesInLine, nearlyAhead } from "@store-stamp/contract/waitlist/wait";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { StoreRow } from "../stores/tables";
import { longestWaitMs, nextClosing } from "./closingTime";
import { type PlaceNotice, tellParty, waitNotices } from "./notices";
import { type Status, readStatus } from "./status";
import { type WaitRow, linePauses, waits } from "./tables";

export async function readLine(
  { db, now }: Scope,
  store: StoreRow,
): Promise<Line & { paused: boolean; full: boolean }> {
  const { partiesWaiting, full, paused } = only(
    await rows<{ partiesWaiting: number; full: boolean; paused: boolean }>(
      db,
      sql`select count(*) filter (where state = 'waiting') as "partiesWaiting",
                 count(*) >= ${maxPartiesInLine} as full,
                 exists (select from line_pauses where store_id = ${store.id} and until > ${now}) as paused
          from waits where store_id = ${store.id} and ended_at is null`,
    ),
  );
  function state(): LineState {
    if (!store.services.waitlist) return "off";
    const doors = openStateAt(store, now);
    if (doors !== "open") return doors;
    return paused ? "paused" : full ? "full" : "open";
  }
  const estimatedMinutes = partiesWaiting * store.avgSeatMinutes;
  return { state: state(), partiesWaiting, estimatedMinutes, paused, full };
}

/** A pause lapses at closing, so that one made at last orders does not block tomorrow's line. */
export async function setPaused({ db, now }: Scope, store: StoreRow, paused: boolean) {
  await db.delete(linePauses).where(eq(linePauses.storeId, store.id));
  if (!paused) return;
  const closing = nextClosing(store, now);
  const until = closing > now ? closing : after(now, longestWaitMs);
  await db.insert(linePauses).values({ storeId: store.id, until });
}

/** The next number. A change of hours can turn the business day back, but never the line's order. */
export async function backOfLine({ db }: Scope, storeId: string, today: string) {
  return only(
    await rows<{ businessDay: string; queueNo: number }>(
      db,
      sql`select day as "businessDay",
                 (select coalesce(max(queue_no), 0) + 1 from waits
                  where store_id = ${storeId} and business_day = day) as "queueNo"
          from (select greatest(${today}::date, max(business_day)) as day from waits
                where store_id = ${storeId} and ended_at is null) latest`,
    ),
  );
}

export async function changeWait({ db }: Scope, waitId: string, change: Partial<WaitRow>) {
  return only(await db.update(waits).set(change).where(eq(waits.id, waitId)).returning());
}

/** Tells a party the place that it has just taken. Near the front, that is all it needs to hear. */
export async function announcePlace(
  scope: Scope,
  waitId: string,
  notice: PlaceNotice,
): Promise<Status> {
  const status = await readStatus(scope, waitId);
  const { partiesAhead } = status;
  if (partiesAhead <= nearlyAhead) await changeWait(scope, waitId, { toldNearly: true });
  await tellParty(scope, status, notice, { partiesAhead });
  return status;
}

/** After a party stops waiting: tells those who have just come near the front. */
export async function moveLineUp(scope: Scope, storeId: string): Promise<void> {
  const front = await scope.db
    .select()
    .from(waits)
    .where(and(eq(waits.storeId, storeId), eq(waits.state, "waiting"), isNull(waits.endedAt)))
    .orderBy(waits.businessDay, waits.queueNo)
    .limit(nearlyAhead + 1);
  for (const [partiesAhead, wait] of front.entries()) {
    if (wait.toldNearly) continue;
    await changeWait(scope, wait.id, { toldNearly: true });
    await tellParty(scope, wait, waitNotices.nearly, { partiesAhead });
  }
}
