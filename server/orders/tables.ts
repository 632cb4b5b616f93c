import {
  type OrderLine,
  type RefundAccount,
  cancelReasons,
  orderStates,
  paymentMethods,
} from "@store-stamp/contract/orders/order";
import { isNotNull, sql } from "drizzle-orm";
import {
  type PgColumn,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";

/** Spelled out, so that the planner can match a query to the partial index. */
export const isQueued = (state: PgColumn) =>
  sql`${state} in ('paid', 'accepted', 'preparing', 'ready')`;

export const orders = pgTable(
  "orders",
  {
    id: randomId(),
    /** The sequence in which orders were placed. */
    serial: serialRef().notNull().generatedByDefaultAsIdentity(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** Null once the customer has deleted their account. */
    userId: uuid().references(() => users.id),
    /** The wait whose picks it was made from. No foreign key: the order outlives the wait. */
    waitId: uuid(),
    businessDay: date().notNull(),
    /** Restarts each business day. */
    orderNo: integer().notNull(),
    /** Names and prices as they were at checkout. */
    items: jsonb().$type<OrderLine[]>().notNull(),
    /** It may tell of an allergy, so it is kept only while the order is under way. */
    note: text().notNull().default(""),
    total: integer().notNull(),
    method: text({ enum: paymentMethods }).notNull(),
    state: text({ enum: orderStates }).notNull(),
    cancelReason: text({ enum: cancelReasons }),
    paymentRef: text(),
    /** The gateway's page for the payer, until the charge has an outcome. */
    payUrl: text(),
    vaccountBank: text(),
    vaccountNumber: text(),
    /** When it is cancelled if still unpaid. Once an account is issued, that account's deadline. */
    payBy: moment().notNull(),
    /** When to ask the gateway again. Null once it has told the charge's outcome. */
    chargeDueAt: moment(),
    createdAt: moment().notNull(),
    paidAt: moment(),
    /** Null on an order paid under 0.1.0, which staff may have handed over without accepting. */
    acceptBy: moment(),
    needsRefundAccount: boolean().notNull().default(false),
    /** Kept only while a refund is under way. */
    refundAccount: jsonb().$type<RefundAccount>(),
    pickedUpAt: moment(),
    /** The business day of the pickup, which is the day of the visit. */
    pickupDay: date(),
  },
  (table) => [
    uniqueIndex().on(table.storeId, table.businessDay, table.orderNo),
    uniqueIndex()
      .on(table.waitId)
      .where(sql`${table.waitId} is not null and ${table.cancelReason} is null`),
    index().on(table.userId, table.serial),
    index("orders_under_way")
      .on(table.userId, table.serial)
      .where(sql`${isQueued(table.state)} or ${table.state} = 'pending_payment'`),
    index().on(table.storeId, table.serial).where(isQueued(table.state)),
    index()
      .on(table.payBy)
      .where(sql`${table.state} = 'pending_payment'`),
    index()
      .on(table.acceptBy)
      .where(sql`${table.state} = 'paid'`),
    index().on(table.chargeDueAt).where(isNotNull(table.chargeDueAt)),
    index("order_notes_with_digits").on(table.id).where(hasEightDigits(table.note)),
    check(
      "cancelled_orders_say_why",
      sql`(${table.state} in ('cancelled', 'refunded')) = (${table.cancelReason} is not null)`,
    ),
    check(
      "pickups_have_a_day",
      sql`(${table.state} = 'picked_up') = (${table.pickupDay} is not null)`,
    ),
  ],
);

export type OrderRow = typeof orders.$inferSelect;

/** Each sum that the gateway took for an order: a charge or a deposit. It is kept or given back. */
export const payments = pgTable(
  "payments",
  {
    id: randomId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    /** The gateway's name for it. */
    ref: text().notNull(),
    amount: integer().notNull(),
    receivedAt: moment().notNull(),
    /** Null while the store keeps the money. */
    refundOwedAt: moment(),
    /** When to ask the gateway again. */
    refundDueAt: moment(),
    refundedAt: moment(),
    /** The bank took the deposit back, so there is nothing to keep or to refund. */
    reversedAt: moment(),
  },
  (table) => [
    uniqueIndex().on(table.orderId, table.ref),
    index().on(table.refundDueAt).where(isNotNull(table.refundDueAt)),
    check(
      "owed_refunds_are_due",
      sql`(${table.refundOwedAt} is not null and ${table.refundedAt} is null) = (${table.refundDueAt} is not null)`,
    ),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
