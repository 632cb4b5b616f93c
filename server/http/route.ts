import type { Readable } from "node:stream";

import {
  type Endpoint,
  type ReadEndpoint,
  type ValidRequestOf,
  type WriteEndpoint,
  isWrite,
} from "@store-stamp/contract/http/endpoint";
import type { Language } from "@store-stamp/contract/language";
import type { FastifyRequest } from "fastify";
import type { z } from "zod";

import type { CallerOf } from "../auth/caller";
import type { Scope } from "../context";
import type { Committing } from "../db/commit";
import type { RequestKey } from "./idempotency";

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface Download {
  content: Buffer | string | Readable;
  /** Offers the reply as a file to save. */
  filename?: string;
  /** The reply at this address is public and never changes. */
  immutable?: boolean;
}

export type Call<E extends Endpoint> = Scope &
  ValidRequestOf<E> & {
    caller: CallerOf<E["access"][number]>;
    language: Language;
    request: FastifyRequest;
  } & (E extends { upload: object } ? { file: Upload } : unknown);

type Result<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.input<E["reply"]>
  : E extends { download: string }
    ? Download
    : void;

/** A write with work outside its transaction. What the write is for happens in `commit`. */
export interface Steps<Called, Ready, Kept, Reply> {
  /** The reply to a request that only asks what would happen. No other step then runs. */
  preview?: (call: Called) => Promise<Reply> | null;
  /** Slow work, such as reading a file. A retry of a write that has committed skips it. */
  before?: (call: Called & { hasKey: boolean }) => Promise<Ready>;
  /** The transaction. What it gives is kept under the key, as JSON. */
  commit: (call: Called & Committing, ready: Ready) => Promise<Kept>;
  /** Clears away what `before` left, whether or not the write committed. */
  cleanUp?: (call: Called, ready: Ready) => Promise<unknown>;
  /** Makes the reply out of what was kept, for a retry too. Without it, that is the reply. */
  after?: (call: Called, kept: Kept) => Promise<Reply>;
}

interface StepsWithAfter<Called, Ready, Kept, Reply> extends Steps<Called, Ready, Kept, Reply> {
  after: (call: Called, kept: Kept) => Promise<Reply>;
}

/** A hot path whose SQL routine recalls and stores the reply itself, and holds its users. */
export interface OneStatement<Called, Reply> {
  oneStatement: (call: Called, key: RequestKey | null) => Promise<Reply>;
}

export interface Route {
  endpoint: Endpoint;
  handler: object;
}

type Handler<E extends Endpoint> = (
  call: Call<E> & (E extends ReadEndpoint ? unknown : Committing),
) => Promise<Result<E>>;

/** A read's handler gets the database. A write's runs in the transaction that `api/write.ts` opens. */
export function route<E extends Endpoint>(endpoint: E, handler: Handler<E>): Route {
  return { endpoint, handler: isWrite(endpoint) ? { commit: handler } : handler };
}

export function routeInSteps<E extends WriteEndpoint, Ready, Kept>(
  endpoint: E,
  steps: StepsWithAfter<Call<E>, Ready, Kept, Result<E>>,
): Route;
export function routeInSteps<E extends WriteEndpoint, Ready>(
  endpoint: E,
  steps: Steps<Call<E>, Ready, Result<E>, Result<E>>,
): Route;
export function routeInSteps(endpoint: WriteEndpoint, steps: object): Route {
  return { endpoint, handler: steps };
}

export function routeInOneStatement<E extends WriteEndpoint>(
  endpoint: E,
  oneStatement: OneStatement<Call<E>, Result<E>>["oneStatement"],
): Route {
  return { endpoint, handler: { oneStatement } };
}
