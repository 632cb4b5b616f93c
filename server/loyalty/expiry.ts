import { addDays, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, sql } from "drizzle-orm";

import { noteChange } from "../db/changes";
import { rows } from "../db/query";
import { isDaytime, morning } from "../notices/changes";
import { queueing } from "../notices/template";
import type { Chore } from "../work/chore";
import { expiryReminder } from "./notices";

const lotsPerStep = 50;
const daysOfNotice = 7;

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
  async run(scope) {
    const { db, now } = scope;
    const today = seoulDay(now);
    const lapsed = sql`reminded in (true, false) and valid_through < ${today}`;
    const settled = await rows<{ id: string }>(
      db,
      sql`with due as materialized (${claimCardsWith(lapsed)})
          select id, app.settle_card(id, ${today}, ${now}) is null from due`,
    );
    for (const { id } of settled)
      noteChange(scope, { topics: ["cards"], owners: [], things: [id] });
    return settled.length > 0 ? "more" : "done";
  },
};

/** One short statement for each step, so that the keypad never waits long behind a run. */
export const remindOfExpiry: Chore = {
  name: "remind of expiry",
  everyMs: minuteMs,
  async run(scope) {
    const { db, now } = scope;
    if (!isDaytime(now)) return "done";
    const today = seoulDay(now);
    // Points that arrive with less time left have just been announced, so they wait for the morning.
    const isDue = sql`valid_through between ${today} and ${addDays(today, daysOfNotice)}
      and (select created_at from ledger_entries where id = entry_id) < ${morning(now)}`;
    const addressee = { userId: sql`"userId"`, storeId: sql`"storeId"`, subjectId: sql`due.id` };
    const variables = sql`jsonb_build_object('points', points, 'validThrough', valid_through)`;
    const queued = await rows(
      db,
      // `is not true` keeps the update on the cards' own lots, and off the index of all that are due.
      sql`with due as materialized (${claimCardsWith(sql`not reminded and ${isDue}`)}),
          marked as (
            update lots set reminded = true
            where card_id = any (array(select id from due)) and remaining > 0 and reminded is not true and ${isDue}
            returning card_id, remaining, valid_through)
          select ${queueing(scope, expiryReminder, addressee, variables)} is null
          from (select card_id, valid_through, sum(remaining) as points from marked group by 1, 2) expiring
          join due on due.id = card_id`,
    );
    return queued.length > 0 ? "more" : "done";
  },
};
