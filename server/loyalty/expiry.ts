import { inSeoul, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { inTransaction, rows } from "../db/query";
import { queueNotice } from "../notices/template";
import type { Chore } from "../work/chore";
import { expiryReminder } from "./notices";

const lotsPerStep = 100;
const remindingHours = { from: 8, until: 21 };

/** Locks some of the cards that have such a lot, passing over any that someone else holds. */
function claimCardsWith(lot: SQL): SQL {
  return sql`select id, user_id as "userId", store_id as "storeId" from cards
             where id = any (array(select card_id from lots where remaining > 0 and ${lot} limit ${lotsPerStep}))
             for no key update skip locked`;
}

/** Only keeps the books current: reads and postings leave lapsed points out by themselves. */
export const expirePoints: Chore = {
  name: "expire points",
  everyMs: minuteMs,
  async run({ db, now }) {
    const today = seoulDay(now);
    const lapsed = sql`reminded in (true, false) and valid_through < ${today}`;
    const settled = await rows(
      db,
      sql`with due as materialized (${claimCardsWith(lapsed)})
          select app.settle_card(id, ${today}, ${now}) is null from due`,
    );
    return settled.length > 0 ? "more" : "done";
  },
};

async function remindSome(scope: Scope): Promise<number> {
  const today = seoulDay(scope.now);
  const isDue = sql`not reminded and valid_through between ${today} and app.last_day_to_remind_of(${today})`;
  const claimed = await rows<{ id: string; userId: string; storeId: string }>(
    scope.db,
    claimCardsWith(isDue),
  );
  for (const { id, userId, storeId } of claimed) {
    const expiring = await rows<{ points: number; validThrough: string }>(
      scope.db,
      sql`with due as (update lots set reminded = true where card_id = ${id} and remaining > 0 and ${isDue}
                       returning remaining, valid_through)
          select sum(remaining) as points, valid_through as "validThrough" from due group by valid_through`,
    );
    for (const lot of expiring)
      await queueNotice(scope, expiryReminder, { userId, storeId, subjectId: id }, lot);
  }
  return claimed.length;
}

export const remindOfExpiry: Chore = {
  name: "remind of expiry",
  everyMs: minuteMs,
  async run(scope) {
    const hour = inSeoul(scope.now).hour();
    if (hour < remindingHours.from || hour >= remindingHours.until) return "done";
    return (await inTransaction(scope, remindSome)) > 0 ? "more" : "done";
  },
};
