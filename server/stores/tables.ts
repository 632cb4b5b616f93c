import type { Hours } from "@store-stamp/contract/stores/hours";
import type { Services } from "@store-stamp/contract/stores/store";
import { sql } from "drizzle-orm";
import { check, doublePrecision, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { moment, randomId } from "../db/columns";

export const stores = pgTable(
  "stores",
  {
    id: randomId(),
    name: text().notNull(),
    category: text().notNull().default(""),
    address: text().notNull().default(""),
    region: text().notNull().default(""),
    lat: doublePrecision(),
    lng: doublePrecision(),
    hours: jsonb().$type<Hours>().notNull().default({}),
    datesOff: jsonb().$type<string[]>().notNull().default([]),
    photos: jsonb().$type<string[]>().notNull().default([]),
    services: jsonb().$type<Services>().notNull(),
    avgSeatMinutes: integer().notNull().default(10),
    ratingSum: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [check("position_is_whole", sql`(${table.lat} is null) = (${table.lng} is null)`)],
);

export type StoreRow = typeof stores.$inferSelect;
