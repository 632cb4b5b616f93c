import type { Log } from "../log";
import type { Settings } from "../settings";
import { fileSender } from "./fileSender";
import { type Relay, httpRelay } from "./relay";
import { readSenderFile } from "./senderFile";

/** How these settings say that messages leave, if they do. */
export function openRelay(settings: Settings, log: Log): Relay | null {
  const {
    SENDER_FILE,
    RELAY_URL: url,
    RELAY_SECRET: secret,
    DAILY_MESSAGES: dailyLimit,
  } = settings;
  if (SENDER_FILE) return { ...fileSender(readSenderFile(SENDER_FILE), log), dailyLimit };
  if (!url || !secret) return null;
  return { ...httpRelay({ url, secret }, log), channels: settings.RELAY_CHANNELS, dailyLimit };
}
