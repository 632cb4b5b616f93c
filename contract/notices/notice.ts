import { z } from "zod";

import { id, instant, serialId } from "../http/fields";

/** In fallback order. */
export const channels = ["push", "messenger", "sms"] as const;
export type Channel = (typeof channels)[number];

export const noticeKinds = ["earn", "wait", "order"] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** `dropped` means that the notice went out of date before it could be sent. */
export const noticeStates = ["queued", "sent", "failed", "dropped"] as const;

export const delivery = z.object({
  state: z.enum(noticeStates),
  channel: z.enum(channels).nullable(),
});
export type Delivery = z.infer<typeof delivery>;

export const notice = z.object({
  id: serialId,
  kind: z.enum(noticeKinds),
  template: z.string(),
  /** The card, wait or order that it is about. */
  subjectId: id,
  body: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type Notice = z.infer<typeof notice>;
