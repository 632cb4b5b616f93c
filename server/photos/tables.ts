import { isNotNull } from "drizzle-orm";
import { customType, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId } from "../db/columns";
import { stores } from "../stores/tables";

const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (value) => Buffer.from(value),
});

export const photos = pgTable(
  "photos",
  {
    id: randomId(),
    /** Null once the uploader has been erased. */
    uploaderId: uuid().references(() => users.id),
    /** Set once a store has shown it, after which all its staff may use it. */
    storeId: uuid().references(() => stores.id),
    full: bytes().notNull(),
    thumbnail: bytes().notNull(),
    /** Null while something shows it. */
    unusedSince: moment(),
  },
  (table) => [
    index().on(table.uploaderId),
    index().on(table.unusedSince).where(isNotNull(table.unusedSince)),
  ],
);

export const holderKinds = ["store", "menuItem", "post", "review", "editorPick"] as const;

export const photoUses = pgTable(
  "photo_uses",
  {
    holderKind: text({ enum: holderKinds }).notNull(),
    holderId: text().notNull(),
    photoId: uuid()
      .notNull()
      .references(() => photos.id, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.holderKind, table.holderId, table.photoId] }),
    index().on(table.photoId),
  ],
);
