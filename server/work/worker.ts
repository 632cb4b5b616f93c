import { setMaxListeners } from "node:events";
import { setTimeout as pause } from "node:timers/promises";

import { type Context, openScope } from "../context";
import { whyReadOnly } from "../db/readOnly";
import { checkpoint, vacuum } from "../db/upkeep";
import type { Chore } from "./chore";
import { reportFailure } from "./reportFailure";

export interface Worker {
  /** Runs every chore on its own timer, so that a slow one delays no other. */
  start(): void;
  stop(): Promise<void>;
}

function choresOf(context: Context): Chore[] {
  return context.modules.flatMap((module) => module.chores ?? []);
}

/** Runs all the work that is due, and the work which that makes due, to its end. */
export async function runDueWork(context: Context): Promise<void> {
  const chores = choresOf(context);
  // Chores that send go last, since the others queue things to send.
  for (const chore of chores.toSorted((a, b) => Number("drain" in a) - Number("drain" in b))) {
    while ((await chore.run(openScope(context))) === "more" || (await chore.drain?.(context)));
  }
}

/** One step of each chore that calls the outside, to the end of its calls. */
export async function sendWhatIsDue(context: Context): Promise<void> {
  for (const chore of choresOf(context).filter(({ drain }) => drain)) {
    await chore.run(openScope(context));
    await chore.drain?.(context);
  }
}

export function createWorker(context: Context): Worker {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  let loops: Promise<void>[] = [];

  async function step(chore: Chore) {
    if (!chore.runsWhileReadOnly && whyReadOnly(context)) return "held";
    return chore.run(openScope(context));
  }

  async function repeat(chore: Chore): Promise<void> {
    while (!stopping.signal.aborted) {
      const outcome = await step(chore).catch((err: unknown) => {
        reportFailure(context, chore.name, err);
        return "failed" as const;
      });
      const waitMs = { more: 0, done: chore.everyMs, held: 1_000, failed: 5_000 }[outcome];
      await pause(waitMs, null, { signal: stopping.signal }).catch(() => {});
    }
    await chore.drain?.(context);
  }

  return {
    start() {
      loops = [...choresOf(context), vacuum, checkpoint].map(repeat);
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
    },
  };
}
