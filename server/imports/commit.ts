import { setTimeout as pause } from "node:timers/promises";

import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, gt } from "drizzle-orm";

import type { Scope } from "../context";
import { requireRoomFor } from "../db/room";
import { currentRule } from "../loyalty/rules";
import { inChunks } from "./chunks";
import { refuseProblems, withoutValues } from "./problems";
import type { ListFile } from "./reading/thread";
import { type Change, type Destination, type Review, reviewList } from "./review";
import { lotsPerStep, usedCardCost } from "./steps";
import { importBatches, imports } from "./tables";

export interface Commit extends Destination {
  staffId: string | null;
  fileName: string;
  defaultValidThrough: string | null;
  skipProblems: boolean;
  /** The request may be a retry. */
  hasKey: boolean;
}

/** Longer than the largest list takes to stage. An older claim was left by a crash. */
const twinWaitMs = minuteMs;
const twinPollMs = 50;

/**
 * Takes the store's one place for an import. A list that is being staged may be this request's
 * first try, so a request with a key is refused only after that: it then gets that reply.
 */
async function claimImport({ db, now }: Scope, commit: Commit): Promise<number> {
  const replaces = commit.existing === "replace";
  const [claim] = await db
    .insert(imports)
    .values({ ...commit, replaces, state: "staging", createdAt: now })
    .onConflictDoNothing()
    .returning({ id: imports.id });
  if (claim) return claim.id;

  const isBeingStaged = and(
    eq(imports.storeId, commit.storeId),
    eq(imports.state, "staging"),
    gt(imports.createdAt, after(now, -twinWaitMs)),
  );
  for (let waitedMs = 0; commit.hasKey && waitedMs < twinWaitMs; waitedMs += twinPollMs) {
    if ((await db.$count(imports, isBeingStaged)) === 0) break;
    await pause(twinPollMs);
  }
  throw importRefusals.import_under_way();
}

const isStaging = (importId: number) => and(eq(imports.id, importId), eq(imports.state, "staging"));

export interface Staged {
  importId: number;
  review: Review;
  /** How many customers it changes. */
  customers: number;
}

export async function dropIfStaging({ db }: Scope, importId: number): Promise<void> {
  await db.delete(imports).where(isStaging(importId));
}

/** Of rows, indexes and log, once applied. */
const bytesPerCustomer = 3_000;

/** Stages a list in short statements, outside any transaction, so that nothing waits long. */
export async function stageList(scope: Scope, commit: Commit, list: ListFile): Promise<Staged> {
  const { db } = scope;
  if (!list.isClear || !commit.skipProblems) refuseProblems(list);

  // Claimed before the review, so that two commits of one file cannot both find it new.
  const importId = await claimImport(scope, commit);

  let position = 0;
  async function stage(changes: Change[]): Promise<void> {
    requireRoomFor(scope, (position + changes.length) * bytesPerCustomer);
    const workOf = ({ customer, hasCard }: Change) =>
      Math.max(customer.lots.length, 1) * (hasCard ? usedCardCost : 1);
    const batches = inChunks(changes, lotsPerStep(scope), workOf).map((batch) => {
      const customers = batch.map(({ customer }) => customer);
      position += customers.length;
      return { importId, position: position - customers.length, customers };
    });
    if (batches.length > 0) await db.insert(importBatches).values(batches);
  }

  try {
    const review = await reviewList(scope, commit, list, stage);
    if (!commit.skipProblems) refuseProblems(review);
    return { importId, review, customers: position };
  } catch (error) {
    await dropIfStaging(scope, importId);
    throw error;
  }
}

/** Commits by changing one row, and no balance yet. A list that changes nothing gives null. */
export async function commitStaged(
  scope: Scope,
  { storeId, type }: Destination,
  { importId, review, customers }: Staged,
) {
  if (customers === 0) return null;
  if ((await currentRule(scope, storeId)).type !== type) throw importRefusals.import_type_changed();
  const committed = await scope.db
    .update(imports)
    .set({
      state: "applying",
      customers,
      total: review.total - review.unchanged.total,
      skipped: withoutValues(review.problems),
      skippedCount: review.problemCount,
    })
    .where(isStaging(importId))
    .returning({ id: imports.id });
  if (committed.length === 0) throw new Error("The import was swept away while it was staged");
  return importId;
}
