import { Refusal } from "@store-stamp/contract/http/refusal";
import { importRefusals } from "@store-stamp/contract/imports/refusals";

import type { Sheet } from "./sheet";
import type { ListKind } from "./table";
import { readText } from "./text";
import { readWorkbook } from "./workbook";

export function readSheets(bytes: Buffer, kind: ListKind): Sheet[] {
  if (bytes.length === 0) throw importRefusals.empty_file();
  try {
    const isWorkbook = bytes.toString("latin1", 0, 4) === "PK\x03\x04";
    return isWorkbook
      ? readWorkbook(bytes)
      : [{ name: "", rows: readText(bytes, kind), isText: true }];
  } catch (error) {
    throw error instanceof Refusal ? error : importRefusals.unreadable_file();
  }
}
