import { getArrivals } from "@store-stamp/contract/duty/endpoints";
import { sql } from "drizzle-orm";

import { only, rows } from "../db/query";
import { route } from "../http/route";
import type { Module } from "../module";

export const dutyModule: Module = {
  routes: [
    route(getArrivals, async ({ db, caller: { storeId } }) =>
      only(
        await rows<{ waitlist: string[]; orders: string[] }>(
          db,
          sql`select array(select id::text from waits where store_id = ${storeId} and ended_at is null) as waitlist,
                     array(select id::text from orders where store_id = ${storeId} and state = 'paid') as orders`,
        ),
      ),
    ),
  ],
};
