import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { Period } from "./period";

/** What one employee's entries of one day, under one promotion or none, came to. */
export interface Amounts {
  day: string;
  staffId: string | null;
  promotionId: string | null;
  earned: number;
  redeemed: number;
  expired: number;
  adjusted: number;
  earns: number;
  bonus: number;
}

const isOfEarning = sql`kind in ('earn', 'undo_earn', 'return')`;
const isOfRedeeming = sql`kind in ('redeem', 'undo_redeem')`;

/**
 * From the period's first day until now. An undo or a return counts on the day and the employee of
 * the entry that it corrects, wherever that was moved since. Points that have lapsed count as
 * expired before they are written off. One statement, so that it all adds up to what is `held`.
 */
export async function readAmounts({ db, now }: Scope, { storeId, from }: Period, type: CardType) {
  const found = await rows<{ held: number; lines: Amounts[] | null }>(
    db,
    sql`with lapsed as (
          select valid_through + 1 as day, remaining from lots
          where reminded in (true, false) and remaining > 0 and valid_through < ${seoulDay(now)}
            and (select store_id = ${storeId} and type = ${type} from cards where id = lots.card_id)),
        entries as (
          select business_day, staff_id, promotion_id, kind, sum(delta) as delta, sum(bonus) as bonus, count(*) as entries,
                 case when kind in ('undo_earn', 'undo_redeem', 'return') then coalesce(undoes_id, returns_id) end as corrected_id
          from ledger_entries
          where store_id = ${storeId} and business_day >= ${from}
            and (not exists (select from loyalty_rules where store_id = ${storeId} and type <> ${type})
                 or (select type from cards where id = card_id) = ${type})
          group by 1, 2, 3, 4, 8),
        netted as (
          select coalesce(first.business_day, e.business_day) as day, e.promotion_id, e.kind, e.delta, e.bonus, e.entries,
                 case when first.id is null then e.staff_id else first.staff_id end as staff_id
          from entries e
          left join lateral (
            select * from ledger_entries
            where id = (select coalesce(origin_id, id) from ledger_entries where id = e.corrected_id) limit 1) first on true
          union all select day, null, 'expire', -remaining, null, 1, null from lapsed),
        lines as (
          select day, staff_id as "staffId", promotion_id as "promotionId",
                 coalesce(sum(delta) filter (where ${isOfEarning}), 0) as earned,
                 coalesce(-sum(delta) filter (where ${isOfRedeeming}), 0) as redeemed,
                 coalesce(-sum(delta) filter (where kind = 'expire'), 0) as expired,
                 coalesce(sum(delta) filter (where not (${isOfEarning} or ${isOfRedeeming} or kind = 'expire')), 0) as adjusted,
                 sum(case kind when 'earn' then entries when 'undo_earn' then -entries else 0 end) as earns,
                 coalesce(sum(bonus) filter (where ${isOfEarning}), 0) as bonus
          from netted where day >= ${from} group by 1, 2, 3)
        select (select coalesce(sum(balance), 0) from cards where store_id = ${storeId} and type = ${type})
               - (select coalesce(sum(remaining), 0) from lapsed) as held,
               (select json_agg(lines) from lines) as lines`,
  );
  const { held, lines } = only(found);
  return { held, lines: lines ?? [] };
}
