import { discountTypes } from "@store-stamp/contract/coupons/coupon";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId, serialRef } from "../db/columns";
import { stores } from "../stores/tables";

export const coupons = pgTable(
  "coupons",
  {
    id: randomId(),
    serial: serialRef().notNull().generatedByDefaultAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    title: text().notNull(),
    discountType: text({ enum: discountTypes }).notNull(),
    value: integer().notNull(),
    minSpend: integer().notNull(),
    validFrom: date().notNull(),
    validTo: date().notNull(),
    quota: integer().notNull(),
    claimed: integer().notNull().default(0),
    stopped: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.storeId, table.validTo),
    index().on(table.validTo),
    check("claims_are_within_the_quota", sql`${table.claimed} <= ${table.quota}`),
  ],
);

export type CouponRow = typeof coupons.$inferSelect;

/** Expiry is read from the coupon's last day, so no background work can be late with it. */
export const userCoupons = pgTable(
  "user_coupons",
  {
    id: randomId(),
    /** Null once the customer has deleted their account. */
    userId: uuid().references(() => users.id),
    couponId: uuid()
      .notNull()
      .references(() => coupons.id, { onDelete: "cascade" }),
    usedAt: moment(),
    usedBy: uuid(),
    purchaseAmount: integer(),
    discount: integer(),
  },
  (table) => [uniqueIndex().on(table.userId, table.couponId), index().on(table.couponId)],
);
