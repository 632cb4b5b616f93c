import { randomInt } from "node:crypto";

import { authRefusals } from "@store-stamp/contract/auth/refusals";
import { invitationDigits, invitationMinutes } from "@store-stamp/contract/team/endpoints";
import { teamRefusals } from "@store-stamp/contract/team/refusals";
import { after, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, gt } from "drizzle-orm";

import type { Member, Staff } from "../auth/caller";
import { countEvent, minutesUntil, resetCount } from "../auth/counters";
import { users } from "../auth/tables";
import { grantRole } from "../auth/users";
import type { Scope } from "../context";
import { lockTeam } from "./members";
import { invitations } from "./tables";

const triesOfUser = { name: "invitation tries", windowMs: hourMs, limit: 5 };

const hashOf = ({ keyring }: Scope, code: string) => keyring.digest("invitation", code);

export async function invite(scope: Scope, owner: Staff) {
  await lockTeam(scope, owner);
  await scope.db.delete(invitations).where(eq(invitations.ownerId, owner.userId));
  const expiresAt = after(scope.now, invitationMinutes * minuteMs);
  for (;;) {
    const code = String(randomInt(10 ** invitationDigits)).padStart(invitationDigits, "0");
    const made = await scope.db
      .insert(invitations)
      .values({
        ownerId: owner.userId,
        storeId: owner.storeId,
        codeHash: hashOf(scope, code),
        expiresAt,
      })
      .onConflictDoNothing()
      .returning();
    if (made.length > 0) return { code, expiresAt };
  }
}

export async function hasOpenInvitation({ db, now }: Scope, owner: Staff): Promise<boolean> {
  const isOpen = and(eq(invitations.ownerId, owner.userId), gt(invitations.expiresAt, now));
  return (await db.$count(invitations, isOpen)) > 0;
}

/** Call it outside the transaction that joins: a wrong guess counts although the request fails. */
export async function countTry(scope: Scope, member: Member): Promise<void> {
  if (member.role !== "customer") throw authRefusals.has_role_elsewhere();
  const { count, resetsAt } = await countEvent(scope, triesOfUser, member.userId);
  if (count <= triesOfUser.limit) return;
  throw teamRefusals.too_many_invitation_tries(minutesUntil(resetsAt, scope.now));
}

export async function acceptInvitation(
  scope: Scope,
  userId: string,
  { code, name }: { code: string; name?: string },
): Promise<void> {
  const { db, now } = scope;
  const [invitation] = await db
    .delete(invitations)
    .where(and(eq(invitations.codeHash, hashOf(scope, code)), gt(invitations.expiresAt, now)))
    .returning();
  if (!invitation) throw teamRefusals.invitation_invalid();
  // An invitation is only as good as its maker, who may have left or deleted their account since.
  const { ownerId, storeId } = invitation;
  const isStillOwner = and(
    eq(users.id, ownerId),
    eq(users.storeId, storeId),
    eq(users.isOwner, true),
  );
  if ((await db.$count(users, isStillOwner)) === 0) throw teamRefusals.invitation_invalid();

  await grantRole(scope, userId, { role: "staff", storeId });
  if (name) await db.update(users).set({ name }).where(eq(users.id, userId));
  await resetCount(scope, triesOfUser, userId);
}
