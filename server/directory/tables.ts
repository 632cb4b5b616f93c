import { pgTable, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment } from "../db/columns";
import { stores } from "../stores/tables";

/** The last store whose QR link each user opened, for the coupons' "This store". */
export const storeScans = pgTable("store_scans", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  storeId: uuid()
    .notNull()
    .references(() => stores.id),
  scannedAt: moment().notNull(),
});
