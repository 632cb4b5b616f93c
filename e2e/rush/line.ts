import { expect } from "@playwright/test";

import * as waitlist from "../../contract/waitlist/endpoints";
import { row } from "../support/line";
import type { Person } from "./person";
import type { Area, Rush } from "./shop";

/** As many as a phone shows, beside the guests who are picking. */
const partiesInPlay = 3;

/** Only the guests whom a host adds by hand come in fives. */
const walkInSize = 5;

const standing = ({ state, calls, postponesLeft, table }) => ({
  state,
  calls,
  postponesLeft,
  table,
});

/** The hosts' board. Each party is called and seated, or postpones and then leaves. */
export async function line({ shop, dice, staff, timesShown }: Rush): Promise<Area> {
  const { api, owner } = shop;
  const parties = [];
  const collisions: string[] = [];
  const read = ({ id }) => api.call(waitlist.getWait, { params: { id } }, owner);
  const board = () => api.call(waitlist.getBoard, { params: { storeId: shop.storeId } }, owner);
  const isWalkIn = ({ partySize }) => partySize === walkInSize;
  const matches = async (party) =>
    JSON.stringify(standing(await read(party))) === JSON.stringify(party.meant);

  /** A party in this state, on which no earlier action is still on its way. */
  async function take(state: "waiting" | "called", ofSize?: number) {
    const isFree = (one) => !one.isTaken && !one.isDone && one.meant.state === state;
    let party = parties.find((one) => isFree(one) && one.partySize === (ofSize ?? one.partySize));
    if (party) party.isTaken = true;
    else {
      const partySize = ofSize ?? dice.shuffled([2, 4, 8])[0];
      const { id, queueNo } = await shop.addParty(partySize, parties.length % 2 === 0);
      const params = { id };
      if (state === "called") await api.call(waitlist.callParty, { params }, owner);
      party = { id, queueNo, partySize, meant: standing(await read(params)), isTaken: true };
      parties.push(party);
    }
    await expect.poll(() => matches(party), { timeout: 30_000 }).toBe(true);
    return party;
  }

  async function pressOnRow(person: Person, { queueNo }, action: string) {
    await person.goTo("웨이팅");
    await person.tap(person.button(`${queueNo}번 ${action}`));
  }

  async function pressInSheet(person: Person, { queueNo }, name: string) {
    await person.goTo("웨이팅");
    const opener = person === staff[0] ? person.button(`${queueNo}번 더 보기`) : undefined;
    await person.tap(opener ?? row(person.page, queueNo));
    await person.tap(person.button(name, person.sheet));
  }

  async function postpone(person: Person, party) {
    await pressInSheet(person, party, `${party.queueNo}번 맨 뒤로 미루기`);
    await expect(person.sheet).toBeHidden();
  }

  /** Takes the party off the board, once it is as it was meant to be, to keep the line short. */
  async function retire(party) {
    await expect.poll(async () => standing(await read(party))).toEqual(party.meant);
    await api.call(waitlist.cancelWait, { params: { id: party.id } }, owner);
    Object.assign(party, { isDone: true, meant: standing(await read(party)) });
  }

  /** Both act on what they see, before either's action has reached the server. */
  async function bothAtOnce(party, path: RegExp, label: string, act: (host: Person) => unknown) {
    const held = staff.map(({ wifi }) => wifi.holdNext(path));
    await Promise.all(staff.map(act));
    await Promise.all(dice.shuffled(await Promise.all(held)).map((release) => release()));
    collisions.push(`${party.queueNo}번 ${label}`);
    await retire(party);
  }

  return {
    staffActions: {
      async "call a party"(person) {
        const party = await take("waiting");
        await pressOnRow(person, party, "호출");
        party.meant = { ...party.meant, state: "called", calls: 1 };
        party.isTaken = false;
        const called = parties.filter((one) => !one.isTaken && !one.isDone);
        if (called.length < partiesInPlay) return;
        called[0].isTaken = true;
        await retire(called[0]);
      },
      async "seat a party"(person) {
        const party = await take("called");
        await pressOnRow(person, party, "착석");
        Object.assign(party, { isDone: true, meant: { ...party.meant, state: "seated" } });
      },
      async "seat a party at a table"(person) {
        const party = await take("waiting");
        await pressInSheet(person, party, "테이블 정해서 착석");
        await person.tap(person.sheet.getByRole("radio", { name: "7", exact: true }));
        await expect(person.sheet).toBeHidden();
        Object.assign(party, {
          isDone: true,
          meant: { ...party.meant, state: "seated", table: "7" },
        });
      },
      async "add a guest with no number"(person) {
        await person.goTo("웨이팅");
        await person.tap(person.button("대기 등록"));
        await person.tap(person.sheet.getByRole("switch"));
        await person.tap(person.sheet.getByRole("radio", { name: `${walkInSize}명` }));
        await person.tap(person.button("등록하기"));
        await expect(person.sheet.getByRole("img", { name: /QR/ })).toBeVisible({
          timeout: 60_000,
        });
        await person.tap(person.button("확인", person.sheet));
        const [added, ...twice] = (await board()).active.filter(isWalkIn);
        expect([added.noPhone, twice]).toEqual([true, []]);
        await api.call(waitlist.seatParty, { params: { id: added.id } }, owner);
      },
    },
    jointActions: {
      async "both call one party"() {
        const party = await take("waiting");
        party.meant = { ...party.meant, state: "called", calls: 1 };
        await bothAtOnce(party, /\/call$/, "호출", (host) => pressOnRow(host, party, "호출"));
      },
      async "both postpone one party"() {
        const party = await take("waiting");
        // From last place in its group it would be refused.
        const behind = await take("waiting", party.partySize);
        party.meant = { ...party.meant, postponesLeft: party.meant.postponesLeft - 1 };
        await bothAtOnce(party, /\/postpone$/, "맨 뒤로", (host) => postpone(host, party));
        behind.isTaken = false;
      },
    },
    async check() {
      expect((await board()).active.filter(isWalkIn), "guests added twice").toEqual([]);
      for (const party of parties)
        expect(standing(await read(party)), `No. ${party.queueNo}`).toEqual(party.meant);
      for (const label of collisions)
        expect(timesShown(new RegExp(`^${label}`)), `the second ${label} is shown`).toBe(1);
      expect(timesShown(/^\d+번/), "failures on the board").toBe(collisions.length);
    },
  };
}
