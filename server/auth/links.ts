import {
  type LinkKind,
  isShortLink,
  linkKindOf,
  linkKinds,
  linkSubjectId,
  linkTokenPrefix,
  linkUrl,
} from "@store-stamp/contract/links";

import { type Context, openScope } from "../context";
import type { LinkHolder } from "./caller";
import { sameSecret } from "./keyring";

/** 132 bits of the keyed hash. */
const signatureLength = 22;
const expiryLength = 7;

/**
 * A link is signed, not stored, so sending one costs no write. Its proof is the kind (one digit),
 * the expiry (seconds in base 36) and a signature over all that comes before it.
 */
export function linkToken(
  { keyring }: Context,
  kind: LinkKind,
  subjectId: string,
  expiresAt: Date,
): string {
  const expiry = Math.ceil(expiresAt.getTime() / 1000)
    .toString(36)
    .padStart(expiryLength, "0");
  const claim = `${linkTokenPrefix}${subjectId.replaceAll("-", "")}.${linkKinds.indexOf(kind)}${expiry}`;
  const signature = keyring.digest("link", claim).slice(0, signatureLength);
  // A message app may leave a last - or _ out of a link.
  return claim + signature.replace(/[-_]$/, "0");
}

/** Null without a public address: a dead link is worse than none. */
export function linkTo(
  context: Context,
  kind: LinkKind,
  subjectId: string,
  expiresAt: Date,
): string | null {
  const { publicUrl } = context;
  return publicUrl && linkUrl(publicUrl, kind, linkToken(context, kind, subjectId, expiresAt));
}

export async function openLink(context: Context, token: string): Promise<LinkHolder | null> {
  if (isShortLink(token)) {
    const issuer = context.modules.find((module) => module.openShortLink);
    return issuer?.openShortLink?.(openScope(context), token) ?? null;
  }
  const subjectId = linkSubjectId(token);
  const proof = token.slice(token.lastIndexOf(".") + 1);
  const kind = linkKindOf(token);
  const expiresAt = new Date(parseInt(proof.slice(1, 1 + expiryLength), 36) * 1000);
  if (!subjectId || !kind || !(expiresAt > context.clock.now())) return null;
  return sameSecret(token, linkToken(context, kind, subjectId, expiresAt))
    ? { kind, subjectId, expiresAt }
    : null;
}
