import { getMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { pollMs } from "@store-stamp/contract/notices/endpoints";
import { getServerInfo } from "@store-stamp/contract/operator/endpoints";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { fireEvent, screen } from "expo-router/testing-library";

import { openApp, passTime } from "@/testing/openApp";
import { customer, store, storeId } from "@/testing/samples";
import { reply, stubServer } from "@/testing/stubServer";

const dish = (digit, name, price, more) => ({
  ...{ id: `00000000-0000-4000-8000-00000000000${digit}`, name, price, category: "고기" },
  ...{
    nameEn: "",
    categoryEn: "",
    description: "",
    photo: null,
    soldOut: false,
    minQty: 1,
    options: [],
    ...more,
  },
});
const belly = dish(1, "삼겹살", 17_000, { minQty: 2 });
const choices = ["소금", "쌈장", "멜젓"].map((name, n) => ({ id: `c${n}`, name, priceDelta: 500 }));
const neck = dish(2, "목살", 18_000, { options: [{ name: "소스", min: 1, max: 2, choices }] });

async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

let server;
beforeEach(async () => {
  server = stubServer();
  server.on(getMenu, () => reply({ version: 1, whole: true, items: [belly, neck] }));
  await openApp(`/store/${storeId}/menu`, customer);
});

test("a first tap takes the minimum, and a poll of one item flags the pick", async () => {
  await tap("삼겹살 담기");
  await tap("삼겹살 더 담기, 지금 2개");
  expect(screen.getByRole("button", { name: "고른 메뉴 3개" })).toHaveTextContent(/51,000원/);

  server.on(getMenu, () =>
    reply({ version: 2, whole: false, items: [{ ...belly, soldOut: true }] }),
  );
  await passTime(pollMs);
  expect(server.requestsTo(getMenu).at(-1).params).toEqual({ since: 1 });
  expect(screen.getByText("확인할 메뉴가 1개 있어요.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "목살 담기" })).toBeOnTheScreen();
});

test("the sheet asks for a required choice, and allows no more than the most", async () => {
  await tap("목살 담기");
  await tap("18,000원 담기");
  expect(screen.getByText("목살: ‘소스’에서 1개 이상 골라 주세요.")).toBeOnTheScreen();
  await tap(/소금/, "checkbox");
  await tap(/쌈장/, "checkbox");
  expect(screen.getByRole("checkbox", { name: /멜젓/ })).toBeDisabled();
  await tap("19,000원 담기");
  expect(screen.getByRole("button", { name: "고른 메뉴 1개" })).toHaveTextContent(/19,000원/);
});

test("the sheet never starts on a choice that costs more or less", async () => {
  const sizes = [
    { id: "large", name: "곱빼기", priceDelta: 2_000 },
    { id: "half", name: "반만", priceDelta: -1_000 },
    { id: "regular", name: "보통", priceDelta: 0 },
  ];
  const noodles = dish(3, "냉면", 9_000, {
    options: [{ name: "양", min: 1, max: 1, choices: sizes }],
  });
  server.on(getMenu, () => reply({ version: 2, whole: true, items: [noodles] }));
  await passTime(pollMs);
  await tap("냉면 담기");
  expect(screen.getByRole("radio", { name: "보통" })).toBeChecked();
  expect(screen.getByRole("button", { name: "9,000원 담기" })).toBeOnTheScreen();
});

test.each([
  [true, "주문하기"],
  [false, "다 골랐어요"],
])("with ordering on and a gateway %s, the cart ends in %s", async (canTakePayments, name) => {
  server.on(getStore, () => reply({ ...store, services: { ...store.services, order: true } }));
  server.on(getServerInfo, () =>
    reply({
      demo: false,
      publicUrl: null,
      linksNeedWifi: false,
      canSendMessages: false,
      canTakePayments,
      paymentMethods: ["card"],
    }),
  );
  await tap("삼겹살 담기");
  await tap("고른 메뉴 2개");
  await passTime();
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});
