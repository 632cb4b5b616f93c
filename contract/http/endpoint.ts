import type { z } from "zod";

import type { Topic } from "./topics";

/**
 * Who may call an endpoint. Roles add up: an owner is also staff, and everyone who is signed in is
 * a customer. A staff device is staff but no customer, so name both on a route that both use. Any
 * other device, a locked tablet and a link are only what they are named.
 */
export type Audience =
  | "guest"
  | "customer"
  | "staff"
  | "owner"
  | "editor"
  | "staffDevice"
  | "lockedTablet"
  | "counterDevice"
  | "doorDevice"
  | "displayDevice"
  | "cardLink"
  | "waitLink"
  | "companionLink"
  | "operator";

interface Common {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  /** Under `/api`. On a route for a store's own people, `:storeId` must be the caller's store. */
  path: string;
  summary: string;
  /** For the API document, where the method and path would give two endpoints one name. */
  operationId?: string;
  access: readonly [Audience, ...Audience[]];
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is multipart, with the upload in the field `file`. */
  upload?: { maxBytes: number };
  /** Without `reply` or `download`, success is 204. */
  reply?: z.ZodType;
  /** The reply is a file of this media type. */
  download?: string;
}

/** It changes nothing, whatever its method. */
export interface ReadEndpoint extends Common {
  /** What its reply shows. A write that changes any of these outdates it. */
  reads: readonly Topic[];
  changes?: never;
}

export interface WriteEndpoint extends Common {
  changes: readonly Topic[];
  reads?: never;
  /** It makes a ledger entry or an order, so a retry is safe however late. Other keys last a day. */
  keyLastsForGood?: true;
  /** It begins or ends a sign-in, or carries a code, a PIN or a token. No device stores it. */
  credentials?: true;
  /** Its caller is the operator's own service, which signs it as Standard Webhooks specifies. */
  signed?: true;
}

export type Endpoint = ReadEndpoint | WriteEndpoint;

export function isWrite(definition: Endpoint): definition is WriteEndpoint {
  return definition.changes !== undefined;
}

export function endpoint<const Definition extends Endpoint>(definition: Definition): Definition {
  return definition;
}

type RequestPart = "params" | "query" | "body";

/** What a client passes: each part that the endpoint declares, before validation. */
export type RequestOf<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.input<E[Part]>;
};

/** What a handler gets: the same parts, validated. */
export type ValidRequestOf<E extends Endpoint> = {
  [Part in keyof E & RequestPart]: z.output<E[Part]>;
};

export type ReplyOf<E extends Endpoint> = E extends { reply: z.ZodType }
  ? z.output<E["reply"]>
  : void;

export function pathOf(definition: Endpoint, params: Record<string, unknown> = {}): string {
  return definition.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
