import { openStateAt } from "@store-stamp/contract/stores/hours";
import { after } from "@store-stamp/contract/time/seoul";
import { longestWaitMs, nextClosing } from "@store-stamp/contract/waitlist/closing";
import { groupsOf } from "@store-stamp/contract/waitlist/groups";
import type { Line, LineState } from "@store-stamp/contract/waitlist/line";
import { type WaitState, maxPartiesInLine, nearlyAhead } from "@store-stamp/contract/waitlist/wait";
import { and, between, eq, isNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { StoreRow } from "../stores/tables";
import { type PlaceNotice, tellParty, waitNotices } from "./notices";
import { type Status, readStatus } from "./status";
import { type WaitRow, linePauses, waits } from "./tables";

interface Count {
  seatingGroup: number;
  state: WaitState;
  parties: number;
}

const sum = (counts: Count[]) => counts.reduce((total, { parties }) => total + parties, 0);

function lengthOf(counts: Count[]) {
  return {
    partiesWaiting: sum(counts.filter(({ state }) => state === "waiting")),
    partiesCalled: sum(counts.filter(({ state }) => state === "called")),
  };
}

export async function readLine(
  { db, now }: Scope,
  store: StoreRow,
): Promise<Line & { paused: boolean; full: boolean }> {
  const { counts, paused } = only(
    await rows<{ counts: Count[]; paused: boolean }>(
      db,
      sql`select coalesce(json_agg(counted), '[]') as counts,
                 exists (select from line_pauses where store_id = ${store.id} and until > ${now}) as paused
          from (select seating_group as "seatingGroup", state, count(*) as parties from waits
                where store_id = ${store.id} and ended_at is null group by 1, 2) counted`,
    ),
  );
  const full = sum(counts) >= maxPartiesInLine;
  function state(): LineState {
    if (!store.services.waitlist) return "off";
    const doors = openStateAt(store, now);
    if (doors !== "open") return doors;
    return paused ? "paused" : full ? "full" : "open";
  }
  const groups = groupsOf(store).map((group, index) => {
    const length = lengthOf(counts.filter(({ seatingGroup }) => seatingGroup === index));
    return { ...group, ...length, estimatedMinutes: length.partiesWaiting * group.avgSeatMinutes };
  });
  const estimatedMinutes = Math.max(...groups.map((group) => group.estimatedMinutes));
  return { ...lengthOf(counts), state: state(), estimatedMinutes, groups, paused, full };
}

/** A pause lapses at closing, so that one made at last orders does not block tomorrow's line. */
export async function setPaused({ db, now }: Scope, store: StoreRow, paused: boolean) {
  await db.delete(linePauses).where(eq(linePauses.storeId, store.id));
  if (!paused) return;
  const closing = nextClosing(store, now);
  const until = closing > now ? closing : after(now, longestWaitMs);
  await db.insert(linePauses).values({ storeId: store.id, until });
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

/** After a party stops waiting: tells those who have just come near the front of their group. */
export async function moveLineUp(scope: Scope, storeId: string): Promise<void> {
  const near = await rows<Pick<Status, "id" | "userId" | "storeId" | "queueNo" | "partiesAhead">>(
    scope.db,
    sql`update waits w set told_nearly = true
        from (select id, row_number() over (partition by seating_group order by business_day, queue_no) - 1 as ahead
              from waits where store_id = ${storeId} and state = 'waiting' and ended_at is null) placed
        where w.id = placed.id and placed.ahead <= ${nearlyAhead} and not w.told_nearly
        returning w.id, w.user_id as "userId", w.store_id as "storeId", w.queue_no as "queueNo",
                  placed.ahead::int as "partiesAhead"`,
  );
  for (const { partiesAhead, ...wait } of near)
    await tellParty(scope, wait, waitNotices.nearly, { partiesAhead });
}

/** Under the store's lock: the parties in line now wait in its new seating groups. */
export async function regroup(scope: Scope, store: StoreRow): Promise<void> {
  const inLine = and(eq(waits.storeId, store.id), isNull(waits.endedAt));
  for (const [seatingGroup, { minSize, maxSize }] of groupsOf(store).entries()) {
    const fits = between(waits.partySize, minSize, maxSize);
    await scope.db.update(waits).set({ seatingGroup }).where(and(inLine, fits));
  }
  await moveLineUp(scope, store.id);
}
