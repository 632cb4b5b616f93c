import { bigint, timestamp, uuid } from "drizzle-orm/pg-core";

export const randomId = () => uuid().primaryKey().defaultRandom();

export const serialRef = () => bigint({ mode: "number" });

export const serialKey = () => serialRef().primaryKey().generatedByDefaultAsIdentity();

/** No column defaults to the database's time: every moment comes from the injected clock. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 });
