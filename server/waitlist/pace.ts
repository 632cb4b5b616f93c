import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays } from "@store-stamp/contract/time/seoul";
import { groupsOf } from "@store-stamp/contract/waitlist/groups";
import { type SizeRange, maxPartySize } from "@store-stamp/contract/waitlist/wait";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { StoreRow } from "../stores/tables";

const paceDays = 14;
const paceSeatings = 100;

/** A gap counts only if the party was already waiting when it began: an empty line is not slow. */
async function paceOf({ db, now }: Scope, store: StoreRow, { minSize, maxSize }: SizeRange) {
  const since = addDays(businessDayAt(store, now), -paceDays);
  const pace = await rows<{ measuredMinutes: number | null; seatings: number }>(
    db,
    sql`with latest as (
          select created_at, seated_at from waits
          where store_id = ${store.id} and ended_day >= ${since} and seated_at is not null
            and party_size between ${minSize} and ${maxSize}
          order by seated_at desc limit ${paceSeatings + 1}),
        gaps as (
          select *, lag(seated_at) over (order by seated_at, created_at) as previous from latest)
        select round(extract(epoch from avg(seated_at - previous)) / 60)::int as "measuredMinutes",
               count(*) as seatings
        from gaps where created_at <= previous`,
  );
  return { ...only(pace), minSize, maxSize };
}

export async function measurePace(scope: Scope, store: StoreRow) {
  const groups = [];
  if (store.seatingGroups.length > 0)
    for (const group of groupsOf(store)) groups.push(await paceOf(scope, store, group));
  return { ...(await paceOf(scope, store, { minSize: 1, maxSize: maxPartySize })), groups };
}
