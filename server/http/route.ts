import type { Readable } from "node:stream";

import type { Endpoint, ValidRequestOf } from "@store-stamp/contract/http/endpoint";
import type { Language } from "@store-stamp/contract/language";
import type { FastifyRequest } from "fastify";
import type { z } from "zod";

import type { CallerOf } from "../auth/caller";
import type { Scope } from "../context";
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
    requestKey: RequestKey | null;
    request: FastifyRequest;
  } & (E extends { upload: object } ? { file: Upload } : unknown);

type Result<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.input<E["reply"]>
  : E extends { download: string }
    ? Download
    : void;

interface RouteOptions {
  /**
   * A write normally runs in one transaction together with its idempotency record. With this
   * option the handler gets the bare database and sees to both itself. It is for hot paths, calls
   * to the outside, reads sent as POST, and replies that hold a token and must not be stored.
   */
  ownTransactions?: boolean;
  /** The write makes a ledger entry or an order, so a retry must never repeat it. */
  keepKeyForGood?: boolean;
}

export interface Route extends RouteOptions {
  endpoint: Endpoint;
  handle: (call: never) => Promise<unknown>;
}

export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Result<E>>,
  options: RouteOptions = {},
): Route {
  return { endpoint, handle, ...options };
}
