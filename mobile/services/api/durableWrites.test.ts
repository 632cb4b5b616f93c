import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";

import { owner } from "@/testing/samples";

const input = { body: { phone: "010-0000-5678", amount: 1 } };
const disk = new Map();

/** Loads the app's modules afresh over the same storage, as a restart does. */
function launch(user = owner) {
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
  const writes = jest.requireActual("./durableWrites");
  const server = stubs.stubServer();
  return {
    ...session,
    ...writes,
    server,
    storage,
    onlineManager: jest.requireActual("@tanstack/react-query").onlineManager,
    tap: (sent = input) => writes.sendDurably(earn, sent, "+1"),
    states: () => writes.useDurableWrites.getState().writes.map(({ state }) => state),
    loseReplies: () => server.on(earn, stubs.lostReply),
    answer: () => server.on(earn, () => stubs.reply({ balance: 1 })),
    refuse: () => server.on(earn, () => stubs.refusal(409, "earning_off")),
    distinctKeys: () => new Set(server.keysSentTo(earn)).size,
  };
}

async function launchWithLostReply() {
  const app = launch();
  app.loseReplies();
  await expect(app.tap()).rejects.toMatchObject({ code: "unsettled" });
  return app;
}

beforeEach(() => disk.clear());
afterEach(() => jest.restoreAllMocks());

test("a write is on the device before it is sent, and off it once answered", async () => {
  const app = launch();
  app.server.on(earn, () => ({
    status: 200,
    data: [...disk.values()].map((json) => JSON.parse(json)),
  }));

  const storedWhenSent = await app.tap();

  expect(storedWhenSent).toMatchObject([{ key: app.server.keysSentTo(earn)[0], input }]);
  expect(disk.size).toBe(0);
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

  await Promise.all([after.settleWrites(), after.settleWrites()]);
  await after.settleWrites();

  expect(after.server.keysSentTo(earn)).toEqual(before.server.keysSentTo(earn));
  expect(JSON.parse(after.server.requestsTo(earn)[0].data)).toEqual(input.body);
  expect(after.states()).toEqual(["settled"]);
  expect(disk.size).toBe(0);
});

test.each([
  [119, 1],
  [121, 2],
])("a tap %i s after the write settled unseen makes %i write(s) in all", async (seconds, keys) => {
  const app = await launchWithLostReply();
  const now = jest.spyOn(Date, "now").mockReturnValue(1_800_000_000_000);
  app.answer();
  await app.settleWrites();

  now.mockReturnValue(1_800_000_000_000 + seconds * 1000);
  await app.tap();

  expect(app.distinctKeys()).toBe(keys);
});

test("a late refusal is shown and never sent again", async () => {
  const app = await launchWithLostReply();
  app.refuse();
  await app.settleWrites();
  await app.settleWrites();

  expect(app.states()).toEqual(["refused"]);
  expect(app.server.requestsTo(earn)).toHaveLength(2);
  expect(disk.size).toBe(0);
});

test("offline, a new write is turned down and not queued", async () => {
  const app = launch();
  app.onlineManager.setOnline(false);
  await expect(app.tap()).rejects.toMatchObject({ code: "unreachable" });
  expect(disk.size).toBe(0);
});

test("an unsettled write is never sent for the next user", async () => {
  const app = await launchWithLostReply();
  app.startSession({ token: "another", user: owner });
  await app.settleWrites();
  await new Promise(setImmediate);

  expect(app.server.requestsTo(earn)).toHaveLength(1);
  expect(disk.size).toBe(0);
});

test("a write that outlived its sign-in on the device is dropped unsent", async () => {
  await launchWithLostReply();
  const next = launch({ ...owner, id: "the owner of another store" });
  await next.settleWrites();

  expect(next.server.requestsTo(earn)).toHaveLength(0);
  expect(disk.size).toBe(0);
});

const diskFull = () => Promise.reject(new Error("The disk is full."));

test("a write that the server took is a success even if the device cannot forget it", async () => {
  const app = launch();
  app.answer();
  app.storage.removeItem = diskFull;
  await expect(app.tap()).resolves.toEqual({ balance: 1 });
});

test("a retry that cannot be stored keeps its key", async () => {
  const app = await launchWithLostReply();
  app.answer();
  jest.spyOn(app.storage, "setItem").mockImplementationOnce(diskFull);

  await expect(app.tap()).rejects.toMatchObject({ code: "unsettled" });
  await app.tap();

  expect(app.distinctKeys()).toBe(1);
});
