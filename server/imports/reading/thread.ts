// The entry of a worker thread, which the build bundles as `dist/import-reader.js`.
import { parentPort, workerData } from "node:worker_threads";

import { Refusal } from "@store-stamp/contract/http/refusal";
import { maxNamedProblems } from "@store-stamp/contract/imports/endpoints";

import { inChunks } from "../chunks";
import type { ListTerms } from "./customerLayout";
import { readCustomers } from "./customerList";

const lotsPerChunk = 500;

async function readFile(bytes: Uint8Array, terms: ListTerms) {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const { customers, problems, ...list } = readCustomers(file, terms);
  return {
    ...list,
    /** Each a `ListedCustomer[]` as JSON, which the server's thread takes over at no cost. */
    chunks: inChunks(customers, lotsPerChunk).map((chunk) => JSON.stringify(chunk)),
    problems: problems.slice(0, maxNamedProblems),
    problemCount: problems.length,
  };
}

export type ListFile = Awaited<ReturnType<typeof readFile>>;
export type ThreadReply = ListFile | { refusal: Pick<Refusal, "status" | "code" | "text"> };

const { bytes, terms } = workerData as { bytes: Uint8Array; terms: ListTerms };
const reply: ThreadReply = await readFile(bytes, terms).catch((error: unknown) => {
  if (!(error instanceof Refusal)) throw error;
  return { refusal: { status: error.status, code: error.code, text: error.text } };
});
parentPort?.postMessage(reply);
