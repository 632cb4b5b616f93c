import { accountRefusals } from "@store-stamp/contract/account/refusals";
import { and, eq, ne } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { lockStore } from "../stores/stores";

async function refuseIfLastOwner(scope: Scope, userId: string, storeId: string): Promise<void> {
  // Of two owners who leave at once, the second must find the first gone.
  await lockStore(scope, storeId);
  const isOtherOwner = and(
    eq(users.storeId, storeId),
    users.isOwner.getSQL(),
    ne(users.id, userId),
  );
  if ((await scope.db.$count(users, isOtherOwner)) === 0) throw accountRefusals.hand_over_first();
}

/**
 * Within a transaction. The row stays, blank, for amounts to point at. Its lock waits for every
 * write that holds the user (`app.user_for`, `holdUser`), and later ones find the number gone.
 */
export async function eraseAccount(scope: Scope, userId: string): Promise<void> {
  const { db, now, modules } = scope;
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for("update");
  if (!user?.phone) return;
  if (user.isOwner && user.storeId) await refuseIfLastOwner(scope, userId, user.storeId);

  await db
    .update(users)
    .set({
      ...{ phone: null, name: null, pushToken: null, listeningUntil: null },
      ...{ role: "customer", storeId: null, isOwner: false, deletedAt: now },
    })
    .where(eq(users.id, userId));
  for (const module of modules) await module.erase?.(scope, userId, user.phone);
}
