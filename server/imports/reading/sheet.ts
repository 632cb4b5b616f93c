import { importLimits } from "@store-stamp/contract/imports/endpoints";

export type Rows = string[][];

/** Every cell as the text that it holds, in rows and columns where a spreadsheet shows them. */
export interface Sheet {
  name: string;
  rows: Rows;
  /** Separators told its cells apart, so a stray one splits a cell. */
  isText?: boolean;
  /** Indexes from 0. */
  hiddenRows?: Set<number>;
  hiddenColumns?: Set<number>;
  /** The day from which its workbook counts dates. */
  dayZero?: string;
}

export const excelDayZero = "1899-12-30";

/** Starts a cell whose formula was saved with no result. The formula follows. */
export const uncomputed = "\0=";

/** A header, a title and a total may stand around the rows of a full list. */
export const maxSheetRows = importLimits.rows + 1_000;

/** The header is looked for among this many rows, and as many are sampled below it. */
export const topRows = 100;

export const isFilled = (row: string[]) => row.some(Boolean);
