import { hash } from "node:crypto";

import {
  type ImportLayout,
  columnRoles,
  importLimits,
} from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";

import { BadCell, type Problem, maxBalance } from "../problems";
import { phoneIn, readAmount, readPhone } from "./cells";
import { orderOfColumn, readLastDay } from "./dates";
import { type ListTerms, type Rows, type Sheet, findLayout, isFilled } from "./layout";

export interface ListedLot {
  row: number;
  amount: number;
  validThrough: string | null;
}

export interface ListedCustomer {
  phone: string;
  lots: ListedLot[];
  total: number;
  /** The same for the same amounts and dates, however the file spells and orders them. */
  digest: string;
}

type Line = ListedLot & { phone: string };

/** A day each for ten years, which is the longest that a rule lets points last. */
const maxLotsPerCustomer = 3_660;
const totalLabel =
  /^(?:총 ?합 ?계?|합 ?계|총 ?계|소 ?계|계|(?:grand |sub ?)?totals?|sum)(?!\p{L})/iu;

/** A total, or the header again at the top of a page. */
function isAboutTheList(row: string[], header: string[], phoneCell: string): boolean {
  if (/\d{4}/.test(phoneCell)) return false;
  return row.some((cell) => totalLabel.test(cell)) || row.join() === header.join();
}

/** An unquoted `3,200` would otherwise be read as 3. */
function spillsOver(row: string[], header: string[], balanceColumn: number): boolean {
  if (header.length === 0) return false;
  const [balance = "", next = ""] = row.slice(balanceColumn - 1);
  const isSplitNumber = /^\d{1,3}$/.test(balance) && /^\d{3}\D*$/.test(next);
  return (
    isFilled(row.slice(header.length)) ||
    (isSplitNumber && (row.length > header.length || !header[balanceColumn]))
  );
}

function readLines(rows: Rows, headerIndex: number, layout: ImportLayout, terms: ListTerms) {
  const header = rows[headerIndex] ?? [];
  const cellOf = (row: string[], column: number | null) => row[(column ?? 0) - 1] ?? "";
  const order = orderOfColumn(new Set(rows.map((row) => cellOf(row, layout.expiryColumn))));
  const knownDays = new Map<string, string | null>();
  const lines: Line[] = [];
  const problems: Problem[] = [];

  function readExpiry(cell: string): string | null {
    const day = knownDays.get(cell) ?? readLastDay(cell, order);
    knownDays.set(cell, day);
    if (day !== null && day < terms.today) throw new BadCell("date_passed");
    return day;
  }

  for (const [index, cells] of rows.entries()) {
    // Templates number their empty rows, and notes stand in columns of their own.
    const isBlank = columnRoles.every((role) => !cellOf(cells, layout[`${role}Column`]));
    if (index <= headerIndex || (isBlank && !cells.some(phoneIn))) continue;
    if (isAboutTheList(cells, header, cellOf(cells, layout.phoneColumn))) continue;
    let value = "";
    const take = (column: number | null) => (value = cellOf(cells, column));
    try {
      const phone = readPhone(take(layout.phoneColumn));
      if (spillsOver(cells, header, layout.balanceColumn ?? 0)) throw new BadCell("extra_cells");
      const amount = readAmount(take(layout.balanceColumn), terms.type);
      // Nothing expires of nothing, and other services leave an old date beside a 0.
      const validThrough = amount === 0 ? null : readExpiry(take(layout.expiryColumn));
      lines.push({ row: index + 1, phone, amount, validThrough });
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      problems.push({ row: index + 1, code: error.code, value });
    }
  }
  if (lines.length + problems.length > importLimits.rows) throw importRefusals.too_many_rows();
  if (lines.length + problems.length === 0) throw importRefusals.empty_file();
  return { lines, problems };
}

function groupBy<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

/** Gathers each number's rows, and adds to `problems` those that cannot stand together. */
function gatherCustomers(lines: Line[], terms: ListTerms, problems: Problem[]): ListedCustomer[] {
  return groupBy(lines, ({ phone }) => phone).flatMap((own) => {
    const lots = groupBy(own, ({ validThrough }) => validThrough).flatMap((same) => {
      if (same.length === 1) return same;
      for (const [index, { row }] of same.entries())
        problems.push({ row, code: "phone_twice", detail: same[index === 0 ? 1 : 0]?.row });
      return [];
    });
    const total = lots.reduce((sum, { amount }) => sum + amount, 0);
    const excess =
      total > maxBalance[terms.type]
        ? ({ code: "balance_too_large", detail: maxBalance[terms.type] } as const)
        : lots.length > maxLotsPerCustomer &&
          ({ code: "too_many_dates", detail: maxLotsPerCustomer } as const);
    if (excess) for (const { row } of lots) problems.push({ row, ...excess });
    if (excess || !lots[0]) return [];

    const stated = lots.map(({ amount, validThrough }) => `${amount} ${validThrough}`).sort();
    return {
      phone: lots[0].phone,
      lots: lots.map(({ row, amount, validThrough }) => ({ row, amount, validThrough })),
      total,
      digest: hash("sha256", stated.join(), "base64url").slice(0, 22),
    };
  });
}

export function readList(sheets: Sheet[], terms: ListTerms) {
  const { layout, rows, headerIndex } = findLayout(sheets, terms);
  const unclear = columnRoles.filter((role) => layout[`${role}Column`] === null);
  if (unclear.length > 0) {
    const codes =
      layout.sheet === null
        ? ["sheet_unclear" as const]
        : unclear.map((role) => `${role}_column_unclear` as const);
    const problems = codes.map((code): Problem => ({ row: Math.max(headerIndex + 1, 1), code }));
    return { layout, isClear: false, customers: [], problems };
  }
  const { lines, problems } = readLines(rows, headerIndex, layout, terms);
  const customers = gatherCustomers(lines, terms, problems);
  return { layout, isClear: true, customers, problems: problems.sort((a, b) => a.row - b.row) };
}
