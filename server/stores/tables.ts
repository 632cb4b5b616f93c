import type { Hours } from "@store-stamp/contract/stores/hours";
import type { Services } from "@store-stamp/contract/stores/store";
import type { SeatingGroup } from "@store-stamp/contract/waitlist/groups";
import { sql } from "drizzle-orm";
import { check, doublePrecision, index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";

import { moment, randomId } from "../db/columns";
import { hasEightDigits } from "../db/quotes";
import { storePoint } from "./distance";
import { nameInOrder, regionInOrder, searchPieces } from "./wordSearch";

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
    seatingGroups: jsonb().$type<SeatingGroup[]>().notNull().default([]),
    ratingSum: integer().notNull().default(0),
    reviewCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("position_is_whole", sql`(${table.lat} is null) = (${table.lng} is null)`),
    index("addresses_with_digits").on(table.id).where(hasEightDigits(table.address)),
    index("stores_by_point").using("gist", storePoint),
    index("stores_by_words").using("gin", searchPieces).with({ fastupdate: "off" }),
    index("stores_by_name").on(nameInOrder, table.id),
    index("unplaced_stores_by_name")
      .on(nameInOrder, table.id)
      .where(sql`lat is null`),
    index("stores_by_region").on(regionInOrder, nameInOrder, table.id),
    index("stores_by_services")
      .using("gin", table.services.op("jsonb_path_ops"))
      .with({ fastupdate: "off" }),
  ],
);

export type StoreRow = typeof stores.$inferSelect;
