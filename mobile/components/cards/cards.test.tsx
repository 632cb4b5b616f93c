import { entryKinds } from "@store-stamp/contract/loyalty/card";
import {
  getCard,
  listCards,
  listLedger,
  redeem,
} from "@store-stamp/contract/loyalty/cardEndpoints";
import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { userStorage } from "@/services/userStorage";
import { openApp, passTime } from "@/testing/openApp";
import { customer, owner, pageWith, sampleId, stampCard } from "@/testing/samples";
import { lostReply, reply, stubServer } from "@/testing/stubServer";

const createdAt = "2027-01-04T00:12:00.000Z";
const voucher = {
  id: "9",
  cardId: sampleId,
  code: "4821",
  type: "stamp",
  amount: 10,
  rewardText: "아메리카노 1잔",
  state: "waiting",
  createdAt,
  usedAt: null,
};

let server, card;
beforeEach(() => {
  server = stubServer();
  card = { ...stampCard, maskedPhone: "010-****-5678", vouchers: [] };
  server.on(listCards, () => reply(pageWith(card)));
  server.on(getCard, () => reply(card));
  server.on(listLedger, () => reply(pageWith()));
});

test("My cards says what each card is earning toward", async () => {
  const points = {
    ...stampCard,
    id: customer.id,
    type: "point",
    balance: 640,
    threshold: 1000,
    goals: [],
    pointRatePct: 3,
  };
  server.on(listCards, () => reply(pageWith(card, points)));
  await openApp("/cards", customer);

  expect(screen.getByText("3개 더 모으면 아메리카노 1잔")).toBeOnTheScreen();
  expect(screen.getByLabelText("스탬프 10개 중 7개")).toBeOnTheScreen();
  expect(screen.getByText("360P 더 모으면 쓸 수 있어요")).toBeOnTheScreen();
});

test("a points card does not count what was spent as rewards", async () => {
  card = { ...card, type: "point", goals: [], pointRatePct: 3, rewardsEarned: 4 };
  await openApp(`/cards/${sampleId}`, customer);
  expect(screen.getByText("모은 포인트")).toBeOnTheScreen();
  expect(screen.queryByText(/받은 혜택/)).toBeNull();
});

test("a new stamp lands on the open card, is announced, and brings Redeem", async () => {
  await openApp(`/cards/${sampleId}`, customer);
  expect(screen.queryByRole("button", { name: "혜택 받기" })).toBeNull();

  card = { ...card, balance: 10, redeemable: true };
  await passTime(5_000);

  expect(screen.getByRole("button", { name: "혜택 받기" })).toBeEnabled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    "느린오후 커피 카드, 지금 10개",
  );
});

test("the history names every kind of entry, and calls none undone for changing number", async () => {
  const entry = {
    cardId: sampleId,
    delta: 1,
    reason: "adjust",
    balanceAfter: 1,
    atEarlierNumber: false,
    purchaseAmount: null,
    note: null,
    isEarn: false,
    undone: true,
    atLaterNumber: true,
    undoableBy: null,
    returnable: null,
    promotion: null,
    rewardText: null,
    createdAt,
  };
  server.on(listLedger, () =>
    reply(pageWith(...entryKinds.map((kind, index) => ({ ...entry, kind, id: `${index + 1}` })))),
  );
  await openApp(`/cards/${sampleId}`, customer);

  expect(screen.getAllByText("+1")).toHaveLength(entryKinds.length);
  expect(screen.getAllByText(/다른 번호로 옮긴 내역/)).toHaveLength(entryKinds.length - 1);
  expect(screen.queryByText(/cards\.entry|취소됨/)).toBeNull();
});

test("a redemption whose reply was lost ends on its voucher, with one key", async () => {
  card = { ...card, balance: 10, redeemable: true };
  server.on(redeem, lostReply);
  await openApp(`/cards/${sampleId}`, customer);
  fireEvent.press(screen.getByRole("button", { name: "혜택 받기" }));
  fireEvent.press(screen.getByRole("button", { name: "교환권 받기" }));
  await passTime();
  expect(screen.getByText(/결과를 아직 확인하지 못했어요/)).toBeOnTheScreen();

  card = { ...card, vouchers: [voucher] };
  server.on(redeem, () => reply({ entryId: "9", balance: 0, rewardsEarned: 1, voucher }));
  await passTime(5_000);
  await passTime();

  expect(screen.getByText("4821")).toBeOnTheScreen();
  const [first, second] = server.keysSentTo(redeem);
  expect(second).toBe(first);
});

test("one's own card is kept on the device", async () => {
  await openApp(`/cards/${sampleId}`, customer);
  await passTime(1_000);
  expect(await userStorage.getItem("offline-copy")).toContain("010-****-5678");
});

test("a customer's card that staff open is not", async () => {
  server.on(listCards, () => reply(pageWith()));
  await openApp(`/cards/${sampleId}`, owner);
  await passTime(1_000);

  expect(screen.getByText("7 / 10")).toBeOnTheScreen();
  expect(await userStorage.getItem("offline-copy")).not.toContain(sampleId);
});
