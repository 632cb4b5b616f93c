import { type Wait, maxPostpones } from "@store-stamp/contract/waitlist/wait";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Caller } from "../auth/caller";
import type { Scope } from "../context";
import { anyIn, batched, only, prepared } from "../db/query";
import { found } from "../http/found";
import { viewerOf } from "./access";
import { waits } from "./tables";

export type Status = Omit<Wait, "viewer" | "now" | "estimatedMinutes" | "postponesLeft"> & {
  key: string;
  userId: string | null;
  postpones: number;
  avgSeatMinutes: number;
};

const selectStatuses = prepared<{ ids: string[] }, Status>(
  "wait statuses",
  sql`select w.id as key, w.id, w.store_id as "storeId", w.user_id as "userId", w.state,
             w.queue_no as "queueNo", w.party_size as "partySize", w.postpones, w.calls,
             w.on_my_way as "onMyWay", w.cancelled_by as "cancelledBy",
             w.created_at as "createdAt", w.called_at as "calledAt",
             s.name as "storeName", s.avg_seat_minutes as "avgSeatMinutes",
             case w.state when 'waiting' then (
               select count(*)::int from waits ahead
               where ahead.store_id = w.store_id and ahead.state = 'waiting' and ahead.ended_at is null
                 and (ahead.business_day, ahead.queue_no) < (w.business_day, w.queue_no)
             ) else 0 end as "partiesAhead"
      from waits w join stores s on s.id = w.store_id
      where w.id = ${anyIn("ids", "uuid")}`,
);

const loadStatus = batched(({ db }, ids) => selectStatuses(db, { ids }));

export async function readStatus({ db }: Scope, waitId: string): Promise<Status> {
  return only(await selectStatuses(db, { ids: [waitId] }));
}

export function describeWait(status: Status, viewer: Wait["viewer"], now: Date) {
  return {
    ...status,
    viewer,
    now,
    estimatedMinutes: status.partiesAhead * status.avgSeatMinutes,
    postponesLeft: maxPostpones - status.postpones,
  };
}

/** What every waiting phone asks every five seconds. Call it outside any transaction. */
export async function pollWait(scope: Scope, caller: Caller, waitId: string) {
  const status = found(await loadStatus(scope, waitId.toLowerCase()));
  return describeWait(status, viewerOf(caller, status), scope.now);
}

export function activeWaitsOf({ db }: Scope, userId: string) {
  return db
    .select({ id: waits.id, storeId: waits.storeId })
    .from(waits)
    .where(and(eq(waits.userId, userId), isNull(waits.endedAt)))
    .orderBy(waits.createdAt, waits.id);
}

export async function ownWaits(scope: Scope, userId: string) {
  const active = await activeWaitsOf(scope, userId);
  const statuses = await Promise.all(active.map(({ id }) => loadStatus(scope, id)));
  return statuses.map((status) => describeWait(found(status), "party", scope.now));
}
