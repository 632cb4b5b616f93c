import { maskPhone } from "@store-stamp/contract/phone";
import { type SQL, and, asc, desc, eq, gt, lt, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { found } from "../http/found";
import { toPage } from "../http/paging";
import { stores } from "../stores/tables";
import { waits } from "../waitlist/tables";
import { hasLapsed, lapseOf } from "./lifecycle";
import { isQueued, orders, payments } from "./tables";

interface PageRequest {
  cursor?: string;
  limit: number;
}

function sumOfPayments(which: SQL) {
  return sql<number>`(select coalesce(sum(p.amount), 0) from ${payments} p
                      where p.order_id = ${orders.id} and ${which})`;
}

async function findOrders({ db, now }: Scope, where: SQL | undefined, sort: SQL, limit: number) {
  const matches = await db
    .select({
      row: orders,
      storeName: stores.name,
      phone: users.phone,
      party: { queueNo: waits.queueNo, table: waits.tableName },
      refundPending: sumOfPayments(sql`p.refund_due_at is not null`),
      refunded: sumOfPayments(sql`p.refunded_at is not null`),
    })
    .from(orders)
    .innerJoin(stores, eq(stores.id, orders.storeId))
    .leftJoin(users, eq(users.id, orders.userId))
    .leftJoin(waits, eq(waits.id, orders.waitId))
    .where(where)
    .orderBy(sort)
    .limit(limit);
  return matches.map(({ row, phone, ...details }) => ({
    ...row,
    ...details,
    ...(lapseOf(row, now) && {
      state: "cancelled" as const,
      cancelReason: lapseOf(row, now),
      payUrl: null,
    }),
    vaccountBank: row.vaccountBank ?? undefined,
    vaccountNumber: row.vaccountNumber ?? undefined,
    vaccountDeadline: row.vaccountNumber ? row.payBy : undefined,
    maskedPhone: maskPhone(phone),
    serverTime: now,
  }));
}

export async function readOrder(scope: Scope, orderId: string) {
  return found((await findOrders(scope, eq(orders.id, orderId), asc(orders.id), 1))[0]);
}

export async function ordersOf(
  scope: Scope,
  userId: string,
  { cursor, limit, active }: PageRequest & { active: boolean },
) {
  const where = and(
    eq(orders.userId, userId),
    cursor ? lt(orders.serial, Number(cursor)) : undefined,
    active
      ? sql`(${isQueued(orders.state)} or ${orders.state} = 'pending_payment')
            and ${hasLapsed(scope.now)} is not true`
      : undefined,
  );
  const matches = await findOrders(scope, where, desc(orders.serial), limit + 1);
  return toPage(matches, limit, ({ serial }) => serial);
}

export async function queueOf(scope: Scope, storeId: string, { cursor, limit }: PageRequest) {
  const where = and(
    eq(orders.storeId, storeId),
    isQueued(orders.state),
    sql`${hasLapsed(scope.now)} is not true`,
    cursor ? gt(orders.serial, Number(cursor)) : undefined,
  );
  const matches = await findOrders(scope, where, asc(orders.serial), limit + 1);
  return toPage(matches, limit, ({ serial }) => serial);
}
