import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { addDays } from "@store-stamp/contract/time/seoul";

import { type Rows, type Sheet, maxSheetRows, uncomputed } from "./sheet";
import { isSet, walkXml } from "./xml";

/** What the sheets of one workbook share. */
export interface Book {
  strings: string[];
  dateStyles: boolean[];
  dayZero: string;
  /** The program that wrote it computed nothing, and stored 0 for every formula. */
  computesOnOpening: boolean;
  cellsLeft: number;
}

interface Cell {
  place?: string;
  type?: string;
  style?: string;
  formula?: string;
  value?: string;
}

/** Handlers that join the runs of a text, leaving out its phonetic guide. */
export function richText() {
  let text = "";
  let isGuide = false;
  return {
    open: { rPh: () => (isGuide = true) },
    close: { rPh: () => (isGuide = false), t: (run: string) => (text += isGuide ? "" : run) },
    take() {
      const whole = text;
      text = "";
      return whole.replace(/_x([\da-f]{4})_/gi, (_, code) =>
        String.fromCharCode(parseInt(code, 16)),
      );
    },
  };
}

/** `B7` gives `[6, 1]`. */
function indexesOf(place: string): [row: number, column: number] {
  const [, letters = "", digits] = /^([A-Z]{1,3})(\d+)$/.exec(place) ?? [];
  if (!(Number(digits) > 0)) throw importRefusals.unreadable_file();
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return [Number(digits) - 1, column - 1];
}

/** A spreadsheet shows 15 digits, so `=1100*0.07` is 77 although it is stored a hair above. */
const shownDigits = 15;
/** 31 December 9999. */
const lastSerial = 2_958_465;

function shownText({ type = "n", style, formula, value }: Cell, book: Book): string {
  const isComputed = type === "str" ? value !== undefined : Boolean(value);
  if (formula !== undefined && (!isComputed || (book.computesOnOpening && value === "0")))
    return uncomputed + formula;
  if (!value) return "";
  if (type === "s") return book.strings[Number(value)] ?? "";
  if (type === "b") return isSet(value) ? "TRUE" : "FALSE";
  if (type !== "n") return value;
  const number = Number(Number(value).toPrecision(shownDigits));
  const isDate = book.dateStyles[Number(style)] && number >= 0 && number <= lastSerial;
  return isDate ? addDays(book.dayZero, Math.floor(number)) : String(number);
}

export function readWorksheet(part: Uint8Array | undefined, book: Book): Omit<Sheet, "name"> {
  const rows: Rows = [];
  const [hiddenRows, hiddenColumns] = [new Set<number>(), new Set<number>()];
  const inline = richText();
  let [row, column, width] = [-1, -1, 0];
  let cell: Cell = {};

  function put(text: string, rowIndex: number, columnIndex: number): void {
    while (rows.length <= rowIndex) rows.push([]);
    const cells = rows[rowIndex] as string[];
    while (cells.length < columnIndex) cells.push("");
    cells[columnIndex] = text;
  }

  function endCell(): void {
    const text = (inline.take() || shownText(cell, book)).trim();
    if (!text) return;
    width = Math.max(width, column + 1);
    const span = Math.max(rows.length, row + 1) * width;
    if (row >= maxSheetRows || width > importLimits.columns || span > book.cellsLeft)
      throw importRefusals.cell_too_far(cell.place ?? `R${row + 1}C${column + 1}`);
    put(text, row, column);
  }

  /** A merged cell belongs to each of its rows. Across columns it is shown, and read, once. */
  function spreadDown(range: string): void {
    const [first = "", last = first] = range.split(":");
    const [top, left] = indexesOf(first);
    const text = rows[top]?.[left];
    const bottom = Math.min(indexesOf(last)[0], rows.length - 1);
    if (text) for (let below = top + 1; below <= bottom; below += 1) put(text, below, left);
  }

  walkXml(part, {
    open: {
      ...inline.open,
      col({ min, max, hidden }) {
        const last = isSet(hidden) ? Math.min(Number(max), importLimits.columns) : 0;
        for (let index = Math.max(Number(min) - 1, 0); index < last; index += 1)
          hiddenColumns.add(index);
      },
      row({ r, hidden, ht }) {
        [row, column] = [r ? Number(r) - 1 : row + 1, -1];
        if (isSet(hidden) || Number(ht) === 0) hiddenRows.add(row);
      },
      c({ r, t, s }) {
        cell = { place: r, type: t, style: s };
        [row, column] = r ? indexesOf(r) : [row, column + 1];
      },
      mergeCell: ({ ref = "" }) => spreadDown(ref),
    },
    close: {
      ...inline.close,
      f: (formula) => (cell.formula = formula),
      v: (value) => (cell.value = value),
      c: endCell,
    },
  });
  book.cellsLeft -= rows.length * width;
  return { rows, hiddenRows, hiddenColumns, dayZero: book.dayZero };
}
