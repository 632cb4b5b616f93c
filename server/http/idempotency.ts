import type { WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import { Refusal } from "@store-stamp/contract/http/refusal";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { and, eq, inArray, isNotNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only, rows } from "../db/query";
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

/** The SQLSTATE that `app.recall_reply` raises for a key that came with another request. */
export const keyReusedState = "SS422";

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

/** Deletes the replies kept for a day, whoever asked, that have this field and hold this text. */
export async function forgetRepliesWith({ db }: Scope, field: string, text: string): Promise<void> {
  const holds = (part: string) => sql`strpos(${idempotencyKeys.reply}::text, ${part}) > 0`;
  await db
    .delete(idempotencyKeys)
    .where(and(isNotNull(idempotencyKeys.expiresAt), holds(`"${field}":`), holds(text)));
}
