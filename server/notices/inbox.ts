import { pollMs } from "@store-stamp/contract/notices/endpoints";
import type { Language } from "@store-stamp/contract/language";
import { after, seoulDay } from "@store-stamp/contract/time/seoul";
import { type SQL, and, desc, eq, inArray, isNotNull, isNull, lt, ne, or, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { stores } from "../stores/tables";
import { noteDeliveries } from "./deliveries";
import { isStillTrue, renderNotice } from "./render";
import { notices, priorities } from "./tables";

const listeningMs = 4 * pollMs;
const mostPushesAtOnce = 20;

/** Notices with their texts, newest first. */
export async function readNotices(
  scope: Scope,
  where: SQL | undefined,
  limit: number,
  language: Language,
) {
  const found = await scope.db
    .select({ notice: notices, storeName: stores.name })
    .from(notices)
    .innerJoin(stores, eq(stores.id, notices.storeId))
    .where(where)
    .orderBy(desc(notices.id))
    .limit(limit);
  return found.map(({ notice, storeName }) => ({
    ...notice,
    ...renderNotice(scope, notice, storeName, language),
  }));
}

/** A device that passes to another user stops getting the first one's pushes. */
export async function savePushToken(
  { db, now }: Scope,
  userId: string,
  pushToken: string,
): Promise<void> {
  await db
    .update(users)
    .set({ pushToken: null })
    .where(and(eq(users.pushToken, pushToken), ne(users.id, userId)));
  await db
    .update(users)
    .set({ pushToken, listeningUntil: after(now, listeningMs) })
    .where(eq(users.id, userId));
}

/** Renewed only when half spent, which spares every other poll a write. */
async function keepListening({ db, now }: Scope, userId: string, pushToken: string): Promise<void> {
  const isHalfSpent = or(
    isNull(users.listeningUntil),
    lt(users.listeningUntil, after(now, listeningMs / 2)),
  );
  await db
    .update(users)
    .set({ pushToken, listeningUntil: after(now, listeningMs) })
    // The account may have been deleted since this poll was admitted.
    .where(and(eq(users.id, userId), isNotNull(users.phone), isHalfSpent));
}

function awaitsApp(userId: string): SQL | undefined {
  return and(eq(notices.userId, userId), eq(notices.state, "queued"), eq(notices.channel, "push"));
}

const isCall = eq(notices.priority, priorities.call);

/** The customer has answered a call, so its push has done its job. */
export async function notePushSeen({ db }: Scope, userId: string, subjectId: string) {
  await db
    .update(notices)
    .set({ state: "sent", dueAt: null })
    .where(and(awaitsApp(userId), isCall, eq(notices.subjectId, subjectId)));
}

/**
 * A local push counts as sent only here, once the app has come for it. Oldest first. A call also
 * has to be answered, since the phone may lie unwatched, so until then it is handed out again.
 */
export async function collectPushes(
  scope: Scope,
  userId: string,
  pushToken: string,
  language: Language,
) {
  await keepListening(scope, userId, pushToken);
  const isWaiting = awaitsApp(userId);
  const isCurrent = and(isWaiting, isStillTrue(scope, seoulDay(scope.now)));
  const current = (await readNotices(scope, isCurrent, mostPushesAtOnce, language)).reverse();
  if (current.length === 0) return [];

  const collected = await scope.db
    .update(notices)
    .set({
      state: sql`case when ${isCall} then state else 'sent' end`,
      dueAt: sql`case when ${isCall} then due_at end`,
    })
    .where(
      and(
        isWaiting,
        inArray(
          notices.id,
          current.map(({ id }) => id),
        ),
      ),
    )
    .returning();
  noteDeliveries(
    scope,
    collected.filter(({ state }) => state === "sent"),
  );
  return current.filter((notice) => collected.some(({ id }) => id === notice.id));
}
