import { strToU8, zipSync } from "fflate";
import { describe, expect, test } from "vitest";

import { readCustomers } from "./customerList";

const text = (words) => `<c t="inlineStr"><is><t>${words}</t></is></c>`;
const number = (value) => `<c><v>${value}</v></c>`;
const date = (serial, style = 1) => `<c s="${style}"><v>${serial}</v></c>`;
const row = (cells, attributes = "") => `<row ${attributes}>${cells.join("")}</row>`;
const customer = (last, ...cells) => [text(`010-0000-100${last}`), ...cells];
const header = row(["연락처", "포인트", "유효기간", "이름"].map(text));

const styles = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="yyyy&quot;년&quot;\\ m&quot;월&quot;"/>
    <numFmt numFmtId="165" formatCode="[Red]#,##0&quot; days&quot;"/>
  </numFmts>
  <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
  <cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="31"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs>
</styleSheet>`;

/** Written by hand, since a library would write each thing in only its own way. */
function read(rows, { book = "", before = "", after = "", terms } = {}) {
  const sheet = `<worksheet>${before}<sheetData>${header}${rows.join("")}</sheetData>${after}</worksheet>`;
  const parts = {
    "xl/workbook.xml": `<x:workbook>${book}<x:sheets>
      <x:sheet name="지난해" state="hidden" r:id="a"/><x:sheet name="회원" r:id="a"/></x:sheets></x:workbook>`,
    "xl/_rels/workbook.xml.rels": `<Relationships>
      <Relationship Id="a" Type="x/worksheet" Target="/xl/list.xml"/>
      <Relationship Id="b" Type="x/styles" Target="styles.xml"/></Relationships>`,
    "xl/styles.xml": styles,
    "xl/list.xml": sheet,
  };
  const packed = zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
  const list = readCustomers(Buffer.from(packed), { type: "point", today: "2027-01-08", ...terms });
  return {
    ...list,
    lots: list.customers.flatMap(({ lots }) => lots.map((lot) => [lot.amount, lot.validThrough])),
    named: list.problems.map(({ row, code }) => `${row} ${code}`),
  };
}

describe("a workbook is read as its program shows it", () => {
  test.each([
    ["1", 46_476],
    ["true", 46_476],
    ["0", 47_938],
    ["false", 47_938],
  ])("date1904=%s", (flag, serial) => {
    const days = [date(serial), date(serial + 0.75, 2), date(serial, 3), number(serial)];
    const rows = days.map((day, index) => row(customer(index, number(5), day)));
    const { lots } = read(rows, { book: `<x:workbookPr date1904="${flag}"/>` });
    expect(lots).toEqual(days.map(() => [5, "2031-03-31"]));
  });

  test("a format's colour and words do not make a date of an amount", () => {
    expect(read([row(customer(1, date(3_200, 4)))]).lots).toEqual([[3_200, null]]);
  });

  test("a note in a column with no header is no problem", () => {
    expect(read([row(customer(1, number(5), "<c/>", "<c/>", text("단골")))]).named).toEqual([]);
  });

  test("a merged cell belongs to each of its rows", () => {
    const rows = [
      row(customer(1, number(5), date(47_938))),
      row(customer(2, number(6))),
      row(["<c/>", number(7), date(47_968)]),
    ];
    const after = '<mergeCells><mergeCell ref="C2:C3"/><mergeCell ref="A3:A1048576"/></mergeCells>';
    expect(read(rows, { after })).toMatchObject({
      named: [],
      customers: [{ total: 5 }, { total: 13 }],
      lots: [
        [5, "2031-03-31"],
        [6, "2031-03-31"],
        [7, "2031-04-30"],
      ],
    });
  });

  test("a formula gives its result, to the digits that are shown", () => {
    const amount = "<c><f>1100*0.07</f><v>77.000000000000014</v></c>";
    const blank = '<c t="str"><f>IF(1,"")</f><v></v></c>';
    expect(read([row(customer(1, amount, blank))]).lots).toEqual([[77, null]]);
  });

  test.each([
    ['<c s="1"><f>TODAY()+30</f></c>', ""],
    ['<c s="1"><f>TODAY()+30</f><v/></c>', ""],
    ['<c s="1"><f>TODAY()+30</f><v>0</v></c>', '<calcPr fullCalcOnLoad="1"/>'],
  ])("%s has no result, which is a problem", (cell, book) => {
    expect(read([row(customer(1, number(5), cell))], { book })).toMatchObject({
      lots: [],
      problems: [{ row: 2, code: "formula_without_result", value: "=TODAY()+30" }],
    });
  });

  test("a hidden row is a problem, unless it is blank", () => {
    const rows = [
      row(customer(1, number(5)), 'hidden="1"'),
      row(customer(2, number(6)), 'hidden="true"'),
      row([], 'hidden="1"'),
      row(customer(3, number(7)), 'hidden="false"'),
    ];
    expect(read(rows)).toMatchObject({
      named: ["2 hidden_row", "3 hidden_row"],
      lots: [[7, null]],
    });
  });

  test("a hidden column is read only once it is picked, and a hidden sheet never", () => {
    const rows = [row(customer(1, number(5), date(47_938), text("가온")))];
    const before = '<cols><col min="3" max="16384" hidden="1"/></cols>';
    expect(read(rows, { before }).named).toEqual(["1 expiry_column_unclear"]);
    expect(read(rows, { before, terms: { expiryColumn: 3 } })).toMatchObject({
      layout: { sheets: ["회원"], nameColumn: 0 },
      lots: [[5, "2031-03-31"]],
    });
  });

  test("a name's runs are joined, with its emoji and without its phonetic guide", () => {
    const name = `<c t="inlineStr"><is><r><t>A&amp;B_x0020_</t></r><r><t>&#128512;</t></r><rPh><t>에이</t></rPh></is></c>`;
    expect(read([row(customer(1, number(5), "<c/>", name))]).customers[0].name).toBe("A&B 😀");
  });
});
