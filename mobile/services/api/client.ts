import {
  type Endpoint,
  isWrite,
  pathOf,
  type ReplyOf,
  type RequestOf,
} from "@store-stamp/contract/http/endpoint";
import { refusalReply } from "@store-stamp/contract/http/refusal";
import { linkKinds } from "@store-stamp/contract/links";
import { type AxiosResponse, create } from "axios";

import { currentLanguage } from "@/services/i18n";
import { endSession, useSession } from "@/store/session";
import { randomId } from "@/utils/randomId";

import { ApiError } from "./apiError";
import { noteReachable } from "./connection";
import { takeEarlyReply } from "./earlyReplies";
import { serverAddress } from "./serverAddress";

/** A browser's file, or on a phone one by its address or its text. */
export type UploadFile =
  Blob | (({ uri: string } | { string: string }) & { name: string; type: string });

type Parts<Request> = {
  [Part in keyof Request as object extends Request[Part] ? never : Part]: Request[Part];
} & Partial<Request>;

/** `params`, `query` and `body`, of which one with no required field may be left out. */
export type InputOf<E extends Endpoint> = Parts<RequestOf<E>> &
  (E extends { upload: object } ? { file: UploadFile } : unknown);

export type OutputOf<E extends Endpoint> = E extends { download: string } ? Blob : ReplyOf<E>;

export interface RawInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  file?: UploadFile;
}

export interface CallOptions {
  /** Sent in place of the sign-in, to the endpoints that take a link. */
  linkToken?: string | null;
  /** A new one by default. Null for a write whose reply need not be stored. */
  idempotencyKey?: string | null;
  signal?: AbortSignal;
  timeoutMs?: number;
}

const replyWithinMs = 15_000;
const fileWithinMs = 300_000;

export const http = create({
  baseURL: `${serverAddress}/api`,
  adapter: "xhr",
  paramsSerializer: { indexes: null },
  validateStatus: null,
});

function linkTokenFor(endpoint: Endpoint, { linkToken }: CallOptions): string | null {
  const takesLink = linkKinds.some((kind) => endpoint.access.includes(kind));
  return linkToken && takesLink ? linkToken : null;
}

function payloadOf(endpoint: Endpoint, { body, file }: RawInput): unknown {
  if (!file) return body ?? (endpoint.body ? {} : undefined);
  const form = new FormData();
  // React Native's FormData reads a `{ uri, name, type }` as a file.
  form.append("file", file as Blob);
  return form;
}

async function exchange(
  endpoint: Endpoint,
  input: RawInput,
  token: string | null,
  options: CallOptions,
): Promise<AxiosResponse> {
  const patience = new AbortController();
  const giveUp = () => patience.abort();
  const movesFile = endpoint.upload ?? endpoint.download;
  const timer = setTimeout(giveUp, options.timeoutMs ?? (movesFile ? fileWithinMs : replyWithinMs));
  options.signal?.addEventListener("abort", giveUp);
  const data = payloadOf(endpoint, input);
  const { idempotencyKey = isWrite(endpoint) ? randomId() : null } = options;
  try {
    return await http.request({
      method: endpoint.method,
      url: pathOf(endpoint, input.params),
      params: input.query,
      data,
      headers: {
        "Accept-Language": currentLanguage(),
        Authorization: token && `Bearer ${token}`,
        "Content-Type": input.file
          ? "multipart/form-data"
          : data !== undefined && "application/json",
        "Idempotency-Key": idempotencyKey,
      },
      responseType: endpoint.download ? "blob" : "json",
      signal: patience.signal,
    });
  } catch {
    if (!options.signal?.aborted) noteReachable(false);
    throw ApiError.failure(patience.signal.aborted ? "slow" : "unreachable");
  } finally {
    clearTimeout(timer);
  }
}

async function errorOf({ status, data }: AxiosResponse): Promise<ApiError> {
  const body: unknown =
    data instanceof Blob ? await new Response(data).json().catch(() => null) : data;
  const refusal = refusalReply.safeParse(body).data;
  // Anything else is a proxy speaking for a server that it cannot reach.
  noteReachable(refusal !== undefined);
  if (refusal) return ApiError.refusal(status, refusal);
  return ApiError.failure(status >= 500 ? "unreachable" : "unexpected");
}

/** Makes a call and returns the reply unchecked. */
async function send(endpoint: Endpoint, input: RawInput, options: CallOptions): Promise<unknown> {
  const token = linkTokenFor(endpoint, options) ?? useSession.getState().token;
  const response = await exchange(endpoint, input, token, options);
  if (response.status < 300) {
    noteReachable(true);
    return response.data;
  }
  const error = await errorOf(response);
  // A wrong code, an expired link and a late reply to an earlier sign-in are 401s too.
  if (error.code === "not_signed_in" && token && token === useSession.getState().token)
    endSession();
  throw error;
}

function readReply<E extends Endpoint>(endpoint: E, data: unknown): OutputOf<E> {
  if (!endpoint.reply) return (endpoint.download ? data : undefined) as OutputOf<E>;
  const reply = endpoint.reply.safeParse(data);
  if (!reply.success) throw ApiError.failure("unexpected");
  return reply.data as OutputOf<E>;
}

/** Calls one of the contract's endpoints. It fails only with an `ApiError`. */
export async function callApi<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options: CallOptions = {},
): Promise<OutputOf<E>> {
  return readReply(endpoint, await send(endpoint, input as RawInput, options));
}

/** The reply that `boot/` got to this read, for a query to show while it asks again. */
export function earlyReply<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  options: CallOptions = {},
): OutputOf<E> | undefined {
  if (!input) return undefined;
  const path = pathOf(endpoint, (input as RawInput).params);
  const data = takeEarlyReply(path, linkTokenFor(endpoint, options));
  return data ? (endpoint.reply?.safeParse(data).data as OutputOf<E> | undefined) : undefined;
}

export function endpointName({ method, path }: Pick<Endpoint, "method" | "path">): string {
  return `${method} ${path}`;
}
