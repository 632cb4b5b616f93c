import { cartWrite } from "@store-stamp/contract/menu/cart";
import { getCart, saveCart } from "@store-stamp/contract/menu/cartEndpoints";
import {
  acceptLines,
  indexMenu,
  pickLine,
  priceCart,
  priceLine,
} from "@store-stamp/contract/menu/pricing";
import { pollMs } from "@store-stamp/contract/notices/endpoints";

import { userStorage } from "@/services/userStorage";
import { allWrites } from "@/services/writes/write";
import { changeDraft, moveDraftOnto, pendingFor, queueChanges, useCarts } from "@/store/carts";
import { endSession, startSession } from "@/store/session";
import { customer, storeId } from "@/testing/samples";
import { lostReply, refusal, reply, stubServer } from "@/testing/stubServer";

import { applyChanges, emptyContents, toWrite, withPending } from "./changes";
import { sendChanges } from "./sendChanges";

const dish = (digit, name, minQty = 1) => ({
  ...{ id: `00000000-0000-4000-8000-00000000000${digit}`, name, minQty },
  ...{ price: 1_000, soldOut: false, options: [] },
});
const [belly, neck, stew] = [dish(1, "삼겹살", 2), dish(2, "목살"), dish(3, "찌개")];
const lineOf = (item, qty = 1) => ({
  ...priceLine(pickLine(item, { qty: item.minQty, options: [] }), item),
  qty,
});
const add = (item, qty = 1) => ({ kind: "add", line: lineOf(item, qty) });
const quantities = ({ items }) => Object.fromEntries(items.map(({ name, qty }) => [name, qty]));

const waitId = "wait";
const cartFacts = {
  ...{ storeId, queueNo: 1, partySize: 2, table: null, total: 0, state: "open", viewer: "party" },
  ...{ done: false, orderId: null, unseen: false, changedAt: null },
};

