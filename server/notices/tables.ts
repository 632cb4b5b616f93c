import { channels, noticeStates } from "@store-stamp/contract/notices/notice";
import { isNotNull, sql } from "drizzle-orm";
import { boolean, check, index, jsonb, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, serialKey } from "../db/columns";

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
    state: text({ enum: noticeStates }).notNull(),
    /** The channel being tried, or the last that was. Null if there was none. */
    channel: text({ enum: channels }),
    /** Failed sends on this channel. */
    failures: smallint().notNull().default(0),
    dueAt: moment(),
    read: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId, table.id),
    index().on(table.dueAt).where(isNotNull(table.dueAt)),
    check(
      "queued_notices_are_due",
      sql`(${table.state} = 'queued') = (${table.dueAt} is not null)`,
    ),
  ],
);

export type NoticeRow = typeof notices.$inferSelect;
