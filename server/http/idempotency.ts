import { createHmac, hash } from "node:crypto";

import { Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { and, inArray, isNotNull, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { actorIdOf } from "../auth/caller";
import type { Scope } from "../context";
import { only, rows } from "../db/query";
import type { Upload } from "./route";
import { idempotencyKeys } from "./tables";

/** An `Idempotency-Key` as it is stored. Neither the key nor the request can be read back. */
export interface RequestKey {
  actorId: string | null;
  keyHash: string;
  requestHash: string;
}

const maxKeyLength = 255;
/** 128 bits, which fit a uuid column. */
const hashDigits = 32;

/** The SQLSTATE that `app.recall_reply` raises for a key that came with another request. */
export const keyReusedState = "SS422";

export function requestKeyOf(request: FastifyRequest, file?: Upload): RequestKey | null {
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string") return null;
  if (key.length === 0 || key.length > maxKeyLength) {
    throw commonRefusals.bad_input({
      ko: `Idempotency-Key는 1~${maxKeyLength}자여야 해요.`,
      en: `An Idempotency-Key must be 1 to ${maxKeyLength} characters.`,
    });
  }
  const actorId = actorIdOf(request.caller);
  const content = createHmac("sha256", key)
    .update(JSON.stringify([request.method, request.url, request.body]))
    .update(file?.bytes ?? "");
  return {
    actorId,
    keyHash: hash("sha256", `${actorId ?? request.caller.kind} ${key}`).slice(0, hashDigits),
    requestHash: content.digest("hex").slice(0, hashDigits),
  };
}

/** The reply given under this key, if any. Within a transaction it also holds off twins. */
export async function recallReply<Reply>({ db }: Scope, key: RequestKey) {
  const { stored } = only(
    await rows<{ stored: { reply: Reply } | null }>(
      db,
      sql`select app.recall_reply(${key.keyHash}, ${key.requestHash}) as stored`,
    ),
  );
  return stored;
}

/** Within a transaction: does `work` unless this key's work is done, and gives the first reply. */
export async function once<Reply>(
  scope: Scope,
  key: RequestKey | null,
  { keepKeyForGood }: { keepKeyForGood?: boolean },
  work: () => Promise<Reply>,
): Promise<Reply> {
  if (!key) return work();
  const stored = await recallReply<Reply>(scope, key);
  if (stored) return stored.reply;

  const reply = await work();
  const expiresAt = keepKeyForGood ? null : after(scope.now, dayMs);
  await scope.db.execute(
    sql`select app.remember_reply(${key.keyHash}, ${key.requestHash}, ${key.actorId},
                                  ${JSON.stringify(reply ?? null)}::text::json, ${expiresAt})`,
  );
  return reply;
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
