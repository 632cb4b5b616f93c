import { readFileSync } from "node:fs";

import { parse } from "csv-parse/sync";
import ExcelJS from "exceljs";

export function sampleList(name) {
  return readFileSync(new URL(`../imports/samples/${name}`, import.meta.url));
}

/** A list under the plain header, from rows such as `[phone, 617, "2031-03-31"]`. */
export function listOf(...rows) {
  return ["phone,balance,expires", ...rows.map((row) => row.join())].join("\n");
}

export async function workbookOf(sheets) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export function upload(content) {
  const form = new FormData();
  form.append("file", new Blob([content]), "회원 목록.csv");
  return form;
}

/** What a store's owner does with lists. Each gives the whole reply. */
export function listsOf(store, client = store.owner) {
  const base = `/stores/${store.id}`;
  const send = (content, query, headers) =>
    client.post(`${base}/imports?${new URLSearchParams(query)}`, upload(content), headers);
  const exported = async (what, headers) =>
    (await client.ok.get(`${base}/exports/${what}`, undefined, headers)).toString();
  return {
    exported,
    preview: send,
    commit: (content, query, headers) => send(content, { commit: true, ...query }, headers),
    undo: (reply, body, headers) =>
      client.post(`${base}/imports/${reply.body.importId}/undo`, body, headers),
    history: async () => (await client.ok.get(`${base}/imports`)).items,
    /** The customer export's numbers, balances and dates, sorted. */
    async lots() {
      const rows = parse(await exported("customers"), { from: 2, bom: true });
      return rows.map((row) => row.slice(0, -4).join()).sort();
    },
  };
}
