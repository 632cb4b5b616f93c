import { shortLinkProofLength } from "@store-stamp/contract/links";
import { after } from "@store-stamp/contract/time/seoul";
import { eq } from "drizzle-orm";

import type { LinkHolder } from "../auth/caller";
import { sameSecret } from "../auth/keyring";
import type { Context, Scope } from "../context";
import { templateOf } from "./render";
import { notices } from "./tables";

/**
 * A text has no room for what a link opens, so its link names the notice, and ends with it. The
 * proof is 83 bits of a keyed hash, in letters and digits, which no message app leaves out.
 */
export function shortLinkToken(
  { keyring }: Context,
  notice: { id: number; subjectId: string; createdAtMs: number },
): string {
  const digest = keyring.digest(
    "short link",
    `${notice.id} ${notice.subjectId} ${notice.createdAtMs}`,
  );
  return notice.id.toString(36) + digest.replace(/[-_]/g, "").slice(0, shortLinkProofLength);
}

export async function openShortLink(scope: Scope, token: string): Promise<LinkHolder | null> {
  const id = parseInt(token.slice(0, -shortLinkProofLength), 36);
  const [notice] = await scope.db.select().from(notices).where(eq(notices.id, id));
  const link = notice && templateOf(scope, notice.template).link;
  if (!link) return null;
  const { subjectId, createdAt } = notice;
  const expiresAt = after(createdAt, link.lastsMs);
  const isGenuine = sameSecret(
    token,
    shortLinkToken(scope, { ...notice, createdAtMs: createdAt.getTime() }),
  );
  return isGenuine && expiresAt > scope.now ? { kind: link.kind, subjectId, expiresAt } : null;
}
