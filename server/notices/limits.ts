import { type Schedule, businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { anyIn, prepared } from "../db/query";
import type { Due } from "./due";
import { priorities } from "./tables";

const mostToOneNumber = 30;

const selectSenders = prepared<
  { ids: string[]; since: string; now: Date },
  Schedule & { id: string; name: string; underWay: number; sent: Record<string, number> | null }
>(
  "sending stores",
  sql`select id, name, hours, dates_off as "datesOff",
             (select count(*) from notices
              where store_id = s.id and sending and due_at > ${sql.placeholder("now")}) as "underWay",
             (select json_object_agg(business_day, count) from (
                select business_day, sum(count) as count from message_counts
                where store_id = s.id and business_day >= ${sql.placeholder("since")}::date
                group by business_day) days) as sent
      from stores s where id = ${anyIn("ids", "uuid")}`,
);

export interface Sender {
  name: string;
  /** Its business day. */
  day: string;
  /** Messages of that day, those under way included. */
  sent: number;
}

export async function readSenders({ db, now }: Scope, storeIds: string[]) {
  const since = addDays(seoulDay(now), -1);
  const found = await selectSenders(db, { ids: [...new Set(storeIds)], since, now });
  return new Map(
    found.map((store): [string, Sender] => {
      const day = businessDayAt(store, now);
      return [store.id, { name: store.name, day, sent: store.underWay + (store.sent?.[day] ?? 0) }];
    }),
  );
}

/** For one claim. The function that it gives counts a notice in, unless that would pass a limit. */
export function withinLimits({ relay }: Scope) {
  const dailyLimit = relay?.dailyLimit ?? 0;
  const admitted = new Map<string, number>();
  return (notice: Due, sender: Sender): boolean => {
    const pair = notice.storeId + notice.userId;
    const inThisClaim = admitted.get(pair) ?? 0;
    const toNumber = inThisClaim + notice.sentDays.filter((day) => day === sender.day).length;
    if (toNumber >= mostToOneNumber && !notice.isFirstCall) return false;
    if (sender.sent >= dailyLimit && notice.priority !== priorities.call) return false;
    admitted.set(pair, inThisClaim + 1);
    sender.sent += 1;
    return true;
  };
}
