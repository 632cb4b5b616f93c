import { cancellers, waitStates } from "@store-stamp/contract/waitlist/wait";
import { isNotNull, isNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId } from "../db/columns";
import { stores } from "../stores/tables";

/** Where a party stood before staff postponed it. */
export interface Postponement {
  at: string;
  businessDay: string;
  queueNo: number;
  calls: number;
  calledAt: string | null;
  onMyWay: boolean;
}

/** Every change to a line is made under its store's lock. */
export const waits = pgTable(
  "waits",
  {
    id: randomId(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    /** May be a placeholder. Null 30 days after the wait ended, or once the account is deleted. */
    userId: uuid().references(() => users.id),
    /** It joined with no number, so it has no user. False again 30 days after the wait ended. */
    noPhone: boolean().notNull().default(false),
    /** With `queueNo`, the order of the line. */
    businessDay: date().notNull(),
    queueNo: integer().notNull(),
    partySize: smallint().notNull(),
    /** Which of the store's groups holds that size. Kept up while the wait is active. */
    seatingGroup: smallint().notNull().default(0),
    state: text({ enum: waitStates }).notNull(),
    postpones: smallint().notNull().default(0),
    /** Set while the latest thing that happened to the party is a postponement by staff. */
    postponedFrom: jsonb().$type<Postponement>(),
    /** The party knows that it is nearly its turn. */
    toldNearly: boolean().notNull().default(false),
    calls: integer().notNull().default(0),
    /** The first call. */
    calledAt: moment(),
    lastCalledAt: moment(),
    onMyWay: boolean().notNull().default(false),
    /** When the store next closes. A party still here an hour later is cancelled. */
    closesAt: moment().notNull(),
    /** Set while the state is `seated`. */
    seatedAt: moment(),
    /** Where it was seated, if the host said. */
    tableName: text(),
    /** Null while the wait is active. */
    endedAt: moment(),
    /** The business day on which it ended. At a store that never closes it may be the next. */
    endedDay: date(),
    cancelledBy: text({ enum: cancellers }),
    privacyVersion: smallint(),
    createdAt: moment().notNull(),
  },
  (table) => {
    const isActive = sql`${table.endedAt} is null`;
    const isKnown = sql`(${table.userId} is not null or ${table.noPhone})`;
    return [
      uniqueIndex("waits_numbers").on(table.storeId, table.businessDay, table.queueNo),
      uniqueIndex("waits_one_active").on(table.userId, table.storeId).where(isActive),
      index("waits_in_line")
        .on(table.storeId, table.state, table.seatingGroup, table.businessDay, table.queueNo)
        .where(isActive),
      index().on(table.closesAt).where(isActive),
      index().on(table.userId, table.seatedAt).where(isNotNull(table.userId)),
      index().on(table.storeId, table.endedDay).where(isNotNull(table.endedDay)),
      index()
        .on(table.endedAt)
        .where(sql`${table.endedAt} is not null and ${isKnown}`),
      index("waits_forgotten").on(table.endedAt).where(isNull(table.userId)),
      check(
        "active_waits_have_no_end",
        sql`(${table.state} in ('waiting', 'called')) = (${isActive})`,
      ),
      check("active_waits_have_a_user", sql`${isKnown} or not (${isActive})`),
      check(
        "seated_waits_say_when",
        sql`(${table.state} = 'seated') = (${table.seatedAt} is not null)`,
      ),
    ];
  },
);

export type WaitRow = typeof waits.$inferSelect;

/** A store whose staff have stopped new parties from joining. */
export const linePauses = pgTable("line_pauses", {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  until: moment().notNull(),
});
