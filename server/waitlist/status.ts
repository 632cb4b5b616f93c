import { after } from "@store-stamp/contract/time/seoul";
import { graceMs } from "@store-stamp/contract/waitlist/closing";
import { type Seating, groupsOf } from "@store-stamp/contract/waitlist/groups";
import { type Wait, isActive, maxPostpones } from "@store-stamp/contract/waitlist/wait";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Caller } from "../auth/caller";
import type { Scope } from "../context";
import { anyIn, batched, only, prepared } from "../db/query";
import { found } from "../http/found";
import { viewerOf } from "./access";
import { waits } from "./tables";

export type Status = Omit<
  Wait,
  "viewer" | "now" | "estimatedMinutes" | "postponesLeft" | "group" | "cutOffAt"
> &
  Seating & {
    key: string;
    userId: string | null;
    postpones: number;
    seatingGroup: number;
    closesAt: string;
  };

const inItsGroup = sql`other.store_id = w.store_id and other.seating_group = w.seating_group and other.ended_at is null`;

const selectStatuses = prepared<{ ids: string[] }, Status>(
  "wait statuses",
  sql`select w.id as key, w.id, w.store_id as "storeId", w.user_id as "userId", w.state,
             w.queue_no as "queueNo", w.party_size as "partySize", w.postpones, w.calls,
             w.on_my_way as "onMyWay", w.cancelled_by as "cancelledBy",
             w.created_at as "createdAt", w.called_at as "calledAt",
             w.no_phone as "noPhone", w.table_name as table, w.closes_at as "closesAt",
             w.seating_group as "seatingGroup", s.seating_groups as "seatingGroups",
             s.name as "storeName", s.avg_seat_minutes as "avgSeatMinutes",
             case w.state when 'waiting' then (
               select count(*)::int from waits other where ${inItsGroup} and other.state = 'waiting'
                 and (other.business_day, other.queue_no) < (w.business_day, w.queue_no)
             ) else 0 end as "partiesAhead",
             case w.state when 'waiting' then (
               select count(*)::int from waits other where ${inItsGroup} and other.state = 'called'
             ) else 0 end as "partiesCalled"
      from waits w join stores s on s.id = w.store_id
      where w.id = ${anyIn("ids", "uuid")}`,
);

const loadStatus = batched(({ db }, ids) => selectStatuses(db, { ids }));

export async function readStatus({ db }: Scope, waitId: string): Promise<Status> {
  return only(await selectStatuses(db, { ids: [waitId] }));
}

export function describeWait(status: Status, viewer: Wait["viewer"], now: Date) {
  const groups = groupsOf(status);
  const group = groups[status.seatingGroup];
  const closesAt = new Date(status.closesAt);
  return {
    ...status,
    viewer,
    now,
    estimatedMinutes: status.partiesAhead * (group ?? status).avgSeatMinutes,
    group: groups.length > 1 ? group : null,
    cutOffAt: isActive(status.state) && closesAt <= now ? after(closesAt, graceMs) : null,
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
