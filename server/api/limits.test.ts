import { unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";

import { emptyPostgresUrl } from "../testing/databases";
import { listsOf, workbookOf } from "../testing/lists";
import { adminToken, newPhone, people, pointRule, stampRule } from "../testing/people";
import { blankPicture, fileForm } from "../testing/pictures";
import { serve } from "../testing/processes";

const megabytes = (count) => Buffer.alloc(count * 2 ** 20 + 1);
const printPeak = `process.on("exit", () => console.log("peak", process.resourceUsage().maxRSS))`;

/** A small JPEG whose frame header claims 30,000 pixels each way. */
async function pixelBomb() {
  const jpeg = await blankPicture().jpeg().toBuffer();
  const frame = jpeg.indexOf("ffc0", 0, "hex");
  for (const side of [5, 7]) jpeg.writeUInt16BE(30_000, frame + side);
  return jpeg;
}

async function workbookOfRows(count) {
  const rows = Array.from({ length: count }, (_, index) => index + 1).map(
    (row) => `<row r="${row}"><c r="A${row}"><v>1</v></c></row>`,
  );
  return zipSync(
    {
      ...unzipSync(await workbookOf({ list: [] })),
      "xl/worksheets/sheet1.xml": Buffer.from(
        `<worksheet><sheetData>${rows.join("")}</sheetData></worksheet>`,
      ),
    },
    { level: 1 },
  );
}

// Limits on a count (menu items, parties, waits, codes) are tested with their domains.
test("input past each limit is refused by name, by a server with little memory", async () => {
  const server = await serve({
    DATABASE_URL: await emptyPostgresUrl(),
    ADMIN_TOKEN: adminToken,
    NODE_OPTIONS: `--max-old-space-size=128 --import=data:text/javascript,${encodeURIComponent(printPeak)}`,
  });
  const store = await people(server.clientFor).openStore({
    rule: pointRule,
    services: { waitlist: true },
  });
  const { id, owner } = store;
  const phone = newPhone();
  const wait = await owner.ok.post("/waitlist", { storeId: id, partySize: 2, phone });

  const setRule = (rule) => owner.put(`/stores/${id}/rule`, rule);
  const pick = (lines, qty) =>
    owner.put(`/waitlist/${wait.id}/cart`, {
      version: 0,
      items: Array(lines).fill({ menuItemId: id, qty }),
    });
  const photo = (bytes) => owner.post("/photos", fileForm(bytes));
  const { preview } = listsOf(store);

  for (const [status, limit, send] of [
    [413, "256 KB", () => owner.post("/earn", { phone: "0".repeat(256 * 1024) })],
    [400, "100", () => owner.get("/cards?limit=101")],
    [400, "10,000,000", () => owner.post("/earn", { phone, amount: 10_000_001 })],
    [400, "100", () => setRule({ ...pointRule, pointRatePct: 100.01 })],
    [400, "100", () => setRule({ ...stampRule, stampsForReward: 101 })],
    [400, "100 lines", () => pick(101, 1)],
    [400, "99", () => pick(1, 100)],
    [413, "15 MB", () => photo(megabytes(15))],
    [413, "60 megapixels", async () => photo(await pixelBomb())],
    [413, "20 MB", () => preview(megabytes(20))],
    [413, "200 MB", () => preview(zipSync({ "xl/styles.xml": megabytes(200) }, { level: 1 }))],
    [413, "200,000 rows", () => preview(`phone,balance\n${"x,1\n".repeat(1_000_000)}`)],
    [413, "200 columns", () => preview(`phone,balance\n${phone},1${",".repeat(5e6)}x`)],
    [413, "200,000 rows", async () => preview(await workbookOfRows(210_000))],
  ]) {
    expect(await send()).toMatchObject({
      status,
      body: { message: expect.stringContaining(limit) },
    });
  }

  expect((await store.earn(phone, 100)).balance).toBe(5);
  await server.stop();
  const peakKilobytes = Number(/peak (\d+)\s*$/.exec(server.output())[1]);
  expect(peakKilobytes / 1024).toBeLessThan(500);
});
