import type { ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { listStores } from "@store-stamp/contract/stores/directoryEndpoints";
import { storeRefusals } from "@store-stamp/contract/stores/refusals";
import type { Position } from "@store-stamp/contract/stores/store";
import { searchWords } from "@store-stamp/contract/typedText";
import { type SQL, and, getTableColumns, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { toPage } from "../http/paging";
import { metersFrom, nearness, storePoint } from "../stores/distance";
import { describeStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { holdsWord, nameInOrder, regionInOrder } from "../stores/wordSearch";

type Search = ValidRequestOf<typeof listStores>["query"];

function originOf({ lat, lng }: Search): Position | null {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  if (lat !== lng) throw storeRefusals.position_incomplete();
  return null;
}

function conditionsOf({ q, region, services }: Search): (SQL | undefined)[] {
  const wanted = JSON.stringify(Object.fromEntries((services ?? []).map((name) => [name, true])));
  return [
    ...searchWords(q ?? "").map(holdsWord),
    region ? sql`${regionInOrder} = ${region}` : undefined,
    services?.length ? sql`services @> ${wanted}::text::jsonb` : undefined,
  ];
}

function after(cursor: string | undefined, rank: SQL): SQL | undefined {
  if (!cursor) return undefined;
  return sql`(${rank}, id) > ((select ${rank} from stores where id = ${cursor}), ${cursor})`;
}

function nearestFirst({ db }: Scope, search: Search, origin: Position) {
  const rank = nearness(origin);
  // After a store without a position its rank is null, and nothing matches.
  const matches = and(
    ...conditionsOf(search),
    sql`${storePoint} is not null`,
    after(search.cursor, rank),
  );
  // PostgreSQL 15 reads the index nearest first only when nothing else is in the order, so stores
  // at one spot are all fetched and told apart afterwards.
  const nearest = sql`id = any (array(
    select id from stores where ${matches} order by ${rank} fetch first (${search.limit + 1}::int) rows with ties))`;
  return db
    .select({ ...getTableColumns(stores), distanceMeters: metersFrom(origin) })
    .from(stores)
    .where(nearest)
    .orderBy(rank, stores.id)
    .limit(search.limit + 1);
}

function byName({ db }: Scope, search: Search, among: SQL | undefined) {
  return db
    .select({ ...getTableColumns(stores), distanceMeters: sql<null>`null` })
    .from(stores)
    .where(and(...conditionsOf(search), among))
    .orderBy(nameInOrder, stores.id)
    .limit(search.limit + 1);
}

/** Stores without a position follow all the others, by name. */
async function nearestThenUnplaced(scope: Scope, search: Search, origin: Position) {
  const { cursor, limit } = search;
  const placed = await nearestFirst(scope, search, origin);
  if (placed.length > limit) return placed;
  const isPastPlaced =
    cursor && (await scope.db.$count(stores, sql`id = ${cursor} and lat is null`)) > 0;
  const unplaced = and(sql`lat is null`, after(isPastPlaced ? cursor : undefined, nameInOrder));
  return [...placed, ...(await byName(scope, search, unplaced))];
}

/** The cursor is the last store of the page before. */
export async function findStores(scope: Scope, search: Search) {
  const origin = originOf(search);
  const found = await (origin
    ? nearestThenUnplaced(scope, search, origin)
    : byName(scope, search, after(search.cursor, nameInOrder)));
  const items = found.map((store) => ({
    ...describeStore(store, scope.now),
    distanceMeters: store.distanceMeters,
  }));
  return toPage(items, search.limit, (last) => last.id);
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
