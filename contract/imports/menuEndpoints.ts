import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { flag, storeParams } from "../http/fields";
import { columnChoice, csv, fileOutline, maxImportBytes, noColumn, rowProblem } from "./endpoints";

/** In the order of the export's columns. */
export const dishFields = [
  "category",
  "name",
  "price",
  "description",
  "options",
  "minQty",
  "soldOut",
  "categoryEn",
  "nameEn",
] as const;
export type DishField = (typeof dishFields)[number];

export const isRequiredField = (field: string) => field === "name" || field === "price";

function forEachColumn<Schema>(schemaOf: (field: DishField) => Schema) {
  const columns = dishFields.map((field) => [`${field}Column`, schemaOf(field)]);
  return Object.fromEntries(columns) as Record<`${DishField}Column`, Schema>;
}

/** Sheets and columns count from 1. What is left out is taken from the headers. */
const menuLayoutChoice = z.object({
  sheet: columnChoice(1),
  ...forEachColumn((field) => columnChoice(isRequiredField(field) ? 1 : noColumn)),
});
export type MenuLayoutChoice = z.output<typeof menuLayoutChoice>;

const listedDish = z.object({
  row: z.int(),
  category: z.string(),
  name: z.string(),
  price: z.int(),
  /** For a dish that is already on the menu: what the file changes, and its price until now. */
  changes: z.array(z.enum(dishFields)).optional(),
  priceBefore: z.int().optional(),
});
export type ListedDishSummary = z.infer<typeof listedDish>;

const menuImportResult = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  problems: z.array(rowProblem),
  problemCount: z.int(),
  /** In a preview only. Null marks a column that is still to be picked. */
  layout: fileOutline.extend(forEachColumn(() => z.int().nullable())).optional(),
  /** In a preview only: the dishes that would be added or changed. */
  dishes: z.array(listedDish).optional(),
});
export type MenuImportResult = z.infer<typeof menuImportResult>;

export const importMenu = endpoint({
  method: "POST",
  path: "/stores/:storeId/menu/imports",
  summary: "Preview a CSV or XLSX menu, or with `commit=true` add and change its dishes",
  access: ["staff"],
  changes: ["menu"],
  params: storeParams,
  query: menuLayoutChoice.extend({ commit: flag, skipProblems: flag }),
  upload: { maxBytes: maxImportBytes },
  reply: menuImportResult,
});

export const exportMenu = endpoint({
  method: "GET",
  path: "/stores/:storeId/exports/menu",
  summary: "The menu as CSV, which imports to the same menu",
  access: ["staff"],
  reads: ["menu"],
  params: storeParams,
  download: csv,
});
