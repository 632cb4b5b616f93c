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

// Starting a thread takes longer than reading a small file, and a preview is soon followed by another.
const smallFileBytes = 100_000;
const idleMs = 30_000;
let idle: { thread: Worker; ending: NodeJS.Timeout } | undefined;

function takeThread(): Worker {
  const kept = idle;
  idle = undefined;
  clearTimeout(kept?.ending);
  const options = { execArgv: [], resourceLimits: { maxOldGenerationSizeMb: heapMegabytes } };
  const thread = kept?.thread ?? new Worker(packagePath("dist/import-reader.js"), options);
  thread.ref();
  return thread;
}

function keepForNext(thread: Worker): void {
  thread.unref();
  idle = { thread, ending: setTimeout(() => void takeThread().terminate(), idleMs).unref() };
}

async function readInThread(job: Job) {
  const thread = takeThread();
  thread.postMessage(job);
  const replied = once(thread, "message", { signal: AbortSignal.timeout(patienceMs) });
  const [reply] = (await replied.catch(async (error: NodeJS.ErrnoException) => {
    await thread.terminate();
    const isTooMuch = error.code === "ERR_WORKER_OUT_OF_MEMORY" || error.code === "ABORT_ERR";
    throw isTooMuch ? importRefusals.too_much_to_read() : error;
  })) as [ThreadReply];
  if (job.bytes.length <= smallFileBytes) keepForNext(thread);
  else await thread.terminate();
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
