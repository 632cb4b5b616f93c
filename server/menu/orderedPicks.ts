import type { CartLine } from "@store-stamp/contract/menu/cart";
import { and, eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { carts } from "./tables";

const nextVersion = sql`${carts.version} + 1`;

export async function markPicksOrdered(
  { db }: Scope,
  waitId: string,
  orderId: string,
  fixedLines: CartLine[],
) {
  await db
    .update(carts)
    .set({ orderId, fixedLines, version: nextVersion })
    .where(eq(carts.waitId, waitId));
}

/** The order was called off, so its picks can be changed again. */
export async function reopenPicks({ db }: Scope, waitId: string, orderId: string) {
  await db
    .update(carts)
    .set({ orderId: null, version: nextVersion })
    .where(and(eq(carts.waitId, waitId), eq(carts.orderId, orderId)));
}
