import { maxPageSize } from "@store-stamp/contract/http/fields";
import { maskPhone } from "@store-stamp/contract/phone";
import { addDays } from "@store-stamp/contract/time/seoul";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { averageMinutes } from "../db/durations";
import { only, rows } from "../db/query";
import { lastDelivery } from "../notices/delivery";
import type { StoreRow } from "../stores/tables";
import { hostsDay } from "./closingTime";
import { readLine } from "./line";
import { waitNotices } from "./notices";

type PartyRow = Omit<BoardParty, "maskedPhone"> & { phone: string | null };

/** One statement, so that a party is never on both lists or on neither. */
async function readParties({ db, now }: Scope, storeId: string, endedToday: SQL) {
  const isCall = sql`n.user_id = w.user_id and n.subject_id = w.id and n.template = ${waitNotices.called.name}`;
  const parties = await rows<PartyRow>(
    db,
    sql`select w.id, w.state, w.queue_no as "queueNo", w.party_size as "partySize", w.calls,
               w.on_my_way as "onMyWay", w.cancelled_by as "cancelledBy", w.created_at as "createdAt",
               w.called_at as "calledAt", w.ended_at as "endedAt",
               (select phone from users where id = w.user_id) as phone,
               coalesce(c.pick_count, 0) as "pickCount", coalesce(c.unseen, false) as "picksChanged",
               case w.state when 'called' then ${lastDelivery(isCall, now)} end as "callDelivery"
        from ((select * from waits where store_id = ${storeId} and ended_at is null)
              union all
              (select * from waits where ${endedToday} order by ended_at desc, queue_no desc limit ${maxPageSize})) w
        left join carts c on c.wait_id = w.id
        order by w.ended_at desc nulls first, w.business_day, w.queue_no`,
  );
  return parties.map(({ phone, ...party }) => ({ ...party, maskedPhone: maskPhone(phone) }));
}

export async function readBoard(scope: Scope, store: StoreRow) {
  const { db, now } = scope;
  const endedToday = sql`store_id = ${store.id} and ended_day = ${hostsDay(store, now)}`;
  const { state, paused } = await readLine(scope, store);
  const parties = await readParties(scope, store.id, endedToday);
  const today = only(
    await rows<Board["today"]>(
      db,
      sql`select count(seated_at) as seated, count(*) - count(seated_at) as left,
                 ${averageMinutes("created_at", "seated_at")} as "averageWaitMinutes"
          from waits where ${endedToday}`,
    ),
  );
  return {
    ...{ state, paused, today, now },
    active: parties.filter(({ endedAt }) => endedAt === null),
    ended: parties.filter(({ endedAt }) => endedAt !== null),
  };
}

const paceDays = 14;
const paceSeatings = 100;

/** A gap counts only if the party was already waiting when it began: an empty line is not slow. */
export async function measurePace({ db, now }: Scope, store: StoreRow) {
  const since = addDays(hostsDay(store, now), -paceDays);
  return only(
    await rows<{ measuredMinutes: number | null; seatings: number }>(
      db,
      sql`with latest as (
            select created_at, seated_at from waits
            where store_id = ${store.id} and ended_day >= ${since} and seated_at is not null
            order by seated_at desc limit ${paceSeatings + 1}),
          gaps as (
            select *, lag(seated_at) over (order by seated_at, created_at) as previous from latest)
          select ${averageMinutes("previous", "seated_at")} as "measuredMinutes",
                 count(*) as seatings
          from gaps where created_at <= previous`,
    ),
  );
}
