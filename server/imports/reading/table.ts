import { importRefusals } from "@store-stamp/contract/imports/refusals";

import { BadCell, type Problem, type ProblemCode } from "../problems";
import { asName, asTyped, tidy } from "./cells";
import { type Rows, type Sheet, isFilled, topRows, uncomputed } from "./sheet";

/** How well a header names a role: not at all, plainly, or beyond doubt. */
export type Fit = 0 | 1 | 2;

export function fitOf(likely: boolean, certain: boolean): Fit {
  if (!likely) return 0;
  return certain ? 2 : 1;
}

/** What tells one kind of list, of customers or of dishes, from the text around it. */
export interface ListKind<Role extends string = string> {
  roles: readonly Role[];
  /** `words` is a header in lower case, with only its letters and digits. */
  fit(words: string, role: Role): Fit;
  /** Whether a tidy cell is of the sort that every row has, and no header. */
  isKeyCell(cell: string): boolean;
  /** The rows of a text that has no separators, if the list can be typed that way. */
  splitTyped?(text: string): Rows | null;
  /** A word alone on a row heads the rows below it, and so is no header. */
  hasHeadings?: boolean;
}

export interface Column {
  position: number;
  header: string;
  /** The first that hold something. */
  cells: string[];
  isHidden: boolean;
}

export interface Table {
  sheet: Sheet;
  /** -1 for a list that has no header. */
  headerIndex: number;
  columns: Column[];
}

const tidyTop = (rows: Rows) => rows.slice(0, topRows).map((row) => row.map(tidy));

function headerFit<Role extends string>(header: string, role: Role, kind: ListKind<Role>): Fit {
  const words = header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
  // A date or a number makes it a title, or a cell of the list.
  return /\d{3}/.test(words) ? 0 : kind.fit(words, role);
}

/** How much the top of a sheet looks like a list: its rows with a key cell and something else. */
export function listLikeness(rows: Rows, kind: ListKind): number {
  return tidyTop(rows).filter((row) => row.length > 1 && row.some(kind.isKeyCell)).length;
}

/** Titles and notes may stand above the header. */
function findHeader(rows: Rows, kind: ListKind): number {
  const top = tidyTop(rows);
  const scores = top.map((row) => {
    if (row.filter(Boolean).length < 2 || row.some(kind.isKeyCell)) return 0;
    return kind.roles.filter((role) => row.some((cell) => headerFit(cell, role, kind))).length;
  });
  const best = Math.max(0, ...scores);
  if (best > 1) return scores.indexOf(best);
  // Words that we do not know: the last row with no number in it above the list's first.
  const firstListed = top.findIndex((row) => row.some(kind.isKeyCell));
  if (firstListed < 0 && best > 0) return scores.indexOf(best);
  const leastCells = kind.hasHeadings ? 2 : 1;
  return top
    .slice(0, Math.max(firstListed, 0))
    .findLastIndex(
      (row) => row.filter(Boolean).length >= leastCells && !/\d{3}/.test(row.join(" ")),
    );
}

/** Counts from 1. Null if several sheets hold a list. */
function findSheet(sheets: Sheet[], kind: ListKind, picked: number | undefined): number | null {
  if (picked && picked > sheets.length) throw importRefusals.no_such_column();
  const lists = sheets.flatMap(({ rows }, index) =>
    listLikeness(rows, kind) > 0 ? index + 1 : [],
  );
  const firstFilled = sheets.findIndex(({ rows }) => rows.some(isFilled)) + 1;
  return picked ?? (lists.length > 1 ? null : (lists[0] ?? firstFilled));
}

/** Finds the list in a file: its sheet, its header and its columns. */
export function findTable(sheets: Sheet[], kind: ListKind, pickedSheet: number | undefined) {
  const position = findSheet(sheets, kind, pickedSheet);
  const sheet = sheets[(position ?? 0) - 1] ?? { name: "", rows: [] };
  const headerIndex = findHeader(sheet.rows, kind);
  const header = (sheet.rows[headerIndex] ?? []).map(tidy);
  const sample = tidyTop(sheet.rows.slice(headerIndex + 1).filter(isFilled));
  if (position !== null && sample.length === 0) throw importRefusals.empty_file();

  const width = Math.max(...[header, ...sample].map((row) => row.findLastIndex(Boolean) + 1));
  const columns = Array.from({ length: width }, (_, index) => ({
    position: index + 1,
    header: header[index] ?? "",
    cells: sample.flatMap((row) => row[index] || []),
    isHidden: sheet.hiddenColumns?.has(index) ?? false,
  }));
  const outline = {
    sheets: sheets.map(({ name }) => tidy(name)),
    sheet: position,
    columns: columns.map(({ header, cells }) => ({ header, sample: cells[0] ?? "" })),
  };
  return { sheet, headerIndex, columns, outline };
}

