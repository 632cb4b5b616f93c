import { Webhook } from "standardwebhooks";

const timeoutMs = 10_000;

export interface SignedService {
  url: string;
  secret: string;
}

/**
 * Posts JSON signed as Standard Webhooks specifies. It rejects on a timeout, and follows no
 * redirect. The timestamp is the system's, since the receiver compares it with its own clock.
 */
export function signedPost(
  { url, secret }: SignedService,
  id: string,
  payload: object,
): Promise<Response> {
  const body = JSON.stringify(payload);
  const sentAt = new Date();
  return fetch(url, {
    method: "POST",
    body,
    headers: {
      "content-type": "application/json",
      "webhook-id": id,
      "webhook-timestamp": String(Math.floor(sentAt.getTime() / 1000)),
      "webhook-signature": new Webhook(secret).sign(id, sentAt, body),
    },
    redirect: "manual",
    signal: AbortSignal.timeout(timeoutMs),
  });
}
