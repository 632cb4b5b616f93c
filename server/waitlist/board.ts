import { maxPageSize } from "@store-stamp/contract/http/fields";
import { maskPhone } from "@store-stamp/contract/phone";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays } from "@store-stamp/contract/time/seoul";
import { groupsOf } from "@store-stamp/contract/waitlist/groups";
import type { Board, BoardParty } from "@store-stamp/contract/waitlist/line";
import { undoPostponeUntil } from "@store-stamp/contract/waitlist/wait";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { averageMinutes } from "../db/durations";
import { only, rows } from "../db/query";
import { lastDelivery } from "../notices/deliveries";
import type { StoreRow } from "../stores/tables";
import { restorableSince } from "./actions";
import { readLine } from "./line";
import { waitNotices } from "./notices";

type PartyRow = Omit<BoardParty, "maskedPhone"> & { phone: string | null };

/** One statement, so that a party is never on both lists or on neither. */
async function readParties({ db, now }: Scope, storeId: string, endedLately: SQL) {
  const isCall = sql`n.user_id = w.user_id and n.subject_id = w.id and n.template = ${waitNotices.called.name}`;
  const parties = await rows<PartyRow>(
    db,
    sql`select w.id, w.state, w.queue_no as "queueNo", w.party_size as "partySize", w.calls,
               w.on_my_way as "onMyWay", w.cancelled_by as "cancelledBy", w.created_at as "createdAt",
               w.called_at as "calledAt", w.ended_at as "endedAt",
               w.no_phone as "noPhone", w.table_name as table, w.postponed_from as postponed,
               coalesce(c.note, '') as note, coalesce(c.done, false) as "donePicking",
               (select phone from users where id = w.user_id) as phone,
               coalesce(c.pick_count, 0) as "pickCount", coalesce(c.changed, false) as "picksChanged",
               case w.state when 'called' then ${lastDelivery(isCall, now)} end as "callDelivery"
        from ((select * from waits where store_id = ${storeId} and ended_at is null)
              union all
              (select * from waits where ${endedLately} order by ended_at desc, queue_no desc limit ${maxPageSize})) w
        left join carts c on c.wait_id = w.id
        order by w.ended_at desc nulls first, w.business_day, w.queue_no`,
  );
  return parties.map(({ phone, postponed, ...party }) => ({
    ...party,
    maskedPhone: party.noPhone ? "" : maskPhone(phone),
    postponed: postponed && now.getTime() < undoPostponeUntil(postponed.at) ? postponed : null,
  }));
}

export async function readBoard(scope: Scope, store: StoreRow) {
  const { db, now } = scope;
  const day = businessDayAt(store, now);
  const endedToday = sql`store_id = ${store.id} and ended_day = ${day}`;
  const endedLately = sql`store_id = ${store.id} and ended_day >= ${addDays(day, -2)}
    and (ended_day = ${day} or ended_at > ${restorableSince(now)})`;
  const { state, paused } = await readLine(scope, store);
  const parties = await readParties(scope, store.id, endedLately);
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
    groups: store.seatingGroups.length > 0 ? groupsOf(store) : [],
    active: parties.filter(({ endedAt }) => endedAt === null),
    ended: parties.filter(({ endedAt }) => endedAt !== null),
  };
}
