import { z } from "zod";

import { id, instant, serialId } from "../http/fields";

/** In fallback order. */
export const channels = ["push", "messenger", "sms"] as const;
export type Channel = (typeof channels)[number];

export const noticeKinds = ["earn", "wait", "order"] as const;
export type NoticeKind = (typeof noticeKinds)[number];

/** `dropped` means that the notice went out of date before it could be sent. */
export const noticeStates = ["queued", "sent", "failed", "dropped"] as const;

/** Just past one poll, by which an open app has collected its push. */
export const lateAfterMs = 6_000;

export const delivery = z.object({
  state: z.enum(noticeStates),
  channel: z.enum(channels).nullable(),
  /** Still queued, although it should have gone out by now. */
  late: z.literal(true).optional(),
});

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
