import { randomUUID } from "node:crypto";

import { noticeRefusals } from "@store-stamp/contract/notices/refusals";

import type { Scope } from "../context";
import type { SendResult } from "./relay";

/** It skips the outbox and the limits, as a sign-in code does. */
export function sendTestMessage({ relay }: Scope, phone: string): Promise<SendResult> {
  const channel = (["sms", "messenger"] as const).find((name) => relay?.channels.includes(name));
  if (!relay || !channel) throw noticeRefusals.no_sender();
  return relay.send({
    id: `test_${randomUUID()}`,
    channel,
    to: phone,
    kind: "code",
    template: "test_message",
    language: "ko",
    variables: {},
    body: "[스토어 스탬프] 시험 문자예요. This is a test.",
  });
}
