import { expect } from "@playwright/test";

import { getCart } from "../../contract/menu/cartEndpoints";
import type { Person } from "./person";
import type { Area, Rush } from "./shop";

/** One party on two phones. Each guest picks their own dishes into the same cart. */
export async function carts({ shop, openPhone }: Rush): Promise<Area> {
  const menus = [
    ["비빔밥", "냉면"],
    ["갈비탕", "만두"],
  ];
  for (const name of menus.flat()) await shop.addDish(name);
  const wait = await shop.addParty();
  const meant = new Map<string, number>();

  async function openMenu(guest: Person) {
    await guest.page.goto(wait.link);
    await guest.tap(guest.button(/메뉴판 보기/));
  }

  async function add(guest: Person, name: string) {
    for (let taps = guest.dice.between(1, 3); taps > 0; taps--) {
      await guest.button(new RegExp(`^${name} (더 )?담기`)).tap();
      meant.set(name, (meant.get(name) ?? 0) + 1);
    }
  }

  async function remove(guest: Person, name: string) {
    await guest.tap(guest.button(/^고른 메뉴 \d+개/));
    await guest.tap(guest.button(`${name} 빼기`));
    meant.delete(name);
    await guest.tap(guest.button("뒤로"));
  }

  const guests: Person[] = [];
  for (const name of ["party", "companion"]) guests.push(await openPhone(name, wait.link));
  await Promise.all(guests.map(openMenu));

  return {
    async guestsAct() {
      const acts = guests.map(async (guest, index) => {
        const name = guest.dice.oneOf(menus[index]);
        if (meant.has(name) && guest.dice.chance(0.4)) await remove(guest, name);
        else await add(guest, name);
        if (guest.dice.chance(0.15)) await guest.page.reload();
      });
      await Promise.all(acts);
    },
    async check() {
      const picks = async () => {
        const { items } = await shop.api.call(getCart, { params: { id: wait.id } }, shop.owner);
        return items.map(({ name, qty }) => [name, qty]).sort();
      };
      await expect.poll(picks, { message: "the cart", timeout: 30_000 }).toEqual([...meant].sort());
    },
  };
}
