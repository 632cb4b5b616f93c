import ExcelJS from "exceljs";
import fc from "fast-check";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";

import { listOf, sampleList, workbookOf } from "../../testing/lists";
import { readCustomers } from "./customerList";

const phone = "010-0000-1001";

async function read(content, terms = {}) {
  const list = readCustomers(Buffer.from(content), {
    type: "point",
    today: "2027-01-08",
    ...terms,
  });
  return {
    ...list,
    lots: list.customers.flatMap(({ phone, lots }) =>
      lots.map(({ amount, validThrough }) => [phone, amount, validThrough]),
    ),
    codes: list.problems.map(({ code }) => code),
  };
}

/** What one row reads as: its lot, or its problem. */
async function readRow(cells, terms) {
  const { lots, codes } = await read(
    listOf(cells.map((cell) => `"${cell.replaceAll('"', '""')}"`)),
    terms,
  );
  return codes[0] ?? lots[0];
}

describe("cells", () => {
  test.each([
    ...["01000001001", "1000001001", "+82 10-0000-1001", "821000001001", "1000001001.0"],
    ...[
      '="01000001001"',
      "'01000001001",
      "1,000,001,001",
      "1.000001001E+09",
      "０１０ ００００ １００１",
    ],
  ])("the number %s", async (cell) => {
    expect(await readRow([cell, "5"])).toEqual(["+821000001001", 5, null]);
  });

  test.each([
    "3200",
    "3,200",
    "3 200",
    "3200P",
    "3,200 포인트",
    "₩3,200",
    "3,200.00",
    "3200,0",
    "3.200E+03",
  ])("the amount %s", async (cell) => expect((await readRow([phone, cell]))[1]).toBe(3200));

  test.each([
    ...[
      "2031-03-31",
      "2031/3/31",
      "2031. 3. 31.",
      "20310331",
      "2031년 3월 31일 (월)",
      "31년 3월 31일",
    ],
    ...["2031-03-31 23:59:59", "2031-03-31 오후 11:59", "2031-03-30T15:00:00Z", "47938"],
    ...["31/03/2031", "3/31/2031", "31-Mar-31", "Monday, March 31, 2031", "2031.03.31까지"],
  ])("the date %s", async (cell) =>
    expect((await readRow([phone, "5", cell]))[2]).toBe("2031-03-31"),
  );

  test.each(["", "-", "무기한", "Never", "9999-12-31"])("%j never expires", async (cell) => {
    expect((await readRow([phone, "5", cell]))[2]).toBeNull();
  });

  test.each([
    [["", "5"], "phone_missing"],
    [["011-000-1001", "5"], "phone_not_mobile"],
    [["8.21E+11", "5"], "rounded_by_excel"],
    [[phone, "1.23E+05"], "rounded_by_excel"],
    [[phone, ""], "balance_missing"],
    [[phone, "(5)"], "balance_negative"],
    [[phone, "12.000"], "balance_fraction"],
    [[phone, "12,5"], "balance_fraction"],
    [[phone, "#N/A"], "balance_unreadable"],
    [[phone, "3개"], "balance_other_unit"],
    [[phone, "100000001"], "balance_too_large"],
    [[phone, "5", "31.03.30"], "date_ambiguous"],
    [[phone, "5", "2031-02-30"], "date_unreadable"],
    [[phone, "5", "365"], "date_unreadable"],
    [[phone, "5", "2027-01-07"], "date_passed"],
  ])("%j is a problem: %s", async (cells, code) => expect(await readRow(cells)).toBe(code));

  test("points that end today, and an old date beside nothing, are no problem", async () => {
    expect((await readRow([phone, "5", "2027-01-08"]))[2]).toBe("2027-01-08");
    expect((await readRow([phone, "0", "2020-01-01"]))[1]).toBe(0);
  });

  test("a column's other dates settle the order of day and month, if they agree", async () => {
    const dates = (...cells) => read(listOf(...cells.map((cell) => [phone, 5, cell])));
    expect((await dates("03/04/2031", "31/03/2031")).lots[0][2]).toBe("2031-04-03");
    expect((await dates("03/04/2031", "03/31/2031")).lots[0][2]).toBe("2031-03-04");
    expect((await dates("03/04/2031", "03/30/2031", "31/03/2031")).codes).toEqual([
      "date_ambiguous",
    ]);
  });

  test("a grouped amount in the last column, and a numbered empty row, are no problem", async () => {
    const list = await read(`no,phone,points\n1,${phone},"3,200"\n2,,`);
    expect(list).toMatchObject({ codes: [], lots: [["+821000001001", 3200, null]] });
  });

  test("a number that its own comma split is not read short", async () => {
    expect((await read(`phone,points\n${phone},3,200`)).codes).toEqual(["extra_cells"]);
    expect((await read(`phone,points,memo\n${phone},3,200,\n010-0000-1002,5,x`)).codes).toEqual([
      "extra_cells",
    ]);
  });
});

