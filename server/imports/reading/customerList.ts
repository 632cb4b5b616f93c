import { hash } from "node:crypto";

import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { regularDetails } from "@store-stamp/contract/loyalty/regular";

import { BadCell, type Problem, clashOf, maxBalance } from "../problems";
import { checked, phoneIn, readAmount, readCount, readPhone, tidy } from "./cells";
import { customerList } from "./customerHeaders";
import { type Columns, type ListTerms, findColumns } from "./customerLayout";
import { orderOfColumn, readLastDay } from "./dates";
import { readSheets } from "./sheets";
import {
  type Line,
  type Table,
  describeTable,
  findTable,
  groupBy,
  isAboutTheList,
  readLines,
  refuseSpill,
} from "./table";

export interface ListedLot {
  row: number;
  amount: number;
  validThrough: string | null;
}

/** Each is left out where the file has none. */
interface Details {
  name?: string;
  memo?: string;
  visits?: number;
}

export interface ListedCustomer extends Details {
  phone: string;
  lots: ListedLot[];
  total: number;
  /** The same for the same amounts and dates, however the file spells and orders them. */
  digest: string;
}

type ListedRow = ListedLot & Details & { phone: string };

/** A day each for ten years, which is the longest that a rule lets points last. */
const maxLotsPerCustomer = 3_660;

function readRows(table: Table, columns: Columns, terms: ListTerms) {
  const { phoneColumn, balanceColumn, expiryColumn } = columns;
  const { rows, dayZero } = table.sheet;
  const cellOf = (cells: string[], column: number | null) => cells[(column ?? 0) - 1] ?? "";
  const order = orderOfColumn([...new Set(rows.map((row) => cellOf(row, expiryColumn)))].map(tidy));
  const knownDays = new Map<string, string | null>();

  function readExpiry(cell: string): string | null {
    const day = knownDays.get(cell) ?? readLastDay(cell, order, dayZero);
    knownDays.set(cell, day);
    if (day !== null && day < terms.today) throw new BadCell("date_passed");
    return day;
  }

  function passesOver(cells: string[]): boolean {
    if (/\d{4}/.test(cellOf(cells, phoneColumn))) return false;
    // Templates number their empty rows, and notes stand in columns of their own.
    const isBlank = [phoneColumn, balanceColumn, expiryColumn].every(
      (column) => !tidy(cellOf(cells, column)),
    );
    return (isBlank && !cells.map(tidy).some(phoneIn)) || isAboutTheList(table, cells);
  }

  function read(line: Line): ListedRow {
    const phone = readPhone(line.tidy(phoneColumn));
    refuseSpill(table, line.cells, balanceColumn ?? 0);
    const amount = readAmount(line.tidy(balanceColumn), terms.type);
    const detail = (field: "name" | "memo", typed: string) =>
      // Some services put the number where they have no name, and staff see numbers masked.
      (typed && !phoneIn(typed) && checked(regularDetails.shape[field], typed)) || undefined;
    return {
      row: line.row,
      phone,
      amount,
      // Nothing expires of nothing, and other services leave an old date beside a 0.
      validThrough: amount === 0 ? null : readExpiry(line.tidy(expiryColumn)),
      name: detail("name", line.name(columns.nameColumn)),
      memo: detail("memo", line.text(columns.memoColumn)),
      visits: readCount(line.tidy(columns.visitsColumn)) || undefined,
    };
  }

  const listed = readLines(table, { passesOver, read });
  if (listed.lines.length + listed.problems.length > importLimits.rows)
    throw importRefusals.too_many_rows();
  return listed;
}

/** Gathers each number's rows, and adds to `problems` those that cannot stand together. */
function gatherCustomers(rows: ListedRow[], terms: ListTerms, problems: Problem[]) {
  return groupBy(rows, ({ phone }) => phone).flatMap((own): ListedCustomer | [] => {
    const lots = groupBy(own, ({ validThrough }) => validThrough).flatMap((same) => {
      if (same.length === 1) return same;
      for (const clash of clashOf(same, "phone_twice")) problems.push(clash);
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
      name: lots.find(({ name }) => name)?.name,
      memo: lots.find(({ memo }) => memo)?.memo,
      visits: lots.find(({ visits }) => visits)?.visits,
    };
  });
}

export function readCustomers(bytes: Buffer, terms: ListTerms) {
  const kind = customerList(terms.type);
  const table = findTable(readSheets(bytes, kind), kind, terms.sheet);
  const { type, today } = terms;
  const { unclear, ...columns } = findColumns(
    table.columns,
    table.outline.sheet ? terms : { type, today },
  );
  const described = describeTable(table, columns, unclear);
  if (!described.isClear) return { ...described, customers: [] };
  const { lines, problems } = readRows(table, columns, terms);
  const customers = gatherCustomers(lines, terms, problems);
  return { ...described, customers, problems: problems.sort((a, b) => a.row - b.row) };
}
