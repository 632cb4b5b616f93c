import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { listStores } from "@store-stamp/contract/stores/directoryEndpoints";
import { storeRefusals } from "@store-stamp/contract/stores/refusals";
import type { Position } from "@store-stamp/contract/stores/store";
import { type SQL, and, getTableColumns, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { toPage } from "../http/paging";
import { metersFrom, nearness, storePoint } from "../stores/distance";
import { nameHolds, nameInOrder, regionInOrder } from "../stores/nameSearch";
import { describeStore } from "../stores/stores";
import { stores } from "../stores/tables";

type Search = ValidRequestOf<typeof listStores>["query"];

function originOf({ lat, lng }: Search): Position | null {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) throw storeRefusals.position_incomplete();
  return null;
}

function conditionsOf({ q, region, services }: Search): (SQL | undefined)[] {
  const wanted = JSON.stringify(Object.fromEntries((services ?? []).map((name) => [name, true])));
  return [
    q ? nameHolds(q) : undefined,
    region ? sql`${regionInOrder} = ${region}` : undefined,
    services?.length ? sql`services @> ${wanted}::text::jsonb` : undefined,
  ];
}

/** The cursor is the last store of the page before. */
export async function findStores({ db, now }: Scope, search: Search) {
  const { cursor, limit } = search;
  const origin = originOf(search);
  const rank = origin ? nearness(origin) : nameInOrder;
  const matches = and(
    ...conditionsOf(search),
    origin ? sql`${storePoint} is not null` : undefined,
    cursor
      ? sql`(${rank}, id) > ((select ${rank} from stores where id = ${cursor}), ${cursor})`
      : undefined,
  );
  // PostgreSQL 15 reads the index nearest first only when nothing else is in the order, so stores
  // at one spot are all fetched and told apart afterwards.
  const nearest = sql`id = any (array(
    select id from stores where ${matches} order by ${rank} fetch first (${limit + 1}::int) rows with ties))`;

  const found = await db
    .select({
      ...getTableColumns(stores),
      distanceMeters: origin ? metersFrom(origin) : sql<null>`null`,
    })
    .from(stores)
    .where(origin ? nearest : matches)
    .orderBy(rank, stores.id)
    .limit(limit + 1);
  const items = found.map((store) => ({
    ...describeStore(store, now),
    distanceMeters: store.distanceMeters,
  }));
  return toPage(items, limit, (last) => last.id);
}

/** Steps through the index from each region to the next, however many stores each has. */
export async function findRegions({ db }: Scope, after: string, limit: number) {
  const nextAfter = (previous: SQL) =>
    sql`(select min(${regionInOrder}) from stores where ${regionInOrder} > ${previous})`;
  const regions = await rows<{ found: string }>(
    db,
    sql`with recursive regions (found) as (
          select ${nextAfter(sql`${after}`)}
          union all
          select ${nextAfter(sql`found`)} from regions where found is not null)
        select found from regions where found is not null limit ${limit + 1}`,
  );
  return toPage(
    regions.map((region) => region.found),
    limit,
    (last) => last,
  );
}
