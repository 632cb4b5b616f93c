import { execFile } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { newPhone } from "../testing/people";
import { listen } from "../testing/sockets";
import { useServer } from "../testing/useServer";
import { outgoingCalls } from "./outgoingCalls";

const server = useServer();
const readDocument = () => server.guest.ok.get("/docs/json");
const headersOf = ({ parameters = [] }) =>
  parameters.filter((each) => each.in === "header").map(({ name }) => name);

test("every operation has an id of its own, and names its headers", async () => {
  const { paths, webhooks } = await readDocument();
  const ids = Object.values({ ...paths, ...webhooks })
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(new Set(ids).size).toBe(ids.length);
  for (const id of ids) expect(id).toMatch(/^[a-z][A-Za-z]+$/);

  expect(headersOf(paths["/api/earn"].post)).toEqual(["Idempotency-Key"]);
  expect(headersOf(paths["/api/counter/look-up"].post)).toEqual([]);
  const signed = [paths["/api/payments/deposits"], paths["/api/messages/reports"]];
  for (const { post } of [...signed, ...Object.values(webhooks)])
    expect(headersOf(post)).toEqual(["webhook-id", "webhook-timestamp", "webhook-signature"]);
});

test("a message is as the document describes it", async () => {
  const phone = newPhone();
  await (await server.openStore()).earn(phone);
  await server.guest.ok.post("/auth/code", { phone });
  const messages = await server.messagesTo(phone);
  expect(messages).toHaveLength(2);
  for (const message of messages)
    expect(outgoingCalls.sendMessage.body.parse(message)).toEqual(message);
});

test("a client generated from the document earns once under a key, and imports a list", async () => {
  // Under node_modules, where the generated file finds its runtime.
  const folder = resolve("node_modules/.cache/store-stamp/client");
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/api.json`, JSON.stringify(await readDocument()));
  await promisify(execFile)("npx", ["oazapfts", "--optimistic", "api.json", "api.ts"], {
    cwd: folder,
  });
  const client = await import(`${folder}/api.ts`);

  const store = await server.openStore();
  client.defaults.baseUrl = await listen(server.app);
  client.defaults.headers = { authorization: `Bearer ${store.owner.token}` };
  const phone = newPhone();
  const earn = () => client.postEarn({ phone, amount: 3 }, { idempotencyKey: "sale-1" });
  expect([await earn(), await earn()]).toMatchObject([{ balance: 3 }, { balance: 3 }]);

  const file = new Blob([`전화번호,스탬프\n${newPhone()},4\n${newPhone()},5\n`]);
  const imported = await client.postStoresByStoreIdImports(store.id, { file }, { commit: "true" });
  expect(imported).toMatchObject({ customers: 2, total: 9, importId: "1" });
});
