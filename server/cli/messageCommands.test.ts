import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";

import { expect, onTestFinished, test } from "vitest";

import { scratchFolder } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { cli, serve } from "../testing/processes";
import { providerKey, providerShapes, startProvider } from "../testing/standInProviders";

function settingsWith(file) {
  const folder = scratchFolder();
  const SENDER_FILE = join(folder, "sender.json");
  writeFileSync(SENDER_FILE, JSON.stringify(file));
  return {
    SENDER_FILE,
    DATA_DIR: join(folder, "data"),
    ADMIN_TOKEN: adminToken,
    PUBLIC_URL: "https://shop.example",
  };
}

test("with a sender file alone, tests, codes and notices go out, and its key is kept nowhere", async () => {
  const shape = providerShapes["a form that refuses with a 200"];
  let isExpired = false;
  const provider = await startProvider((request, body) =>
    isExpired
      ? [200, { result_code: -1, message: `${providerKey} has expired` }]
      : shape.take(request, body),
  );
  onTestFinished(provider.stop);
  const settings = settingsWith({ sms: shape.describe(provider.origin, providerKey) });
  const server = await serve(settings);
  expect(await server.cli("test-message", "010-0000-5678")).toBe(
    'The provider accepted the text.\n200 {"result_code":1}',
  );

  const name = `"A&B" {{to}}`;
  const store = await people(server.clientFor).openStore({ name });
  await server.clientFor().ok.post("/auth/code", { phone: "010-0000-5678" });
  await store.earn("010-0000-5678");
  await expect.poll(() => provider.taken.length, { timeout: 30_000 }).toBe(3);
  expect(provider.taken).toMatchObject(Array(3).fill({ to: "01000005678", isLong: false }));
  expect(provider.taken[2].body).toContain(`[${name}] 스탬프 1개 적립`);

  isExpired = true;
  const refusal = await server.cli("test-message", "010-0000-5678");
  expect(refusal).toMatch(/^exit 1: The text was not sent.\n200 .*… has expired/);
  const backup = join(scratchFolder(), "backup");
  await server.cli("backup", backup);
  expect(refusal + server.output() + gunzipSync(readFileSync(backup))).not.toContain(
    "of-the-provider",
  );
});

test("a wrong sender file stops the start and names the field", async () => {
  const settings = settingsWith({ sms: { url: "provider.example", form: {} } });
  expect(await cli(settings, "serve")).toBe(
    "exit 1: SENDER_FILE: sms.url must be an http(s) address",
  );
  expect(await cli({ ...settings, SENDER_FILE: "none.json" }, "serve")).toMatch(
    /^exit 1: SENDER_FILE cannot be read/,
  );
});

test("templates prints each wording with its variables, and needs no server", async () => {
  expect(await cli({}, "templates")).toContain(
    "earn (ko): store, amount, balance, threshold, link\n[#{store}] 스탬프 #{amount}개 적립 (#{balance}/#{threshold})\n#{link}\n\nearn (en)",
  );
});
