import { explainInput } from "@store-stamp/contract/http/inputProblems";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type CartLine,
  cartNote,
  type CartWrite,
  type EditorMark,
  maxCartEditors,
  maxNoteLength,
  type SavedLine,
} from "@store-stamp/contract/menu/cart";
import {
  acceptLines,
  acceptPrice,
  countOf,
  lineKey,
  type MenuIndex,
  priceAsSeen,
  priceCart,
  totalOf,
} from "@store-stamp/contract/menu/pricing";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { isActive } from "@store-stamp/contract/waitlist/wait";
import { and, eq, inArray, lte, sql } from "drizzle-orm";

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
  ...{ changedIn: 0, changedAt: null, unseen: false, changed: false, orderId: null },
  ...{ done: false, fixedLines: null, started: null },
};

/** The number of the order that a cart became, once it is paid for. */
export const paidOrderNo = sql<number | null>`(
  select o.order_no from orders o where o.id = ${carts.orderId} and o.state <> 'pending_payment')`;

async function cartSeenBy({ db }: Scope, caller: Caller, waitId: string) {
  const [row] = await db
    .select({ wait: waits, cart: carts, paidOrderNo })
    .from(waits)
    .leftJoin(carts, eq(carts.waitId, waits.id))
    .where(eq(waits.id, waitId));
  const { wait, cart, paidOrderNo: orderNo } = found(row);
  const isPaid = orderNo !== null;
  return { wait, cart: cart ?? emptyCart, viewer: viewerOf(caller, wait), isPaid };
}

/** A party's cart, held against other writers and the wait's ending until the transaction ends. */
export async function lockCart(scope: Scope, caller: Caller, waitId: string) {
  await scope.db
    .select({ id: waits.id })
    .from(waits)
    .where(eq(waits.id, waitId))
    .for("no key update");
  const seen = await cartSeenBy(scope, caller, waitId);
  if (seen.viewer === "staff") throw commonRefusals.forbidden();
  if (seen.cart.orderId) throw menuRefusals.cart_ordered();
  return seen;
}

/** A cart's lines at today's prices, or at those that seating or checkout fixed. */
export function linesOf(
  { state }: Pick<WaitRow, "state">,
  cart: Cart,
  menu: MenuIndex,
): CartLine[] {
  if (state !== "seated" && !cart.orderId) return priceCart(cart.lines, menu).items;
  return cart.fixedLines ?? priceAsSeen(cart.lines);
}

/** Seating fixes the picks' names and prices, unless an order already has. */
export async function fixPicks(scope: Scope, { id, storeId }: WaitRow): Promise<void> {
  const isIt = eq(carts.waitId, id);
  const [cart] = await scope.db.select().from(carts).where(isIt);
  if (!cart || cart.orderId) return;
  const { items } = priceCart(cart.lines, await itemsNamedBy(scope, storeId, cart.lines));
  await scope.db
    .update(carts)
    .set({ fixedLines: items.map(acceptPrice) })
    .where(isIt);
}

function stateOf(wait: WaitRow, cart: Cart, isPaid: boolean) {
  if (cart.orderId) return isPaid ? "ordered" : "awaitingPayment";
  return isActive(wait.state) ? "open" : "waitEnded";
}

async function describeCart(
  scope: Scope,
  { wait, cart, viewer, isPaid }: Awaited<ReturnType<typeof cartSeenBy>>,
  menu: MenuIndex,
) {
  const state = stateOf(wait, cart, isPaid);
  const items = linesOf(wait, cart, menu);
  return {
    ...cart,
    ...{ items, total: totalOf(items), viewer },
    ...{ storeId: wait.storeId, queueNo: wait.queueNo, partySize: wait.partySize },
    table: wait.tableName,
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
function whatStaffRead(lines: SavedLine[]): string {
  return JSON.stringify(lines.map((line) => [lineKey(line), line.qty, line.optionNames]));
}

/** A write adds one person's note at most, beside whatever companions have written. */
function requireRoomFor(note: string, before: string): void {
  const written = new Set(before.split("\n"));
  const added = note.split("\n").filter((line) => !written.delete(line));
  if (note.length > before.length && added.join("\n").length > maxNoteLength)
    throw commonRefusals.bad_input(explainInput(cartNote, note));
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
  const locked = await lockCart(scope, caller, waitId);
  const { wait, cart: before } = locked;
  if (!isActive(wait.state)) throw menuRefusals.cart_closed();
  if (write.version !== before.version) throw menuRefusals.cart_stale();

  const menu = await itemsNamedBy(scope, wait.storeId, write.items);
  const lines = acceptLines(write.items, menu, before.lines);
  const { note = before.note, contentIds = before.contentIds } = write;
  const version = before.version + 1;
  requireRoomFor(note, before.note);
  const sameLines = whatStaffRead(lines) === whatStaffRead(before.lines);
  const isNews = !sameLines || note !== before.note;
  const changed = before.changed || before.done || (before.changedIn > 0 && !before.unseen);
  const cart = {
    ...before,
    ...{ version, lines, note, pickCount: countOf(lines) },
    done: write.done ?? (before.done && sameLines),
    contentIds: await acceptContent(scope, wait.storeId, contentIds, before.contentIds),
    marks: mergeMarks(before.marks, write.marks),
    ...(isNews && { changedIn: version, changedAt: scope.now, unseen: true, changed }),
  };
  await scope.db
    .insert(carts)
    .values({ ...cart, waitId })
    .onConflictDoUpdate({ target: carts.waitId, set: cart });
  return describeCart(scope, { ...locked, cart }, menu);
}

/** One of the store's waits, held against its party's writes until the transaction ends. */
export async function holdOwnWait({ db }: Scope, storeId: string, waitId: string) {
  const isOwn = and(eq(waits.id, waitId), eq(waits.storeId, storeId));
  return found((await db.select().from(waits).where(isOwn).for("share"))[0]);
}

/** A change made after the version that the host was reading stays marked. */
export async function markSeen(
  scope: Scope,
  { storeId }: { storeId: string },
  waitId: string,
  version: number,
): Promise<void> {
  await holdOwnWait(scope, storeId, waitId);
  await scope.db
    .update(carts)
    .set({ unseen: false, changed: false })
    .where(and(eq(carts.waitId, waitId), lte(carts.changedIn, version)));
}

/** For the 30-day forgetting and account deletion: erases the picks and notes of these waits. */
export async function erasePicks({ db }: Scope, waitIds: string[]): Promise<void> {
  await db.delete(carts).where(inArray(carts.waitId, waitIds));
}
