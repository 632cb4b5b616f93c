import { authRefusals } from "@store-stamp/contract/auth/refusals";
import type { Role } from "@store-stamp/contract/auth/user";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { Language } from "@store-stamp/contract/language";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { found } from "../http/found";
import { type Requested, labelOf } from "./signInLabel";
import { startSignIn } from "./signIns";
import { users } from "./tables";

/** The id of the user with this number. An unknown number gets a placeholder. */
export async function userIdFor({ db, now }: Scope, phone: string): Promise<string> {
  return only(await rows<{ id: string }>(db, sql`select app.user_for(${phone}, ${now}) as id`)).id;
}

export async function readUser({ db }: Scope, userId: string) {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  return found(user?.phone ? { ...user, phone: user.phone } : null);
}

/** Keeps the user from being erased until the transaction ends, or finds that they just were. */
export async function holdUser({ db }: Scope, userId: string): Promise<void> {
  const [user] = await db
    .select({ deletedAt: users.deletedAt })
    .from(users)
    .where(eq(users.id, userId))
    .for("key share");
  if (!user || user.deletedAt) throw commonRefusals.not_signed_in();
}

/** Signs a number in. A placeholder becomes the account, with all that was attached to it. */
export async function signInNumber(scope: Requested, phone: string, language: Language) {
  const userId = await userIdFor(scope, phone);
  await scope.db
    .update(users)
    .set({ registeredAt: scope.now, language })
    .where(and(eq(users.id, userId), isNull(users.registeredAt)));
  return {
    token: await startSignIn(scope, userId, { label: labelOf(scope) }),
    user: await readUser(scope, userId),
  };
}

/** A user holds one role at most. */
export async function grantRole(
  { db }: Scope,
  userId: string,
  grant: { role: Role; storeId?: string; isOwner?: boolean },
): Promise<void> {
  const granted = await db
    .update(users)
    .set(grant)
    .where(and(eq(users.id, userId), eq(users.role, "customer")))
    .returning({ id: users.id });
  if (granted.length === 0) throw authRefusals.has_role_elsewhere();
}
