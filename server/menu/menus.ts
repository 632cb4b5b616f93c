import type { MenuItem } from "@store-stamp/contract/menu/item";
import { indexMenu, type MenuIndex } from "@store-stamp/contract/menu/pricing";
import { and, count, eq, getTableColumns, gt, inArray, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { stores } from "../stores/tables";
import { menuItems, menus } from "./tables";

const previewSize = 4;

/** The store's items that these lines name: all that pricing them needs. */
export async function itemsNamedBy(
  { db }: Scope,
  storeId: string,
  lines: { menuItemId: string }[],
): Promise<MenuIndex> {
  const ids = lines.map((line) => line.menuItemId);
  if (ids.length === 0) return indexMenu([]);
  const isNamed = and(inArray(menuItems.id, ids), eq(menuItems.storeId, storeId));
  return indexMenu(await db.select().from(menuItems).where(isNamed));
}

/** A store's items as its menu shows them. */
export function itemsInOrder({ db }: Scope, storeId: string) {
  const place = sql`(select array_position(categories, ${menuItems.category}) from ${menus} where store_id = ${storeId})`;
  return db
    .select(getTableColumns(menuItems))
    .from(menuItems)
    .where(eq(menuItems.storeId, storeId))
    .orderBy(place, menuItems.position);
}

export async function countItems({ db }: Scope, storeId: string): Promise<number> {
  const counted = db.select({ all: count() }).from(menuItems).where(eq(menuItems.storeId, storeId));
  return only(await counted).all;
}

async function versionsOf({ db }: Scope, storeId: string) {
  const [store] = await db
    .select({ version: menus.version, reshapedIn: menus.reshapedIn })
    .from(stores)
    .leftJoin(menus, eq(menus.storeId, stores.id))
    .where(eq(stores.id, storeId));
  return { version: found(store).version ?? 0, reshapedIn: found(store).reshapedIn ?? 0 };
}

/** The version is read first, so a change that lands meanwhile is sent again, never missed. */
export async function readMenu(scope: Scope, storeId: string, since?: number) {
  const { version, reshapedIn } = await versionsOf(scope, storeId);
  if (since === version) return { version, whole: false, items: [] };
  if (since === undefined || since < reshapedIn || since > version) {
    return { version, whole: true, items: await itemsInOrder(scope, storeId) };
  }
  const items: MenuItem[] = await scope.db
    .select()
    .from(menuItems)
    .where(and(eq(menuItems.storeId, storeId), gt(menuItems.changedIn, since)));
  return { version, whole: false, items };
}

export async function previewMenu(scope: Scope, storeId: string) {
  await versionsOf(scope, storeId);
  return {
    items: await itemsInOrder(scope, storeId).limit(previewSize),
    itemCount: await countItems(scope, storeId),
  };
}
