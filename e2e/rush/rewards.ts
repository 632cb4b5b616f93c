import { expect } from "@playwright/test";

import { getCard, listLedger } from "../../contract/loyalty/cardEndpoints";
import { listPromotions } from "../../contract/loyalty/promotionEndpoints";
import { listRuleHistory, setRule } from "../../contract/loyalty/ruleEndpoints";
import { pointsFor, wholeRewards } from "../../contract/loyalty/terms";
import { newPhone, pointRule, stampRule } from "../support/api";
import { customerCard } from "../support/keypad";
import { everyDay } from "../support/line";
import type { Person } from "./person";
import type { Area, Rush } from "./shop";

const cookie = { stamps: 5, rewardText: "쿠키" };

/** Rule changes, smaller rewards, promotions and returns, at a café that used to give points. */
export async function rewards({ shop: { api }, dice, openPhone }: Rush): Promise<Area> {
  const hours = everyDay("00:00", "00:00");
  const { id: storeId, owner } = await api.createStore({ rule: pointRule, hours });
  const params = { storeId };
  const [buyer, saver, regular] = [await api.signIn(), newPhone(), newPhone()];
  const purchase = await api.earn(owner, buyer.phone, 1_000_000);
  await api.call(setRule, { params, body: { ...stampRule, smallerRewards: [cookie] } }, owner);
  await api.earn(owner, saver, 10);
  const saved = await api.earn(owner, saver, 10);
  const { cardId } = await api.earn(owner, regular, 10);
  const pair = [
    await openPhone("café 1", "/staff", owner),
    await openPhone("café 2", "/staff", owner),
  ];
  const meant = { entries: [10], returns: [] as number[], goals: [10] };

  const both = (act: (person: Person, index: number) => Promise<unknown>) =>
    Promise.all(pair.map(act));
  const history = async () =>
    (await api.call(listRuleHistory, { params, query: { limit: 100 } }, owner)).items;
  const cardOf = ({ cardId: id }) => api.call(getCard, { params: { id } }, owner);
  const ledgerOf = async (id: string) =>
    (await api.call(listLedger, { params: { id }, query: { limit: 100 } }, owner)).items.reverse();

  async function confirm(person: Person, name: string | RegExp) {
    await person.tap(person.button(name, person.sheet));
    await expect(person.sheet).toBeHidden({ timeout: 30_000 });
  }

  async function findRegular(person: Person) {
    await person.page.goto("/staff");
    await person.type(regular.replace(/^010|-/g, ""));
  }

  return {
    jointActions: {
      async "two save another goal at once, and the one who won may undo it"() {
        const [before] = await history();
        const inForce = meant.goals.at(-1);
        const goals = dice.shuffled([6, 8, 12, 15, 25].filter((goal) => goal !== inForce));
        await both(async (person, index) => {
          await person.page.goto("/staff/rule");
          const field = person.page.getByRole("textbox", { name: "혜택까지 필요한 스탬프" });
          await field.fill(String(goals[index]));
          await person.tap(person.button("저장"));
          await expect(person.sheet, "a double tap passed the question").toBeVisible();
        });
        await both((person) => confirm(person, "규칙 바꾸기"));

        const [{ rule }] = await history();
        expect(rule.version, "one save of the two").toBe(before.rule.version + 1);
        const won = goals.indexOf(rule.stampsForReward);
        await expect(pair[1 - won].page.getByText("그사이 규칙이 바뀌었어요")).toBeVisible();
        expect(wholeRewards(await cardOf(saved)), "rewards reached").toBeGreaterThanOrEqual(2);
        if (dice.chance(0.5)) return void meant.goals.push(goals[won]);
        await pair[won].tap(pair[won].button("되돌리기"));
        await confirm(pair[won], "규칙 되돌리기");
      },
      async "both double today, one earns, and the other ends it"() {
        await both(async (person) => {
          await person.page.goto("/staff");
          await person.tap(person.button("오늘 2배"));
        });
        await both((person) => confirm(person, "2배 적립 시작"));
        const [earner, ender] = dice.shuffled(pair);
        await findRegular(earner);
        await earner.tap(earner.button("스탬프 2개 적립"));
        await confirm(earner, /더 적립$/);
        meant.entries.push(2);
        // The earn may still be on its way, and is doubled all the same.
        await ender.tap(ender.button("2배 적립 중"));
        await confirm(ender, "행사 끝내기");
        await expect.poll(() => earner.hasSentAll(), { timeout: 30_000 }).toBe(true);
      },
      async "both hand over one cookie, and one returns part of a purchase"() {
        await api.earn(owner, regular, cookie.stamps);
        meant.entries.push(cookie.stamps, -cookie.stamps);
        await both(async (person) => {
          await findRegular(person);
          await person.tap(person.button(/^혜택 사용/, customerCard(person.page)));
          await person.tap(person.sheet.getByRole("radio", { name: /쿠키/ }));
        });
        const [first, second] = dice.shuffled(pair);
        const held = second.wifi.holdNext(/\/redeem$/);
        await second.tap(second.button("사용 처리", second.sheet));
        const release = await held;
        await confirm(first, "사용 처리");
        await release();
        await expect(second.sheet).toContainText("다른 곳에서 방금 이 카드를 사용했어요");
        await confirm(second, "확인");

        meant.returns.push(dice.between(1, 9_999));
        await first.page.goto(`/staff/customer/${buyer.user.id}`);
        await first.tap(first.page.getByRole("button", { name: /포인트 적립/ }));
        await first.tap(first.sheet.getByRole("radio", { name: "일부 반품" }));
        await first.sheet
          .getByRole("textbox", { name: "반품 금액" })
          .fill(`${meant.returns.at(-1)}`);
        await confirm(first, "반품 처리");
      },
    },
    async check() {
      const standing = (await history()).filter(
        ({ rule, undoneAt }) => rule.type === "stamp" && !undoneAt,
      );
      const [, ...returns] = await ledgerOf(purchase.cardId);
      expect({
        entries: (await ledgerOf(cardId)).map(({ delta }) => delta),
        returns: returns.map(({ purchaseAmount }) => purchaseAmount),
        goals: standing.map(({ rule }) => rule.stampsForReward).reverse(),
      }).toEqual(meant);
      const kept = meant.returns.reduce((won, part) => won - part, 1_000_000);
      expect((await cardOf(purchase)).balance).toBe(pointsFor(kept, pointRule.pointRatePct));
      expect((await api.call(listPromotions, { params }, owner)).items).toEqual([]);
    },
  };
}
