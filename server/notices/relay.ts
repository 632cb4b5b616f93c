import type { Channel, NoticeKind } from "@store-stamp/contract/notices/notice";

import { type SignedService, signedPost } from "../http/signedPost";
import type { Log } from "../log";

export interface RelayMessage {
  /** The same on a retry, so that the relay can ignore a message it has already taken. */
  id: string;
  channel: Channel;
  /** An E.164 number or a push token. */
  to: string;
  kind: NoticeKind | "code";
  template: string;
  variables: object;
  body: string;
}

/** The only way in which a message leaves the server. */
export interface Relay {
  channels: Channel[];
  /** Whether the relay took the message. Never rejects. */
  send(message: RelayMessage): Promise<boolean>;
}

export function httpRelay(service: SignedService, channels: Channel[], log: Log): Relay {
  return {
    channels,
    async send(message) {
      try {
        const response = await signedPost(service, message.id, message);
        await response.body?.cancel();
        if (!response.ok) log.warn({ status: response.status }, "The relay refused a message");
        return response.ok;
      } catch (err) {
        log.warn({ err }, "The relay could not be reached");
        return false;
      }
    },
  };
}
