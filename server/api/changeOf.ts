import type { WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import type { FastifyRequest } from "fastify";

import type { Change } from "../db/changes";

const uuidShape = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

function idsIn(part: unknown): string[] {
  if (typeof part !== "object" || part === null) return [];
  return Object.entries(part).flatMap(([name, value]) =>
    (name === "id" || name.endsWith("Id")) && typeof value === "string" && uuidShape.test(value)
      ? value.toLowerCase()
      : [],
  );
}

/** What a write has changed is declared. Whose it is follows from its caller and the ids it names. */
export function changeOf(
  { changes, access, credentials }: WriteEndpoint,
  { caller, params, body }: FastifyRequest,
  reply: unknown,
): Change {
  // Staff who act as customers are nothing to their own store.
  const isPersonal = access.includes("customer");
  return {
    // With credentials it may have ended a sign-in.
    topics: credentials ? [...changes, "account"] : changes,
    owners: [
      isPersonal && "userId" in caller ? caller.userId : null,
      (!isPersonal || credentials) && "storeId" in caller ? caller.storeId : null,
    ],
    things: [...idsIn(params), ...idsIn(body), ...idsIn(reply)],
  };
}
