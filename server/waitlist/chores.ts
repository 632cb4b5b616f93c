import { after, dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { graceMs } from "@store-stamp/contract/waitlist/closing";
import { and, eq, inArray, isNotNull, isNull, lte, notExists, or, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { inTransaction } from "../db/query";
import { cards } from "../loyalty/tables";
import { notices } from "../notices/tables";
import { stores } from "../stores/tables";
import { type Chore, sweep } from "../work/chore";
import { takeOut } from "./actions";
import { moveLineUp } from "./line";
import { waits } from "./tables";

const numberKeptMs = 30 * dayMs;
export const rowKeptMs = 90 * dayMs;
const rowsPerStep = 100;

/** A chore whose step is one transaction that says how many rows it took. */
function inSteps(name: string, everyMs: number, step: (scope: Scope) => Promise<number>): Chore {
  return {
    name,
    everyMs,
    run: async (scope) => ((await inTransaction(scope, step)) > 0 ? "more" : "done"),
  };
}

export const closeLines = inSteps("close lines", minuteMs, async (scope) => {
  const { db, now } = scope;
  const isLeftOver = and(isNull(waits.endedAt), lte(waits.closesAt, after(now, -graceMs)));
  const due = db.select({ id: waits.storeId }).from(waits).where(isLeftOver).limit(rowsPerStep);
  const [store] = await db
    .select()
    .from(stores)
    .where(inArray(stores.id, due))
    .limit(1)
    .for("no key update", { skipLocked: true });
  if (!store) return 0;

  const leftOver = await db
    .select()
    .from(waits)
    .where(and(eq(waits.storeId, store.id), isLeftOver));
  for (const wait of leftOver) await takeOut(scope, { wait, store }, "closing");
  await moveLineUp(scope, store.id);
  noteChange(scope, { topics: ["line"], owners: [], things: leftOver.map(({ id }) => id) });
  return 1;
});

/** A number that was only ever given at a door goes with its last wait. */
async function eraseBarePlaceholders({ db }: Scope, userIds: string[]): Promise<void> {
  const isPlaceholder = and(
    inArray(users.id, userIds),
    isNull(users.registeredAt),
    eq(users.role, "customer"),
  );
  // Locked first, so that the next statement sees any card or wait that was being made.
  await db
    .select({ id: users.id })
    .from(users)
    .where(isPlaceholder)
    .orderBy(users.id)
    .for("update");
  const isBare = and(
    isPlaceholder,
    notExists(db.select().from(cards).where(eq(cards.userId, users.id))),
    notExists(db.select().from(waits).where(eq(waits.userId, users.id))),
  );
  // No amount points at it, so its row goes too, and a busy door leaves no blank users behind.
  const bare = db.select({ id: users.id }).from(users).where(isBare);
  await db.delete(notices).where(inArray(notices.userId, bare));
  await db.delete(users).where(isBare);
}

export const forgetNumbers = inSteps("forget waits' numbers", hourMs, async (scope) => {
  const { db, now } = scope;
  const old = await db
    .select({ id: waits.id, userId: waits.userId })
    .from(waits)
    .where(
      and(
        lte(waits.endedAt, after(now, -numberKeptMs)),
        or(isNotNull(waits.userId), sql`${waits.noPhone}`),
      ),
    )
    .limit(rowsPerStep)
    .for("no key update", { skipLocked: true });
  if (old.length === 0) return 0;

  const waitIds = old.map(({ id }) => id);
  for (const module of scope.modules) await module.waitsForgotten?.(scope, waitIds);
  await db.update(waits).set({ userId: null, noPhone: false }).where(inArray(waits.id, waitIds));
  await eraseBarePlaceholders(
    scope,
    old.flatMap(({ userId }) => userId ?? []),
  );
  return old.length;
});

export const sweepOldWaits = sweep(
  "old waits",
  waits,
  (now) => sql`user_id is null and ended_at <= ${after(now, -rowKeptMs)}`,
);
