import type { Report } from "@store-stamp/contract/report/endpoints";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { firstRow } from "../db/query";
import type { Period } from "./period";

export async function readMessageFigures({ db }: Scope, { storeId, from, to }: Period) {
  const figures = await firstRow<Report["messages"]>(
    db,
    sql`select coalesce(sum(count) filter (where channel = 'push'), 0) as push,
               coalesce(sum(count) filter (where channel = 'messenger'), 0) as messenger,
               coalesce(sum(count) filter (where channel = 'sms' and not long), 0) as "shortSms",
               coalesce(sum(count) filter (where channel = 'sms' and long), 0) as "longSms"
        from message_counts where store_id = ${storeId} and business_day between ${from} and ${to}
        having count(*) > 0`,
  );
  return figures ?? null;
}
