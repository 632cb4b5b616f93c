import { approvalMinutes, tabletRefusals } from "@store-stamp/contract/auth/lockedTablet";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { after, dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, gt } from "drizzle-orm";

import type { Scope } from "../context";
import { type Committing, CountedRefusal } from "../db/commit";
import type { LockedTablet, Staff } from "./caller";
import { countEvent, resetCount } from "./counters";
import { randomToken, sameSecret } from "./keyring";
import { endSignIn, startSignIn } from "./signIns";
import { signIns } from "./tables";
import { readUser } from "./users";

const triesInARow = { name: "PIN tries", windowMs: 10 * minuteMs, limit: 5 };
/** Every sale resets the first tally, so a patient guesser needs one that nothing resets. */
const wrongInADay = { name: "wrong PINs", windowMs: dayMs, limit: 30 };

const noApproval = { approvedAmount: null, approvedUntil: null };

const rowOf = ({ tokenHash }: Staff | LockedTablet) => eq(signIns.tokenHash, tokenHash);

function hashPin({ keyring }: Scope, storeId: string, salt: string, pin: string): string {
  return `${salt}.${keyring.digest("tablet PIN", `${storeId} ${salt} ${pin}`)}`;
}

/** Holds the sign-in's row for this transaction, so that it is swapped only once. */
async function takeSignIn({ db }: Scope, caller: Staff | LockedTablet) {
  const [signIn] = await db.select().from(signIns).where(rowOf(caller)).for("update");
  if (!signIn) throw commonRefusals.not_signed_in();
  return signIn;
}

async function refusalOfPin(scope: Scope, tablet: LockedTablet, pin: string) {
  const pinHash = (await takeSignIn(scope, tablet)).pinHash ?? "";
  const { count, resetsAt } = await countEvent(scope, triesInARow, tablet.tokenHash);
  const locked = tabletRefusals.pin_locked(
    Math.ceil((resetsAt.getTime() - scope.now.getTime()) / minuteMs),
  );
  if (count > triesInARow.limit) return locked;

  const [salt = ""] = pinHash.split(".");
  if (sameSecret(hashPin(scope, tablet.storeId, salt, pin), pinHash)) {
    await resetCount(scope, triesInARow, tablet.tokenHash);
    return null;
  }
  if ((await countEvent(scope, wrongInADay, tablet.tokenHash)).count >= wrongInADay.limit) {
    await endSignIn(scope, tablet);
    return commonRefusals.not_signed_in();
  }
  return count < triesInARow.limit ? tabletRefusals.wrong_pin(triesInARow.limit - count) : locked;
}

async function checkPin(scope: Committing, tablet: LockedTablet, pin: string): Promise<void> {
  const refusal = await refusalOfPin(scope, tablet, pin);
  if (refusal) throw new CountedRefusal(refusal);
}

export async function lockTablet(scope: Scope, staff: Staff, pin: string) {
  const { userId, storeId } = staff;
  await takeSignIn(scope, staff);
  await endSignIn(scope, staff);
  const pinHash = hashPin(scope, storeId, randomToken(), pin);
  return { token: await startSignIn(scope, userId, pinHash), storeId };
}

export async function unlockTablet(scope: Committing, tablet: LockedTablet, pin: string) {
  await checkPin(scope, tablet, pin);
  await endSignIn(scope, tablet);
  const { userId } = tablet;
  return { token: await startSignIn(scope, userId), user: await readUser(scope, userId) };
}

/** A new approval replaces the last, so they never pile up. */
export async function approveEarn(
  scope: Committing,
  tablet: LockedTablet,
  pin: string,
  amount: number,
) {
  await checkPin(scope, tablet, pin);
  await scope.db
    .update(signIns)
    .set({ approvedAmount: amount, approvedUntil: after(scope.now, approvalMinutes * minuteMs) })
    .where(rowOf(tablet));
}

export async function withdrawApproval({ db }: Scope, tablet: LockedTablet): Promise<void> {
  await db.update(signIns).set(noApproval).where(rowOf(tablet));
}

/** Call it in the earn's own transaction, so that one approval gives exactly one earn. */
export async function spendApproval({ db, now }: Scope, tablet: LockedTablet, amount: number) {
  const spent = await db
    .update(signIns)
    .set(noApproval)
    .where(and(rowOf(tablet), eq(signIns.approvedAmount, amount), gt(signIns.approvedUntil, now)))
    .returning({ userId: signIns.userId });
  if (spent.length === 0) throw tabletRefusals.not_approved();
}
