import { dayMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { linkToken } from "../auth/links";
import { refused } from "../testing/client";
import { openLine } from "../testing/lines";
import { newPhone } from "../testing/people";
import { linkIn, useServer } from "../testing/useServer";
import { shortLinkToken } from "./shortLinks";
import { isLongSms } from "./smsText";

const server = useServer();
const expired = refused(401, "link_expired");

test.each(["ko", "en"])(
  "an earn, a join, nearly and a call each fit one SMS in %s",
  async (language) => {
    const [line, customer] = [
      await openLine(server, { name: "느린오후커피집" }),
      await server.signIn(),
    ];
    await customer.ok.patch("/me", { language, notifyMessenger: false });
    const [first] = await line.addMany(3);
    const wait = await line.add(customer.phone);
    for (const step of [
      () => line.earn(customer.phone),
      () => line.act("seat", first),
      () => line.act("call", wait),
    ]) {
      await step();
      await server.work();
    }
    const messages = await server.messagesTo(customer.phone);
    expect(messages.map(({ template }) => template)).toEqual([
      "wait_joined",
      "earn",
      "wait_nearly",
      "wait_called",
    ]);
    for (const message of messages) {
      expect(message).toMatchObject({
        language,
        body: expect.stringMatching(/\/[cw]#[a-z0-9]{15,}$/i),
      });
      expect(isLongSms(message.body), message.body).toBe(false);
    }
  },
);

test("a text's link gives a full one, which lasts no longer", async () => {
  const [store, phone] = [await server.openStore(), newPhone()];
  const { cardId } = await store.earn(phone);
  const short = linkIn(server, (await server.messagesTo(phone))[0]);
  server.advance(30 * dayMs - 1_000);
  await server.work();
  const { token, subjectId } = await short.ok.get("/link");
  const full = server.clientFor(token);
  expect([subjectId, (await full.ok.get(`/cards/${cardId}`)).balance]).toEqual([cardId, 1]);
  expect((await full.ok.get("/link")).token).toBe(token);
  server.advance(1_000);
  for (const holder of [short, full]) expect(await holder.get("/link")).toMatchObject(expired);
});

test("no link opens with one character changed, left out or added", async () => {
  const store = await server.openStore();
  const [phone, neighbour] = [newPhone(), newPhone()];
  for (const number of [phone, neighbour]) await store.earn(number);
  const { token } = linkIn(server, (await server.messagesTo(phone))[0]);
  const { token: neighbours } = linkIn(server, (await server.messagesTo(neighbour))[0]);
  const altered = [...token].map(
    (character, place) =>
      token.slice(0, place) + (character === "1" ? "2" : "1") + token.slice(place + 1),
  );
  const swapped = neighbours.slice(0, -14) + token.slice(-14);
  for (const wrong of [
    ...altered,
    swapped,
    token.slice(0, -1),
    `${token}1`,
    `0${token}`,
    "z".repeat(24),
  ])
    expect((await server.clientFor(wrong).get("/link")).status, wrong).toBe(401);
});

test("deleting the account ends its links", async () => {
  const [store, customer] = [await server.openStore(), await server.signIn()];
  await store.earn(customer.phone);
  const link = linkIn(server, (await server.messagesTo(customer.phone))[0]);
  await customer.ok.delete("/me");
  expect(await link.get("/link")).toMatchObject(expired);
});

test("every link ends in a letter or a digit", () => {
  const scope = server.scope();
  for (let id = 1; id <= 500; id += 1) {
    expect(shortLinkToken(scope, { id, subjectId: "", createdAtMs: 0 })).toMatch(
      /^[a-z0-9]{15,}$/i,
    );
    expect(linkToken(scope, "cardLink", "0".repeat(32), new Date(id * 1000))).toMatch(/[a-z0-9]$/i);
  }
});
