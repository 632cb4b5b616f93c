import type { Report } from "@store-stamp/contract/report/endpoints";
import { after, seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { rowKeptMs } from "../waitlist/chores";
import type { Period } from "./period";

/** Of the waits that have ended. Null if none did, or if some of the period's have been swept away. */
export async function readLineFigures({ db, now }: Scope, { storeId, from, to }: Period) {
  if (from <= seoulDay(after(now, -rowKeptMs))) return null;
  const figures = only(
    await rows<NonNullable<Report["line"]>>(
      db,
      sql`select count(*) as parties, count(seated_at) as seated,
                 count(*) filter (where state = 'cancelled') as cancelled,
                 count(*) filter (where state = 'noshow') as "noShows",
                 coalesce(sum(party_size) filter (where state = 'seated'), 0) as "guestsSeated",
                 round(extract(epoch from avg(seated_at - created_at)) / 60)::int as "averageWaitMinutes"
          from waits where store_id = ${storeId} and ended_day between ${from} and ${to}`,
    ),
  );
  return figures.parties > 0 ? figures : null;
}
