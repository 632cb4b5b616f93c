import { type MenuItem, type NewItem, maxMenuItems } from "@store-stamp/contract/menu/item";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { beginChange, nameCategory, reshape, withChoiceIds } from "./editing";
import { itemsInOrder } from "./menus";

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

/** New items go last in their categories, in the order given. */
export async function saveItems(scope: Scope, storeId: string, items: ItemToSave[]): Promise<void> {
  if (items.length === 0) return;
  const menu = await beginChange(scope, storeId, items.length);
  const values = items.map(({ details, before }, index) => ({
    ...details,
    id: before?.id,
    options: withChoiceIds(details.options, before?.options ?? []),
    position: menu.version - items.length + index + 1,
  }));
  // As one JSON value: building a parameter for each cell would hold the embedded database for longer.
  await scope.db.execute(
    sql`insert into menu_items (id, store_id, changed_in, position, category, category_en, name, name_en,
                                description, price, sold_out, min_qty, options)
        select coalesce(id, gen_random_uuid()), ${storeId}, ${menu.version}, position, category, "categoryEn", name, "nameEn",
               description, price, "soldOut", "minQty", options
        from json_to_recordset(${JSON.stringify(values)}::text::json) item (
          id uuid, position int, category text, "categoryEn" text, name text, "nameEn" text,
          description text, price int, "soldOut" boolean, "minQty" int, options jsonb)
        on conflict (id) do update set
          (price, description, options, name_en, min_qty, sold_out, changed_in) =
          (excluded.price, excluded.description, excluded.options, excluded.name_en, excluded.min_qty,
           excluded.sold_out, excluded.changed_in)`,
  );

  const english = new Map(values.map(({ category, categoryEn }) => [category, categoryEn]));
  for (const [category, name] of english) if (name) await nameCategory(scope, menu, category, name);
  if (items.some(({ before }) => !before))
    await reshape(scope, menu, [...menu.categories, ...values.map(({ category }) => category)]);
}
