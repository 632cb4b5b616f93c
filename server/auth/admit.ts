import type { Audience, Endpoint } from "@store-stamp/contract/http/endpoint";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { isShortLink, linkTokenPrefix } from "@store-stamp/contract/links";
import type { FastifyRequest } from "fastify";

import type { Context } from "../context";
import { type Caller, belongsTo } from "./caller";
import { sameSecret } from "./keyring";
import { openLink } from "./links";
import { findSignIn } from "./signIns";

const guest: Caller = { kind: "guest" };
const storeAudiences: Audience[] = [
  "staff",
  "owner",
  "staffDevice",
  "lockedTablet",
  "counterDevice",
  "doorDevice",
  "displayDevice",
  "operator",
];

const isLink = (token: string) => token.startsWith(linkTokenPrefix) || isShortLink(token);

/** The link's holder or the sign-in that a token stands for, if it is still good. */
export function holderOf(context: Context, token: string): Promise<Caller | null | undefined> {
  return (isLink(token) ? openLink : findSignIn)(context, token);
}

async function identify(context: Context, token: string): Promise<Caller> {
  const caller = await holderOf(context, token);
  if (caller) return caller;
  if (sameSecret(token, context.adminToken)) return { kind: "operator" };
  throw isLink(token) ? commonRefusals.link_expired() : commonRefusals.not_signed_in();
}

export function bearerOf(request: FastifyRequest): string | undefined {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
}

/** The sign-in check of every route: who is calling, and whether the endpoint admits them. */
export async function admit(
  context: Context,
  { access }: Endpoint,
  request: FastifyRequest,
): Promise<Caller> {
  const isPublic = access.includes("guest");
  if (isPublic && access.length === 1) return guest;

  const token = bearerOf(request);
  const caller = token ? await identify(context, token) : guest;

  const { storeId } = request.params as { storeId?: string };
  const callersStore = "storeId" in caller ? caller.storeId : null;
  const isForOwnStore = access.every((audience) => storeAudiences.includes(audience));
  if (isForOwnStore && storeId && callersStore && storeId !== callersStore) {
    throw commonRefusals.not_found();
  }

  if (access.some((audience) => belongsTo(caller, audience))) return caller;
  if (isPublic) return guest;
  throw token ? commonRefusals.forbidden() : commonRefusals.not_signed_in();
}
