import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { maskPhone } from "@store-stamp/contract/phone";
import { teamRefusals } from "@store-stamp/contract/team/refusals";
import { and, eq, gt, isNotNull } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import { signIns, users } from "../auth/tables";
import { readUser } from "../auth/users";
import type { Scope } from "../context";
import { found } from "../http/found";
import { lockStore } from "../stores/stores";

export async function listMembers(
  { db }: Scope,
  storeId: string,
  after: string | undefined,
  limit: number,
) {
  const members = await db
    .select()
    .from(users)
    .where(and(eq(users.storeId, storeId), after ? gt(users.id, after) : undefined))
    .orderBy(users.id)
    .limit(limit);
  return members.map((member) => ({ ...member, maskedPhone: maskPhone(member.phone) }));
}

/** Changes to a team take turns, and an owner who lost the role while waiting makes none. */
export async function lockTeam(scope: Scope, owner: Staff): Promise<void> {
  await lockStore(scope, owner.storeId);
  const { isOwner, storeId } = await readUser(scope, owner.userId);
  if (!isOwner || storeId !== owner.storeId) throw commonRefusals.forbidden();
}

export async function changeMember(
  scope: Scope,
  owner: Staff,
  userId: string,
  change: Partial<Pick<typeof users.$inferSelect, "isOwner" | "role" | "storeId">>,
): Promise<void> {
  const { db } = scope;
  await lockTeam(scope, owner);
  const isOnTeam = eq(users.storeId, owner.storeId);
  const [changed] = await db
    .update(users)
    .set(change)
    .where(and(eq(users.id, userId), isOnTeam))
    .returning({ id: users.id });
  found(changed);
  if ((await db.$count(users, and(isOnTeam, eq(users.isOwner, true)))) === 0)
    throw teamRefusals.store_needs_owner();
}

/** Their own sign-ins and cards stay. A tablet that they locked would follow them to a new job. */
export async function removeMember(scope: Scope, owner: Staff, userId: string): Promise<void> {
  await changeMember(scope, owner, userId, { role: "customer", storeId: null, isOwner: false });
  await scope.db.delete(signIns).where(and(eq(signIns.userId, userId), isNotNull(signIns.pinHash)));
}
