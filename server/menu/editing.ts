import { randomBytes } from "node:crypto";

import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { rearranged } from "@store-stamp/contract/menu/arranging";
import {
  belowZero,
  lowestPrice,
  maxMenuItems,
  type NewItem,
  type OptionGroup,
  type OptionGroupInput,
} from "@store-stamp/contract/menu/item";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { and, eq, inArray, ne, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { countItems } from "./menus";
import { showPhoto, type StoreAuthor } from "./photo";
import { menuItems, menus } from "./tables";

type Menu = typeof menus.$inferSelect;

/** Takes the menu's lock and its next version, or as many as there are positions to give out. */
export async function beginChange({ db }: Scope, storeId: string, versions = 1): Promise<Menu> {
  return only(
    await db
      .insert(menus)
      .values({ storeId, version: versions, reshapedIn: versions, categories: [] })
      .onConflictDoUpdate({
        target: menus.storeId,
        set: { version: sql`${menus.version} + ${versions}` },
      })
      .returning(),
  );
}

/** Ends a change that added, removed or moved something. A category lasts as long as its items. */
export async function reshape({ db }: Scope, { storeId, version }: Menu, order: string[]) {
  const inUse = await db
    .selectDistinct({ category: menuItems.category })
    .from(menuItems)
    .where(eq(menuItems.storeId, storeId));
  const names = new Set(inUse.map(({ category }) => category));
  const categories = [...new Set(order)].filter((name) => names.has(name));
  await db.update(menus).set({ reshapedIn: version, categories }).where(eq(menus.storeId, storeId));
}

/** Gives each choice an id. One that was there before keeps its own, so that carts still find it. */
export function withChoiceIds(groups: OptionGroupInput[], before: OptionGroup[]): OptionGroup[] {
  const taken = new Set(groups.flatMap(({ choices }) => choices.map(({ id }) => id)));
  function idFor(groupName: string, choiceName: string): string {
    const earlier = before
      .flatMap(({ name, choices }) => (name === groupName ? choices : []))
      .find(({ id, name }) => name === choiceName && !taken.has(id));
    const id = earlier?.id ?? randomBytes(6).toString("base64url");
    taken.add(id);
    return id;
  }
  return groups.map((group) => ({
    ...group,
    nameEn: group.nameEn || undefined,
    choices: group.choices.map((one) => ({
      ...one,
      id: one.id ?? idFor(group.name, one.name),
      nameEn: one.nameEn || undefined,
    })),
  }));
}

function inCategory(storeId: string, category: string) {
  return and(eq(menuItems.storeId, storeId), eq(menuItems.category, category));
}

/** Gives a category's English name: the one `given`, which all its items then take, or its own. */
export async function nameCategory({ db }: Scope, menu: Menu, category: string, given?: string) {
  const isInIt = inCategory(menu.storeId, category);
  if (given === undefined) {
    const [sibling] = await db.select().from(menuItems).where(isInIt).limit(1);
    return sibling?.categoryEn ?? "";
  }
  await db
    .update(menuItems)
    .set({ categoryEn: given, changedIn: menu.version })
    .where(and(isInIt, ne(menuItems.categoryEn, given)));
  return given;
}

function itemOf(storeId: string, itemId: string) {
  return and(eq(menuItems.id, itemId), eq(menuItems.storeId, storeId));
}

/** Versions only grow, so an item that takes one as its position comes last. */
export async function addItem(scope: Scope, author: StoreAuthor, details: NewItem) {
  const { storeId } = author;
  const menu = await beginChange(scope, storeId);
  if ((await countItems(scope, storeId)) >= maxMenuItems) throw menuRefusals.menu_full();
  const options = withChoiceIds(details.options ?? [], []);
  const categoryEn = await nameCategory(
    scope,
    menu,
    details.category,
    details.categoryEn || undefined,
  );
  const item = only(
    await scope.db
      .insert(menuItems)
      .values({
        ...details,
        storeId,
        options,
        categoryEn,
        position: menu.version,
        changedIn: menu.version,
      })
      .returning(),
  );
  await showPhoto(scope, author, "menuItem", item);
  await reshape(scope, menu, [...menu.categories, item.category]);
  return item;
}

export async function changeItem(
  scope: Scope,
  author: StoreAuthor,
  itemId: string,
  edit: Edit<NewItem>,
) {
  const { storeId } = author;
  const menu = await beginChange(scope, storeId);
  const before = found((await scope.db.select().from(menuItems).where(itemOf(storeId, itemId)))[0]);
  const change = acceptEdit(before, edit);
  const after = { ...before, ...change };
  if ((change.price !== undefined || change.options) && lowestPrice(after) < 0)
    throw commonRefusals.bad_input(belowZero);
  const moves = after.category !== before.category;
  const categoryEn = await nameCategory(scope, menu, after.category, change.categoryEn);
  const item = only(
    await scope.db
      .update(menuItems)
      .set({
        ...change,
        categoryEn,
        options: change.options && withChoiceIds(change.options, before.options),
        position: moves ? menu.version : before.position,
        changedIn: menu.version,
      })
      .where(eq(menuItems.id, itemId))
      .returning(),
  );
  await showPhoto(scope, author, "menuItem", item);
  if (moves) await reshape(scope, menu, [...menu.categories, item.category]);
  return item;
}

export async function removeItem(scope: Scope, author: StoreAuthor, itemId: string): Promise<void> {
  const { storeId } = author;
  const menu = await beginChange(scope, storeId);
  const [item] = await scope.db.delete(menuItems).where(itemOf(storeId, itemId)).returning();
  await showPhoto(scope, author, "menuItem", { id: found(item).id, photo: null });
  await reshape(scope, menu, menu.categories);
}

export async function arrangeMenu(
  scope: Scope,
  storeId: string,
  { categories, itemIds }: { categories: string[]; itemIds: string[] },
): Promise<void> {
  const menu = await beginChange(scope, storeId);
  const places = await scope.db
    .select({ id: menuItems.id, position: menuItems.position })
    .from(menuItems)
    .where(and(eq(menuItems.storeId, storeId), inArray(menuItems.id, itemIds)))
    .orderBy(menuItems.position);
  const current = places.map(({ id }) => id);
  const moves = rearranged(current, itemIds).map((id, index) => ({ ...places[index], id }));
  await scope.db.execute(sql`
    update ${menuItems} set position = moved.position
    from jsonb_to_recordset(${JSON.stringify(moves)}::text::jsonb) as moved (id uuid, position int)
    where ${menuItems.id} = moved.id`);
  await reshape(scope, menu, rearranged(menu.categories, categories));
}

export async function renameCategory(
  scope: Scope,
  storeId: string,
  { from, to, toEn }: { from: string; to: string; toEn?: string },
): Promise<void> {
  const menu = await beginChange(scope, storeId);
  found(menu.categories.find((name) => name === from));
  const kept = (await nameCategory(scope, menu, to)) || (await nameCategory(scope, menu, from));
  await scope.db.update(menuItems).set({ category: to }).where(inCategory(storeId, from));
  await nameCategory(scope, menu, to, toEn ?? kept);
  const renamed = menu.categories.map((name) => (name === from ? to : name));
  await reshape(scope, menu, renamed);
}