describe("columns", () => {
  test("the balance is told from the figures beside it", async () => {
    const { lots } = await read(
      `이름,전화번호,휴대폰,누적 포인트,사용 포인트,사용 가능 포인트,소멸 예정 포인트,포인트 소멸일,가입일
       가,02-000-1002,${phone},900,200,700,50,2031-03-31,2020-01-01`,
    );
    expect(lots).toEqual([["+821000001001", 700, "2031-03-31"]]);
  });

  test.each([
    [`phone,points,balance\n${phone},1,2`, "balance", { balanceColumn: 3 }],
    [`${phone},2`, "balance", { balanceColumn: 2 }],
    [`a,b,points\n010-0000-1002,${phone},2`, "phone", { phoneColumn: 2 }],
    [`phone,points,끝\n${phone},2,2031-03-31`, "expiry", { expiryColumn: 0 }],
  ])("%j leaves the %s to the owner", async (content, role, choice) => {
    expect(await read(content)).toMatchObject({ codes: [`${role}_column_unclear`], lots: [] });
    expect(await read(content, choice)).toMatchObject({
      codes: [],
      lots: [["+821000001001", 2, null]],
    });
  });

  test("a list of the other kind of card says so, and the owner may still pick its column", async () => {
    const stamps = `phone,스탬프\n${phone},2`;
    expect((await read(stamps)).codes).toEqual(["list_of_stamps"]);
    expect((await read(stamps, { balanceColumn: 2 })).lots).toEqual([["+821000001001", 2, null]]);
    expect((await read(`phone,적립금\n${phone},2`, { type: "stamp" })).codes).toEqual([
      "list_of_points",
    ]);
  });

  test("names, memos and visits are read as typed, from whichever of a number's rows has them", async () => {
    const { customers, problems } = await read(
      [
        "닉네임,고객명,연락처,포인트,만료일,최근 방문일,방문 횟수,비고",
        `밤톨,,${phone},5,2031-03-31,2026-12-01,,"'=오트밀크\r\n얼음 적게"`,
        `밤톨,㈜한결 👨‍👩‍👧,${phone},6,2031-04-30,2026-12-01,"1,204회",`,
        `,${"가".repeat(41)},010-0000-1002,7,,,,`,
        ",,010-0000-1003,7,,,자주,",
      ].join("\n"),
    );
    expect(customers).toMatchObject([
      { name: "㈜한결 👨‍👩‍👧", memo: "=오트밀크\n얼음 적게", visits: 1_204, total: 11 },
    ]);
    expect(problems).toMatchObject([
      { row: 4, code: "not_accepted", detail: { en: "The name must be at most 40 characters." } },
      { row: 5, code: "visits_unreadable", value: "자주" },
    ]);
  });

  test("a name is one line, and neither the number again nor a formula's error", async () => {
    const names = ['"김\r\n가온"', "01000001001", "#N/A"];
    const rows = names.map((name, index) => `${name},010-0000-100${index},5`);
    const { customers, codes } = await read(["이름,휴대폰,포인트", ...rows].join("\n"));
    expect(customers.map(({ name }) => name)).toEqual(["김 가온", undefined]);
    expect(codes).toEqual(["formula_failed"]);
  });

  test("a column that the file lacks, or one picked twice, is refused", async () => {
    for (const choice of [{ balanceColumn: 9 }, { phoneColumn: 1, balanceColumn: 1 }, { sheet: 2 }])
      await expect(read(listOf([phone, 5]), choice)).rejects.toMatchObject({
        code: "no_such_column",
      });
  });

  test("the one sheet with a list is found, and of two the owner picks", async () => {
    const list = (points) => [
      ["연락처", "포인트"],
      [phone, points],
    ];
    expect(
      (await read(await workbookOf({ 안내: [["읽어 주세요"]], 회원: list(5) }))).lots[0][1],
    ).toBe(5);
    const two = await workbookOf({ 본점: list(5), 지점: list(7) });
    expect(await read(two)).toMatchObject({
      codes: ["sheet_unclear"],
      layout: { sheets: ["본점", "지점"] },
    });
    expect((await read(two, { sheet: 2 })).lots[0][1]).toBe(7);
  });

  test("a workbook's formula gives its value, and its error is no blank", async () => {
    const rows = [
      ["연락처", "포인트", "유효기간"],
      [phone, { formula: "2+3", result: 5 }],
      [phone, 7, { error: "#REF!" }],
    ];
    expect(await read(await workbookOf({ 회원: rows }))).toMatchObject({
      lots: [["+821000001001", 5, null]],
      problems: [{ row: 3, code: "date_unreadable", value: "#REF!" }],
    });
  });

  test("stamps take no dates", async () => {
    const { lots } = await read(`휴대폰,도장,유효기간\n${phone},3개,2020-01-01`, { type: "stamp" });
    expect(lots).toEqual([["+821000001001", 3, null]]);
  });
});

