import { randomUUID } from "node:crypto";

import { approvalMinutes } from "@store-stamp/contract/auth/lockedTablet";
import type { CounterTablet } from "@store-stamp/contract/devices/asks";
import { deviceRefusals } from "@store-stamp/contract/devices/refusals";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, gt } from "drizzle-orm";

import { closeApproval, grantApproval, isApproval } from "../auth/approvals";
import { type Staff, creditOf } from "../auth/caller";
import { approvals, users } from "../auth/tables";
import type { Scope } from "../context";
import { found } from "../http/found";
import { checkEarnable } from "../loyalty/earn";
import { cards, ledgerEntries } from "../loyalty/tables";
import { devicesOf, takeDevice } from "./devices";

/** How long staff see what became of an ask. */
const shownForMs = 15 * minuteMs;

async function latestAsk({ db, now }: Scope, signInId: string): Promise<CounterTablet["ask"]> {
  const [latest] = await db
    .select({ ask: approvals, entry: ledgerEntries, phone: users.phone })
    .from(approvals)
    .leftJoin(ledgerEntries, eq(ledgerEntries.id, approvals.entryId))
    .leftJoin(cards, eq(cards.id, ledgerEntries.cardId))
    .leftJoin(users, eq(users.id, cards.userId))
    .where(and(eq(approvals.signInId, signInId), gt(approvals.createdAt, after(now, -shownForMs))))
    .orderBy(desc(approvals.createdAt), desc(approvals.serial))
    .limit(1);
  if (!latest) return null;
  const { ask, entry, phone } = latest;
  const hasLapsed = ask.state === "open" && after(ask.createdAt, approvalMinutes * minuteMs) <= now;
  return {
    ...ask,
    state: hasLapsed ? "lapsed" : ask.state,
    earned: entry && {
      maskedPhone: maskPhone(phone),
      delta: entry.delta,
      balance: entry.balanceAfter,
    },
  };
}

export async function openAsk(scope: Scope, signInId: string) {
  const ask = await latestAsk(scope, signInId);
  return ask?.state === "open" ? ask : null;
}

export async function counterTablets(scope: Scope, storeId: string): Promise<CounterTablet[]> {
  const counters = (await devicesOf(scope, storeId)).filter(({ kind }) => kind === "counter");
  return Promise.all(
    counters.map(async (tablet) => ({ ...tablet, ask: await latestAsk(scope, tablet.signInId) })),
  );
}

async function takeCounter(scope: Scope, staff: Staff, deviceId: string): Promise<string> {
  const { id, deviceKind } = await takeDevice(scope, staff, deviceId);
  if (deviceKind !== "counter") throw commonRefusals.not_found();
  return id;
}

/** One at a time: a new ask must never appear under the fingers of the last one's customer. */
export async function askForNumber(
  scope: Scope,
  staff: Staff,
  deviceId: string,
  { amount, type: typeSeen }: { amount: number; type?: CardType },
) {
  const signInId = await takeCounter(scope, staff, deviceId);
  if (await openAsk(scope, signInId)) throw deviceRefusals.counter_busy();
  const type = await checkEarnable(scope, staff.storeId, amount, typeSeen);
  const ask = { id: randomUUID(), type, amount };
  await grantApproval(scope, signInId, creditOf(staff), ask);
  return ask;
}

export async function cancelAsk(scope: Scope, staff: Staff, deviceId: string, askId: string) {
  const signInId = await takeCounter(scope, staff, deviceId);
  await closeApproval(scope, signInId, askId, "cancelled");
  const [ask] = await scope.db.select().from(approvals).where(isApproval(signInId, askId));
  if (found(ask).state === "earned") throw deviceRefusals.ask_earned();
}
