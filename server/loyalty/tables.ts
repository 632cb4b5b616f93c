import { entryKinds } from "@store-stamp/contract/loyalty/card";
import { cardTypes } from "@store-stamp/contract/loyalty/rule";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { users } from "../auth/tables";
import { moment, randomId, serialKey, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";

/** A change of rule adds a version. No version is ever edited. */
export const loyaltyRules = pgTable(
  "loyalty_rules",
  {
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    version: integer().notNull(),
    type: text({ enum: cardTypes }).notNull(),
    /** Stamps for a reward, or the balance from which points can be used. */
    threshold: integer().notNull(),
    rewardText: text().notNull(),
    rateBasisPoints: integer().notNull(),
    expiryDays: integer().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.storeId, table.version] })],
);

export const cards = pgTable(
  "cards",
  {
    id: randomId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    type: text({ enum: cardTypes }).notNull(),
    /** Of the holder's number, so that a search reads one store's cards only. Null once erased. */
    lastFour: text(),
    /** Changed only by `app.post_entry`. It may still include points that have just lapsed. */
    balance: integer().notNull().default(0),
    rewardsEarned: integer().notNull().default(0),
    /** The rule in force when the card was last empty or redeemed. See `app.card_terms`. */
    ruleVersion: integer().notNull().default(0),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.storeId, table.type),
    index().on(table.storeId, table.lastFour),
    index().on(table.storeId, table.createdAt, table.id),
    check("balance_is_not_negative", sql`${table.balance} >= 0`),
  ],
);

/** Only grows. Store and staff have no foreign key: every earn would queue for those rows' locks. */
export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    /** Drawn under the card's lock, so a card's entries are numbered in the order they happened. */
    id: serialKey(),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    storeId: uuid().notNull(),
    kind: text({ enum: entryKinds }).notNull(),
    delta: integer().notNull(),
    balanceAfter: integer().notNull(),
    staffId: uuid(),
    purchaseAmount: integer(),
    /** The entry that this one undoes or moves away. */
    undoesId: serialRef(),
    note: text(),
    /** For an earn, and an earn moved here: the business day of the visit. */
    visitDay: date(),
    businessDay: date().notNull(),
    ruleVersion: integer(),
    privacyVersion: smallint(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.cardId, table.id),
    index().on(table.storeId, table.businessDay, table.id),
    index("ledger_notes_with_digits").on(table.id).where(hasEightDigits(table.note)),
    uniqueIndex().on(table.undoesId).where(isNotNull(table.undoesId)),
  ],
);

/** A points card's balance, split by the credit that brought it. */
export const lots = pgTable(
  "lots",
  {
    cardId: uuid().notNull(),
    id: serialRef().generatedByDefaultAsIdentity(),
    entryId: serialRef().notNull(),
    remaining: integer().notNull(),
    /** How much of it has expired. */
    expired: integer().notNull().default(0),
    /** Null means never. */
    validThrough: date(),
    reminded: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.cardId, table.id] }),
    index()
      .on(table.cardId, table.validThrough, table.id)
      .where(sql`${table.remaining} > 0`),
    index()
      .on(table.reminded, table.validThrough)
      .where(sql`${table.remaining} > 0 and ${table.validThrough} is not null`),
    check("lot_is_not_negative", sql`${table.remaining} >= 0`),
  ],
);

/** What each debit took from each lot, so that it can be given back with the same dates. */
export const lotDebits = pgTable(
  "lot_debits",
  {
    entryId: serialRef()
      .notNull()
      .references(() => ledgerEntries.id),
    lotId: serialRef().notNull(),
    points: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entryId, table.lotId] })],
);

export const vouchers = pgTable(
  "vouchers",
  {
    entryId: serialRef()
      .primaryKey()
      .references(() => ledgerEntries.id),
    cardId: uuid()
      .notNull()
      .references(() => cards.id),
    storeId: uuid().notNull(),
    code: text().notNull(),
    type: text({ enum: cardTypes }).notNull(),
    amount: integer().notNull(),
    rewardText: text().notNull(),
    /** The card's rule version before the redemption, which an undo puts back. */
    heldRuleVersion: integer().notNull(),
    state: text({ enum: ["waiting", "used", "void"] }).notNull(),
    createdAt: moment().notNull(),
    usedAt: moment(),
    usedBy: uuid(),
  },
  (table) => [
    index().on(table.cardId, table.entryId),
    index()
      .on(table.storeId, table.entryId)
      .where(sql`${table.state} = 'waiting'`),
  ],
);

export type CardRow = typeof cards.$inferSelect;
export type EntryRow = typeof ledgerEntries.$inferSelect;