type Found = ReturnType<typeof findTable>;

/** How a file was read, with the problems of whatever is still to be picked. */
export function describeTable<Columns extends Record<string, number | null>>(
  { outline, columns, headerIndex }: Found,
  used: Columns,
  unclearColumns: ProblemCode[],
) {
  const unusedColumns = columns
    .filter(({ position, cells }) => cells.length > 0 && !Object.values(used).includes(position))
    .map(({ position }) => position);
  const codes = outline.sheet === null ? ["sheet_unclear" as const] : unclearColumns;
  return {
    layout: { ...outline, ...used, unusedColumns },
    isClear: codes.length === 0,
    problems: codes.map((code): Problem => ({ row: Math.max(headerIndex + 1, 1), code })),
  };
}

/** The columns that the owner's choices leave. */
export function unpicked(columns: Column[], choices: (number | undefined)[]): Column[] {
  const picked = choices.flatMap((position) => position || []);
  if (new Set(picked).size < picked.length || picked.some((position) => position > columns.length))
    throw importRefusals.no_such_column();
  return columns.filter(({ position }) => !picked.includes(position));
}

export function bestNamed<Role extends string>(
  columns: Column[],
  role: Role,
  kind: ListKind<Role>,
): Column[] {
  const fits = columns.map(({ header }) => headerFit(header, role, kind));
  const best = Math.max(1, ...fits);
  return columns.filter((_, index) => fits[index] === best);
}

/** A hidden column is read only when the owner picks it. */
export const shown = (columns: Column[]) => columns.filter(({ isHidden }) => !isHidden);

export function theOnly(columns: Column[]): number | null {
  const [first, second] = shown(columns);
  return first && !second ? first.position : null;
}

/** One row of a list. Columns count from 1, and one that the list lacks is blank. */
export interface Line {
  row: number;
  cells: string[];
  /** For a number or a date. A problem that follows is shown with this cell. */
  tidy(column: number | null): string;
  /** The same for words, which stay as they were typed. */
  text(column: number | null): string;
  /** Words on one line, though a narrow cell may have broken them. They may be another row's. */
  name(column: number | null, cells?: string[]): string;
}

const totalLabel =
  /^(?:총 ?합 ?계?|합 ?계|총 ?계|소 ?계|계|(?:grand ?|sub ?)?totals?|sum)(?!\p{L})/iu;

/** A total, named in one of `labels`, or the header again at the top of a page. */
export function isAboutTheList({ sheet, headerIndex }: Table, cells: string[], labels = cells) {
  const header = sheet.rows[headerIndex] ?? [];
  return labels.some((cell) => totalLabel.test(tidy(cell))) || cells.join() === header.join();
}

/** An unquoted `3,200` would otherwise be read as 3. */
export function refuseSpill({ sheet, headerIndex }: Table, cells: string[], amountColumn: number) {
  const header = sheet.rows[headerIndex];
  if (!header || !sheet.isText) return;
  const [amount = "", next = ""] = cells.slice(amountColumn - 1);
  const isSplitNumber = /^\D?\d{1,3}$/.test(amount) && /^\d{3}\D*$/.test(next);
  const hasNoHeader = cells.length > header.length || !header[amountColumn];
  if (isFilled(cells.slice(header.length)) || (isSplitNumber && hasNoHeader))
    throw new BadCell("extra_cells");
}

interface LineReader<Read> {
  /** Blank rows, notes and totals. */
  passesOver(cells: string[]): boolean;
  /** It throws a `BadCell` for a row that has a problem. */
  read(line: Line): Read;
}

/** Reads the rows below the header, each to its value or its problem. */
export function readLines<Read>({ sheet, headerIndex }: Table, reader: LineReader<Read>) {
  const lines: Read[] = [];
  const problems: Problem[] = [];
  for (const [index, cells] of sheet.rows.entries()) {
    if (index <= headerIndex || reader.passesOver(cells)) continue;
    let taken = cells.find(Boolean) ?? "";
    function take(column: number | null, from = cells): string {
      taken = from[(column ?? 0) - 1] ?? "";
      if (taken.startsWith(uncomputed)) throw new BadCell("formula_without_result");
      return taken;
    }
    try {
      if (sheet.hiddenRows?.has(index)) throw new BadCell("hidden_row");
      lines.push(
        reader.read({
          row: index + 1,
          cells,
          tidy: (column) => tidy(take(column)),
          text: (column) => asTyped(take(column)),
          name: (column, from) => asName(take(column, from)),
        }),
      );
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      problems.push({ row: index + 1, ...error, value: tidy(taken) });
    }
  }
  if (lines.length + problems.length === 0) throw importRefusals.empty_file();
  return { lines, problems };
}

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[][] {
  if (items.length === 1) return [items];
  const groups = new Map<unknown, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}
