import { z } from "zod";

import { id, instant, text, wholeNumber } from "../http/fields";
import { minuteMs } from "../time/seoul";

export const waitStates = ["waiting", "called", "seated", "cancelled", "noshow"] as const;
export type WaitState = (typeof waitStates)[number];

export const cancellers = ["party", "staff", "closing"] as const;
export type Canceller = (typeof cancellers)[number];

export const maxPartySize = 20;
export const maxPartiesInLine = 500;
export const maxActiveWaits = 5;
/** At one store. Each join costs it messages. */
export const maxJoinsADay = 5;
export const maxPostpones = 2;
export const noShowAfterMinutes = 10;
/** With this many parties ahead, or fewer, it is nearly a party's turn. */
export const nearlyAhead = 2;

export const partySize = wholeNumber({ ko: "인원", en: "The party size" }, 1, maxPartySize);

export const sizeRange = z.object({ minSize: z.int(), maxSize: z.int() });
export type SizeRange = z.infer<typeof sizeRange>;

/** Too short to hold a phone number. Blank means none. */
export const maxTableLength = 10;
export const tableName = text({ ko: "테이블", en: "The table" }, maxTableLength, 0);

export function isActive(state: WaitState): boolean {
  return state === "waiting" || state === "called";
}

/** The moment, in milliseconds, from which a called party may be marked a no-show. */
export function noShowFrom(firstCalledAt: Date | string): number {
  return new Date(firstCalledAt).getTime() + noShowAfterMinutes * minuteMs;
}

/** The moment, in milliseconds, from which a postponement by staff stands. */
export function undoPostponeUntil(postponedAt: string): number {
  return Date.parse(postponedAt) + minuteMs;
}

// A reply that release 0.1.0 stored under its key lacks the fields that have a default.

/** What a party and its host both see of a wait. */
export const waitBasics = z.object({
  id,
  state: z.enum(waitStates),
  queueNo: z.int(),
  partySize: z.int(),
  createdAt: instant,
  /** The first call, from which the no-show time counts. */
  calledAt: instant.nullable(),
  /** Calls since the party last took its place. */
  calls: z.int(),
  onMyWay: z.boolean(),
  cancelledBy: z.enum(cancellers).nullable(),
  /** It joined with no number, so no message reaches it. */
  noPhone: z.boolean().default(false),
  table: z.string().nullable().default(null),
});

export const wait = waitBasics.extend({
  storeId: id,
  storeName: z.string(),
  /** Waiting parties of its seating group before this one. Zero unless it is waiting itself. */
  partiesAhead: z.int(),
  estimatedMinutes: z.int(),
  /** Parties of its group that are called and not yet seated. Zero unless it is waiting. */
  partiesCalled: z.int().default(0),
  /** The sizes that wait with it, where the line has seating groups. */
  group: sizeRange.nullable().default(null),
  /** Once the store has closed: when an active wait will be cancelled. */
  cutOffAt: instant.nullable().default(null),
  postponesLeft: z.int(),
  /** Who is asking. A companion may look and pick, but not cancel or postpone. */
  viewer: z.enum(["party", "companion", "staff"]),
  /** The server's time, for countdowns. */
  now: instant,
});
export type Wait = z.infer<typeof wait>;
