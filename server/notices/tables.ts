import { channels, noticeStates } from "@store-stamp/contract/notices/notice";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  primaryKey,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, serialKey } from "../db/columns";

/** The order in which notices leave. */
export const priorities = { call: 0, status: 1, earn: 2, reminder: 3 } as const;
export type Priority = (typeof priorities)[keyof typeof priorities];

/** The outbox and the inbox. A text is rendered when it is sent or read, so no row holds a number. */
export const notices = pgTable(
  "notices",
  {
    id: serialKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    // No foreign key: every earn at a store would queue for a lock on the store's row.
    storeId: uuid().notNull(),
    /** The card, wait or order that it is about. */
    subjectId: uuid().notNull(),
    template: text().notNull(),
    variables: jsonb().$type<object>().notNull(),
    priority: smallint().$type<Priority>().notNull().default(priorities.earn),
    state: text({ enum: noticeStates }).notNull(),
    /** The channel being tried, or the last that was. Null if there was none. */
    channel: text({ enum: channels }),
    /** Failed sends on this channel. */
    failures: smallint().notNull().default(0),
    /** How often a reminder has started again on a later day. */
    restarts: smallint().notNull().default(0),
    dueAt: moment(),
    /** A server has begun a send and recorded no answer, so the provider may have it. */
    sending: boolean().notNull().default(false),
    /** The business day of the last send, for the limits. */
    sentDay: date(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index("notices_in_turn")
      .on(table.channel, table.priority, table.storeId, table.dueAt, table.id)
      .where(isNotNull(table.dueAt)),
    index("notices_being_sent")
      .on(table.storeId)
      .where(sql`${table.sending}`),
    check(
      "queued_notices_are_due",
      sql`(${table.state} = 'queued') = (${table.dueAt} is not null)`,
    ),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;

/** What the provider has accepted, and so what it bills. It outlasts the notices. */
export const messageCounts = pgTable(
  "message_counts",
  {
    storeId: uuid().notNull(),
    businessDay: date().notNull(),
    channel: text({ enum: channels }).notNull(),
    /** An SMS over 90 bytes. */
    long: boolean().notNull(),
    count: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.businessDay, table.channel, table.long] }),
  ],
);

/** How the provider has lately answered on a channel, shared by all servers. No row means well. */
export const channelHealth = pgTable("channel_health", {
  channel: text({ enum: channels }).primaryKey(),
  /** Failed sends in a row. */
  failures: integer().notNull(),
  /** Since when it has accepted nothing. */
  failingSince: moment(),
  /** It keeps failing while a later channel works, so the provider as such is not down. */
  failsAlone: boolean().notNull(),
  /** The provider said "not yet". */
  pausedUntil: moment(),
  /** While it is down: when the next probe may go, and when one may be a notice's last try. */
  probeAt: moment(),
  lastTryAt: moment(),
});
