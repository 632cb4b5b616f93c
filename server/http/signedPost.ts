import { createHmac } from "node:crypto";
import type { IncomingHttpHeaders } from "node:http";

import { Webhook } from "standardwebhooks";

import { type Reply, post } from "./post";

export interface SignedService {
  url: string;
  secret: string;
}

/**
 * Posts JSON signed as Standard Webhooks specifies. The timestamp is the system's, since the
 * receiver compares it with its own clock.
 */
export function signedPost(
  { url, secret }: SignedService,
  id: string,
  payload: object,
): Promise<Reply> {
  const body = JSON.stringify(payload);
  const timestamp = String(Math.floor(Date.now() / 1000));
  // The library's SHA-256 is written in JavaScript, which is too slow to sign every notice with.
  const signature = createHmac("sha256", Buffer.from(secret.slice("whsec_".length), "base64"))
    .update(`${id}.${timestamp}.${body}`)
    .digest("base64");
  const headers = {
    "content-type": "application/json",
    "webhook-id": id,
    "webhook-timestamp": timestamp,
    "webhook-signature": `v1,${signature}`,
  };
  return post(url, headers, body);
}

export function hasSigned(
  { secret }: SignedService,
  bodyText: string,
  headers: IncomingHttpHeaders,
): boolean {
  try {
    new Webhook(secret).verify(bodyText, headers as Record<string, string>);
    return true;
  } catch {
    return false;
  }
}