/** The server's side of one cart. `network` says what becomes of each next write. */
function fakeCart() {
  const fake = {
    menu: indexMenu([belly, neck, stew]),
    cart: { ...emptyContents, ...cartFacts, version: 0, marks: [], editable: true },
    network: [],
    readsToLose: 0,
    save(body) {
      const { version, items, note, marks } = cartWrite.parse(body);
      if (!fake.cart.editable) throw refusal(409, "cart_closed");
      if (version !== fake.cart.version) throw refusal(409, "cart_stale");
      try {
        const priced = priceCart(acceptLines(items, fake.menu, fake.cart.items), fake.menu);
        fake.cart = {
          ...fake.cart,
          ...priced,
          note,
          version: version + 1,
          marks: [...fake.cart.marks, ...marks],
        };
      } catch ({ status, code, text }) {
        throw refusal(status, code, text.ko);
      }
    },
    companion: (...changes) =>
      fake.save(toWrite(fake.cart.version, applyChanges(fake.cart, changes))),
    async send() {
      void sendChanges({ waitId, show: (cart) => (fake.shown = cart) }, fake.shown);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  fake.shown = fake.cart;
  const http = stubServer();
  const kept = new Map();
  http.on(getCart, () => (fake.readsToLose-- > 0 ? lostReply() : reply(fake.cart)));
  http.on(saveCart, ({ data, headers: { "Idempotency-Key": key } }) => {
    const fate = fake.network.shift();
    try {
      if (fate !== "requestLost" && !kept.has(key)) {
        fake.save(JSON.parse(data));
        kept.set(key, fake.cart);
      }
    } catch (refused) {
      return refused;
    }
    return fate ? lostReply() : reply(kept.get(key));
  });
  return fake;
}

/** Forgets all but what is on the device's storage. */
async function restartApp() {
  await jest.advanceTimersByTimeAsync(0);
  const stored = await userStorage.getItem("carts");
  startSession({ token: "token", user: customer });
  endSession();
  await jest.advanceTimersByTimeAsync(0);
  await userStorage.setItem("carts", stored);
  await useCarts.persist.rehydrate();
}

const problems = () => useCarts.getState().problems[waitId];

let server;
beforeEach(() => {
  jest.useFakeTimers();
  useCarts.setState(useCarts.getInitialState());
  server = fakeCart();
});
afterEach(() => expect(allWrites()).toEqual([]));

test("changes are applied again to a cart that a companion changed first", async () => {
  queueChanges(waitId, [add(neck), add(belly), add(belly)]);
  server.companion(add(neck, 2), add(stew));
  await server.send();
  expect(quantities(server.cart)).toEqual({ 목살: 3, 찌개: 1, 삼겹살: 3 });
  expect([server.shown, pendingFor(waitId), problems()]).toEqual([server.cart, [], undefined]);
});

test.each(["requestLost", "replyLost"])(
  "%s: the pick counts once, on screen and after a restart",
  async (fate) => {
    server.network = [fate];
    queueChanges(waitId, [add(neck)]);
    await server.send();
    server.companion(add(neck, 10));
    expect(quantities(withPending(server.cart, pendingFor(waitId)))).toEqual({ 목살: 11 });

    await restartApp();
    expect(pendingFor(waitId)).toHaveLength(1);
    queueChanges(waitId, [add(neck, 20)]);
    await server.send();
    expect(quantities(server.cart)).toEqual({ 목살: 31 });
  },
);

test("it keeps trying by itself while the server is out of reach", async () => {
  server.network = ["requestLost", "requestLost"];
  queueChanges(waitId, [add(neck)]);
  await server.send();
  server.companion(add(stew));
  server.readsToLose = 2;
  await jest.advanceTimersByTimeAsync(4 * pollMs);
  expect(quantities(server.shown)).toEqual({ 찌개: 1, 목살: 1 });
});

test("any mix of lost requests, lost replies and companions adds each pick once", async () => {
  const events = ["requestLost", "replyLost", "companion"];
  for (let mix = 0; mix < events.length ** 4; mix++) {
    server = fakeCart();
    const story = [...mix.toString(3).padStart(4, "0")].map((digit) => events[digit]);
    const companions = story.filter((event) => event === "companion").length;
    for (const event of story) {
      if (event === "companion") server.companion(add(neck, 10));
      else server.network.push(event);
      queueChanges(waitId, [add(neck)]);
      await server.send();
    }
    await jest.advanceTimersByTimeAsync(4 * pollMs);
    expect([story, quantities(server.cart).목살, pendingFor(waitId)]).toEqual([
      story,
      4 + 10 * companions,
      [],
    ]);
  }
});

test("one change that the server refuses is named, and the others are saved", async () => {
  server.menu = indexMenu([belly, stew]);
  queueChanges(waitId, [add(belly), add(neck), add(stew)]);
  await server.send();
  expect(quantities(server.cart)).toEqual({ 삼겹살: 2, 찌개: 1 });
  expect(problems()).toEqual([expect.stringMatching(/목살.*메뉴판에 없는/)]);
});

test("once the wait has ended, only what never arrived is reported", async () => {
  server.network = ["replyLost"];
  queueChanges(waitId, [add(neck)]);
  await server.send();
  queueChanges(waitId, [add(stew)]);
  server.cart = { ...server.cart, editable: false };
  await jest.advanceTimersByTimeAsync(pollMs);
  expect(problems()).toEqual([expect.stringMatching(/^찌개 /)]);
  expect(pendingFor(waitId)).toEqual([]);
});

test("a cart begun before joining moves onto the wait once, even from two tabs", async () => {
  changeDraft(storeId, server.menu, [add(belly), { kind: "note", from: "", to: "땅콩" }]);
  const otherTab = useCarts.getState();
  server.companion(add(belly, 3), { kind: "note", from: "", to: "새우" });
  for (let tab = 0; tab < 2; tab++) {
    useCarts.setState(otherTab);
    moveDraftOnto(waitId, storeId);
    await server.send();
  }
  expect([quantities(server.cart), server.cart.note]).toEqual([{ 삼겹살: 5 }, "새우\n땅콩"]);
  expect(useCarts.getState().drafts[storeId]).toBeUndefined();
});

test("a cart and changes that release 0.1.0 stored on the device still reach the wait", async () => {
  const state = {
    drafts: { [storeId]: { items: [lineOf(belly, 2)], note: "땅콩", content: [], id: "draft" } },
    pending: { [waitId]: [{ editor: "run", number: 1, change: add(neck), madeAt: Date.now() }] },
  };
  await userStorage.setItem("carts", JSON.stringify({ state, version: 0 }));
  await useCarts.persist.rehydrate();
  moveDraftOnto(waitId, storeId);
  await server.send();
  expect([quantities(server.cart), server.cart.note]).toEqual([{ 목살: 1, 삼겹살: 2 }, "땅콩"]);
});

test("a long note written offline joins a companion's long one", async () => {
  const [mine, theirs] = ["가", "나"].map((letter) => letter.repeat(200));
  queueChanges(waitId, [{ kind: "note", from: "", to: mine }]);
  server.companion({ kind: "note", from: "", to: theirs });
  await server.send();
  expect([server.cart.note, problems()]).toEqual([`${theirs}\n${mine}`, undefined]);
});

test("two phones change one line at once: one line, and the second is told", async () => {
  server.companion(add(neck, 3));
  const line = lineOf(neck, 3);
  queueChanges(waitId, [{ kind: "replace", line, next: lineOf(belly, 3) }]);
  server.companion({ kind: "replace", line, next: lineOf(stew, 3) });
  await server.send();
  expect(quantities(server.cart)).toEqual({ 찌개: 3 });
  expect(problems()).toEqual([expect.stringMatching(/목살.*일행이 먼저/)]);
});

test("signing out leaves no cart on the device", async () => {
  startSession({ token: "token", user: customer });
  changeDraft(storeId, server.menu, [add(neck)]);
  queueChanges(waitId, [add(stew)]);
  endSession();
  await restartApp();
  expect(useCarts.getState()).toEqual({ drafts: {}, pending: {}, problems: {}, unpaid: {} });
});

test.each([
  [
    "removing leaves what a companion added",
    { kind: "remove", line: lineOf(neck, 1) },
    { 삼겹살: 2, 목살: 2 },
  ],
  [
    "lessening stops at the minimum",
    { kind: "lessen", line: lineOf(belly, 3), by: 1 },
    { 삼겹살: 2, 목살: 3 },
  ],
  [
    "lessening what is gone does nothing",
    { kind: "lessen", line: lineOf(stew, 2), by: 1 },
    { 삼겹살: 2, 목살: 3 },
  ],
  [
    "replacing moves what was seen",
    { kind: "replace", line: lineOf(neck, 3), next: lineOf(stew) },
    { 삼겹살: 2, 찌개: 1 },
  ],
])("%s", (_, change, expected) => {
  expect(quantities(applyChanges(emptyContents, [add(belly), add(neck, 3), change]))).toEqual(
    expected,
  );
});

test.each([
  ["땅콩", "땅콩", "우유", "우유"],
  ["땅콩, 새우", "땅콩", "땅콩 우유", "땅콩, 새우\n땅콩 우유"],
  ["땅콩 알레르기", "", "콩 알레르기", "땅콩 알레르기\n콩 알레르기"],
  ["콩 알레르기", "", "땅콩 알레르기", "콩 알레르기\n땅콩 알레르기"],
  ["땅콩\n새우", "땅콩", "호두", "새우\n호두"],
  ["땅콩, 새우", "땅콩", "", "땅콩, 새우"],
])("the note %j, edited from %j to %j, becomes %j", (note, from, to, merged) => {
  expect(applyChanges({ ...emptyContents, note }, [{ kind: "note", from, to }]).note).toBe(merged);
});

test("accepting one price does not accept a later one", () => {
  const pricedAt = (price) => priceLine(lineOf(neck), { ...neck, price });
  const flagAt = (price) =>
    applyChanges({ ...emptyContents, items: [pricedAt(price)] }, [
      { kind: "acceptPrice", line: pricedAt(2_000) },
    ]).items[0].flag;
  expect([flagAt(2_000), flagAt(3_000)]).toEqual([null, "repriced"]);
});
