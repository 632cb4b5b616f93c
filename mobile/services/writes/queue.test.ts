import { verifyCode } from "@store-stamp/contract/auth/endpoints";
import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import { pauseLine } from "@store-stamp/contract/waitlist/endpoints";

import { owner, stampCard, storeId } from "@/testing/samples";

const input = { body: { phone: "010-0000-5678", amount: 1 } };
const earned = { ...stampCard, entryId: "1", cardId: stampCard.id, delta: 1, balance: 8 };
const disk = new Map();
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** Loads the app's modules afresh over the same storage, as a restart does. */
function launch(user = owner) {
  jest.clearAllTimers();
  jest.resetModules();
  const storage = Object.assign(jest.requireMock("@react-native-async-storage/async-storage"), {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
    getAllKeys: async () => [...disk.keys()],
  });
  const session = jest.requireActual("@/store/session");
  session.startSession({ token: "token", user });
  const stubs = jest.requireActual("@/testing/stubServer");
  const queue = jest.requireActual("./queue");
  const { allWrites } = jest.requireActual("./write");
  const server = stubs.stubServer();
  return {
    ...{ ...session, ...queue, ...stubs, server, storage, allWrites },
    onlineManager: jest.requireActual("@tanstack/react-query").onlineManager,
    async tap(sent = input, options = {}) {
      queue.enqueue(earn, sent, { label: "+1", ...options });
      await pass();
    },
    async pause(paused) {
      queue.enqueue(pauseLine, { params: { storeId }, body: { paused } });
      await pass();
    },
    states: () => allWrites().map(({ state }) => state),
    loseReplies: () => server.on(earn, stubs.lostReply),
    answer: () => server.on(earn, () => stubs.reply(earned)),
    refuse: () => server.on(earn, () => stubs.refusal(409, "earning_off", "Earning is off.")),
    distinctKeys: () => new Set(server.keysSentTo(earn)).size,
  };
}

async function launchWithLostReply() {
  const app = launch();
  app.loseReplies();
  await app.tap();
  expect(app.states()).toEqual(["unsettled"]);
  return app;
}

