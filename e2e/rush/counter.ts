import { expect } from "@playwright/test";

import { listLedger } from "../../contract/loyalty/cardEndpoints";
import { searchCustomers } from "../../contract/loyalty/regular";
import { updateStore } from "../../contract/stores/endpoints";
import { newPhone } from "../support/api";
import { customerCard, masked } from "../support/keypad";
import type { Person } from "./person";
import type { Area, Rush } from "./shop";
import { tabletCustomers } from "./twoScreens";

const earnButton = /^스탬프 \d+개 적립$/;

/** Stamps and redemptions at the keypad. */
export async function counter({ shop, dice, staff, timesShown }: Rush): Promise<Area> {
  const { api, storeId, owner } = shop;
  const regulars = [];
  for (let count = 0; count < 4; count++) {
    const phone = newPhone();
    const seeded = [await api.earn(owner, phone, 10), await api.earn(owner, phone, 10)];
    const [{ cardId }] = seeded;
    regulars.push({ phone, cardId, earns: [], redeems: 0, ownEntries: seeded.map(idOf) });
  }
  // Each member of staff serves their own regulars, so a refusal has one cause.
  const regularFor = (person: Person) =>
    person.dice.oneOf(regulars.filter((_, index) => staff[index % 2] === person));
  const setEarning = (stamps: boolean) =>
    api.call(updateStore, { params: { storeId }, body: { services: { stamps } } }, owner);

  function idOf({ entryId }) {
    return entryId;
  }

  /** They trust the keys, and never look at whose card has come up. */
  async function find(person: Person, { phone }, byLastFour = person.dice.chance(0.5)) {
    await person.goTo("적립");
    await person.type(byLastFour ? phone.slice(-4) : phone.replace(/^010|-/g, ""));
    if (byLastFour) await person.tap(person.button(/선택/, customerCard(person.page)));
  }

  async function setCount(person: Person, stamps: number) {
    for (let count = 1; count < stamps; count++) await person.button("적립할 스탬프 늘리기").tap();
  }

  /** Every regular has just earned, so the keypad always asks. Says whether they went on. */
  async function give(person: Person, regular, stamps: number, confirms: boolean) {
    await person.tap(person.button(earnButton));
    await expect(person.sheet, "a double tap passed the question").toBeVisible();
    if (confirms) regular.earns.push(stamps);
    await person.tap(person.button(confirms ? /더 적립$/ : "닫기", person.sheet));
    await expect(person.sheet).toBeHidden();
    if (!confirms) await person.button("지우기").tap();
  }

  async function earn(person: Person, confirms = true, byLastFour?: boolean) {
    const [regular, stamps] = [regularFor(person), person.dice.between(1, 3)];
    await find(person, regular, byLastFour);
    await setCount(person, stamps);
    await give(person, regular, stamps, confirms);
  }

  async function redeem(person: Person, regular, byLastFour: boolean) {
    regular.ownEntries.push(idOf(await api.earn(owner, regular.phone, 10)));
    await find(person, regular, byLastFour);
    await person.tap(person.button(/^혜택 사용/, customerCard(person.page)).first());
    regular.redeems += 1;
    await person.tap(person.button("사용 처리", person.sheet));
    await person.awaitSheet(`${masked(regular.phone)} 혜택 사용`);
  }

  async function redeemAndGoOn(person: Person, byLastFour: boolean) {
    const regular = regularFor(person);
    await redeem(person, regular, byLastFour);
    const next = regulars[(regulars.indexOf(regular) + 2) % regulars.length];
    await find(person, next);
    await give(person, next, 1, true);
  }

  async function entriesOf({ cardId, ownEntries }) {
    const entries = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const query = { limit: 100, ...(cursor && { cursor }) };
      const page = await api.call(listLedger, { params: { id: cardId }, query }, owner);
      entries.push(...page.items.filter(({ id }) => !ownEntries.includes(id)));
      cursor = page.nextCursor;
    }
    return entries;
  }

  return {
    staffActions: {
      earn: (person) => earn(person),
      "think better of an earn": (person) => earn(person, false),
      async "set a count, clear it, and serve the next"(person) {
        await find(person, regularFor(person));
        await setCount(person, 3);
        await person.button("지우기").tap();
        await earn(person);
      },
      "redeem by the last four, and serve the next": (person) => redeemAndGoOn(person, true),
      "redeem by the whole number, and serve the next": (person) => redeemAndGoOn(person, false),
    },
    jointActions: {
      async "earn as the owner switches earning off, and change tab"() {
        const person = dice.oneOf(staff);
        const held = person.wifi.holdNext(/\/api\/earn$/);
        await earn(person);
        const release = await held;
        await person.goTo("웨이팅");
        await setEarning(false);
        await release();
        await setEarning(true);
        await person.page.reload();
      },
    },
    async check() {
      const { items } = await api.call(searchCustomers, { params: { storeId } }, owner);
      expect(items.map(({ maskedPhone }) => maskedPhone).sort(), "who has a card").toEqual(
        [...regulars.map(({ phone }) => phone), ...tabletCustomers].map(masked).sort(),
      );
      for (const regular of regulars) {
        const [entries, name] = [await entriesOf(regular), masked(regular.phone)];
        const count = (delta: number) => entries.filter((entry) => entry.delta === delta).length;
        const meant = { redeems: regular.redeems, entries: entries.length };
        const found = {
          redeems: count(-10) + timesShown(`${name} 혜택 사용`),
          entries: count(-10),
        };
        for (const stamps of [1, 2, 3]) {
          meant[`+${stamps}`] = regular.earns.filter((one) => one === stamps).length;
          found[`+${stamps}`] = count(stamps) + timesShown(`${name} +${stamps}:`);
          found.entries += count(stamps);
        }
        expect(found, `${name}: done, or shown as failed`).toEqual(meant);
      }
    },
  };
}
