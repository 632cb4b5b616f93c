import { expect } from "@playwright/test";

import { saveCart } from "../../contract/menu/cartEndpoints";
import { getKitchen } from "../../contract/menu/kitchenEndpoints";
import { seatParty } from "../../contract/waitlist/endpoints";
import type { Area, Rush } from "./shop";

/** A cook starts the first card. The next slides under the finger, and must stay unstarted. */
export async function kitchen({ shop, openPhone }: Rush): Promise<Area> {
  const { api, owner, storeId } = shop;
  const items = [{ menuItemId: (await shop.addDish("보쌈")).id, qty: 1 }];
  const meant = new Map<number, "new" | "started">();

  async function seatOne() {
    const { id, queueNo, link } = await shop.addParty();
    const params = { id };
    await api.call(
      saveCart,
      { params, body: { version: 0, items } },
      { token: link.split("#")[1] },
    );
    await api.call(seatParty, { params }, owner);
    meant.set(queueNo, "new");
  }
  await seatOne();
  const cook = await openPhone("cook", "/staff/kitchen", await api.pairDevice(owner, "staff"));

  return {
    jointActions: {
      async "the cook starts two parties"() {
        await seatOne();
        await seatOne();
        for (const [queueNo] of [...meant].filter(([, state]) => state === "new").slice(0, 2)) {
          await cook.tap(cook.button(`${queueNo}번 조리 시작`));
          meant.set(queueNo, "started");
          if (cook.dice.chance(0.3)) await cook.page.reload();
          await expect(cook.button(`${queueNo}번 시작 취소`)).toBeVisible({ timeout: 30_000 });
        }
      },
    },
    async check() {
      const { parties } = await api.call(getKitchen, { params: { storeId } }, owner);
      const seated = parties.filter(({ queueNo }) => meant.has(queueNo));
      expect(new Map(seated.map(({ queueNo, progress }) => [queueNo, progress]))).toEqual(meant);
    },
  };
}
