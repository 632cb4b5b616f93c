import type { CounterEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import { maskPhone } from "@store-stamp/contract/phone";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { purchaseLeft } from "./returns";
import { isUndone } from "./standing";
import { undoableUntil } from "./undo";

const mostRecent = 10;

type RecentRow = Omit<CounterEntry, "maskedPhone" | "undoableUntil"> & { phone: string | null };

/** The last earns and redemptions since yesterday, each with the state of its notice. */
export async function recentAtCounter({ db, now }: Scope, storeId: string) {
  const recent = await rows<RecentRow>(
    db,
    sql`select e.id, e.kind, e.delta, e.undone, e.returnable, e.created_at as "createdAt", c.type,
               u.id as "customerId", u.phone, u.phone is null as erased,
               app.offer_of(e.promotion_id, e.multiplier) as promotion,
               (select json_build_object('state', state, 'channel', channel) from notices
                where user_id = (select user_id from cards where id = e.card_id) and subject_id = e.card_id
                  and (variables ->> 'entryId')::bigint = e.id
                order by id desc limit 1) as delivery
        from (select *, ${isUndone} as undone, ${purchaseLeft} as returnable from ledger_entries
              where store_id = ${storeId} and business_day >= ${addDays(seoulDay(now), -1)}
                and kind in ('earn', 'redeem')
              order by business_day desc, id desc limit ${mostRecent}) e
        join cards c on c.id = app.holder_of(e.card_id, e.id)
        join users u on u.id = c.user_id
        order by e.id desc`,
  );
  return recent.map((entry) => ({
    ...entry,
    maskedPhone: maskPhone(entry.phone),
    undoableUntil: undoableUntil(new Date(entry.createdAt)),
  }));
}
