import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { CsvError, parse } from "csv-parse/sync";
import iconv from "iconv-lite";
import { detect } from "jschardet";

import { type Rows, maxSheetRows, topRows } from "./sheet";
import { type ListKind, listLikeness } from "./table";

const separators = [",", ";", "\t", "|"];
/** Excel may write empty cells out to its last column. */
const excelColumns = 16_384;

function toRow(cells: string[]): string[] {
  if (cells.findLastIndex(Boolean) >= importLimits.columns) throw importRefusals.too_many_rows();
  return cells.slice(0, importLimits.columns).map((cell) => cell.trim());
}

/** The parser gathers a whole row before we see it, and one of 20 MB would take a gigabyte. */
function refuseEndlessRow(text: string, separator: string): void {
  for (const [line] of text.matchAll(/[^\r\n]+/g)) {
    if (
      line.length >= excelColumns &&
      line.split(separator, excelColumns + 1).length > excelColumns
    )
      throw importRefusals.too_many_rows();
  }
}

function split(text: string, delimiter: string, options: { to: number; lenient?: boolean }) {
  return parse(text, {
    delimiter,
    to: options.to,
    record_delimiter: ["\r\n", "\n", "\r"],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    skip_records_with_error: options.lenient,
  });
}

/** The separator is the one under which the file's top reads best as this kind of list. */
function findSeparator(text: string, kind: ListKind): string {
  const trials = separators.map((separator) => {
    const rows = split(text.slice(0, 100_000), separator, { to: topRows, lenient: true });
    const splitRows = rows.filter((row) => row.length > 1).length;
    return { separator, score: listLikeness(rows, kind) * topRows + splitRows };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best)).separator;
}

export function readText(bytes: Buffer, kind: ListKind): Rows {
  const { encoding } = detect(bytes, { detectEncodings: ["UTF-8", "CP949", "UTF-16"] });
  if (!encoding || !iconv.encodingExists(encoding)) throw importRefusals.unreadable_file();
  // Excel may write empty rows down to the sheet's end.
  const whole = iconv.decode(bytes, encoding);
  let end = whole.length;
  while (end > 0 && ",;\t|\r\n \x1a".includes(whole.charAt(end - 1))) end -= 1;
  const text = whole.slice(0, end);
  const typed = kind.splitTyped?.(text);
  if (typed) return typed;
  try {
    const separator = findSeparator(text, kind);
    refuseEndlessRow(text, separator);
    const rows = split(text, separator, { to: maxSheetRows + 1 });
    if (rows.length > maxSheetRows) throw importRefusals.too_many_rows();
    return rows.map(toRow);
  } catch (error) {
    throw error instanceof CsvError
      ? importRefusals.broken_quotes(Number(error.records) + 1)
      : error;
  }
}
