import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { after, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, inArray, lte, notInArray, sql } from "drizzle-orm";

import { type Context, type Scope, openScope, perServer } from "../context";
import { breathe } from "../db/breathe";
import { inTransaction, only, rows } from "../db/query";
import { hasRoomFor } from "../db/room";
import { type Unconverted, convertAgain } from "../loyalty/conversion";
import { readStore } from "../stores/stores";
import type { Chore } from "../work/chore";
import { imports } from "./tables";

const hasOneConnection = ({ database }: Context) => database.kind !== "postgres";

/** On the embedded database every request waits for the step that is running. */
export const lotsPerStep = (context: Context) => (hasOneConnection(context) ? 300 : 1_000);

/** Between two steps, so that an earn's statements do not each wait for one. */
export async function giveWay(context: Context): Promise<void> {
  if (hasOneConnection(context)) await breathe();
}

/** A card that has a history is worked on alone, which takes about this many times as long. */
export const usedCardCost = 5;

const longestStagingMs = 10 * minuteMs;

/** Applies or undoes the next few customers, and says whether any remain. */
async function step(scope: Scope, importId: number, storeId: string): Promise<boolean> {
  const { now } = scope;
  const most = lotsPerStep(scope);
  const businessDay = businessDayAt(await readStore(scope, storeId), now);
  const more = await inTransaction(scope, async (within) => {
    const advanced = only(
      await rows<{ more: boolean; unconverted: Unconverted[] | null }>(
        within.db,
        sql`select * from app.advance_import(${importId}, ${most}, ${most / usedCardCost}, ${businessDay},
                                             ${seoulDay(now)}, ${now})`,
      ),
    );
    await convertAgain(within, storeId, advanced.unconverted ?? []);
    return advanced.more;
  });
  if (more) await giveWay(scope);
  return more;
}

/** Imports that a request here is finishing. The chore leaves them, or waits would double. */
const inRequests = perServer(() => new Set<number>());

export async function finishImport(context: Context, importId: number, storeId: string) {
  inRequests(context).add(importId);
  try {
    // Short of room it waits, and the chore goes on with it once there is some.
    while (hasRoomFor(context) && (await step(openScope(context), importId, storeId)));
  } finally {
    inRequests(context).delete(importId);
  }
}

/** Finishes imports and undos that run in the background, or that a crash cut short. */
export const advanceImports: Chore = {
  name: "advance imports",
  everyMs: 400,
  async run(scope) {
    if (!hasRoomFor(scope)) return "done";
    const underWay = await scope.db
      .select()
      .from(imports)
      .where(
        and(
          inArray(imports.state, ["applying", "undoing"]),
          notInArray(imports.id, [...inRequests(scope)]),
        ),
      )
      .orderBy(imports.id)
      .limit(10);
    for (const { id, storeId } of underWay) await step(scope, id, storeId);
    return underWay.length > 0 ? "more" : "done";
  },
};

/** A crash before the commit leaves staged numbers, and a claim that holds up the next import. */
export const dropAbandonedImports: Chore = {
  name: "drop abandoned imports",
  everyMs: minuteMs,
  async run({ db, now }) {
    const isOld = lte(imports.createdAt, after(now, -longestStagingMs));
    await db.delete(imports).where(and(eq(imports.state, "staging"), isOld));
    return "done";
  },
};
