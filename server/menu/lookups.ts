import { partiesToPrepareFor } from "@store-stamp/contract/menu/cartEndpoints";
import { isAvailable, priceCart } from "@store-stamp/contract/menu/pricing";
import { and, desc, eq, gt, isNotNull, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import { waits } from "../waitlist/tables";
import { itemsNamedBy } from "./menus";
import { carts } from "./tables";

/** The picks of the user's last seating here that had any. */
export async function lastPicks(scope: Scope, userId: string, storeId: string) {
  const [visit] = await scope.db
    .select({ lines: carts.lines, seatedAt: waits.seatedAt })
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
  return { items, visitedAt: visit?.seatedAt ?? null };
}

/** What the kitchen can get ready for the head of the line, the most wanted first. */
export async function upcomingPicks(scope: Scope, storeId: string) {
  const parties = await scope.db
    .select({ lines: carts.lines })
    .from(waits)
    .leftJoin(carts, eq(carts.waitId, waits.id))
    .where(and(eq(waits.storeId, storeId), isNull(waits.endedAt)))
    .orderBy(waits.businessDay, waits.queueNo)
    .limit(partiesToPrepareFor);
  const lines = parties.flatMap((party) => party.lines ?? []);
  const { items } = priceCart(lines, await itemsNamedBy(scope, storeId, lines));

  const totals = new Map<string, { menuItemId: string; name: string; qty: number }>();
  for (const { menuItemId, name, qty } of items.filter(isAvailable)) {
    totals.set(menuItemId, { menuItemId, name, qty: qty + (totals.get(menuItemId)?.qty ?? 0) });
  }
  return [...totals.values()].sort((one, other) => other.qty - one.qty);
}
