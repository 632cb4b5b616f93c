import { priceCart } from "@store-stamp/contract/menu/pricing";
import { and, desc, eq, gt, isNotNull } from "drizzle-orm";

import type { Scope } from "../context";
import { waits } from "../waitlist/tables";
import { itemsNamedBy } from "./menus";
import { carts } from "./tables";

/** The picks of the user's last seating here that had any. */
export async function lastPicks(scope: Scope, userId: string, storeId: string) {
  const [visit] = await scope.db
    .select({ lines: carts.lines, note: carts.note, seatedAt: waits.seatedAt })
    .from(waits)
    .innerJoin(carts, eq(carts.waitId, waits.id))
    .where(
      and(
        eq(waits.userId, userId),
        eq(waits.storeId, storeId),
        isNotNull(waits.seatedAt),
        gt(carts.pickCount, 0),
      ),
    )
    .orderBy(desc(waits.seatedAt), desc(waits.queueNo))
    .limit(1);
  const lines = visit?.lines ?? [];
  const { items } = priceCart(lines, await itemsNamedBy(scope, storeId, lines));
  return { items, note: visit?.note ?? "", visitedAt: visit?.seatedAt ?? null };
}
