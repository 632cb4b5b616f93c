import { setTimeout as pause } from "node:timers/promises";

const quietMs = 4;
/** Counted, not timed: on a busy server each statement serves many earns, and gets more of the time. */
const mostStatements = 12;
let statements = 0;

export function countStatement(): void {
  statements += 1;
}

/**
 * For long work on the embedded database, between its steps. It waits until the engine falls
 * quiet, so that an earn's few statements follow one another and do not each wait out a step.
 */
export async function breathe(): Promise<void> {
  const last = statements + mostStatements;
  for (let seen; seen !== statements && statements < last;) {
    seen = statements;
    await pause(quietMs);
  }
}
