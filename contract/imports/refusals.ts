import { defineRefusals } from "../http/refusal";
import { type Bilingual, groupDigits } from "../language";
import { importLimits } from "./endpoints";

export const importRefusals = defineRefusals({
  unreadable_file: {
    status: 400,
    ko: "파일을 읽을 수 없어요. 엑셀에서 암호 없이 .xlsx나 CSV로 다시 저장해 주세요.",
    en: "The file cannot be read. Save it from Excel as .xlsx or CSV, with no password.",
  },
  broken_quotes: (row: number) => ({
    status: 400,
    ko: `${row}행: 큰따옴표(")가 닫히지 않았어요.`,
    en: `Row ${row}: a quotation mark (") is never closed.`,
  }),
  empty_file: {
    status: 400,
    ko: "파일에 가져올 내용이 없어요.",
    en: "The file lists nothing to import.",
  },
  too_many_rows: {
    status: 413,
    ko: `한 번에 ${groupDigits(importLimits.rows)}행, ${importLimits.columns}열까지 가져올 수 있어요. 파일을 나눠 주세요.`,
    en: `An import takes up to ${groupDigits(importLimits.rows)} rows and ${importLimits.columns} columns. Split the file.`,
  },
  too_much_to_read: {
    status: 413,
    ko: "이 파일을 읽기에는 서버의 메모리나 시간이 모자라요. CSV로 저장하거나 파일을 나눠 주세요.",
    en: "Reading this file takes more memory or time than the server allows. Save it as CSV, or split it.",
  },
  cell_too_far: (cell: string) => ({
    status: 413,
    ko: `${cell} 셀이 읽을 수 있는 범위(${groupDigits(importLimits.rows)}행, ${importLimits.columns}열, 빈칸 포함 ${groupDigits(importLimits.cells)}칸)를 벗어나요. 그 셀을 지우거나 파일을 나눠 주세요.`,
    en: `Cell ${cell} lies beyond what an import reads: ${groupDigits(importLimits.rows)} rows, ${importLimits.columns} columns, and ${groupDigits(importLimits.cells)} cells with blanks. Delete it, or split the file.`,
  }),
  too_large_unpacked: {
    status: 413,
    ko: `엑셀 파일은 압축을 풀었을 때 ${importLimits.unpackedMegabytes} MB까지 읽을 수 있어요. 목록만 CSV로 저장해 주세요.`,
    en: `A workbook may unpack to ${importLimits.unpackedMegabytes} MB at most. Save the list alone as CSV.`,
  },
  no_such_column: {
    status: 400,
    ko: "파일에 있는 시트와 서로 다른 열을 골라 주세요.",
    en: "Pick a sheet that the file has, and a different column of it for each purpose.",
  },
  import_has_problems: (count: number, row: number, cause: Bilingual) => ({
    status: 409,
    ko: `문제가 ${groupDigits(count)}개 있어 아무것도 가져오지 않았어요. ${row}행: ${cause.ko}`,
    en: `Nothing was imported. Problems: ${groupDigits(count)}. Row ${row}: ${cause.en}`,
  }),
  import_type_changed: {
    status: 409,
    ko: "미리 본 뒤에 적립 방식(스탬프·포인트)이 바뀌어서 가져오지 않았어요. 파일을 다시 골라 확인해 주세요.",
    en: "The store has switched between stamps and points since the preview, so nothing was imported. Preview the file again.",
  },
  import_under_way: {
    status: 409,
    ko: "다른 가져오기를 처리하고 있어요. 끝난 뒤에 다시 시도해 주세요.",
    en: "Another import is under way at this store. Try again when it has finished.",
  },
  import_already_undone: {
    status: 409,
    ko: "이미 되돌린 가져오기예요.",
    en: "This import has already been undone.",
  },
  import_replaced_since: {
    status: 409,
    ko: "나중에 가져온 파일이 이 잔액을 덮어썼어요. 그 가져오기부터 되돌려 주세요.",
    en: "A later import replaced these balances. Undo that one first.",
  },
  import_spent: (customers: number) => ({
    status: 409,
    ko: `고객 ${groupDigits(customers)}명이 가져온 잔액을 이미 써서 전부 되돌릴 수는 없어요.`,
    en: `Not all of it can be taken back. Customers who have spent some: ${groupDigits(customers)}.`,
  }),
});
