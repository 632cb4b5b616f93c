import { hash } from "node:crypto";

import type { DeviceKind } from "@store-stamp/contract/devices/device";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { after, dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { eq, sql } from "drizzle-orm";

import { type Context, type Scope, openScope } from "../context";
import { noteChange } from "../db/changes";
import { anyIn, batched, prepared } from "../db/query";
import { whyReadOnly } from "../db/readOnly";
import type { Member, SignedIn, Tablet } from "./caller";
import { randomToken } from "./keyring";
import { signIns, users } from "./tables";

const unusedSignInMs = 90 * dayMs;

type SignInRow = Omit<Member, "kind" | "tokenHash" | "isDevice"> & {
  key: string;
  deviceKind: DeviceKind | null;
  locked: boolean;
  idleMs: number;
};

const selectSignIns = prepared<{ tokenHashes: string[]; now: Date }, SignInRow>(
  "sign-ins",
  sql`select s.token_hash as key, s.id as "signInId", s.pin_hash is not null as locked,
             s.device_kind as "deviceKind", s.serving_id as "servingId",
             extract(epoch from ${sql.placeholder("now")} - s.last_used_at)::float8 * 1000 as "idleMs",
             u.id as "userId", u.phone, u.role, coalesce(s.store_id, u.store_id) as "storeId",
             u.is_owner as "isOwner"
      from sign_ins s join users u on u.id = s.user_id
      where s.token_hash = ${anyIn("tokenHashes", "text")}`,
);

const loadSignIn = batched(({ db, now }, tokenHashes) => selectSignIns(db, { tokenHashes, now }));

function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}

/** For a change whose request was a guest's, or about something else, and so names no owner. */
function noteSignIn(scope: Scope, userId: string, storeId?: string | null): void {
  noteChange(scope, { topics: ["devices"], owners: [userId, storeId] });
}

const noSwap = { nextTokenHash: null, nextPinHash: null };

/** The first use of a swap's token is what ends the token before it. */
async function completeSwap(context: Context, tokenHash: string) {
  await context.database.db
    .update(signIns)
    .set({ tokenHash, pinHash: sql`${signIns.nextPinHash}`, ...noSwap })
    .where(eq(signIns.nextTokenHash, tokenHash));
  const signIn = await loadSignIn(context, tokenHash);
  if (signIn) noteSignIn(openScope(context), signIn.userId, signIn.storeId);
  return signIn;
}

function toCaller(signIn: SignInRow): Member | Tablet | null {
  const { key: tokenHash, userId, signInId, servingId, storeId, deviceKind } = signIn;
  const isDevice = deviceKind !== null;
  const signedIn = { userId, signInId, tokenHash, servingId, isDevice };
  if (signIn.locked) return storeId ? { kind: "lockedTablet", ...signedIn, storeId } : null;
  if (storeId && deviceKind && deviceKind !== "staff")
    return { kind: `${deviceKind}Device`, ...signedIn, storeId };
  const { phone, role, isOwner } = signIn;
  return { kind: "member", ...signedIn, phone, role: isDevice ? "staff" : role, storeId, isOwner };
}

/** Read afresh for every request, so that a removal or a sign-out holds at once on all servers. */
export async function findSignIn(context: Context, token: string): Promise<Member | Tablet | null> {
  const tokenHash = hashToken(token);
  const signIn = (await loadSignIn(context, tokenHash)) ?? (await completeSwap(context, tokenHash));
  if (!signIn || signIn.idleMs >= unusedSignInMs) return null;

  // Use is recorded by the hour, or a device's by the minute, which spares most requests this write.
  if (signIn.idleMs > (signIn.deviceKind ? minuteMs : hourMs) && !whyReadOnly(context)) {
    await context.database.db
      .update(signIns)
      .set({ lastUsedAt: context.clock.now() })
      .where(eq(signIns.tokenHash, tokenHash));
  }
  return toCaller(signIn);
}

/** Gives the new token, which is stored only as a hash. */
export async function startSignIn(
  scope: Scope,
  userId: string,
  about: Pick<typeof signIns.$inferInsert, "label" | "storeId" | "deviceKind"> = {},
): Promise<string> {
  const token = randomToken();
  await scope.db
    .insert(signIns)
    .values({ ...about, tokenHash: hashToken(token), userId, lastUsedAt: scope.now });
  noteSignIn(scope, userId, about.storeId);
  return token;
}

/** Gives a sign-in a new token, which with a PIN is a locked tablet's. */
export async function swapToken(
  scope: Scope,
  caller: SignedIn,
  { pinHash, onFirstUse }: { pinHash: string | null; onFirstUse?: boolean },
): Promise<string> {
  const token = randomToken();
  const tokenHash = hashToken(token);
  const [swapped] = await scope.db
    .update(signIns)
    .set(
      onFirstUse
        ? { nextTokenHash: tokenHash, nextPinHash: pinHash }
        : { tokenHash, pinHash, ...noSwap },
    )
    .where(eq(signIns.tokenHash, caller.tokenHash))
    .returning({ storeId: signIns.storeId });
  if (!swapped) throw commonRefusals.not_signed_in();
  if (!onFirstUse) noteSignIn(scope, caller.userId, swapped.storeId);
  await stopPushes(scope, caller.userId);
  return token;
}

/** The device may pass to someone else. One that is still signed in registers again. */
export async function stopPushes({ db }: Scope, userId: string): Promise<void> {
  await db.update(users).set({ pushToken: null, listeningUntil: null }).where(eq(users.id, userId));
}

export async function endSignIn(scope: Scope, { signInId, userId }: SignedIn): Promise<void> {
  await scope.db.delete(signIns).where(eq(signIns.id, signInId));
  await stopPushes(scope, userId);
}

export const unusedSince = (now: Date) => after(now, -unusedSignInMs);
