import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, gt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { counters } from "./tables";

/** A limit's tally, shared by all servers. Its window opens with the first event. */
export interface Tally {
  name: string;
  windowMs: number;
}

/** Counts one more event for the subject, and gives the total within the window. */
export async function countEvent({ db, now, keyring }: Scope, tally: Tally, subject: string) {
  const resetsAt = after(now, tally.windowMs);
  const lapsed = sql`${counters.resetsAt} <= ${now}`;
  return only(
    await db
      .insert(counters)
      .values({ keyHash: keyring.digest(tally.name, subject), count: 1, resetsAt })
      .onConflictDoUpdate({
        target: counters.keyHash,
        set: {
          count: sql`case when ${lapsed} then 1 else ${counters.count} + 1 end`,
          // Never more than one window away, even if the clock has been put back.
          resetsAt: sql`case when ${lapsed} then excluded.resets_at
                        else least(${counters.resetsAt}, excluded.resets_at) end`,
        },
      })
      .returning({ count: counters.count, resetsAt: counters.resetsAt }),
  );
}

export async function resetCount(
  { db, keyring }: Scope,
  tally: Tally,
  subject: string,
): Promise<void> {
  await db.delete(counters).where(eq(counters.keyHash, keyring.digest(tally.name, subject)));
}

/** Takes back an event that came to nothing. */
export async function uncountEvent({ db, keyring }: Scope, tally: Tally, subject: string) {
  await db
    .update(counters)
    .set({ count: sql`greatest(${counters.count} - 1, 0)` })
    .where(eq(counters.keyHash, keyring.digest(tally.name, subject)));
}

export async function hasCounted({ db, now, keyring }: Scope, tally: Tally, subject: string) {
  const isSubjects = eq(counters.keyHash, keyring.digest(tally.name, subject));
  return (await db.$count(counters, and(isSubjects, gt(counters.resetsAt, now)))) > 0;
}

export function minutesUntil(moment: Date, now: Date): number {
  return Math.ceil((moment.getTime() - now.getTime()) / minuteMs);
}
