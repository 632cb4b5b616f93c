import { deviceKinds } from "@store-stamp/contract/devices/device";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { signIns } from "../auth/tables";
import { moment, randomId } from "../db/columns";
import { stores } from "../stores/tables";

export const pairingCodes = pgTable(
  "pairing_codes",
  {
    id: randomId(),
    codeHash: text().notNull().unique(),
    /** The sign-in that made it. */
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: "cascade" }),
    /** The device to be. All three are null for a code that carries its maker's own sign-in. */
    storeId: uuid().references(() => stores.id),
    name: text(),
    kind: text({ enum: deviceKinds }),
    expiresAt: moment().notNull(),
    usedAt: moment(),
  },
  (table) => [index().on(table.signInId), index().on(table.expiresAt)],
);
