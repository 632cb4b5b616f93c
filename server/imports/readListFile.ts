import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { Refusal } from "@store-stamp/contract/http/refusal";
import { importRefusals } from "@store-stamp/contract/imports/refusals";

import { packagePath } from "../paths";
import { oneAtATime } from "../work/oneAtATime";
import type { Job, Readers, ThreadReply } from "./reading/thread";

// Far above what a file within the limits needs. They end one that lies about its size.
const heapMegabytes = 1_024;
const patienceMs = 120_000;

async function readInThread(job: Job) {
  const thread = new Worker(packagePath("dist/import-reader.js"), {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: heapMegabytes },
  });
  const replied = once(thread, "message", { signal: AbortSignal.timeout(patienceMs) });
  const [reply] = (await replied
    .catch((error: NodeJS.ErrnoException) => {
      const isTooMuch = error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.code === "ABORT_ERR";
      throw isTooMuch ? importRefusals.too_much_to_read() : error;
    })
    .finally(() => thread.terminate())) as [ThreadReply];
  if (!("refusal" in reply)) return reply;
  throw new Refusal(reply.refusal.status, reply.refusal.code, reply.refusal.text);
}

const readInTurn = oneAtATime(readInThread);

/**
 * Reads a file in a thread of its own, so that the keypad keeps answering and the readers'
 * libraries and memory leave with it. One file at a time bounds that memory.
 */
export function readListFile<Kind extends keyof Readers>(
  kind: Kind,
  ...[bytes, terms]: Parameters<Readers[Kind]>
) {
  return readInTurn({ kind, bytes, terms }) as Promise<ReturnType<Readers[Kind]>>;
}
