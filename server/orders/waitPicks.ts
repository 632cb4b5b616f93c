import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { CartLine, LineInput } from "@store-stamp/contract/menu/cart";
import { isAvailable, lineKey } from "@store-stamp/contract/menu/pricing";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import type { NewOrder } from "@store-stamp/contract/orders/endpoints";
import { orderRefusals } from "@store-stamp/contract/orders/refusals";
import { isActive } from "@store-stamp/contract/waitlist/wait";
import { and, eq, isNull } from "drizzle-orm";

import type { Member } from "../auth/caller";
import type { Scope } from "../context";
import { linesOf, lockCart, saveCart } from "../menu/carts";
import { itemsNamedBy } from "../menu/menus";
import { lockOrder } from "./lifecycle";
import { orders } from "./tables";

/** The same items in the same quantities, however they are split into lines. */
function samePicks(some: LineInput[], others: LineInput[]): boolean {
  const surplus = new Map<string, number>();
  const add = (line: LineInput, qty: number) =>
    surplus.set(lineKey(line), (surplus.get(lineKey(line)) ?? 0) + qty);
  for (const line of some) add(line, line.qty);
  for (const line of others) add(line, -line.qty);
  return [...surplus.values()].every((qty) => qty === 0);
}

/** Locks a wait's picks for checkout. On a wait that has none, the order's items become them. */
export async function picksToOrder(
  scope: Scope,
  caller: Member,
  waitId: string,
  { storeId, items }: NewOrder,
): Promise<{ lines: CartLine[]; note: string }> {
  const [earlier] = await scope.db
    .select({ id: orders.id })
    .from(orders)
    .where(and(eq(orders.waitId, waitId), isNull(orders.cancelReason)));
  // It lets go of the picks if its deadline has passed.
  if (earlier) await lockOrder(scope, earlier.id);

  const { wait, cart } = await lockCart(scope, caller, waitId);
  if (wait.storeId !== storeId) throw commonRefusals.not_found();
  if (!isActive(wait.state) && wait.state !== "seated") throw menuRefusals.cart_closed();
  if (cart.lines.length === 0) {
    const write = { version: cart.version, items, marks: [] };
    return { lines: (await saveCart(scope, caller, waitId, write)).items, note: cart.note };
  }
  const all = linesOf(wait, cart, await itemsNamedBy(scope, storeId, cart.lines));
  // A companion may have changed the picks after the customer last saw them.
  if (items.length > 0 && !samePicks(items, all)) throw orderRefusals.picks_differ();
  // Once seated, a party can no longer take out a line that was sold out by then.
  return { lines: wait.state === "seated" ? all.filter(isAvailable) : all, note: cart.note };
}
