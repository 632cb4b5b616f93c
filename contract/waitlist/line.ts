import { z } from "zod";

import { instant } from "../http/fields";
import { delivery } from "../notices/notice";
import { waitBasics } from "./wait";

export const lineStates = ["open", "off", "closed", "break", "paused", "full"] as const;
export type LineState = (typeof lineStates)[number];

/** What someone who has not joined may know of a line. */
export const line = z.object({
  state: z.enum(lineStates),
  partiesWaiting: z.int(),
  estimatedMinutes: z.int(),
});
export type Line = z.infer<typeof line>;

export const boardParty = waitBasics.extend({
  maskedPhone: z.string(),
  endedAt: instant.nullable(),
  /** What became of the latest call's notice. Null unless the party is called. */
  callDelivery: delivery.nullable(),
  /** How many portions the party has picked. */
  pickCount: z.int(),
  /** The picks have changed since staff last marked them as seen. */
  picksChanged: z.boolean(),
});
export type BoardParty = z.infer<typeof boardParty>;

export const board = z.object({
  state: z.enum(lineStates),
  paused: z.boolean(),
  /** In the order of the line. */
  active: z.array(boardParty),
  /** This business day's latest endings, newest first. */
  ended: z.array(boardParty),
  today: z.object({
    seated: z.int(),
    /** Cancelled, removed or no-show. */
    left: z.int(),
    averageWaitMinutes: z.int().nullable(),
  }),
  now: instant,
});
export type Board = z.infer<typeof board>;
