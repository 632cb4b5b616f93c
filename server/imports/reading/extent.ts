import { importLimits } from "@store-stamp/contract/imports/endpoints";
import { importRefusals } from "@store-stamp/contract/imports/refusals";

import { maxSheetRows } from "../problems";

/** A cell that holds something: `<c r="B7" …><v>`, unlike the bare `<c r="B7" …/>` of a format. */
const filledCell =
  /<(?:\w{1,9}:)?c\s[^<>]{0,99}?\br="([A-Z]{1,3})(\d{1,9})"[^<>]{0,99}(?<!\/)><[^/]/g;

const pieceBytes = 2 ** 16;
const longestMatch = 256;

/** A piece at a time, since the whole part as text would double the memory that it takes. */
function* filledCellsOf(part: Uint8Array) {
  const xml = Buffer.from(part.buffer, part.byteOffset, part.length);
  for (let start = 0; start < xml.length; start += pieceBytes) {
    yield* xml.toString("latin1", start, start + pieceBytes + longestMatch).matchAll(filledCell);
  }
}

/**
 * The workbook's reader fills in every blank up to a sheet's last row and column, so one stray cell
 * far from the list would cost it gigabytes. This measures the sheets before it sees them.
 */
export function refuseSprawl(parts: Uint8Array[]): void {
  let earlierCells = 0;
  for (const part of parts) {
    let [rows, columns] = [0, 0];
    for (const [, letters = "", digits] of filledCellsOf(part)) {
      rows = Math.max(rows, Number(digits));
      columns = Math.max(
        columns,
        [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0),
      );
      const cells = earlierCells + rows * columns;
      if (rows > maxSheetRows || columns > importLimits.columns || cells > importLimits.cells) {
        throw importRefusals.cell_too_far(letters + digits);
      }
    }
    earlierCells += rows * columns;
  }
}
