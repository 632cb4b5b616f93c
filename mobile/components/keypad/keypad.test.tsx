import {
  earn,
  getCounter,
  lookUpCustomer,
  matchLastFour,
  undoEntry,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { getRule } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { fireEvent, screen } from "expo-router/testing-library";

import * as surface from "@/components/pad/PadSurface";
import { openApp, passTime } from "@/testing/openApp";
import { customer, owner, stampCard, stampRule, storeId } from "@/testing/samples";
import { lostReply, refusal, reply, stubServer } from "@/testing/stubServer";

const now = "2027-01-08T03:00:00.000Z";
const regular = {
  customerId: customer.id,
  maskedPhone: "010-****-5678",
  cards: [stampCard],
  name: "",
  memo: "",
  visits: 11,
  lastVisitDay: "2027-01-07",
  imported: false,
  visitedToday: false,
  lastEarnAt: now,
  justEarned: false,
  waitingVouchers: [],
};
const earned = { ...stampCard, entryId: "1", cardId: stampCard.id, delta: 1, balance: 8 };

let server;
beforeEach(() => {
  server = stubServer();
  server.on(getRule, () => reply(stampRule));
  server.on(getCounter, () => reply({ now, recent: [], waitingVouchers: [] }));
  server.on(lookUpCustomer, () => reply(regular));
  server.on(matchLastFour, () => reply({ matches: 1, customer: regular }));
  server.on(earn, () => reply(earned));
});

const button = (name) => screen.getByRole("button", { name });
const sentEarns = () => server.requestsTo(earn).map(({ data }) => JSON.parse(data));

/** It starts a frame after the digits. */
async function lookUp() {
  await passTime(20);
  await passTime();
}

async function tap(...names) {
  for (const name of names) fireEvent.press(button(name));
  await lookUp();
}

test("a regular is offered and never chosen, and takes six touches", async () => {
  await openApp("/staff", owner);
  await tap(..."5678");
  expect(button("스탬프 1개 적립")).toBeDisabled();
  await tap(/선택/);
  expect(screen.getByText("7 → 8")).toBeOnTheScreen();
  expect(screen.getByText(/12번째 방문/)).toBeOnTheScreen();
  await tap("스탬프 1개 적립");

  expect(sentEarns()).toEqual([{ customerId: customer.id, amount: 1, ruleVersion: 3 }]);
  expect(screen.getByText("스탬프 1개 적립했어요")).toBeOnTheScreen();
  await passTime(6_000);
  expect(screen.queryByText(/5678/)).toBeNull();
});

test("the last customer's Redeem goes with the next one's first digit", async () => {
  server.on(earn, () => reply({ ...earned, balance: 10, redeemable: true }));
  await openApp("/staff", owner);
  await tap(..."00005678");
  await tap("스탬프 1개 적립");
  expect(button(/혜택 사용/)).toBeOnTheScreen();
  await tap("7");
  expect(screen.queryByRole("button", { name: /혜택 사용/ })).toBeNull();
});

test("neither a digit nor the look-up that it starts redraws the pad", async () => {
  const drawn = jest.spyOn(surface, "default");
  await openApp("/staff", owner);
  expect(drawn).toHaveBeenCalled();
  drawn.mockClear();
  await tap(..."0000");
  await tap(..."5678");
  expect(screen.getByText("010-0000-5678")).toBeOnTheScreen();
  expect(button("스탬프 1개 적립")).toBeEnabled();
  expect(drawn).not.toHaveBeenCalled();
  drawn.mockRestore();
});

test("a first earn comes from a keyboard, under the privacy text, and records its version", async () => {
  const nobody = { ...regular, customerId: null, cards: [], visits: 0, lastEarnAt: null };
  server.on(lookUpCustomer, () => reply(nobody));
  await openApp("/staff", owner);
  const keyboard = screen.getByTestId("hardware-keys", { includeHiddenElements: true });
  fireEvent.changeText(keyboard, `${keyboard.props.value}+82 10-0000-5679`);
  fireEvent.changeText(keyboard, keyboard.props.value.slice(0, -1));
  fireEvent.changeText(keyboard, `${keyboard.props.value}8`);
  await lookUp();
  expect(screen.getByText("개인정보 수집·이용 안내")).toBeOnTheScreen();
  fireEvent(keyboard, "submitEditing");
  await passTime();
  expect(sentEarns()).toEqual([]);
  await tap("동의받고 스탬프 1개 적립");

  expect(sentEarns()).toEqual([
    { phone: "+821000005678", amount: 1, ruleVersion: 3, privacyVersion },
  ]);
});

test("the same number again is looked up afresh, and a confirmed repeat is no retry", async () => {
  await openApp("/staff", owner);
  server.on(earn, lostReply);
  await tap(..."00005678");
  await tap("스탬프 1개 적립");
  server.on(earn, () => reply(earned));
  await passTime(5_000);

  server.on(lookUpCustomer, () => reply({ ...regular, justEarned: true }));
  await tap(..."00005678", "스탬프 1개 적립");
  await tap("스탬프 1개 적립");
  expect(new Set(server.keysSentTo(earn)).size).toBe(1);
  await tap("스탬프 1개 더 적립");
  expect(new Set(server.keysSentTo(earn)).size).toBe(2);
});

const ways = { number: [..."00005678"], "last four": [..."5678"] };

async function giveStampBy(way) {
  await tap(...ways[way]);
  if (way === "last four") await tap(/선택/);
  await tap("스탬프 1개 적립");
}

test.each([
  ["number", "last four"],
  ["last four", "number"],
])("an unanswered earn by %s, entered again by %s, asks first", async (first, again) => {
  server.on(earn, lostReply);
  await openApp("/staff", owner);
  await giveStampBy(first);
  await giveStampBy(again);
  expect(screen.getByText(/다시 입력하지 않아도/)).toBeOnTheScreen();
  expect(new Set(server.keysSentTo(earn)).size).toBe(1);
  await tap("스탬프 1개 더 적립");
  expect(new Set(server.keysSentTo(earn)).size).toBe(2);

  server.on(lookUpCustomer, () => reply({ ...regular, customerId: storeId }));
  await tap(..."00015678");
  await tap("스탬프 1개 적립");
  expect(new Set(server.keysSentTo(earn)).size).toBe(3);
});

test("an earn that was answered late and then undone can be entered again", async () => {
  const entry = {
    ...{ id: "1", customerId: customer.id, maskedPhone: regular.maskedPhone, delivery: null },
    ...{ kind: "earn", type: "stamp", delta: 1, undone: false, createdAt: now },
    promotion: null,
    erased: false,
    returnable: null,
    undoableUntil: "2027-01-08T03:10:00.000Z",
  };
  server.on(getCounter, () => reply({ now, recent: [entry], waitingVouchers: [] }));
  server.on(undoEntry, () => reply({ entryId: "2", delta: -1, balance: 7 }));
  server.on(earn, lostReply);
  await openApp("/staff", owner);
  await giveStampBy("number");
  server.on(earn, () => reply(earned));
  await passTime(6_000);
  await tap("010-****-5678 +1 취소");
  await tap("적립 취소");
  await giveStampBy("number");
  expect(new Set(server.keysSentTo(earn)).size).toBe(2);
});

test("a refused earn names its customer, says why, and can be entered again", async () => {
  server.on(earn, () => refusal(409, "earning_off", "적립을 받지 않아요."));
  await openApp("/staff", owner);
  await tap(..."00005678");
  server.on(getStore, () =>
    reply({
      ...{ id: storeId, name: "느린오후 커피", category: "", address: "", region: "", hours: {} },
      ...{ lat: null, lng: null, datesOff: [], photos: [], ratingAvg: 0, reviewCount: 0 },
      services: { stamps: false, waitlist: false, order: false, coupons: false },
      avgSeatMinutes: 5,
      openState: "open",
    }),
  );
  await tap("스탬프 1개 적립");
  await passTime();

  expect(screen.getByText(/5678 \+1: .*적립을 받지 않아요/)).toBeOnTheScreen();
  expect(screen.queryByText("010-0000-5678")).toBeNull();
  await tap(/다시 입력/);
  expect(screen.queryByText(/적립을 받지 않아요/)).toBeNull();
  expect(screen.getByText("010-0000-5678")).toBeOnTheScreen();
  expect(screen.getByText(/적립이 꺼져 있어요/)).toBeOnTheScreen();
  expect(button("스탬프 1개 적립")).toBeDisabled();
});

test("only a notice that was sent is called sent, and Undo ends by the server's clock", async () => {
  const entry = (id, state, undoableUntil) => ({
    ...{ promotion: null, erased: false, returnable: null },
    ...{ id, undoableUntil, customerId: customer.id, maskedPhone: `010-****-000${id}` },
    ...{ kind: "earn", type: "stamp", delta: 1, undone: false, createdAt: now },
    delivery: { state, channel: "sms" },
  });
  const recent = [
    entry("1", "sent", "2027-01-08T03:00:01.000Z"),
    entry("2", "failed", now),
    entry("3", "queued", now),
    {
      ...entry("4", "sent", "2027-01-08T03:00:01.000Z"),
      erased: true,
      delivery: { state: "sent", channel: "push" },
    },
  ];
  server.on(getCounter, () => reply({ now, recent, waitingVouchers: [] }));
  await openApp("/staff", owner);

  for (const status of ["문자 보냄", "알림 못 보냄", "알림 보내는 중"]) {
    expect(screen.getByText(status)).toBeOnTheScreen();
  }
  expect(screen.getAllByRole("button", { name: /취소/ })).toEqual([
    button("010-****-0001 +1 취소"),
  ]);
});
