import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type CartWrite,
  type EditorMark,
  maxCartEditors,
  type SavedLine,
} from "@store-stamp/contract/menu/cart";
import {
  acceptLines,
  countOf,
  lineKey,
  type MenuIndex,
  priceAsOrdered,
  priceCart,
} from "@store-stamp/contract/menu/pricing";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { isActive } from "@store-stamp/contract/waitlist/wait";
import { and, eq, inArray, lte } from "drizzle-orm";

import type { Caller } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { viewerOf } from "../waitlist/access";
import { type WaitRow, waits } from "../waitlist/tables";
import { acceptContent, readContent } from "./content";
import { itemsNamedBy } from "./menus";
import { type CartRow, carts } from "./tables";

type Cart = Omit<CartRow, "waitId">;

const emptyCart: Cart = {
  ...{ version: 0, lines: [], pickCount: 0, note: "", contentIds: [], marks: [] },
  ...{ changedIn: 0, changedAt: null, unseen: false, orderId: null },
};

async function cartSeenBy({ db }: Scope, caller: Caller, waitId: string) {
  const [row] = await db
    .select({ wait: waits, cart: carts })
    .from(waits)
    .leftJoin(carts, eq(carts.waitId, waits.id))
    .where(eq(waits.id, waitId));
  const { wait, cart } = found(row);
  return { wait, cart: cart ?? emptyCart, viewer: viewerOf(caller, wait) };
}

/** A party's cart, held against other writers and the wait's ending until the transaction ends. */
export async function lockCart(scope: Scope, caller: Caller, waitId: string) {
  await scope.db
    .select({ id: waits.id })
    .from(waits)
    .where(eq(waits.id, waitId))
    .for("no key update");
  const { wait, cart, viewer } = await cartSeenBy(scope, caller, waitId);
  if (viewer === "staff") throw commonRefusals.forbidden();
  if (cart.orderId) throw menuRefusals.cart_ordered();
  return { wait, cart, viewer };
}

function stateOf(wait: WaitRow, cart: Cart) {
  if (cart.orderId) return "ordered";
  return isActive(wait.state) ? "open" : "waitEnded";
}

async function describeCart(
  scope: Scope,
  { wait, cart, viewer }: Awaited<ReturnType<typeof cartSeenBy>>,
  menu: MenuIndex,
) {
  const state = stateOf(wait, cart);
  return {
    ...cart,
    ...(cart.orderId ? priceAsOrdered(cart.lines) : priceCart(cart.lines, menu)),
    storeId: wait.storeId,
    partySize: wait.partySize,
    content: await readContent(scope, wait.storeId, cart.contentIds),
    state,
    editable: state === "open" && viewer !== "staff",
  } as const;
}

export async function readCart(scope: Scope, caller: Caller, waitId: string) {
  const seen = await cartSeenBy(scope, caller, waitId);
  return describeCart(scope, seen, await itemsNamedBy(scope, seen.wait.storeId, seen.cart.lines));
}

/** What a host acts on. Accepting a new price or saving an article is no news to them. */
function whatStaffRead(lines: SavedLine[], note: string): string {
  return JSON.stringify([lines.map((line) => [lineKey(line), line.qty]), note]);
}

/** Keeps each editor's highest mark, and forgets the editors that have been quiet longest. */
function mergeMarks(kept: EditorMark[], added: EditorMark[]): EditorMark[] {
  const lastChanges = new Map<string, number>();
  for (const { editor, lastChange } of [...kept, ...added]) {
    const highest = Math.max(lastChange, lastChanges.get(editor) ?? 0);
    lastChanges.delete(editor);
    lastChanges.set(editor, highest);
  }
  const marks = [...lastChanges].map(([editor, lastChange]) => ({ editor, lastChange }));
  return marks.slice(-maxCartEditors);
}

export async function saveCart(scope: Scope, caller: Caller, waitId: string, write: CartWrite) {
  const { wait, cart: before, viewer } = await lockCart(scope, caller, waitId);
  if (!isActive(wait.state)) throw menuRefusals.cart_closed();
  if (write.version !== before.version) throw menuRefusals.cart_stale();

  const menu = await itemsNamedBy(scope, wait.storeId, write.items);
  const lines = acceptLines(write.items, menu, before.lines);
  const { note = before.note, contentIds = before.contentIds } = write;
  const version = before.version + 1;
  const isNews = whatStaffRead(lines, note) !== whatStaffRead(before.lines, before.note);
  const cart = {
    ...before,
    ...{ version, lines, note, pickCount: countOf(lines) },
    contentIds: await acceptContent(scope, wait.storeId, contentIds, before.contentIds),
    marks: mergeMarks(before.marks, write.marks),
    ...(isNews && { changedIn: version, changedAt: scope.now, unseen: true }),
  };
  await scope.db
    .insert(carts)
    .values({ ...cart, waitId })
    .onConflictDoUpdate({ target: carts.waitId, set: cart });
  return describeCart(scope, { wait, cart, viewer }, menu);
}

/** A change made after the version that the host was reading stays marked. */
export async function markSeen(
  scope: Scope,
  { storeId }: { storeId: string },
  waitId: string,
  version: number,
): Promise<void> {
  const isOwn = and(eq(waits.id, waitId), eq(waits.storeId, storeId));
  found((await scope.db.select({ id: waits.id }).from(waits).where(isOwn).for("share"))[0]);
  await scope.db
    .update(carts)
    .set({ unseen: false })
    .where(and(eq(carts.waitId, waitId), lte(carts.changedIn, version)));
}

/** For the 30-day forgetting and account deletion: erases the picks and notes of these waits. */
export async function erasePicks({ db }: Scope, waitIds: string[]): Promise<void> {
  await db.delete(carts).where(inArray(carts.waitId, waitIds));
}
