// The entry of a worker thread, which the build bundles as `dist/import-reader.js`.
import { parentPort } from "node:worker_threads";

import { Refusal } from "@store-stamp/contract/http/refusal";
import { maxNamedProblems } from "@store-stamp/contract/imports/endpoints";
import type { MenuLayoutChoice } from "@store-stamp/contract/imports/menuEndpoints";

import { inChunks } from "../chunks";
import type { Problem } from "../problems";
import type { ListTerms } from "./customerLayout";
import { readCustomers } from "./customerList";
import { readDishes } from "./menuList";

const lotsPerChunk = 1_000;

function counted<List extends { problems: Problem[] }>(list: List) {
  const { problems } = list;
  return { ...list, problems: problems.slice(0, maxNamedProblems), problemCount: problems.length };
}

const readers = {
  customers(file: Buffer, terms: ListTerms) {
    const { customers, ...list } = readCustomers(file, terms);
    const chunks = inChunks(customers, lotsPerChunk, ({ lots }) => lots.length);
    // Each a `ListedCustomer[]` as JSON, which the server's thread takes over at no cost.
    return counted({ ...list, chunks: chunks.map((chunk) => JSON.stringify(chunk)) });
  },
  menu: (file: Buffer, choice: MenuLayoutChoice) => counted(readDishes(file, choice)),
};

export type Readers = typeof readers;
export type ListFile = ReturnType<Readers["customers"]>;
export type MenuFile = ReturnType<Readers["menu"]>;

export interface Job {
  kind: keyof Readers;
  bytes: Uint8Array;
  terms: Parameters<Readers[keyof Readers]>[1];
}
export type ThreadReply =
  ListFile | MenuFile | { refusal: Pick<Refusal, "status" | "code" | "text"> };

function replyTo({ kind, bytes, terms }: Job): ThreadReply {
  try {
    return readers[kind](Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length), terms as never);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { status: error.status, code: error.code, text: error.text } };
  }
}

parentPort?.on("message", (job: Job) => parentPort?.postMessage(replyTo(job)));
