import { hash } from "node:crypto";

import { after, dayMs, hourMs } from "@store-stamp/contract/time/seoul";
import { eq, sql } from "drizzle-orm";

import type { Context, Scope } from "../context";
import { anyIn, batched, prepared } from "../db/query";
import { whyReadOnly } from "../db/readOnly";
import type { LockedTablet, Member } from "./caller";
import { randomToken } from "./keyring";
import { signIns, users } from "./tables";

const unusedSignInMs = 90 * dayMs;

type SignInRow = Omit<Member, "kind" | "tokenHash"> & {
  key: string;
  locked: boolean;
  idleMs: number;
};

const selectSignIns = prepared<{ tokenHashes: string[]; now: Date }, SignInRow>(
  "sign-ins",
  sql`select s.token_hash as key, s.pin_hash is not null as locked,
             extract(epoch from ${sql.placeholder("now")} - s.last_used_at)::float8 * 1000 as "idleMs",
             u.id as "userId", u.phone, u.role, u.store_id as "storeId", u.is_owner as "isOwner"
      from sign_ins s join users u on u.id = s.user_id
      where s.token_hash = ${anyIn("tokenHashes", "text")}`,
);

const loadSignIn = batched(({ db, now }, tokenHashes) => selectSignIns(db, { tokenHashes, now }));

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** Read afresh for every request, so that a removal or a sign-out holds at once on all servers. */
export async function findSignIn(
  context: Context,
  token: string,
): Promise<Member | LockedTablet | null> {
  const tokenHash = hashToken(token);
  const signIn = await loadSignIn(context, tokenHash);
  if (!signIn || signIn.idleMs >= unusedSignInMs) return null;

  // Use is recorded by the hour, which keeps nearly every request free of this write.
  if (signIn.idleMs > hourMs && !whyReadOnly(context)) {
    await context.database.db
      .update(signIns)
      .set({ lastUsedAt: context.clock.now() })
      .where(eq(signIns.tokenHash, tokenHash));
  }

  const { userId, phone, role, storeId, isOwner } = signIn;
  if (!signIn.locked) return { kind: "member", userId, tokenHash, phone, role, storeId, isOwner };
  return storeId ? { kind: "lockedTablet", userId, tokenHash, storeId } : null;
}

/** Gives the new token, which is stored only as a hash. With a PIN it is a locked tablet's. */
export async function startSignIn(
  { db, now }: Scope,
  userId: string,
  pinHash?: string,
): Promise<string> {
  const token = randomToken();
  await db
    .insert(signIns)
    .values({ tokenHash: hashToken(token), userId, pinHash, lastUsedAt: now });
  return token;
}

/** Pushes stop too: the device may pass to someone else. Another device registers again. */
export async function endSignIn(
  { db }: Scope,
  { tokenHash, userId }: Member | LockedTablet,
): Promise<void> {
  await db.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
  await db.update(users).set({ pushToken: null, listeningUntil: null }).where(eq(users.id, userId));
}

export const unusedSince = (now: Date) => after(now, -unusedSignInMs);