test("the sample reads the same under any separator, header, spacing, line end and encoding", async () => {
  const expected = await read(sampleList("clean.csv"));
  const body = sampleList("clean.csv")
    .toString()
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(","));
  const style = fc.record({
    separator: fc.constantFrom(",", ";", "\t", "|"),
    lineEnd: fc.constantFrom("\n", "\r\n", "\r"),
    encoding: fc.constantFrom("utf8", "cp949", "utf16"),
    header: fc.constantFrom(
      ["Mobile No.", "Point Balance", "Valid until"],
      ["핸드폰 번호", "적립금", "만료일자"],
    ),
    wrap: fc.constantFrom("_", " _ ", '"_"'),
    order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
    title: fc.constantFrom([], ["포인트 목록, 1월; 본점", ""], ["sep=;"]),
    footer: fc.constantFrom([], [["합계", "16467", ""]], [["", "", ""]]),
  });
  const readsTheSame = async ({
    separator,
    lineEnd,
    encoding,
    header,
    wrap,
    order,
    title,
    footer,
  }) => {
    const lines = [header, ...body, ...footer].map((row) =>
      order.map((index) => wrap.replace("_", row[index])).join(separator),
    );
    const list = await read(iconv.encode([...title, ...lines].join(lineEnd), encoding));
    expect(list).toMatchObject({ lots: expected.lots, codes: [] });
  };
  expect(expected.lots).toHaveLength(5);
  await fc.assert(fc.asyncProperty(style, readsTheSame), { seed: 3, numRuns: 150 });
});

describe("files that cannot be read", () => {
  test("an open quotation mark is named by its row", async () => {
    await expect(read(listOf([phone, 5], [phone, '"7'], [phone, 9]))).rejects.toThrow(/^Row 3:/);
  });

  test.each(["", "phone,balance\n"])("%j lists nobody", async (content) => {
    await expect(read(content)).rejects.toMatchObject({ code: "empty_file" });
  });

  test("a row may have empty cells out to Excel's last column, but no value past the 200th", async () => {
    const withCells = (count, last) =>
      read(`phone,balance\n${phone},5${",".repeat(count - 2)}${last}\n010-0000-1002,6`);
    expect((await withCells(16_384, "")).lots).toHaveLength(2);
    await expect(withCells(16_385, "")).rejects.toMatchObject({ code: "too_many_rows" });
    await expect(withCells(201, "x")).rejects.toMatchObject({ code: "too_many_rows" });
  });

  test("200,001 rows are too many", async () => {
    await expect(read(`phone,balance\n${"x,1\n".repeat(200_001)}`)).rejects.toMatchObject({
      code: "too_many_rows",
    });
  });

  test.each(["XFD2", "A1048576", "GR150000"])(
    "a stray value in %s is refused by name, and a format there is not",
    async (cell) => {
      const workbookWith = (stray) => {
        const workbook = new ExcelJS.Workbook();
        const sheet = workbook.addWorksheet("list");
        sheet.addRows([
          ["phone", "balance"],
          [phone, 5],
        ]);
        Object.assign(sheet.getCell(cell), stray);
        return workbook.xlsx.writeBuffer();
      };
      await expect(read(await workbookWith({ value: "x" }))).rejects.toMatchObject({
        status: 413,
        message: expect.stringContaining(`Cell ${cell} `),
      });
      expect((await read(await workbookWith({ numFmt: "0.0" }))).lots).toEqual([
        ["+821000001001", 5, null],
      ]);
    },
  );
});
