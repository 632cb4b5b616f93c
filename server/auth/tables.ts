import { roles } from "@store-stamp/contract/auth/user";
import { deviceKinds } from "@store-stamp/contract/devices/device";
import { defaultLanguage, languages } from "@store-stamp/contract/language";
import { cardTypes } from "@store-stamp/contract/loyalty/rule";
import { isNotNull, sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { moment, randomId, serialRef } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { stores } from "../stores/tables";

/** The only table that holds a phone number. Everything else points here. */
export const users = pgTable(
  "users",
  {
    id: randomId(),
    /** E.164. Null once erased, and for a store's device or an employee added by name. */
    phone: text().unique(),
    name: text(),
    role: text({ enum: roles }).notNull().default("customer"),
    storeId: uuid().references(() => stores.id),
    isOwner: boolean().notNull().default(false),
    language: text({ enum: languages }).notNull().default(defaultLanguage),
    notifyPush: boolean().notNull().default(true),
    notifyMessenger: boolean().notNull().default(true),
    notifySms: boolean().notNull().default(true),
    pushToken: text(),
    /** For a local push token: until when its app counts as listening. */
    listeningUntil: moment(),
    /** Null for a placeholder: a number given at a counter or a door that never signed in. */
    registeredAt: moment(),
    createdAt: moment().notNull(),
    deletedAt: moment(),
  },
  (table) => [
    index().on(table.storeId).where(isNotNull(table.storeId)),
    index().on(table.pushToken).where(isNotNull(table.pushToken)),
    index("user_names_with_digits").on(table.id).where(hasEightDigits(table.name)),
    check("staff_have_a_store", sql`(${table.role} = 'staff') = (${table.storeId} is not null)`),
    check("owners_are_staff", sql`not ${table.isOwner} or ${table.role} = 'staff'`),
  ],
);

export const signIns = pgTable(
  "sign_ins",
  {
    tokenHash: text().primaryKey(),
    id: uuid().notNull().unique().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** A person's browser and system. */
    label: text(),
    /** Both are set for a store's paired device. */
    storeId: uuid().references(() => stores.id),
    deviceKind: text({ enum: deviceKinds }),
    servingId: uuid().references(() => users.id, { onDelete: "set null" }),
    /** Set for a tablet that is locked to face customers. */
    pinHash: text(),
    /** A lock or an unlock that takes effect when its token is first used. */
    nextTokenHash: text().unique(),
    nextPinHash: text(),
    lastUsedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.userId),
    index().on(table.lastUsedAt),
    index().on(table.storeId).where(isNotNull(table.storeId)),
    index().on(table.servingId).where(isNotNull(table.servingId)),
    check("devices_have_a_store", sql`(${table.storeId} is null) = (${table.deviceKind} is null)`),
  ],
);

/** One earn that staff have allowed a tablet which faces customers. */
export const approvals = pgTable(
  "approvals",
  {
    signInId: uuid()
      .notNull()
      .references(() => signIns.id, { onDelete: "cascade" }),
    id: text().notNull(),
    /** Orders those made at one moment. */
    serial: serialRef().generatedByDefaultAsIdentity(),
    staffId: uuid().notNull(),
    type: text({ enum: cardTypes }).notNull(),
    /** Stamps, or won paid. */
    amount: integer().notNull(),
    state: text({ enum: ["open", "earned", "declined", "cancelled", "refused"] }).notNull(),
    entryId: serialRef(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.signInId, table.id] }),
    index().on(table.signInId, table.createdAt),
    index().on(table.expiresAt),
  ],
);

export const signInCodes = pgTable(
  "sign_in_codes",
  {
    phoneHash: text().primaryKey(),
    /** Null once used. */
    codeHash: text(),
    issuedAt: moment(),
    /** The code before it, whose text may be the one that arrives. */
    earlierCodeHash: text(),
    earlierIssuedAt: moment(),
    /** False for a code from the operator, which holds up no resend. */
    sent: boolean().notNull().default(false),
    wrongInARow: integer().notNull().default(0),
    lockedUntil: moment(),
    touchedAt: moment().notNull(),
  },
  (table) => [index().on(table.touchedAt)],
);

export const counters = pgTable(
  "counters",
  { keyHash: text().primaryKey(), count: integer().notNull(), resetsAt: moment().notNull() },
  (table) => [index().on(table.resetsAt)],
);

/** In the database, so that every process shares them and a backup carries them. */
export const secrets = pgTable("secrets", { name: text().primaryKey(), value: text().notNull() });
