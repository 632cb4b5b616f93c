import {
  type ColumnRole,
  type ImportLayout,
  type LayoutChoice,
  columnRoles,
  noColumn,
} from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import type { CardType } from "@store-stamp/contract/loyalty/rule";

import { phoneIn } from "./cells";
import { readLastDay } from "./dates";
import { headerFit } from "./headers";

export type Rows = string[][];

export interface Sheet {
  name: string;
  rows: Rows;
}

export interface ListTerms extends LayoutChoice {
  type: CardType;
  today: string;
}

/** The header is looked for among this many rows, and as many are sampled below it. */
export const topRows = 100;

export const isFilled = (row: string[]) => row.some(Boolean);

/** How much the top of a sheet looks like a list: its rows with a number and something else. */
export function listLikeness(rows: Rows): number {
  return rows.slice(0, topRows).filter((row) => row.length > 1 && row.some(phoneIn)).length;
}

/** The header's index, or -1 for a list that has none. Titles and notes may stand above it. */
function findHeader(rows: Rows, type: CardType): number {
  const top = rows.slice(0, topRows);
  const scores = top.map((row) => {
    if (row.filter(Boolean).length < 2 || row.some(phoneIn)) return 0;
    return columnRoles.filter((role) => row.some((cell) => headerFit(cell, role, type))).length;
  });
  const best = Math.max(0, ...scores);
  if (best > 1) return scores.indexOf(best);
  // Words that we do not know: the last row with no number in it above the first customer.
  const firstCustomer = top.findIndex((row) => row.some(phoneIn));
  if (firstCustomer < 0 && best > 0) return scores.indexOf(best);
  return top
    .slice(0, Math.max(firstCustomer, 0))
    .findLastIndex((row) => isFilled(row) && !/\d{3}/.test(row.join(" ")));
}

function isComingDate(cell: string, today: string): boolean {
  try {
    // Five digits alone are more likely an amount than one of Excel's dates.
    return cell.length > 5 && (readLastDay(cell, "dayFirst") ?? "") >= today;
  } catch {
    return false;
  }
}

interface Column {
  position: number;
  header: string;
  cells: string[];
}

function bestNamed(columns: Column[], role: ColumnRole, type: CardType): Column[] {
  const fits = columns.map(({ header }) => headerFit(header, role, type));
  const best = Math.max(1, ...fits);
  return columns.filter((_, index) => fits[index] === best);
}

const theOnly = (columns: Column[]) =>
  columns.length === 1 ? (columns[0]?.position ?? null) : null;

function findColumns(columns: Column[], terms: ListTerms) {
  const { type, today } = terms;
  const picked = [terms.phoneColumn, terms.balanceColumn, terms.expiryColumn].flatMap(
    (position) => position || [],
  );
  if (new Set(picked).size < picked.length || picked.some((position) => position > columns.length))
    throw importRefusals.no_such_column();
  const free = columns.filter(({ position }) => !picked.includes(position));

  const withNumbers = free.filter(({ cells }) => cells.some(phoneIn));
  const phoneColumn =
    terms.phoneColumn ??
    theOnly(bestNamed(withNumbers, "phone", type)) ??
    theOnly(withNumbers.length > 0 ? withNumbers : bestNamed(free, "phone", type));
  const rest = free.filter(({ position }) => position !== phoneColumn);

  // Dates to come under a header that we do not know may be expiry, so they are never passed over.
  const namedExpiry = bestNamed(rest, "expiry", type);
  const hasNoDates =
    namedExpiry.length === 0 &&
    !rest.some(({ cells }) => cells.some((cell) => isComingDate(cell, today)));
  const expiryColumn = terms.expiryColumn ?? (hasNoDates ? noColumn : theOnly(namedExpiry));
  return {
    phoneColumn,
    balanceColumn: terms.balanceColumn ?? theOnly(bestNamed(rest, "balance", type)),
    expiryColumn: type === "stamp" ? noColumn : expiryColumn,
  };
}

function findSheet(sheets: Sheet[], picked: number | undefined): number | null {
  if (picked && picked > sheets.length) throw importRefusals.no_such_column();
  const lists = sheets.flatMap(({ rows }, index) => (listLikeness(rows) > 0 ? index + 1 : []));
  const firstFilled = sheets.findIndex(({ rows }) => rows.some(isFilled)) + 1;
  return picked ?? (lists.length > 1 ? null : (lists[0] ?? firstFilled));
}

/** Finds the list in a file: its sheet, its header and the columns that the import needs. */
export function findLayout(sheets: Sheet[], terms: ListTerms) {
  const sheet = findSheet(sheets, terms.sheet);
  const rows = sheets[(sheet ?? 0) - 1]?.rows ?? [];
  const headerIndex = findHeader(rows, terms.type);
  const header = rows[headerIndex] ?? [];
  const sample = rows
    .slice(headerIndex + 1)
    .filter(isFilled)
    .slice(0, topRows);
  if (sheet !== null && sample.length === 0) throw importRefusals.empty_file();

  const width = Math.max(...[header, ...sample].map((row) => row.findLastIndex(Boolean) + 1));
  const columns = Array.from({ length: width }, (_, index) => ({
    position: index + 1,
    header: header[index] ?? "",
    cells: sample.flatMap((row) => row[index] || []),
  }));
  const layout: ImportLayout = {
    sheets: sheets.map(({ name }) => name),
    sheet,
    columns: columns.map(({ header, cells }) => ({ header, sample: cells[0] ?? "" })),
    ...(sheet === null
      ? { phoneColumn: null, balanceColumn: null, expiryColumn: null }
      : findColumns(columns, terms)),
  };
  return { layout, rows, headerIndex };
}
