import { expect } from "@playwright/test";

import { lookUpCustomer } from "../../contract/loyalty/counterEndpoints";
import { customerCard } from "../support/keypad";
import type { Person } from "./person";
import type { Area, Rush } from "./shop";

/** Outside the numbers that `newPhone` gives, in their last four digits too. */
export const tabletCustomers = ["010-0000-7001", "010-0000-7002"];

const tabletName = "손님 쪽";
const asks = /\/api\/devices\/[^/]+\/asks$/;

/** Staff send an amount, and the customer types their number on the counter tablet. */
export async function twoScreens({
  shop,
  dice,
  staff,
  openPhone,
  timesShown,
}: Rush): Promise<Area> {
  const { api, owner } = shop;
  const paired = await api.pairDevice(owner, "counter", tabletName);
  const tablet = await openPhone("counter tablet", "/", paired);
  const customers = tabletCustomers.map((phone) => ({ phone, stamps: 1 }));
  for (const { phone } of customers) await api.earn(owner, phone, 1);
  let turnedAway = 0;

  async function send(person: Person, stamps: number) {
    await person.goTo("적립");
    for (let count = 1; count < stamps; count++) await person.button("적립할 스탬프 늘리기").tap();
    await person.tap(person.button(`손님 태블릿에 스탬프 ${stamps}개`));
  }

  /** They wait for the keys, and never read the amount. */
  async function answer(customer, stamps: number | "declines") {
    await expect(tablet.button("동의 안 함")).toBeVisible({ timeout: 30_000 });
    await tablet.type(customer.phone.replace(/^010|-/g, ""));
    await tablet.tap(tablet.button(stamps === "declines" ? "동의 안 함" : "동의하고 적립"));
    await expect(tablet.button("동의 안 함")).toBeHidden();
    if (stamps === "declines") return;
    customer.stamps += stamps;
    if (tablet.dice.chance(0.3)) await tablet.page.reload();
  }

  async function settle() {
    await expect.poll(() => tablet.hasSentAll(), { timeout: 30_000 }).toBe(true);
  }

  return {
    jointActions: {
      async "send amounts to the counter tablet for a queue of customers"() {
        const person = dice.oneOf(staff);
        await send(person, 3);
        await answer(customers[0], "declines");
        await expect(customerCard(person.page)).toContainText("적립하지 않았어요", {
          timeout: 30_000,
        });
        for (const customer of dice.shuffled(customers)) {
          const stamps = dice.between(1, 3);
          await send(person, stamps);
          await answer(customer, stamps);
        }
        await settle();
      },
      async "both send an amount to the counter tablet at once"() {
        const [first, second] = dice.shuffled(staff);
        const held = [first.wifi.holdNext(asks), second.wifi.holdNext(asks)];
        await Promise.all([send(first, 1), send(second, 2)]);
        for (const release of await Promise.all(held)) await release();
        turnedAway += 1;
        await answer(dice.oneOf(customers), 1);
        await settle();
      },
    },
    async check() {
      for (const { phone, stamps } of customers) {
        const { cards } = await api.call(lookUpCustomer, { body: { phone } }, owner);
        expect(cards, `${phone} at the counter tablet`).toMatchObject([{ balance: stamps }]);
      }
      expect(timesShown(`${tabletName} 스탬프`), "amounts shown as turned away").toBe(turnedAway);
    },
  };
}
