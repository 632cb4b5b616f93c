import { inSeoul, minuteMs } from "@store-stamp/contract/time/seoul";
import { lt } from "drizzle-orm";

import { type ClockJump, GuardedClock, jumpOf } from "../clock";
import { type Scope, perServer } from "../context";
import { clockMark } from "../db/tables";
import type { Chore } from "../work/chore";

/** Makes the clock go by the last time that the data saw. New data has seen none. */
export async function recallClockMark({ db, clock }: Scope): Promise<void> {
  const [mark] = await db.select().from(clockMark);
  if (mark && clock instanceof GuardedClock) clock.resumeFrom(mark.seenAt);
}

/** Takes the machine's date as right, on every server of this database. */
export async function acceptClock(scope: Scope): Promise<Date> {
  const seenAt = jumpOf(scope.clock)?.shown ?? scope.now;
  await scope.db
    .insert(clockMark)
    .values({ seenAt })
    .onConflictDoUpdate({ target: clockMark.id, set: { seenAt } });
  await recallClockMark(scope);
  return seenAt;
}

export function describeJump({ seen, shown }: ClockJump): string {
  const spell = (moment: Date) => inSeoul(moment).format("YYYY-MM-DD HH:mm");
  return (
    `This computer's clock shows ${spell(shown)} in Seoul, but the data last saw ${spell(seen)}. ` +
    "Nothing is saved until the clock is put right. If it is right, run: npx store-stamp accept-clock"
  );
}

const memory = perServer(() => ({ hasLoggedJump: false, markedAtMs: 0 }));

export const markTheTime: Chore = {
  name: "mark the time",
  everyMs: 5_000,
  runsWhileReadOnly: true,
  async run(scope) {
    const { db, now, clock, database, log } = scope;
    const jump = jumpOf(clock);
    const kept = memory(scope);
    if (jump && !kept.hasLoggedJump) log.error(describeJump(jump));
    kept.hasLoggedJump = jump !== null;

    // Another server may have accepted the date.
    if (jump) await recallClockMark(scope);
    else if (database.hasRoom() && Math.abs(now.getTime() - kept.markedAtMs) > minuteMs) {
      await db
        .insert(clockMark)
        .values({ seenAt: now })
        .onConflictDoUpdate({
          target: clockMark.id,
          set: { seenAt: now },
          setWhere: lt(clockMark.seenAt, now),
        });
      kept.markedAtMs = now.getTime();
    }
    return "done";
  },
};
