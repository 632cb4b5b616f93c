import { createHmac, hash } from "node:crypto";

import type { WriteEndpoint } from "@store-stamp/contract/http/endpoint";
import { commonRefusals } from "@store-stamp/contract/http/refusal";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";

import { bearerOf } from "../auth/admit";
import { actorIdOf } from "../auth/caller";
import type { Context } from "../context";
import type { RequestKey } from "../http/idempotency";
import type { Upload } from "../http/route";
import { idempotencyKeys } from "../http/tables";

export const maxKeyLength = 255;
/** A shorter one could be guessed by whoever reads the database. */
const minSealingLength = 20;
/** 128 bits, which fit a uuid column. */
const hashDigits = 32;

function keyHeaderOf(request: FastifyRequest): string | null {
  const key = request.headers["idempotency-key"];
  if (typeof key !== "string") return null;
  if (key.length === 0 || key.length > maxKeyLength) {
    throw commonRefusals.bad_input({
      ko: `Idempotency-Key는 1~${maxKeyLength}자여야 해요.`,
      en: `An Idempotency-Key must be 1 to ${maxKeyLength} characters.`,
    });
  }
  return key;
}

const shortHash = (text: string) => hash("sha256", text).slice(0, hashDigits);

/** With credentials, a key belongs to the token that it came with, which the write may end. */
function credentialsSecretOf({ access }: WriteEndpoint, request: FastifyRequest): string | null {
  const key = keyHeaderOf(request);
  const token = access.includes("guest") ? "" : (bearerOf(request) ?? "");
  return key && (token + key).length >= minSealingLength ? `${token} ${key}` : null;
}

export function requestKeyOf(
  endpoint: WriteEndpoint,
  request: FastifyRequest,
  file?: Upload,
): RequestKey | null {
  const secret = endpoint.credentials
    ? credentialsSecretOf(endpoint, request)
    : keyHeaderOf(request);
  if (secret === null) return null;

  const actorId = actorIdOf(request.caller);
  const requestHash = createHmac("sha256", secret)
    .update(JSON.stringify([request.method, request.url, request.body]))
    .update(file?.bytes ?? "")
    .digest("hex")
    .slice(0, hashDigits);
  if (!endpoint.credentials) {
    const keyHash = shortHash(`${actorId ?? request.caller.kind} ${secret}`);
    return { actorId, keyHash, requestHash };
  }
  const sealingKey = hash("sha256", `sealing ${secret}`, "buffer");
  return { actorId, keyHash: shortHash(`credentials ${secret}`), requestHash, sealingKey };
}

/** Whether a request that was not admitted repeats a write with credentials that has committed. */
export async function isRetryOfCredentials(
  { database }: Context,
  endpoint: WriteEndpoint,
  request: FastifyRequest,
): Promise<boolean> {
  const secret = endpoint.credentials && credentialsSecretOf(endpoint, request);
  if (!secret) return false;
  const isKept = eq(idempotencyKeys.keyHash, shortHash(`credentials ${secret}`));
  return (await database.db.$count(idempotencyKeys, isKept)) > 0;
}
