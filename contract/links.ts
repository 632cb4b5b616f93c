export const linkKinds = ["cardLink", "waitLink", "companionLink"] as const;
export type LinkKind = (typeof linkKinds)[number];

export const linkTokenPrefix = "l.";

/** The app's route for each kind of link. */
const linkRoutes: Record<LinkKind, string> = {
  cardLink: "/c",
  waitLink: "/w",
  companionLink: "/w",
};

/** The token rides in the fragment, which browsers put in no request and no referrer. */
export function linkUrl(publicUrl: string, kind: LinkKind, token: string): string {
  return `${publicUrl}${linkRoutes[kind]}#${token}`;
}

/** A token is `l.<id of what it opens>.<proof>`, with the id's dashes left out. */
export function linkSubjectId(token: string): string | null {
  const parts = /^l\.(\w{8})(\w{4})(\w{4})(\w{4})(\w{12})\.[\w-]+$/.exec(token);
  return parts ? parts.slice(1).join("-") : null;
}

/** What a token claims to be. Only the server can tell whether it is. */
export function linkKindOf(token: string): LinkKind | undefined {
  return linkKinds[Number(token[token.lastIndexOf(".") + 1])];
}

/** A text's link has no room for all that. It is a notice's number in base 36, and then a proof. */
export const shortLinkProofLength = 14;

const shortLinkPattern = new RegExp(`^[0-9a-z]{1,10}[0-9A-Za-z]{${shortLinkProofLength}}$`);

export function isShortLink(token: string): boolean {
  return shortLinkPattern.test(token);
}
