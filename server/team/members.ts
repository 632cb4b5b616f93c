import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { maskPhone } from "@store-stamp/contract/phone";
import { maxNamedEmployees } from "@store-stamp/contract/team/endpoints";
import { teamRefusals } from "@store-stamp/contract/team/refusals";
import { and, eq, gt, isNotNull, isNull } from "drizzle-orm";

import type { Member, Staff } from "../auth/caller";
import { signIns, users } from "../auth/tables";
import { readUser } from "../auth/users";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { lockStore } from "../stores/stores";
import { stopServing } from "./serving";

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
  return members.map((member) => ({
    ...member,
    maskedPhone: member.phone && maskPhone(member.phone),
  }));
}

/** Changes to a team take turns, and an owner who lost the role while waiting makes none. */
export async function lockTeam(scope: Scope, owner: Staff): Promise<void> {
  await lockStore(scope, owner.storeId);
  const { isOwner, storeId } = await readUser(scope, owner.userId);
  if (!isOwner || storeId !== owner.storeId) throw commonRefusals.forbidden();
}

export async function addByName(scope: Scope, owner: Staff, name: string) {
  const { db, now } = scope;
  const { storeId } = owner;
  await lockTeam(scope, owner);
  const isOnTeam = eq(users.storeId, storeId);
  if (await db.$count(users, and(isOnTeam, eq(users.name, name)))) throw teamRefusals.name_taken();
  if ((await db.$count(users, and(isOnTeam, isNull(users.phone)))) >= maxNamedEmployees)
    throw teamRefusals.too_many_named_employees();
  const added = await db
    .insert(users)
    .values({ name, role: "staff", storeId, createdAt: now })
    .returning();
  return { ...only(added), maskedPhone: null };
}

/** Under the store's lock. */
export async function changeMember(
  { db }: Scope,
  storeId: string,
  userId: string,
  change: Partial<Pick<typeof users.$inferSelect, "isOwner" | "role" | "storeId">>,
): Promise<void> {
  const isOnTeam = eq(users.storeId, storeId);
  const [changed] = await db
    .update(users)
    .set(change)
    .where(and(eq(users.id, userId), isOnTeam))
    .returning({ phone: users.phone });
  if (!found(changed).phone && change.isOwner) throw teamRefusals.owner_needs_number();
  if ((await db.$count(users, and(isOnTeam, eq(users.isOwner, true)))) === 0)
    throw teamRefusals.store_needs_owner();
}

/**
 * Under the store's lock. Their own sign-ins and cards stay, and so does their name in the report.
 * A tablet that they locked would follow them to a new job.
 */
export async function removeMember(scope: Scope, storeId: string, userId: string): Promise<void> {
  await changeMember(scope, storeId, userId, { role: "customer", storeId: null, isOwner: false });
  await scope.db.delete(signIns).where(and(eq(signIns.userId, userId), isNotNull(signIns.pinHash)));
  await stopServing(scope, userId);
}

export async function leaveStore(scope: Scope, { storeId, userId }: Member): Promise<void> {
  if (!storeId) return;
  await lockStore(scope, storeId);
  await removeMember(scope, storeId, userId);
}
