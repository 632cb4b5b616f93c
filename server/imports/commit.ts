import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { and, eq } from "drizzle-orm";

import type { Scope } from "../context";
import { inChunks } from "./chunks";
import { type Problem, causeOf } from "./problems";
import type { ListedCustomer } from "./reading/list";
import type { ListFile } from "./reading/thread";
import { type Destination, reviewList } from "./review";
import { lotsPerStep } from "./steps";
import { importBatches, imports } from "./tables";

export interface Commit extends Destination {
  staffId: string | null;
  fileName: string;
  defaultValidThrough: string | null;
  skipProblems: boolean;
}

function refuseProblems({ problems, problemCount }: { problems: Problem[]; problemCount: number }) {
  const [first] = problems;
  if (first) throw importRefusals.import_has_problems(problemCount, first.row, causeOf(first));
}

/**
 * Stages a list in short statements and commits it by changing one row, so that nothing waits
 * long for the database. Call it outside any transaction. No balance has changed when it returns.
 */
export async function commitList(scope: Scope, commit: Commit, list: ListFile) {
  const { db, now } = scope;
  if (!list.isClear || !commit.skipProblems) refuseProblems(list);

  // Claimed before the review, so that two commits of one file cannot both find it new.
  const [claim] = await db
    .insert(imports)
    .values({
      ...commit,
      replaces: commit.existing === "replace",
      state: "staging",
      createdAt: now,
    })
    .onConflictDoNothing()
    .returning({ id: imports.id });
  if (!claim) throw importRefusals.import_under_way();
  const importId = claim.id;
  const isStaging = and(eq(imports.id, importId), eq(imports.state, "staging"));

  let position = 0;
  async function stage(changes: ListedCustomer[]): Promise<void> {
    const batches = inChunks(changes, lotsPerStep(scope)).map((customers) => {
      position += customers.length;
      return { importId, position: position - customers.length, customers };
    });
    if (batches.length > 0) await db.insert(importBatches).values(batches);
  }

  try {
    const review = await reviewList(scope, commit, list, stage);
    if (!commit.skipProblems) refuseProblems(review);
    if (position === 0) return { review, importId: null };
    const committed = await db
      .update(imports)
      .set({ state: "applying", customers: position, total: review.total - review.unchanged.total })
      .where(isStaging)
      .returning({ id: imports.id });
    if (committed.length === 0) throw new Error("The import was swept away while it was staged");
    return { review, importId };
  } finally {
    await db.delete(imports).where(isStaging);
  }
}
