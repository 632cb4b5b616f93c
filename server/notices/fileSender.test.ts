import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, onTestFinished, test } from "vitest";

import { createLog } from "../log";
import { providerKey, providerShapes, startProvider } from "../testing/standInProviders";
import { fileSender } from "./fileSender";
import { readSenderFile } from "./senderFile";

const folder = mkdtempSync(join(tmpdir(), "store-stamp-sender-"));
afterAll(() => rmSync(folder, { recursive: true }));

function read(content) {
  const path = join(folder, "sender.json");
  const isRaw = typeof content === "string" || Buffer.isBuffer(content);
  writeFileSync(path, isRaw ? content : JSON.stringify(content));
  return readSenderFile(path);
}

const store = `"A&B" {{to}} \\ $& %41+`;
const message = {
  ...{ id: "notice_1_1_sms", channel: "sms", to: "+821000005678", kind: "earn", template: "earn" },
  ...{
    language: "ko",
    variables: { store, delta: 1 },
    body: `[${store}] 적립\nhttps://a.example/c#x`,
  },
};

async function senderTo(take, describeFile) {
  const [provider, logged] = [await startProvider(take), []];
  onTestFinished(provider.stop);
  const log = createLog({ write: (line) => logged.push(line) });
  return { provider, logged, sender: fileSender(read(describeFile(provider.origin)), log) };
}

describe.each(Object.entries(providerShapes))("%s", (_, shape) => {
  const senderWith = (key) =>
    senderTo(shape.take, (origin) => ({ sms: shape.describe(origin, key) }));

  test("gets each text as it was typed, and a long one as long", async () => {
    const { sender, provider } = await senderWith(providerKey);
    const bodies = [message.body, "가".repeat(45), `${"가".repeat(45)}.`];
    for (const body of bodies)
      expect((await sender.send({ ...message, body })).outcome).toBe("sent");
    expect(sender.channels).toEqual(["sms"]);
    expect(provider.taken).toEqual(
      bodies.map((body, place) => ({ to: "01000005678", body, isLong: place === 2 })),
    );
  });

  test("refuses a wrong key, which reaches neither the answer nor the log", async () => {
    const { sender, provider, logged } = await senderWith("wr0ng+/&=hunter2");
    const refusal = await sender.send(message);
    provider.stop();
    const outage = await sender.send(message);
    expect([refusal.outcome, outage.outcome, logged.length]).toEqual(["failed", "failed", 2]);
    expect(refusal.answer).toMatch(/^(200|401) \{.*…/);
    expect(JSON.stringify([refusal, outage, logged])).not.toMatch(
      /wr0ng|hunter2|application-key|YWNjb3Vud/,
    );
  });
});

test("a messenger gets its own template names, and the variables as data wherever they stand", async () => {
  const echo = ({ url, headers }, body) => [
    200,
    { results: [{ code: 0 }] },
    { url, id: headers["x-id"], ...JSON.parse(body) },
  ];
  const { sender, provider } = await senderTo(echo, (origin) => ({
    messenger: {
      url: `${origin}/send?shop={{variables.store}}`,
      headers: { "X-Id": "{{id}}" },
      json: {
        code: "{{template}}",
        all: "{{variables}}",
        one: ["{{ variables.delta }}{{variables.none}}", 7],
      },
      templates: { earn: { ko: "TK_1", en: "TE_1" }, redeem: "T_2" },
      sentWhen: { path: "results[0].code", equals: "0" },
    },
  }));
  for (const change of [{}, { language: "en" }, { template: "redeem" }, { template: "other" }])
    expect((await sender.send({ ...message, channel: "messenger", ...change })).outcome).toBe(
      "sent",
    );
  expect(provider.taken.map(({ code }) => code)).toEqual(["TK_1", "TE_1", "T_2", "other"]);
  expect(provider.taken[0]).toMatchObject({
    id: message.id,
    all: message.variables,
    one: ["1", 7],
  });
  expect(new URLSearchParams(provider.taken[0].url.split("?")[1]).get("shop")).toBe(store);
});

test("a nested form has bracketed names", async () => {
  const { sender, provider } = await senderTo(
    (_, body) => [200, {}, Object.fromEntries(new URLSearchParams(body))],
    (url) => ({ sms: { url, form: { to: [{ number: "{{to}}" }], test: false } } }),
  );
  await sender.send(message);
  expect(provider.taken).toEqual([{ "to[0][number]": message.to, test: "false" }]);
});

const sms = { url: "https://provider.example/send", form: { key: "hunter2", msg: "{{body}}" } };

test("a file that Notepad began with a byte-order mark is read", () => {
  expect(read(`\ufeff${JSON.stringify({ sms })}`)).toEqual({ sms });
});

test.each([
  ['{\n"sms": {"key": "hunter2",}}', "must be JSON in UTF-8 (line 2)"],
  ['{"sms": hunter2}', "must be JSON"],
  [Buffer.from([0x22, 0xb0, 0xa1, 0x22]), "in UTF-8"],
  [[], "the file must be an object"],
  [{}, "must describe some of"],
  [{ fax: sms }, "fax is not a known field"],
  [{ sms: { ...sms, url: "hunter2" } }, "sms.url must be an http(s) address"],
  [{ sms: { ...sms, url: "https://a:hunter2%@provider.example" } }, "sms.url must"],
  [{ sms: { form: sms.form } }, "sms.url must"],
  [{ sms: { ...sms, json: {} } }, "sms must have either form or json"],
  [{ sms: { url: sms.url } }, "sms must have either form or json"],
  [{ sms: { ...sms, sentwhen: {} } }, "sms.sentwhen is not a known field"],
  [{ sms: { ...sms, sentWhen: { path: "code" } } }, "sms.sentWhen.equals must"],
  [{ sms: { ...sms, form: { a: [{ b: "hunter2 {{text}}" }] } } }, "sms.form.a.0.b can hold only"],
  [{ sms: { ...sms, headers: { Key: "hunter2\n" } } }, "sms.headers.Key must be ASCII"],
  [{ sms: { ...sms, headers: { Key: "{{body}}" } } }, "sms.headers.Key can hold only"],
  [{ sms: { ...sms, long: { json: {} } } }, "sms.long must have the same kind"],
  [{ sms: { ...sms, templates: { earn: 1 } } }, "sms.templates.earn must"],
])("the file %j is refused with: %s", (content, problem) => {
  expect(() => read(content)).toThrow(problem);
  expect(() => read(content)).toThrow(/^SENDER_FILE(?![^]*hunter2)/);
});
