import { tabletRefusals } from "@store-stamp/contract/auth/lockedTablet";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { eq } from "drizzle-orm";

import type { Scope } from "../context";
import { type Committing, CountedRefusal } from "../db/commit";
import type { LockedTablet, Staff } from "./caller";
import { countEvent, minutesUntil, resetCount } from "./counters";
import { randomToken, sameSecret } from "./keyring";
import { endSignIn, swapToken } from "./signIns";
import { signIns } from "./tables";
import { readUser } from "./users";

const triesInARow = { name: "PIN tries", windowMs: 10 * minuteMs, limit: 5 };
/** Every sale resets the first tally, so a patient guesser needs one that nothing resets. */
const wrongInADay = { name: "wrong PINs", windowMs: dayMs, limit: 30 };

/** In place of a PIN's hash, on a device that stays locked until its owner sets a new one. */
const blocked = "blocked";

interface Swap {
  pin: string;
  onFirstUse?: boolean;
}

type Lock = Pick<LockedTablet, "tokenHash" | "storeId">;

const rowOf = ({ tokenHash }: Lock) => eq(signIns.tokenHash, tokenHash);

function hashPin({ keyring }: Scope, storeId: string, pin: string, salt = randomToken()): string {
  return `${salt}.${keyring.digest("tablet PIN", `${storeId} ${salt} ${pin}`)}`;
}

async function giveUpOnPin(scope: Scope, tablet: LockedTablet) {
  if (!tablet.isDevice) {
    await endSignIn(scope, tablet);
    return commonRefusals.not_signed_in();
  }
  await scope.db.update(signIns).set({ pinHash: blocked }).where(rowOf(tablet));
  return tabletRefusals.pin_blocked();
}

async function refusalOfPin(scope: Scope, tablet: LockedTablet, pin: string) {
  // Held for this transaction, so that guesses take turns.
  const [signIn] = await scope.db.select().from(signIns).where(rowOf(tablet)).for("no key update");
  const pinHash = signIn?.pinHash;
  if (!pinHash) return commonRefusals.not_signed_in();
  if (pinHash === blocked) return tabletRefusals.pin_blocked();

  const { count, resetsAt } = await countEvent(scope, triesInARow, tablet.tokenHash);
  const locked = tabletRefusals.pin_locked(minutesUntil(resetsAt, scope.now));
  if (count > triesInARow.limit) return locked;

  const [salt] = pinHash.split(".");
  if (sameSecret(hashPin(scope, tablet.storeId, pin, salt), pinHash)) {
    await resetCount(scope, triesInARow, tablet.tokenHash);
    return null;
  }
  if ((await countEvent(scope, wrongInADay, tablet.tokenHash)).count >= wrongInADay.limit)
    return giveUpOnPin(scope, tablet);
  return count < triesInARow.limit ? tabletRefusals.wrong_pin(triesInARow.limit - count) : locked;
}

/** Call it before the request writes anything: a wrong guess commits, so that it counts. */
export async function checkPin(scope: Committing, tablet: LockedTablet, pin: string) {
  const refusal = await refusalOfPin(scope, tablet, pin);
  if (refusal) throw new CountedRefusal(refusal);
}

export async function replacePin(scope: Scope, lock: Lock, pin: string): Promise<void> {
  const pinHash = hashPin(scope, lock.storeId, pin);
  await scope.db.update(signIns).set({ pinHash }).where(rowOf(lock));
  for (const tally of [triesInARow, wrongInADay]) await resetCount(scope, tally, lock.tokenHash);
}

export async function lockTablet(scope: Scope, staff: Staff, { pin, onFirstUse }: Swap) {
  const { storeId } = staff;
  const pinHash = hashPin(scope, storeId, pin);
  return { token: await swapToken(scope, staff, { pinHash, onFirstUse }), storeId };
}

export async function unlockTablet(scope: Committing, tablet: LockedTablet, swap: Swap) {
  await checkPin(scope, tablet, swap.pin);
  return {
    token: await swapToken(scope, tablet, { pinHash: null, onFirstUse: swap.onFirstUse }),
    user: tablet.isDevice ? null : await readUser(scope, tablet.userId),
  };
}
