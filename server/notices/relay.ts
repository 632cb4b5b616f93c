import type { IncomingHttpHeaders } from "node:http";

import type { Language } from "@store-stamp/contract/language";
import type { Channel, NoticeKind } from "@store-stamp/contract/notices/notice";
import { hourMs } from "@store-stamp/contract/time/seoul";

import type { Reply } from "../http/post";
import { type SignedService, hasSigned, signedPost } from "../http/signedPost";
import type { Log } from "../log";

export interface RelayMessage {
  /** The same on a retry, so that the relay can ignore a message it has already taken. */
  id: string;
  channel: Channel;
  /** An E.164 number or a push token. */
  to: string;
  kind: NoticeKind | "code";
  template: string;
  language: Language;
  variables: object;
  body: string;
}

export interface SendResult {
  /** `later` is the provider's "not yet", which is no failed send. */
  outcome: "sent" | "later" | "failed";
  retryAfterMs?: number;
  /** What the provider said, or why it could not be reached. It may quote the message. */
  answer?: string;
}

/** The only way in which a message leaves the server. */
export interface Relay {
  channels: Channel[];
  /** For each store. Past it, only calls go out. */
  dailyLimit: number;
  /** Never rejects. */
  send(message: RelayMessage): Promise<SendResult>;
  /** Whether a delivery report comes from it. */
  hasSigned?(bodyText: string, headers: IncomingHttpHeaders): boolean;
}

/** Seconds, or a date by the provider's clock. */
function waitAskedBy({ headers }: Reply): number | undefined {
  const asked = headers["retry-after"];
  if (asked === undefined) return undefined;
  const ms = /^[\d.]+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
  return Math.min(hourMs, Math.max(1_000, ms || 0));
}

/** What a provider's reply means. `isAccepted` can find a refusal in a 2xx reply. */
export async function resultOf(
  posting: Promise<Reply>,
  { channel, log }: { channel: Channel; log: Log },
  isAccepted: (text: string) => boolean = () => true,
): Promise<SendResult> {
  try {
    const reply = await posting;
    const { status, text } = reply;
    const answer = `${status} ${text}`;
    if (status >= 200 && status < 300 && isAccepted(text)) return { outcome: "sent", answer };
    const retryAfterMs = waitAskedBy(reply);
    if (status === 429 || retryAfterMs) return { outcome: "later", retryAfterMs, answer };
    log.warn({ channel, status }, "The provider refused a message");
    return { outcome: "failed", answer };
  } catch (err) {
    log.warn({ channel, err }, "The provider could not be reached");
    const { message, code } = err as NodeJS.ErrnoException;
    return { outcome: "failed", answer: message || code };
  }
}

export function httpRelay(service: SignedService, log: Log): Pick<Relay, "send" | "hasSigned"> {
  return {
    send: (message) =>
      resultOf(signedPost(service, message.id, message), { channel: message.channel, log }),
    hasSigned: (bodyText, headers) => hasSigned(service, bodyText, headers),
  };
}
