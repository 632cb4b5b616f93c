import { accountRefusals } from "@store-stamp/contract/account/refusals";
import { and, eq, ne, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { lockTimeoutState, sqlState } from "../db/errors";
import { rows } from "../db/query";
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

/** Sockets that hear of an account have their sign-ins and links checked. */
async function endSockets(scope: Scope, userId: string): Promise<void> {
  const linked = await rows<{ id: string }>(
    scope.db,
    sql`select id from cards where user_id = ${userId}
        union all select id from waits where user_id = ${userId}`,
  );
  const things = linked.map(({ id }) => id);
  noteChange(scope, { topics: ["account"], owners: [userId, ...things] });
  noteChange(scope, { topics: ["cards", "line"], owners: [], things });
}

/**
 * The row stays, blank, for amounts to point at. Its lock waits for every write that holds the
 * user (`app.user_for`, `holdUser`), and later ones find the number gone.
 */
async function erase(scope: Scope, userId: string, { givesWay }: { givesWay: boolean }) {
  const { db, now, modules } = scope;
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for("update");
  if (givesWay) await db.execute(sql`set local lock_timeout = '50ms'`);
  if (!user?.phone) return;
  if (user.isOwner && user.storeId) await refuseIfLastOwner(scope, userId, user.storeId);

  await db
    .update(users)
    .set({
      ...{ phone: null, name: null, pushToken: null, listeningUntil: null },
      ...{ role: "customer", storeId: null, isOwner: false, deletedAt: now },
    })
    .where(eq(users.id, userId));
  await endSockets(scope, userId);
  for (const module of modules) await module.erase?.(scope, userId, user.phone);
}

const timesToGiveWay = 10;

/**
 * Within a transaction. Staff lock a line, a card or an order and then need the user for its
 * notice, which is the reverse of the order here. So a deletion that is kept waiting lets go of
 * the user and starts again, long before the database would find the deadlock.
 */
export async function eraseAccount(scope: Scope, userId: string): Promise<void> {
  for (let attempt = 0; ; attempt += 1) {
    const givesWay = attempt < timesToGiveWay;
    try {
      return await scope.db.transaction((db) => erase({ ...scope, db }, userId, { givesWay }));
    } catch (error) {
      if (!givesWay || sqlState(error) !== lockTimeoutState) throw error;
    }
  }
}
