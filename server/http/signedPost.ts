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
  const sentAt = new Date();
  const headers = {
    "content-type": "application/json",
    "webhook-id": id,
    "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
    "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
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