beforeEach(() => {
  jest.useFakeTimers();
  disk.clear();
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("a write is on the device before it is sent, and off it once answered", async () => {
  const app = launch();
  let storedWhenSent;
  app.server.on(earn, () => {
    storedWhenSent = [...disk.values()].map((json) => JSON.parse(json));
    return app.reply(earned);
  });
  await app.tap();

  expect(storedWhenSent).toMatchObject([{ key: app.server.keysSentTo(earn)[0], input }]);
  expect([disk.size, app.states()]).toEqual([0, []]);
});

test("two answered writes of the same input are two writes", async () => {
  const app = launch();
  app.answer();
  await app.tap();
  await app.tap();
  expect(app.distinctKeys()).toBe(2);
});

test("a double tap is one request", async () => {
  const app = launch();
  app.answer();
  await Promise.all([app.tap(), app.tap()]);
  expect(app.server.requestsTo(earn)).toHaveLength(1);
});

test("a second tap after a lost reply reuses the key, and another input does not", async () => {
  const app = await launchWithLostReply();
  app.answer();

  await app.tap();
  expect(app.distinctKeys()).toBe(1);
  await app.tap({ body: { ...input.body, amount: 2 } });
  expect(app.distinctKeys()).toBe(2);
});

test("a lost reply is settled after a restart, once, with the same key and body", async () => {
  const before = await launchWithLostReply();
  const after = launch();
  after.answer();

  await after.resumeWrites();
  await pass(10_000);

  expect(after.server.keysSentTo(earn)).toEqual(before.server.keysSentTo(earn));
  expect(JSON.parse(after.server.requestsTo(earn)[0].data)).toEqual(input.body);
  expect(after.allWrites()).toMatchObject([{ state: "settled", reply: { entryId: "1" } }]);
  expect(disk.size).toBe(0);
});

test("an earn that release 0.1.0 left on the device goes through, however late", async () => {
  const endpoint = { method: "POST", path: "/earn", access: ["staff", "lockedTablet"] };
  const stored = { key: "old-key", caller: owner.id, endpoint, input, label: "+1" };
  disk.set("user:write:old-key", JSON.stringify(stored));
  const app = launch();
  app.loseReplies();
  await app.resumeWrites();
  jest.setSystemTime(Date.now() + 72 * 3_600_000);
  app.answer();
  await pass(5_000);

  expect(app.server.keysSentTo(earn)).toEqual(["old-key", "old-key"]);
  expect(app.states()).toEqual(["settled"]);
});

test.each([
  [119, 1],
  [121, 2],
])("a tap %i s after the write settled unseen makes %i write(s) in all", async (seconds, keys) => {
  const app = await launchWithLostReply();
  app.answer();
  await pass(1_000 + seconds * 1000);
  await app.tap();
  expect(app.distinctKeys()).toBe(keys);
});

test("a refusal is never sent again, and outlasts a restart until it is dealt with", async () => {
  const app = await launchWithLostReply();
  app.refuse();
  await pass(60_000);
  expect(app.server.requestsTo(earn)).toHaveLength(2);

  const after = launch();
  await after.resumeWrites();
  const [write] = after.allWrites();
  expect([write.state, write.label, write.error.message]).toEqual([
    "refused",
    "+1",
    "Earning is off.",
  ]);
  expect(after.server.requestsTo(earn)).toHaveLength(0);
  after.forgetWrite(write.key);
  await pass();
  expect(disk.size).toBe(0);
});

test("each write fails apart from the others", async () => {
  const app = await launchWithLostReply();
  app.refuse();
  await app.tap({ body: { phone: "010-0000-1111", amount: 1 } });
  app.answer();
  await app.tap({ body: { phone: "010-0000-2222", amount: 1 } });
  expect(app.states()).toEqual(["unsettled", "refused"]);
});

test("offline, a new write is turned down unsent, unless it was promised", async () => {
  const app = launch();
  app.loseReplies();
  app.onlineManager.setOnline(false);
  await app.tap();
  expect([app.states(), app.distinctKeys()]).toEqual([["refused"], 0]);

  await app.tap(input, { evenOffline: true });
  await pass(600_000);
  app.answer();
  app.onlineManager.setOnline(true);
  await pass();
  expect([app.states(), app.distinctKeys()]).toEqual([["refused", "settled"], 1]);
});

test("on, off and on again reach the server in that order, even after lost replies", async () => {
  const app = launch();
  app.server.on(pauseLine, app.lostReply);
  for (const paused of [true, false, true]) await app.pause(paused);
  const taken = [];
  app.server.on(pauseLine, ({ data }) => {
    taken.push(JSON.parse(data).paused);
    return { status: 204 };
  });
  await pass(5_000);
  expect(taken).toEqual([true, false, true]);
});

test("a write whose key the server may have forgotten is not sent again", async () => {
  const app = launch();
  app.server.on(pauseLine, app.lostReply);
  await app.pause(true);
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
  await pass(10_000);
  expect([app.states(), app.server.requestsTo(pauseLine).length]).toEqual([["unknown"], 1]);
});

test("a code is never stored, and only another tap sends it again, under the same key", async () => {
  const app = launch();
  const code = { body: { phone: "010-0000-5678", code: "123456" } };
  app.server.on(verifyCode, app.lostReply);
  app.enqueue(verifyCode, code);
  await pass(60_000);
  expect([disk.size, app.states()]).toEqual([0, ["unknown"]]);

  app.enqueue(verifyCode, code);
  await pass();
  const [first, ...others] = app.server.keysSentTo(verifyCode);
  expect(others).toEqual([first]);
});

test("an unsettled write is never sent for the next user", async () => {
  const app = await launchWithLostReply();
  app.startSession({ token: "another", user: owner });
  await pass(10_000);

  expect(app.server.requestsTo(earn)).toHaveLength(1);
  expect(disk.size).toBe(0);
});

test("a write that outlived its sign-in on the device is dropped unsent", async () => {
  await launchWithLostReply();
  const next = launch({ ...owner, id: "the owner of another store" });
  await next.resumeWrites();

  expect(next.server.requestsTo(earn)).toHaveLength(0);
  expect(disk.size).toBe(0);
});

test("a device that cannot store still writes, and keeps its key for a retry", async () => {
  const app = launch();
  app.storage.setItem = app.storage.removeItem = () => Promise.reject(new Error("Full"));
  app.loseReplies();
  await app.tap();
  app.answer();
  await pass(1_000);
  expect([app.states(), app.distinctKeys()]).toEqual([["settled"], 1]);
});
