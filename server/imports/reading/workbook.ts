import { posix } from "node:path";

import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { unzipSync } from "fflate";

import { type Sheet, excelDayZero } from "./sheet";
import { type Book, readWorksheet, richText } from "./worksheet";
import { isSet, walkXml, withoutEntities } from "./xml";

function unpack(workbook: Buffer) {
  let unpackedBytes = 0;
  return unzipSync(workbook, {
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > importLimits.unpackedMegabytes * 2 ** 20)
        throw importRefusals.too_large_unpacked();
      return /\.(?:xml|rels)$/.test(name);
    },
  });
}

function readStrings(part: Uint8Array | undefined): string[] {
  const strings: string[] = [];
  const text = richText();
  walkXml(part, { open: text.open, close: { ...text.close, si: () => strings.push(text.take()) } });
  return strings;
}

/** The formats that a workbook uses without spelling them out, with those of Korean Excel. */
const isBuiltInDate = (id: number) =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 50 && id <= 58);

/** For each style, whether it shows a number as a date. */
function readDateStyles(part: Uint8Array | undefined): boolean[] {
  const codes = new Map<string | undefined, string>();
  const styles: boolean[] = [];
  walkXml(part, {
    open: {
      numFmt: ({ numFmtId, formatCode = "" }) => codes.set(numFmtId, withoutEntities(formatCode)),
      // Named styles come first, and cells do not count them.
      cellXfs: () => (styles.length = 0),
      xf({ numFmtId }) {
        const symbols = codes.get(numFmtId)?.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, "");
        styles.push(symbols ? /[ymd]/i.test(symbols) : isBuiltInDate(Number(numFmtId)));
      },
    },
  });
  return styles;
}

/**
 * The sheets that a workbook shows. The ready-made readers each lose something that changes a
 * balance or a date: merged cells, hidden rows, missing results, or one spelling of `date1904`.
 */
export function readWorkbook(bytes: Buffer): Sheet[] {
  const parts = unpack(bytes);
  if (!parts["xl/workbook.xml"]) throw importRefusals.unreadable_file();

  // A part is found by its id, or by the last word of its type.
  const related = new Map<string | undefined, Uint8Array | undefined>();
  walkXml(parts["xl/_rels/workbook.xml.rels"], {
    open: {
      Relationship({ Id, Type = "", Target = "" }) {
        const part = parts[posix.resolve("/xl", Target).slice(1)];
        related.set(Id, part).set(posix.basename(Type), part);
      },
    },
  });

  const book: Book = {
    strings: readStrings(related.get("sharedStrings")),
    dateStyles: readDateStyles(related.get("styles")),
    dayZero: excelDayZero,
    computesOnOpening: false,
    cellsLeft: importLimits.cells,
  };
  const shown: { name: string; part: Uint8Array | undefined }[] = [];
  walkXml(parts["xl/workbook.xml"], {
    open: {
      workbookPr({ date1904 }) {
        if (isSet(date1904)) book.dayZero = "1904-01-01";
      },
      calcPr: ({ fullCalcOnLoad }) => (book.computesOnOpening = isSet(fullCalcOnLoad)),
      sheet({ name = "", state = "visible", ...others }) {
        const id = Object.entries(others).find(([key]) => key.endsWith(":id"))?.[1];
        if (state === "visible") shown.push({ name: withoutEntities(name), part: related.get(id) });
      },
    },
  });
  return shown.map(({ name, part }) => ({ name, ...readWorksheet(part, book) }));
}
