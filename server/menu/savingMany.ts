import { type MenuItem, type NewItem, maxMenuItems } from "@store-stamp/contract/menu/item";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { beginChange, nameCategory, reshape, withChoiceIds } from "./editing";
import { itemsInOrder } from "./menus";
import { menuItems } from "./tables";

/** An item as it is to be, and as it was if it is on the menu. It keeps its category and photo. */
export interface ItemToSave {
  details: Required<Omit<NewItem, "photo">>;
  before?: MenuItem;
}

/** Locks the menu for the transaction, and changes nothing. */
export async function lockItems(scope: Scope, storeId: string): Promise<MenuItem[]> {
  await beginChange(scope, storeId, 0);
  return itemsInOrder(scope, storeId);
}

export function refuseOverfull(current: MenuItem[], items: ItemToSave[]): void {
  const added = items.filter(({ before }) => !before).length;
  if (current.length + added > maxMenuItems) throw menuRefusals.menu_full();
}

const itemsPerStatement = 200;

/** New items go last in their categories, in the order given. */
export async function saveItems(scope: Scope, storeId: string, items: ItemToSave[]): Promise<void> {
  if (items.length === 0) return;
  const menu = await beginChange(scope, storeId, items.length);
  const values = items.map(({ details, before }, index) => ({
    ...{ ...details, id: before?.id, storeId, changedIn: menu.version },
    options: withChoiceIds(details.options, before?.options ?? []),
    position: menu.version - items.length + index + 1,
  }));
  const set = {
    ...{ price: sql`excluded.price`, description: sql`excluded.description` },
    ...{ options: sql`excluded.options`, nameEn: sql`excluded.name_en` },
    ...{ minQty: sql`excluded.min_qty`, soldOut: sql`excluded.sold_out`, changedIn: menu.version },
  };
  for (let first = 0; first < values.length; first += itemsPerStatement) {
    await scope.db
      .insert(menuItems)
      .values(values.slice(first, first + itemsPerStatement))
      .onConflictDoUpdate({ target: menuItems.id, set });
  }

  const english = new Map(values.map(({ category, categoryEn }) => [category, categoryEn]));
  for (const [category, name] of english) if (name) await nameCategory(scope, menu, category, name);
  if (items.some(({ before }) => !before))
    await reshape(scope, menu, [...menu.categories, ...values.map(({ category }) => category)]);
}
