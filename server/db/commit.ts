import type { Refusal } from "@store-stamp/contract/http/refusal";

import type { Scope } from "../context";
import { inTransaction } from "./query";

/** A scope inside the transaction of a write. */
export interface Committing extends Scope {
  /** For a call to the outside, which no transaction may wait for. The reply does wait for it. */
  afterCommit(task: (outside: Scope) => Promise<void>): void;
}

/** Refuses, and yet commits what was written before it, such as the count of wrong guesses. */
export class CountedRefusal extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.message);
  }
}

/** Runs `work` in one transaction, and then the tasks that it left for after the commit. */
export async function commit<Outside extends Scope, Result>(
  outside: Outside,
  work: (within: Outside & Committing) => Promise<Result>,
): Promise<Result> {
  const outcome = await inTransaction(outside, async (within) => {
    const tasks: Parameters<Committing["afterCommit"]>[0][] = [];
    try {
      return { result: await work({ ...within, afterCommit: (task) => tasks.push(task) }), tasks };
    } catch (error) {
      if (error instanceof CountedRefusal) return error;
      throw error;
    }
  });
  if (outcome instanceof CountedRefusal) throw outcome.refusal;
  await Promise.all(outcome.tasks.map((task) => task(outside)));
  return outcome.result;
}
