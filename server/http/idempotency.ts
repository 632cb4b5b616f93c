import { createHmac, hash } from "node:crypto";

import type { WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import { Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { bearerOf } from "../auth/admit";
import { actorIdOf } from "../auth/caller";
import type { Context, Scope } from "../context";
import { only, rows } from "../db/query";
import type { Upload } from "./route";
import { seal, unseal } from "./seal";
import { idempotencyKeys } from "./tables";

/** An `Idempotency-Key` as it is stored. Neither the key nor the request can be read back. */
export interface RequestKey {
  actorId: string | null;
  keyHash: string;
  requestHash: string;
  /** For a reply with credentials. It is never stored, and only a retry can make it again. */
  sealingKey?: Buffer;
}

const maxKeyLength = 255;
/** A shorter one could be guessed by whoever reads the database. */
const minSealingLength = 20;
/** 128 bits, which fit a uuid column. */
const hashDigits = 32;

/** The SQLSTATE that `app.recall_reply` raises for a key that came with another request. */
export const keyReusedState = "SS422";

function keyHeaderOf(request: FastifyRequest): string | null {
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string") return null;
  if (key.length === 0 || key.length > maxKeyLength) {
    throw commonRefusals.bad_input({
      ko: `Idempotency-Key는 1~${maxKeyLength}자여야 해요.`,
      en: `An Idempotency-Key must be 1 to ${maxKeyLength} characters.`,
    });
  }
  return key;
}

const shortHash = (text: string) => hash("sha256", text).slice(0, hashDigits);

/** With credentials, a key belongs to the token that it came with, which the write may end. */
function credentialsSecretOf({ access }: WriteEndpoint, request: FastifyRequest): string | null {
  const key = keyHeaderOf(request);
  const token = access.includes("guest") ? "" : (bearerOf(request) ?? "");
  return key && (token + key).length >= minSealingLength ? `${token} ${key}` : null;
}

export function requestKeyOf(
  endpoint: WriteEndpoint,
  request: FastifyRequest,
  file?: Upload,
): RequestKey | null {
  const secret = endpoint.credentials
    ? credentialsSecretOf(endpoint, request)
    : keyHeaderOf(request);
  if (secret === null) return null;

  const actorId = actorIdOf(request.caller);
  const requestHash = createHmac("sha256", secret)
    .update(JSON.stringify([request.method, request.url, request.body]))
    .update(file?.bytes ?? "")
    .digest("hex")
    .slice(0, hashDigits);
  if (!endpoint.credentials) {
    const keyHash = shortHash(`${actorId ?? request.caller.kind} ${secret}`);
    return { actorId, keyHash, requestHash };
  }
  const sealingKey = hash("sha256", `sealing ${secret}`, "buffer");
  return { actorId, keyHash: shortHash(`credentials ${secret}`), requestHash, sealingKey };
}

/** Whether a request that was not admitted repeats a write with credentials that has committed. */
export async function isRetryOfCredentials(
  { database }: Context,
  endpoint: WriteEndpoint,
  request: FastifyRequest,
): Promise<boolean> {
  const secret = endpoint.credentials && credentialsSecretOf(endpoint, request);
  if (!secret) return false;
  const isKept = eq(idempotencyKeys.keyHash, shortHash(`credentials ${secret}`));
  return (await database.db.$count(idempotencyKeys, isKept)) > 0;
}

/** The reply given under this key, if any. Within a transaction it also holds off twins. */
export async function recallReply<Reply>({ db }: Scope, key: RequestKey) {
  const { stored } = only(
    await rows<{ stored: { reply: Reply } | null }>(
      db,
      sql`select app.recall_reply(${key.keyHash}, ${key.requestHash}) as stored`,
    ),
  );
  if (!stored || !key.sealingKey) return stored;
  return { reply: unseal(stored.reply as string, key.sealingKey) as Reply };
}

export async function rememberReply(
  { db, now }: Scope,
  { keyHash, requestHash, actorId, sealingKey }: RequestKey,
  reply: unknown = null,
  { keyLastsForGood }: WriteEndpoint,
): Promise<void> {
  const stored = JSON.stringify(sealingKey ? seal(reply, sealingKey) : reply);
  const expiresAt = keyLastsForGood ? null : after(now, dayMs);
  await db.execute(
    sql`select app.remember_reply(${keyHash}, ${requestHash}, ${actorId}, ${stored}::text::json, ${expiresAt})`,
  );
}

export async function forgetReply({ db }: Scope, { keyHash }: RequestKey): Promise<void> {
  await db.delete(idempotencyKeys).where(eq(idempotencyKeys.keyHash, keyHash));
}

/** Outside any transaction: does `work`, whose refusal gives way to a reply kept under the key. */
export async function orFirstReply<Reply>(
  scope: Scope,
  key: RequestKey | null,
  work: () => Promise<Reply>,
): Promise<Reply> {
  try {
    return await work();
  } catch (error) {
    const stored = key && error instanceof Refusal && (await recallReply<Reply>(scope, key));
    if (stored) return stored.reply;
    throw error;
  }
}

/** Deletes the replies kept for a day for these users, or for the links of these waits. */
export async function forgetRepliesTo({ db }: Scope, actorIds: string[]): Promise<void> {
  await db
    .delete(idempotencyKeys)
    .where(and(inArray(idempotencyKeys.actorId, actorIds), isNotNull(idempotencyKeys.expiresAt)));
}
