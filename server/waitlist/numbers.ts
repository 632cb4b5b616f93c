import { and, eq, isNull, max, ne, or, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { type WaitRow, waits } from "./tables";

/** A party's place in the order of the line. */
type Place = Pick<WaitRow, "businessDay" | "queueNo">;

const inLineAt = (storeId: string) => and(eq(waits.storeId, storeId), isNull(waits.endedAt));

/** The day's next number, passing over those that an earlier day's parties still hold. */
async function nextOn({ db }: Scope, storeId: string, businessDay: string): Promise<Place> {
  const { last, held } = only(
    await db
      .select({
        last: max(waits.queueNo),
        held: sql<
          number[]
        >`array(${db.select({ queueNo: waits.queueNo }).from(waits).where(inLineAt(storeId))})`,
      })
      .from(waits)
      .where(and(eq(waits.storeId, storeId), eq(waits.businessDay, businessDay))),
  );
  let queueNo = (last ?? 0) + 1;
  while (held.includes(queueNo)) queueNo += 1;
  return { businessDay, queueNo };
}

/** A change of hours can turn the business day back, but never the line's order. */
export async function backOfLine(scope: Scope, storeId: string, today: string): Promise<Place> {
  const { day } = only(
    await scope.db
      .select({ day: sql<string>`greatest(${today}::date, max(${waits.businessDay}))::text` })
      .from(waits)
      .where(inLineAt(storeId)),
  );
  return nextOn(scope, storeId, day);
}

/**
 * The place that a party had. If a new day has since given its number to another, it takes a new
 * one of its own day, which keeps it ahead of the new day's parties.
 */
export async function placeAgain(scope: Scope, wait: WaitRow, had: Place): Promise<Place> {
  const { businessDay, queueNo } = had;
  const isHeld = and(
    eq(waits.storeId, wait.storeId),
    eq(waits.queueNo, queueNo),
    ne(waits.id, wait.id),
    or(isNull(waits.endedAt), eq(waits.businessDay, businessDay)),
  );
  if ((await scope.db.$count(waits, isHeld)) === 0) return { businessDay, queueNo };
  return nextOn(scope, wait.storeId, businessDay);
}
