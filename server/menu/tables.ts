import type { CartLine, EditorMark, SavedLine } from "@store-stamp/contract/menu/cart";
import type { OptionGroup } from "@store-stamp/contract/menu/item";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { moment, randomId, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";
import { waits } from "../waitlist/tables";

const storeRef = () =>
  uuid()
    .notNull()
    .references(() => stores.id);

/** Every change to a store's menu takes this row's lock and its next version. */
export const menus = pgTable("menus", {
  storeId: storeRef().primaryKey(),
  version: integer().notNull(),
  /** The last version that added, removed or moved something. An older copy is sent anew. */
  reshapedIn: integer().notNull(),
  /** The categories that have items, in order. */
  categories: text().array().notNull(),
});

export const menuItems = pgTable(
  "menu_items",
  {
    id: randomId(),
    storeId: storeRef(),
    category: text().notNull(),
    /** The order within the category. */
    position: integer().notNull(),
    name: text().notNull(),
    nameEn: text().notNull().default(""),
    /** The same on every item of a category. */
    categoryEn: text().notNull().default(""),
    description: text().notNull().default(""),
    price: integer().notNull(),
    photo: text(),
    soldOut: boolean().notNull().default(false),
    minQty: integer().notNull().default(1),
    options: jsonb().$type<OptionGroup[]>().notNull().default([]),
    /** The menu's version at this item's last change. */
    changedIn: integer().notNull(),
  },
  (table) => [
    index().on(table.storeId, table.changedIn),
    index("menu_items_with_digits").on(table.id).where(hasEightDigits(table.description)),
  ],
);

export const posts = pgTable(
  "posts",
  {
    id: randomId(),
    sequence: serialRef().notNull().generatedByDefaultAsIdentity(),
    storeId: storeRef(),
    title: text().notNull(),
    body: text().notNull(),
    photo: text(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.storeId, table.sequence),
    index("post_titles_with_digits").on(table.id).where(hasEightDigits(table.title)),
    index("posts_with_digits").on(table.id).where(hasEightDigits(table.body)),
  ],
);

/** A wait's picks. A wait with none has no row, and its cart is at version 0. */
export const carts = pgTable(
  "carts",
  {
    waitId: uuid()
      .primaryKey()
      .references(() => waits.id, { onDelete: "cascade" }),
    version: integer().notNull(),
    lines: jsonb().$type<SavedLine[]>().notNull(),
    /** The sum of the lines' quantities, for the staff board. */
    pickCount: integer().notNull(),
    note: text().notNull(),
    contentIds: jsonb().$type<string[]>().notNull(),
    marks: jsonb().$type<EditorMark[]>().notNull(),
    /** The version in which the lines or the note last changed, and when. */
    changedIn: integer().notNull(),
    changedAt: moment(),
    /** Staff have not marked that change as seen. */
    unseen: boolean().notNull(),
    /** That change came after staff had seen the picks, or after the party had said it was done. */
    changed: boolean().notNull().default(false),
    done: boolean().notNull().default(false),
    /** The lines as priced at seating or checkout. They count while it is seated or has an order. */
    fixedLines: jsonb().$type<CartLine[]>(),
    /** What the kitchen has started, in which version, and when. */
    started: jsonb().$type<{ lines: CartLine[]; version: number; at: string }>(),
    /** The order that the picks became. While it is set they cannot change. */
    orderId: uuid(),
  },
  (table) => [index("cart_notes_with_digits").on(table.waitId).where(hasEightDigits(table.note))],
);

export type CartRow = typeof carts.$inferSelect;
