import { z } from "zod";

import { instant } from "../http/fields";
import { delivery } from "../notices/notice";
import { sizeRange, waitBasics } from "./wait";

export const lineStates = ["open", "off", "closed", "break", "paused", "full"] as const;
export type LineState = (typeof lineStates)[number];

const length = z.object({
  partiesWaiting: z.int(),
  /** Called and not yet seated. */
  partiesCalled: z.int(),
  estimatedMinutes: z.int(),
});

const groupLine = length.extend(sizeRange.shape);

/** What someone who has not joined may know of a line. Its estimate is its slowest group's. */
export const line = length.extend({
  state: z.enum(lineStates),
  /** One for every size, where the store has no seating groups. */
  groups: z.array(groupLine),
});
export type Line = z.infer<typeof line>;

export const boardParty = waitBasics.extend({
  maskedPhone: z.string(),
  /** While staff can undo their postponement: when it was, and the number that the party had. */
  postponed: z.object({ at: instant, queueNo: z.int() }).nullable(),
  endedAt: instant.nullable(),
  /** What became of the latest call's notice. Null unless the party is called. */
  callDelivery: delivery.nullable(),
  /** How many portions the party has picked. */
  pickCount: z.int(),
  note: z.string(),
  donePicking: z.boolean(),
  /** The picks have changed since staff saw them, or since the party was done picking. */
  picksChanged: z.boolean(),
});
export type BoardParty = z.infer<typeof boardParty>;

export const board = z.object({
  state: z.enum(lineStates),
  paused: z.boolean(),
  /** The store's seating groups, if it has any. */
  groups: z.array(sizeRange),
  /** In the order of the line. */
  active: z.array(boardParty),
  /** The latest endings of this business day or of the last hour, newest first. */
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

export const nextOnDisplay = 6;

/** For a screen that the whole room reads: queue numbers, and nothing about anyone. */
export const display = z.object({
  state: z.enum(lineStates),
  /** The latest call first. */
  called: z.array(z.object({ queueNo: z.int(), calls: z.int() })),
  groups: z.array(groupLine.extend({ next: z.array(z.int()) })),
});
export type Display = z.infer<typeof display>;
