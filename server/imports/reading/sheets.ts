import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { CsvError, parse } from "csv-parse/sync";
import { unzipSync, zipSync } from "fflate";
import iconv from "iconv-lite";
import { detect } from "jschardet";
import readWorkbook from "read-excel-file/node";

import { maxSheetRows } from "../problems";
import { tidy } from "./cells";
import { refuseSprawl } from "./extent";
import { type Rows, type Sheet, isFilled, listLikeness, topRows } from "./layout";

const separators = [",", ";", "\t", "|"];
/** Excel may write empty cells out to its last column. */
const excelColumns = 16_384;

function textOf(cell: unknown): string {
  if (cell === null || cell === "") return "";
  return cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? "?") : tidy(String(cell));
}

function toRow(cells: unknown[]): string[] {
  if (cells.findLastIndex(Boolean) >= importLimits.columns) throw importRefusals.too_many_rows();
  return cells.slice(0, importLimits.columns).map(textOf);
}

function toSheet(name: string, rows: Rows): Sheet {
  const length = rows.findLastIndex(isFilled) + 1;
  if (length > maxSheetRows) throw importRefusals.too_many_rows();
  return { name, rows: rows.slice(0, length) };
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
    on_record: options.lenient ? undefined : toRow,
  });
}

/** The separator is the one under which the file's top reads best as a list of customers. */
function findSeparator(text: string): string {
  const trials = separators.map((separator) => {
    const rows = split(text.slice(0, 100_000), separator, { to: topRows, lenient: true });
    const cells = rows.map((row) => row.map(tidy));
    const splitRows = rows.filter((row) => row.length > 1).length;
    return { separator, score: listLikeness(cells) * topRows + splitRows };
  });
  return trials.reduce((best, trial) => (trial.score > best.score ? trial : best)).separator;
}

function readText(bytes: Buffer): Sheet[] {
  const { encoding } = detect(bytes, { detectEncodings: ["UTF-8", "CP949", "UTF-16"] });
  if (!encoding || !iconv.encodingExists(encoding)) throw importRefusals.unreadable_file();
  // Excel may write empty rows down to the sheet's end.
  const whole = iconv.decode(bytes, encoding);
  let end = whole.length;
  while (end > 0 && ",;\t|\r\n \x1a".includes(whole.charAt(end - 1))) end -= 1;
  const text = whole.slice(0, end);
  try {
    const separator = findSeparator(text);
    refuseEndlessRow(text, separator);
    const rows = split(text, separator, { to: maxSheetRows + 1 });
    if (rows.length > maxSheetRows) throw importRefusals.too_many_rows();
    return [toSheet("", rows)];
  } catch (error) {
    throw error instanceof CsvError
      ? importRefusals.broken_quotes(Number(error.records) + 1)
      : error;
  }
}

/** The reader gives `#REF!` as a blank, and a blank date would mean never. */
function withErrorsAsText(part: Uint8Array<ArrayBuffer>) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  if (!xml.includes(' t="e"')) return part;
  return Buffer.from(xml.toString("latin1").replaceAll(' t="e"', ' t="str"'), "latin1");
}

/** The workbook's reader has no limit of its own, so it gets what was unpacked within ours. */
function withinLimit(workbook: Buffer): Buffer {
  let unpackedBytes = 0;
  const parts = unzipSync(workbook, {
    filter({ size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > importLimits.unpackedMegabytes * 2 ** 20)
        throw importRefusals.too_large_unpacked();
      return true;
    },
  });
  refuseSprawl(Object.values(parts));
  for (const [path, part] of Object.entries(parts)) parts[path] = withErrorsAsText(part);
  // Packed again, since the reader keeps its input beside all that it unpacks.
  return Buffer.from(zipSync(parts, { level: 1 }).buffer);
}

/** Every cell of a file as tidy text, in rows numbered as Excel numbers them. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length === 0) throw importRefusals.empty_file();
  if (bytes.toString("latin1", 0, 4) !== "PK\x03\x04") return readText(bytes);
  const sheets = await readWorkbook(withinLimit(bytes));
  return sheets.map(({ sheet, data }) => toSheet(tidy(sheet), data.map(toRow)));
}
