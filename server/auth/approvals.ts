import { approvalMinutes, tabletRefusals } from "@store-stamp/contract/auth/lockedTablet";
import { loyaltyRefusals } from "@store-stamp/contract/loyalty/refusals";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { after, dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq } from "drizzle-orm";

import type { Scope } from "../context";
import type { SignedIn } from "./caller";
import { approvals } from "./tables";

/** The id of an approval that was given none. No earn can tell one such from the next. */
const unnamed = "";

/** How long a tablet may be cut off with a number that was typed in time. */
const lateEarnMs = 7 * dayMs;

export interface Approved {
  id?: string;
  type: CardType;
  amount: number;
}

export const isApproval = (signInId: string, id = unnamed) =>
  and(eq(approvals.signInId, signInId), eq(approvals.id, id));

/** Allows the tablet one earn, credited to `staffId`. An unnamed approval replaces the last. */
export async function grantApproval(
  { db, now }: Scope,
  signInId: string,
  staffId: string,
  { id = unnamed, type, amount }: Approved,
): Promise<void> {
  const expiresAt = after(now, id === unnamed ? approvalMinutes * minuteMs : lateEarnMs);
  const terms = { staffId, type, amount, state: "open", createdAt: now, expiresAt } as const;
  await db
    .insert(approvals)
    .values({ signInId, id, ...terms })
    .onConflictDoUpdate({
      target: [approvals.signInId, approvals.id],
      set: { ...terms, entryId: null },
    });
}

export async function closeApproval(
  { db }: Scope,
  signInId: string,
  id: string | undefined,
  state: "declined" | "cancelled" | "refused",
): Promise<void> {
  await db
    .update(approvals)
    .set({ state })
    .where(and(isApproval(signInId, id), eq(approvals.state, "open")));
}

/** Within a transaction, so that one approval gives exactly one earn. */
export async function spendApproval<Earned extends { entryId: number | string }>(
  { db, now }: Scope,
  tablet: SignedIn,
  { id, type, amount }: Approved,
  earnFor: (staffId: string) => Promise<Earned>,
): Promise<Earned> {
  const isIt = isApproval(tablet.signInId, id);
  const [approval] = await db.select().from(approvals).where(isIt).for("update");
  if (approval?.state !== "open" || approval.expiresAt <= now || approval.amount !== amount)
    throw tabletRefusals.not_approved();
  if (approval.type !== type) throw loyaltyRefusals.rule_changed();

  const earned = await earnFor(approval.staffId);
  await db
    .update(approvals)
    .set({ state: "earned", entryId: Number(earned.entryId) })
    .where(isIt);
  return earned;
}
