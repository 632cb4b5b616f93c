import { getMe } from "@store-stamp/contract/auth/endpoints";
import { closeCodes } from "@store-stamp/contract/live/messages";
import { focusManager, QueryObserver } from "@tanstack/react-query";

import { callApi } from "@/services/api/client";
import { queryClient } from "@/services/api/queryClient";
import { useSession } from "@/store/session";

import { keepLive } from "./socket";
import { useLive } from "./status";

jest.mock("@/services/api/client", () => ({ callApi: jest.fn(async () => {}) }));

let sockets, stop;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

class StandInSocket {
  static OPEN = 1;
  sent = [];
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  send = (text) => this.sent.push(JSON.parse(text));
  close = () => (this.readyState = 3);
  accept() {
    this.readyState = 1;
    this.onopen();
    this.tell([]);
  }
  tell = (changed) => this.onmessage({ data: JSON.stringify({ changed }) });
}

/** A query in view, whose load takes `ms`. */
function show(reads, { live = { linkToken: null }, data = {}, ms = 0, key = Math.random() } = {}) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, ms, data)));
  const meta = { reads, live: live || undefined };
  const observer = new QueryObserver(queryClient, { queryKey: [key], queryFn, meta });
  return { loads: () => queryFn.mock.calls.length, hide: observer.subscribe(() => {}) };
}

async function connected() {
  await pass(100);
  sockets.at(-1).accept();
  return sockets.at(-1);
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = StandInSocket;
  useSession.setState({ token: "sign-in" });
  stop = keepLive();
});

afterEach(() => {
  stop();
  queryClient.clear();
  focusManager.setFocused(true);
  jest.useRealTimers();
});

test("one socket carries the sign-in, the links and the stores on screen, none in its address", async () => {
  const wait = show(["line", "cart"], { live: { linkToken: "link" }, data: { storeId: "grill" } });
  const socket = await connected();
  wait.hide();
  await pass(100);
  expect(sockets).toHaveLength(1);
  expect(socket.url).toMatch(/^ws.*\/api\/live$/);
  expect(socket.sent).toEqual([
    { tokens: ["sign-in", "link"], stores: [{ id: "grill", topics: ["line"] }] },
    { tokens: ["sign-in"], stores: [] },
  ]);
});

test("news loads only the polled queries that show it", async () => {
  const queries = [show(["line"]), show(["menu"]), show(["line"], { live: false })];
  const socket = await connected();
  socket.tell(["line"]);
  await pass(100);
  expect(queries.map(({ loads }) => loads())).toEqual([2, 1, 1]);
  socket.tell("all");
  await pass(100);
  expect(queries.map(({ loads }) => loads())).toEqual([3, 2, 1]);
});

test("a slow load is left to finish, and one more follows it", async () => {
  const { loads } = show(["line"], { ms: 2_000 });
  const socket = await connected();
  for (let told = 0; told < 5; told += 1) socket.tell(["line"]);
  await pass(1_000);
  expect(loads()).toBe(1);
  await pass(5_000);
  expect(loads()).toBe(2);
});

test("a socket that falls silent is given up, and another is tried ever more slowly", async () => {
  await connected();
  await pass(13_000);
  expect(useLive.getState()).toBe(true);
  await pass(1_000);
  expect(useLive.getState()).toBe(false);
  await pass(10 * 60_000);
  expect(sockets.length).toBeGreaterThan(5);
  expect(sockets.length).toBeLessThan(25);
});

test("an ended token is put to the server, whose refusal ends the sign-in", async () => {
  (await connected()).onclose({ code: closeCodes.tokenEnded });
  await pass(1_500);
  expect(callApi).toHaveBeenCalledWith(getMe, {});
});

test("an app out of view, or a guest with nothing to watch, keeps no socket", async () => {
  const socket = await connected();
  focusManager.setFocused(false);
  await pass(100);
  expect(socket.readyState).toBe(3);
  useSession.setState({ token: null });
  focusManager.setFocused(true);
  await pass(100);
  expect(sockets).toHaveLength(1);
});

test("a query stays live beside a reader of it that does not poll", async () => {
  const [polled, plain] = [show(["line"], { key: 1 }), show(["line"], { key: 1, live: null })];
  const socket = await connected();
  await pass(1_000);
  const before = polled.loads() + plain.loads();
  socket.tell(["line"]);
  await pass(1_000);
  expect(polled.loads() + plain.loads()).toBe(before + 1);
});
