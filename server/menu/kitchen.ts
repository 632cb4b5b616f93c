import type { CartLine } from "@store-stamp/contract/menu/cart";
import {
  type DishTotal,
  justSeatedMinutes,
  type KitchenLine,
  type KitchenParty,
  partiesToPrepareFor,
} from "@store-stamp/contract/menu/kitchenEndpoints";
import { isAvailable, lineKey, withQty } from "@store-stamp/contract/menu/pricing";
import { menuRefusals } from "@store-stamp/contract/menu/refusals";
import { addDays, after, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { isActive } from "@store-stamp/contract/waitlist/wait";
import { eq, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { waits } from "../waitlist/tables";
import { holdOwnWait, linesOf, paidOrderNo } from "./carts";
import { itemsNamedBy } from "./menus";
import { type CartRow, carts } from "./tables";

/** Seated parties as they sat down, then called ones, then the head of the line. */
function partiesInView({ db, now }: Scope, storeId: string) {
  const inView = sql`${waits.id} in (
    select id from waits where store_id = ${storeId} and ended_day >= ${addDays(seoulDay(now), -2)}
      and seated_at > ${after(now, -justSeatedMinutes * minuteMs)}
    union all
    select id from waits where store_id = ${storeId} and ended_at is null and state = 'called'
    union all
    (select id from waits where store_id = ${storeId} and ended_at is null and state = 'waiting'
     order by business_day, queue_no limit ${partiesToPrepareFor}))`;
  return db
    .select({ wait: waits, cart: carts, paidOrderNo })
    .from(waits)
    .innerJoin(carts, eq(carts.waitId, waits.id))
    .where(inView)
    .orderBy(waits.seatedAt, waits.calledAt, waits.businessDay, waits.queueNo);
}

function besideStarted(lines: CartLine[], started: CartLine[]): KitchenLine[] {
  const startedQtys = new Map(started.map((line) => [lineKey(line), line.qty]));
  const kept = new Set(lines.map(lineKey));
  const dropped = started.filter((line) => !kept.has(lineKey(line)));
  return [...lines, ...dropped.map((line) => withQty(line, 0))].map((line) => ({
    ...line,
    startedQty: startedQtys.get(lineKey(line)) ?? 0,
  }));
}

const leftToStart = (line: KitchenLine) =>
  isAvailable(line) ? Math.max(0, line.qty - line.startedQty) : 0;

function progressOf({ started, changedIn }: CartRow, items: KitchenLine[]) {
  if (!started) return "new";
  return changedIn > started.version || items.some(leftToStart) ? "changed" : "started";
}

/** The most wanted first. */
function totalsOf(lines: KitchenLine[]): DishTotal[] {
  const totals = new Map<string, DishTotal>();
  for (const line of lines.filter(leftToStart)) {
    const qty = leftToStart(line) + (totals.get(line.menuItemId)?.qty ?? 0);
    totals.set(line.menuItemId, { ...line, qty });
  }
  return [...totals.values()].sort((one, other) => other.qty - one.qty);
}

export async function readKitchen(scope: Scope, storeId: string) {
  const inView = await partiesInView(scope, storeId);
  const picked = inView.flatMap(({ cart }) => cart.lines);
  const menu = await itemsNamedBy(scope, storeId, picked);
  const parties = inView
    .map(({ wait, cart, paidOrderNo: orderNo }): KitchenParty => {
      const lines = besideStarted(linesOf(wait, cart, menu), cart.started?.lines ?? []);
      const items = orderNo === null ? lines : [];
      return {
        ...{ ...cart, ...wait, items, paidOrderNo: orderNo },
        state: wait.state as KitchenParty["state"],
        table: wait.tableName,
        progress: progressOf(cart, items),
        startedAt: cart.started?.at ?? null,
      };
    })
    .filter((party) => party.items.length > 0 || party.note || party.paidOrderNo);
  return { parties, totals: totalsOf(parties.flatMap(({ items }) => items)) };
}

export async function startPicks(scope: Scope, storeId: string, waitId: string, seenIn?: number) {
  const wait = await holdOwnWait(scope, storeId, waitId);
  if (!isActive(wait.state) && wait.state !== "seated") throw menuRefusals.party_left();
  const isIt = eq(carts.waitId, waitId);
  const [cart] = await scope.db.select().from(carts).where(isIt);
  if (!cart) return;
  if (cart.changedIn > (seenIn ?? cart.version)) throw menuRefusals.picks_changed();
  const lines = linesOf(wait, cart, await itemsNamedBy(scope, storeId, cart.lines));
  const started = {
    lines: lines.filter(isAvailable),
    ...{ version: cart.version, at: scope.now.toISOString() },
  };
  await scope.db.update(carts).set({ started, unseen: false, changed: false }).where(isIt);
}

export async function unstartPicks(scope: Scope, storeId: string, waitId: string) {
  await holdOwnWait(scope, storeId, waitId);
  await scope.db.update(carts).set({ started: null }).where(eq(carts.waitId, waitId));
}
