import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { day, flag, instant, pageOf, pageQuery, serialId, storeParams } from "../http/fields";
import { cardTypes } from "../loyalty/rule";

export const importLimits = {
  megabytes: 20,
  unpackedMegabytes: 200,
  rows: 200_000,
  columns: 200,
  cells: 8_000_000,
};
export const maxImportBytes = importLimits.megabytes * 2 ** 20;
/** A reply counts every problem, and names this many. */
export const maxNamedProblems = 5_000;

export const columnRoles = ["phone", "balance", "expiry", "name", "memo", "visits"] as const;
export type ColumnRole = (typeof columnRoles)[number];

/** The column of what a list does not have, such as dates or names. */
export const noColumn = 0;

export const columnChoice = (least: number) =>
  z.coerce.number<number | string>().int().min(least).max(importLimits.columns).optional();

/** Sheets and columns count from 1. What is left out is taken from the headers. */
const layoutChoice = z.object({
  sheet: columnChoice(1),
  phoneColumn: columnChoice(1),
  balanceColumn: columnChoice(1),
  expiryColumn: columnChoice(noColumn),
  nameColumn: columnChoice(noColumn),
  memoColumn: columnChoice(noColumn),
  visitsColumn: columnChoice(noColumn),
});
export type LayoutChoice = z.output<typeof layoutChoice>;

export const existingChoices = ["add", "replace"] as const;
export type ExistingChoice = (typeof existingChoices)[number];

const tally = z.object({ customers: z.int(), total: z.int() });

/** What a file holds, of customers or of dishes. A null `sheet` is still to be picked. */
export const fileOutline = z.object({
  sheets: z.array(z.string()),
  sheet: z.int().nullable(),
  columns: z.array(z.object({ header: z.string(), sample: z.string() })),
  /** The columns that hold something and do not come along, counted from 1. */
  unusedColumns: z.array(z.int()),
});
export type FileOutline = z.infer<typeof fileOutline>;

export const rowProblem = z.object({
  row: z.int(),
  code: z.string(),
  message: z.string(),
  value: z.string().optional(),
});

/** All are counted, and the first are named. */
const rowProblems = z.object({ problems: z.array(rowProblem), problemCount: z.int() });
export type RowProblems = z.infer<typeof rowProblems>;

/** How the file was read. Null marks what the owner still has to pick. */
const layout = fileOutline.extend({
  phoneColumn: z.int().nullable(),
  balanceColumn: z.int().nullable(),
  expiryColumn: z.int().nullable(),
  nameColumn: z.int(),
  memoColumn: z.int(),
  visitsColumn: z.int(),
});

/** `customers` and `total` count the rows that have no problem. */
const importResult = tally.extend({
  type: z.enum(cardTypes),
  ...rowProblems.shape,
  /** Of those counted, the ones that an earlier import already brought. Their balances stay. */
  unchanged: tally,
  /** Of those, how many get a name, a memo or visits that they lacked. */
  gainingDetails: z.int(),
  /** Customers in the file who already have a balance here, and what they hold. */
  existing: tally,
  /** With no column of dates, points get the last day that an earn would get today. */
  defaultValidThrough: day.nullable(),
  /** Null for a preview, and for a commit that had nothing to change. */
  importId: serialId.nullable(),
  /** In a preview only, as is a problem's `value`: both may show numbers. */
  layout: layout.optional(),
  firstRows: z
    .array(
      z.object({
        row: z.int(),
        maskedPhone: z.string(),
        name: z.string().optional(),
        amount: z.int(),
        validThrough: day.nullable(),
      }),
    )
    .optional(),
});
export type ImportResult = z.infer<typeof importResult>;

export const importCustomers = endpoint({
  method: "POST",
  path: "/stores/:storeId/imports",
  summary: "Preview a CSV or XLSX list of customers, or with `commit=true` import it",
  access: ["owner", "operator"],
  changes: ["cards", "imports"],
  params: storeParams,
  query: layoutChoice.extend({
    commit: flag,
    skipProblems: flag,
    existing: z.enum(existingChoices).optional(),
    /** The `type` that the preview gave. Left out, it is that of this file's latest preview. */
    type: z.enum(cardTypes).optional(),
    /** Reply as soon as the import is certain, and not once every card shows it. */
    background: flag,
  }),
  upload: { maxBytes: maxImportBytes },
  reply: importResult,
});

export const importStates = ["staging", "applying", "applied", "undoing", "undone"] as const;

const pastImport = tally.extend({
  id: serialId,
  fileName: z.string(),
  type: z.enum(cardTypes),
  state: z.enum(importStates),
  /** Customers done so far, while it is being applied or undone. */
  progress: z.int(),
  /** What an undo could not take back, because it had been spent. */
  shortfall: z.int(),
  /** Rows that were left out for their problems. */
  skippedCount: z.int(),
  createdAt: instant,
});
export type PastImport = z.infer<typeof pastImport>;

export function isUnderWay({ state }: Pick<PastImport, "state">): boolean {
  return state !== "applied" && state !== "undone";
}

export const listImports = endpoint({
  method: "GET",
  path: "/stores/:storeId/imports",
  summary: "A store's imports with their progress, newest first",
  access: ["owner", "operator"],
  reads: ["imports"],
  params: storeParams,
  query: pageQuery(serialId),
  reply: pageOf(pastImport),
});

export const getSkippedRows = endpoint({
  method: "GET",
  path: "/stores/:storeId/imports/:importId/skipped",
  summary: "The rows that an import left out, and why",
  access: ["owner", "operator"],
  reads: ["imports"],
  params: storeParams.extend({ importId: serialId }),
  reply: rowProblems,
});

export const undoImport = endpoint({
  method: "POST",
  path: "/stores/:storeId/imports/:importId/undo",
  summary: "Take back what is left of an import, and give back what it replaced",
  access: ["owner", "operator"],
  changes: ["cards", "imports"],
  params: storeParams.extend({ importId: serialId }),
  body: z.object({
    /** Go on even if customers have spent some of it. What they earned since stays. */
    evenIfSpent: z.boolean().default(false),
    background: z.boolean().default(false),
  }),
  reply: pastImport,
});

export const csv = "text/csv; charset=utf-8";

export const exportCustomers = endpoint({
  method: "GET",
  path: "/stores/:storeId/exports/customers",
  summary: "Customers as CSV, a row per customer and last day. `type` is the rule's by default",
  access: ["owner", "operator"],
  reads: ["cards"],
  params: storeParams,
  query: z.object({ type: z.enum(cardTypes).optional() }),
  download: csv,
});

export const exportLedger = endpoint({
  method: "GET",
  path: "/stores/:storeId/exports/ledger",
  summary: "The ledger as CSV, oldest first, whole or between two business days",
  access: ["owner", "operator"],
  reads: ["cards"],
  params: storeParams,
  query: z.object({ from: day.optional(), to: day.optional() }),
  download: csv,
});

export const listCardTypes = endpoint({
  method: "GET",
  path: "/stores/:storeId/card-types",
  summary: "The types of card that a store has ever given, the current one first",
  access: ["owner", "operator"],
  reads: ["rule"],
  params: storeParams,
  reply: z.object({ types: z.array(z.enum(cardTypes)) }),
});
