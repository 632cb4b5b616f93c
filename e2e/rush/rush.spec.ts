import { audit } from "../../contract/operator/endpoints";
import { expect, test } from "../support/fixtures";
import { carts } from "./carts";
import { counter } from "./counter";
import { createDice } from "./dice";
import { kitchen } from "./kitchen";
import { line } from "./line";
import { Person } from "./person";
import { rewards } from "./rewards";
import { openShop, type Rush } from "./shop";
import { twoScreens } from "./twoScreens";

/** A new part of the shop joins the rush here. */
const areas = [counter, twoScreens, line, carts, kitchen, rewards];

const seed = process.env.RUSH_SEED ?? "1";
/** In each, every action happens once, in a new order. */
const laps = Number(process.env.RUSH_LAPS ?? 1);

test(`a rush does what each person meant, and shows every failure (seed ${seed})`, async ({
  startServer,
  openPhone,
  openTablet,
}) => {
  test.setTimeout(laps * 600_000);
  const server = await startServer();
  // With the clock held, every regular has "just earned" for as long as the rush lasts.
  await server.api.setClock(new Date(Date.now() + 60_000));
  const shop = await openShop(server.api);
  const people: Person[] = [];
  const joinsOn = (open) => async (name, path, as?) => {
    const page = await open({ server, as, touch: true, failingRequests: true });
    const person = new Person(name, page, createDice(seed, name), createDice(seed, `${name} wifi`));
    people.push(person);
    await person.wifi.serve(page);
    await page.goto(path);
    return person;
  };
  const dice = createDice(seed, "rush");
  const rush: Rush = {
    ...{ shop, dice, openPhone: joinsOn(openPhone) },
    staff: [
      await joinsOn(openTablet)("tablet", "/staff", shop.owner),
      await joinsOn(openPhone)("phone", "/staff", shop.owner),
    ],
    timesShown: (text) =>
      people
        .flatMap(({ failuresSeen }) => failuresSeen)
        .filter((seen) => (typeof text === "string" ? seen.includes(text) : text.test(seen)))
        .length,
  };
  const parts = [];
  for (const area of areas) parts.push(await area(rush));
  const all = (kind) => parts.flatMap((part) => Object.entries<CallableFunction>(part[kind] ?? {}));

  async function apart(person: Person, [name, act]) {
    await test.step(`${person.name}: ${name}`, () => act(person));
    if (person.dice.chance(0.2)) await person.page.reload();
  }

  for (let lap = 0; lap < laps; lap++) {
    const turns = dice.shuffled(all("staffActions"));
    const rounds = all("jointActions").map(
      ([name, act]) =>
        () =>
          test.step(name, () => act()),
    );
    while (turns.length > 0) {
      const pair = turns.splice(0, 2);
      const hands = dice.shuffled(rush.staff);
      rounds.push(() => Promise.all(pair.map((turn, index) => apart(hands[index], turn))));
    }
    for (const round of dice.shuffled(rounds))
      await Promise.all([round(), ...parts.map((part) => part.guestsAct?.())]);

    // Only now does anyone look at the failures, after all those tabs and reloads.
    if (lap === laps - 1) for (const { wifi } of people) wifi.mend();
    for (const person of rush.staff) {
      await expect.poll(() => person.hasSentAll(), { timeout: 30_000 }).toBe(true);
      await person.goTo("웨이팅");
      await person.clearTray();
    }
  }

  for (const part of parts) await part.check();
  expect((await shop.api.call(audit)).problems).toEqual([]);
  const sum = (count) => people.reduce((total, person) => total + count(person), 0);
  console.log(
    `${sum((person) => person.doubleTaps)} double taps, ${sum(({ wifi }) => wifi.mishaps.delayed)} delays,`,
    `${sum(({ wifi }) => wifi.mishaps.dropped)} drops, ${rush.timesShown("")} failures shown`,
  );
});
