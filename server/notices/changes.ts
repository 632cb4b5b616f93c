import { type Channel, channels } from "@store-stamp/contract/notices/notice";
import { addDays, after, inSeoul, seoulDay, seoulMoment } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { prepared } from "../db/query";
import type { SendResult } from "./relay";
import { type NoticeRow, priorities } from "./tables";

const retryAfterMs = 30_000;
/** A notice being sent falls due again after this, in case its server dies. */
export const leaseMs = 30_000;
const daytime = { from: "08:00", until: "21:00" };

export type Queued = Pick<NoticeRow, "id" | "priority" | "failures" | "restarts"> & {
  channel: Channel;
};

/** What becomes of a queued notice, if it is still on the channel `from`. */
export type Change = Pick<
  NoticeRow,
  "id" | "state" | "channel" | "failures" | "dueAt" | "sending"
> & {
  from: Channel;
  sentDay?: string;
  restarts?: number;
};

function change({ id, channel, failures }: Queued, to: Partial<Change>): Change {
  return {
    id,
    from: channel,
    state: "queued",
    channel,
    failures,
    dueAt: null,
    sending: false,
    ...to,
  };
}

export function isDaytime(now: Date): boolean {
  const time = inSeoul(now).format("HH:mm");
  return time >= daytime.from && time < daytime.until;
}

/** The last 08:00 in Seoul, or with `days`, that many later. */
export function morning(now: Date, days = 0): Date {
  const today = seoulDay(now);
  const isPast = now >= seoulMoment(today, daytime.from);
  return seoulMoment(addDays(today, isPast ? days : days - 1), daytime.from);
}

export const dropped = (notice: Queued) => change(notice, { state: "dropped" });

export const putOff = (notice: Queued, dueAt: Date) => change(notice, { dueAt });

export const movedTo = (notice: Queued, channel: Channel, dueAt: Date) =>
  change(notice, { channel, failures: 0, dueAt });

export const leased = (notice: Queued, sentDay: string, now: Date) =>
  change(notice, { dueAt: after(now, leaseMs), sending: true, sentDay });

/** A reminder starts again the next morning, for as long as it is true. */
export function givenUp(notice: Queued, now: Date): Change {
  return notice.priority === priorities.reminder
    ? { ...movedTo(notice, channels[0], morning(now, 1)), restarts: notice.restarts + 1 }
    : change(notice, { state: "failed" });
}

export function nextChannel(channel: Channel): Channel | undefined {
  return channels[channels.indexOf(channel) + 1];
}

/** The next claim finds the first open channel from there on. */
export function fallenBack(notice: Queued, now: Date): Change {
  const next = nextChannel(notice.channel);
  return next ? movedTo(notice, next, now) : givenUp(notice, now);
}

export function answered(notice: Queued, result: SendResult, now: Date): Change {
  if (result.outcome === "sent") return change(notice, { state: "sent" });
  if (result.outcome === "later") {
    // A call stays due, so that it can leave by another channel if this one's pause is long.
    const isCall = notice.priority === priorities.call;
    return putOff(notice, after(now, isCall ? 0 : (result.retryAfterMs ?? 0)));
  }
  return notice.failures > 0
    ? fallenBack(notice, now)
    : change(notice, { failures: 1, dueAt: after(now, retryAfterMs) });
}

export interface SentMessage {
  storeId: string;
  day: string;
  channel: Channel;
  long: boolean;
}

const saveStatement = prepared<{ changes: string; sent: string }, { isAnyUnwell: boolean }>(
  "change notices",
  sql`select app.change_notices(${sql.placeholder("changes")}::text::json) is null,
             app.count_messages(${sql.placeholder("sent")}::text::json) is null,
             exists (select from channel_health) as "isAnyUnwell"`,
);

/** One statement, so that a message is always counted either as under way or as sent. */
export async function saveChanges({ db }: Scope, changes: Change[], sent: SentMessage[] = []) {
  const [saved] = await saveStatement(db, {
    changes: JSON.stringify(changes),
    sent: JSON.stringify(sent),
  });
  return { isAnyUnwell: Boolean(saved?.isAnyUnwell) };
}
