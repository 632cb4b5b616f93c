import fc from "fast-check";
import { expect, test } from "vitest";

import { cartAt, lineOf, openGrill } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer();

const actions = [
  ...["add", "add", "add", "add", "add", "drop", "look", "look", "look", "see"],
  ...["toggleSoldOut", "reprice", "removeItem", "postpone", "seat", "cancel", "restore", "restore"],
  ...["call", "start", "start", "unstart"],
];
const step = fc.record({
  action: fc.constantFrom(...actions),
  party: fc.nat(5),
  phone: fc.nat(1),
  dish: fc.nat(3),
});

function flagOf({ dish, seenPrice }) {
  if (dish.removed) return "removed";
  if (dish.soldOut) return "soldOut";
  return dish.price === seenPrice ? null : "repriced";
}

const canBeHad = ({ dish }) => !dish.removed && !dish.soldOut;
const sum = (numbers) => numbers.reduce((all, one) => all + one, 0);

/** A party's lines as they are now, or as they were when it was seated. */
function pricedLines({ lines, atSeating }) {
  return (
    atSeating ??
    lines.map((line) => ({
      ...{ menuItemId: line.dish.id, qty: line.qty, flag: flagOf(line) },
      lineTotal: canBeHad(line) ? line.dish.price * line.qty : 0,
    }))
  );
}

/** What a party's cart must be, from a plain list of its lines. */
function expectedCart(party) {
  const { version, unseen, active } = party;
  const items = pricedLines(party);
  const total = sum(items.map(({ lineTotal }) => lineTotal));
  return { version, unseen, state: active ? "open" : "waitEnded", items, total };
}

const toCook = (party) => pricedLines(party).filter(({ lineTotal }) => lineTotal > 0);

function expectedTotals(parties) {
  const next = parties
    .filter(({ active, called }) => active && !called)
    .sort((a, b) => a.place - b.place)
    .slice(0, 5);
  const due = parties.filter(({ active, called, atSeating }) => atSeating || (active && called));
  const totals = {};
  for (const party of [...due, ...next]) {
    for (const { menuItemId, qty } of toCook(party)) {
      const started = party.started?.find((line) => line.menuItemId === menuItemId)?.qty ?? 0;
      if (qty > started) totals[menuItemId] = (totals[menuItemId] ?? 0) + qty - started;
    }
  }
  return totals;
}

test.each([1, 2])(
  "carts and the kitchen agree with a simple model (seed %i)",
  { timeout: 120_000 },
  async (seed) => {
    const grill = await openGrill(server);
    const newDish = () => grill.addItem({ price: 5_000 });
    const dishes = [await newDish(), await newDish(), await newDish(), await newDish()];
    const parties = [];
    let lastPlace = 0;
    while (parties.length < 6) {
      const wait = await grill.addParty();
      // Each phone writes on the copy that it last read.
      const phones = [wait, await grill.companionOf(wait)].map(({ client }) => ({
        client,
        version: 0,
        items: [],
      }));
      parties.push({
        wait,
        phones,
        lines: [],
        version: 0,
        unseen: false,
        active: true,
        place: (lastPlace += 1),
      });
    }
    const outcomes = new Set();

    async function write(party, phone, items, applyToModel) {
      const reply = await phone.client.put(party.wait.path, { version: phone.version, items });
      const refusal = !party.active
        ? "cart_closed"
        : phone.version !== party.version && "cart_stale";
      expect(reply.body.code).toBe(refusal || undefined);
      outcomes.add(refusal || "saved");
      if (!refusal) {
        party.unseen = applyToModel() || party.unseen;
        party.version += 1;
      }
      Object.assign(phone, await party.wait.read());
    }

    const onLine = (action, change) => async (party) => {
      if ((await grill.attempt(action, party.wait)).status === 200)
        Object.assign(party, change(party));
    };
    const edit = (change) => async (_, __, dish) =>
      Object.assign(dish, await grill.editItem(dish, change(dish)));

    const perform = {
      add: (party, phone, dish) =>
        write(party, phone, [...phone.items, lineOf(dish)], () => {
          const line = party.lines.find((one) => one.dish === dish);
          if (line) line.qty += 1;
          else party.lines.push({ dish, qty: 1, seenPrice: dish.price });
          return true;
        }),
      drop: (party, phone) =>
        write(party, phone, phone.items.slice(1), () => Boolean(party.lines.shift())),
      look: async (party, phone) => Object.assign(phone, await party.wait.read()),
      async see(party) {
        await grill.owner.ok.post(`${party.wait.path}/seen`, { version: party.version });
        party.unseen = false;
      },
      toggleSoldOut: edit(({ soldOut }) => ({ soldOut: !soldOut })),
      reprice: edit(({ price }) => ({ price: price + 500 })),
      async removeItem(_, __, dish) {
        await grill.removeItem(dish);
        dish.removed = true;
        dishes[dishes.indexOf(dish)] = await newDish();
      },
      postpone: onLine("postpone", () => ({ place: (lastPlace += 1), called: false })),
      call: onLine("call", () => ({ called: true })),
      seat: onLine("seat", (party) => ({
        active: false,
        atSeating: pricedLines(party).map((line) =>
          line.flag === "repriced" ? { ...line, flag: null } : line,
        ),
      })),
      cancel: onLine("cancel", () => ({ active: false })),
      restore: onLine("restore", () => ({ active: true, called: false, atSeating: undefined })),
      async start(party) {
        const { status } = await grill.owner.post(`${party.wait.path}/start`);
        expect(status).toBe(party.active || party.atSeating ? 204 : 409);
        if (status === 204) Object.assign(party, { started: toCook(party), unseen: false });
      },
      async unstart(party) {
        await grill.owner.ok.delete(`${party.wait.path}/start`);
        party.started = undefined;
      },
    };

    let menu = await grill.menu();
    for (const { action, ...chosen } of fc.sample(step, { seed, numRuns: 180, unbiased: true })) {
      const party = parties[chosen.party];
      await perform[action](party, party.phones[chosen.phone], dishes[chosen.dish]);

      const cart = await cartAt(grill.owner, party.wait).read();
      expect(cart).toMatchObject(expectedCart(party));
      for (const { flag } of cart.items) outcomes.add(flag);
      const { items } = await grill.owner.ok.get(`/stores/${grill.id}/upcoming-picks`);
      expect(Object.fromEntries(items.map((one) => [one.menuItemId, one.qty]))).toEqual(
        expectedTotals(parties),
      );

      const news = await grill.menu(menu.version);
      const patched = menu.items.map((item) => news.items.find(({ id }) => id === item.id) ?? item);
      menu = { version: news.version, items: news.whole ? news.items : patched };
    }
    expect(menu.items).toEqual((await grill.menu()).items);
    expect(outcomes).toEqual(
      new Set(["saved", "cart_stale", "cart_closed", null, "soldOut", "removed", "repriced"]),
    );
  },
);
