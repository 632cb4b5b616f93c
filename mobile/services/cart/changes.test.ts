import { cartWrite } from "@store-stamp/contract/menu/cart";
import {
  acceptLines,
  countOf,
  indexMenu,
  lineKey,
  pickLine,
  priceCart,
  priceLine,
} from "@store-stamp/contract/menu/pricing";
import * as fc from "fast-check";

import { applyChanges, emptyContents, toWrite } from "./changes";

const choices = ["mild", "hot", "hotter"].map((id) => ({ id, name: id, priceDelta: 0 }));
const dishes = [1, 2].map((minQty) => ({
  ...{ id: `00000000-0000-4000-8000-00000000000${minQty}`, name: `dish ${minQty}`, minQty },
  ...{ price: 1_000, soldOut: false, options: [{ name: "heat", min: 1, max: 1, choices }] },
}));
const menu = indexMenu(dishes);
const lineOf = (dish, choice, qty) =>
  priceLine(pickLine(dish, { qty, options: [choices[choice].id] }), dish);

const step = fc.record({
  phone: fc.nat(2),
  act: fc.constantFrom("add", "less", "remove", "replace", "write", "rewrite", "erase", "sync"),
  which: fc.nat(5),
  choice: fc.nat(2),
  more: fc.nat(1),
});

/** What a person does to the cart that their phone shows, if they can. */
function changeFor({ act, which, choice, more }, { items, note }, text) {
  const line = items[which % items.length];
  const lines = note ? note.split("\n") : [];
  const others = lines.filter((_, place) => place !== which % lines.length);
  const noteOf = (kept) => ({ kind: "note", from: note, to: kept.join("\n") });
  const dish = act === "add" ? dishes[which % 2] : menu.get(line?.menuItemId);
  return {
    add: () => ({ kind: "add", line: lineOf(dish, choice, dish.minQty + more) }),
    less: () => line?.qty > line?.minQty && { kind: "lessen", line, by: 1 },
    remove: () => line && { kind: "remove", line },
    replace: () => line && { kind: "replace", line, next: lineOf(dish, choice, line.qty + more) },
    write: () => noteOf([...lines, text]),
    rewrite: () => noteOf([...others, text]),
    erase: () => noteOf(others),
  }[act]();
}

/** The fewest and the most portions by which a change may move its dish. */
function allowedFor({ kind, line, next, by }, before) {
  const held = before.items.find((one) => lineKey(one) === lineKey(line));
  if (kind === "add") return [line.qty, line.qty];
  if (!held) return [0, 0];
  if (kind === "replace") return [next.qty - line.qty, next.qty - line.qty];
  if (kind === "lessen") return [-by, held.qty > held.minQty ? -by : 0];
  return held.qty <= line.qty ? [-held.qty, -held.qty] : [-line.qty, -1];
}

const linesIn = (text) => text.split("\n").filter(Boolean);

function expectOnlyWhatWasAsked(change, before, after) {
  for (const { id } of dishes) {
    const portions = ({ items }) => countOf(items.filter((line) => line.menuItemId === id));
    const [least, most] = change.line?.menuItemId === id ? allowedFor(change, before) : [0, 0];
    expect(portions(after) - portions(before)).toBeGreaterThanOrEqual(least);
    expect(portions(after) - portions(before)).toBeLessThanOrEqual(most);
  }
  const [seen, meant] = [change.from ?? "", change.to ?? ""].map(linesIn);
  const stays = linesIn(before.note).filter((text) => meant.includes(text) || !seen.includes(text));
  const written = meant.filter((text) => !seen.includes(text));
  expect(linesIn(after.note).sort()).toEqual([...stays, ...written].sort());
}

test("with three phones editing at once, no portion or note appears or vanishes unasked", () => {
  const property = fc.property(fc.array(step, { minLength: 20, maxLength: 60 }), (steps) => {
    let saved = emptyContents;
    const phones = [0, 1, 2].map(() => ({ known: saved, pending: [] }));

    function sync(phone) {
      for (const change of phone.pending) {
        const write = cartWrite.parse(toWrite(0, applyChanges(saved, [change])));
        const { items } = priceCart(acceptLines(write.items, menu, saved.items), menu);
        const after = { ...saved, items, note: write.note };
        expectOnlyWhatWasAsked(change, saved, after);
        saved = after;
      }
      Object.assign(phone, { known: saved, pending: [] });
    }

    steps.forEach((chosen, count) => {
      const phone = phones[chosen.phone];
      if (chosen.act === "sync") return sync(phone);
      // Each text is part of every earlier one, as 콩 is of 땅콩.
      const text = `${"땅".repeat(60 - count)}콩 알레르기`;
      const change = changeFor(chosen, applyChanges(phone.known, phone.pending), text);
      if (change) phone.pending.push(change);
    });
    phones.forEach(sync);
  });
  fc.assert(property, { seed: 15, numRuns: 200 });
});
