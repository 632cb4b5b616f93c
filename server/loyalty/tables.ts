import { entryKinds } from "@store-stamp/contract/loyalty/card";
import { cardColors, stampIcons } from "@store-stamp/contract/loyalty/look";
import { cardTypes } from "@store-stamp/contract/loyalty/rule";
import type { Reward } from "@store-stamp/contract/loyalty/terms";
import type { Weekday } from "@store-stamp/contract/stores/hours";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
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

/** A change of rule adds a version. Its terms are never edited. See `app.rule_in_force`. */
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
    smallerRewards: jsonb().$type<Reward[]>().notNull().default([]),
    /** Set if this change converts the stamps beyond whole rewards. */
    pointsPerStamp: integer(),
    /** The conversion, or its undo, has yet to reach the cards after `convertedThrough`. */
    converting: boolean().notNull().default(false),
    convertedThrough: uuid(),
    createdAt: moment().notNull(),
    createdBy: uuid(),
    undoneAt: moment(),
    undoneBy: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.version] }),
    index("rules_converting")
      .on(table.storeId)
      .where(sql`${table.converting}`),
  ],
);

/** One that was ended stays, because entries name it. */
export const promotions = pgTable(
  "promotions",
  {
    id: randomId(),
    storeId: uuid()
      .notNull()
      .references(() => stores.id),
    title: text().notNull(),
    multiplier: smallint().notNull(),
    from: date("first_day").notNull(),
    to: date("last_day").notNull(),
    days: jsonb().$type<Weekday[]>(),
    start: text("start_time"),
    end: text("end_time"),
    createdAt: moment().notNull(),
    endedAt: moment(),
  },
  (table) => [index().on(table.storeId, table.to)],
);

export const cardLooks = pgTable("card_looks", {
  storeId: uuid()
    .primaryKey()
    .references(() => stores.id),
  color: text({ enum: cardColors }).notNull(),
  icon: text({ enum: stampIcons }),
});

/** Stamps by the version of the rule that they were earned under. */
type StampsByRule = Record<string, number>;

export const cards = pgTable(
  "cards",
  {
    id: randomId(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    storeId: uuid().notNull(),
    type: text({ enum: cardTypes }).notNull(),
    /** Of the holder's number, so that a search reads one store's cards only. Null once erased. */
    lastFour: text(),
    /** Changed only by `app.post_entry`. It may still include points that have just lapsed. */
    balance: integer().notNull().default(0),
    rewardsEarned: integer().notNull().default(0),
    /** A stamp card's balance, split so that it keeps its terms. See `terms.sql`. */
    heldTerms: jsonb().$type<StampsByRule>().notNull().default({}),
    /** Business days with an earn that stands, and those that an import told of. See `visits.sql`. */
    visits: integer().notNull().default(0),
    firstVisitDay: date(),
    lastVisitDay: date(),
    isImported: boolean().notNull().default(false),
    /** All that it ever got was undone or moved away, so it is nobody's. */
    isVoid: boolean().notNull().default(false),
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

/**
 * Only grows. Store and staff have no foreign key: every earn would queue for those rows' locks.
 * Nor has its card, or a card's store: neither is ever deleted, and the audit checks both.
 */
export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    /** Drawn under the card's lock, so a card's entries are numbered in the order they happened. */
    id: serialKey(),
    cardId: uuid().notNull(),
    storeId: uuid().notNull(),
    kind: text({ enum: entryKinds }).notNull(),
    delta: integer().notNull(),
    balanceAfter: integer().notNull(),
    staffId: uuid(),
    purchaseAmount: integer(),
    /** The entry that this one undoes or moves away. */
    undoesId: serialRef(),
    /** The earn whose purchase this returns in part. */
    returnsId: serialRef(),
    /** For what was moved here: the earn or import that first gave it, however often it has moved. */
    originId: serialRef(),
    note: text(),
    /** For an earn, and an earn moved here: the business day of the visit. */
    visitDay: date(),
    businessDay: date().notNull(),
    ruleVersion: integer(),
    /** What a debit took from `cards.held_terms`, so that it can be given back or moved. */
    takenTerms: jsonb().$type<StampsByRule>(),
    /** On a promoted earn, and on whatever undoes, returns or moves it. */
    promotionId: uuid(),
    multiplier: smallint(),
    /** The promotion's part of `delta`. */
    bonus: integer(),
    privacyVersion: smallint(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index().on(table.cardId, table.id),
    index().on(table.storeId, table.businessDay, table.id),
    index("ledger_notes_with_digits").on(table.id).where(hasEightDigits(table.note)),
    uniqueIndex().on(table.undoesId).where(isNotNull(table.undoesId)),
    index().on(table.returnsId).where(isNotNull(table.returnsId)),
    index().on(table.originId).where(isNotNull(table.originId)),
  ],
);

/** A points card's balance, split by the credit that brought it. Lots follow a change of number. */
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

export type RuleRow = typeof loyaltyRules.$inferSelect;
/** What a store notes of a customer. An import's id stays beside a field until staff change it. */
export const regulars = pgTable(
  "regulars",
  {
    userId: uuid().notNull(),
    storeId: uuid().notNull(),
    name: text(),
    memo: text(),
    nameImportId: serialRef(),
    memoImportId: serialRef(),
  },
  (table) => [
    primaryKey({ columns: [table.storeId, table.userId] }),
    index("regular_names_with_digits").on(table.userId).where(hasEightDigits(table.name)),
    index("regular_memos_with_digits").on(table.userId).where(hasEightDigits(table.memo)),
  ],
);

/** A run of one card's entries that a change of number made another's. It always names the latest. */
export const numberChanges = pgTable(
  "number_changes",
  {
    fromCardId: uuid().notNull(),
    afterId: serialRef().notNull(),
    throughId: serialRef().notNull(),
    toCardId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.fromCardId, table.throughId] }),
    index().on(table.toCardId),
  ],
);

/** What a standing import did to each card. An undo deletes the row. */
export const importedCards = pgTable(
  "imported_cards",
  {
    importId: serialRef().notNull(),
    position: integer().notNull(),
    cardId: uuid().notNull(),
    /** The card that has it since a change of number. */
    holderId: uuid(),
    /** Of the amounts and dates that the file gave, to know the same rows again. Blank if it gave none. */
    digest: text().notNull(),
    visits: integer().notNull().default(0),
    /** The debit that cleared the balance which the import replaced. */
    clearingId: serialRef(),
    creditIds: serialRef().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.position] }),
    index().on(table.cardId, table.importId),
    index().on(table.holderId).where(isNotNull(table.holderId)),
  ],
);

export type CardRow = typeof cards.$inferSelect;
export type EntryRow = typeof ledgerEntries.$inferSelect;
