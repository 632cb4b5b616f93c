import { minuteMs } from "@store-stamp/contract/time/seoul";
import fc from "fast-check";
import { expect, test } from "vitest";

import { openLine } from "../testing/lines";
import { everyDay, newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

/** One evening's line as a plain list. Each action says whether it was allowed. */
function modelLine() {
  const parties = [];
  let [minute, lastNumber, paused] = [0, 0, false];
  const isActive = ({ state }) => state === "waiting" || state === "called";
  const isInLine = (phone) => parties.some((party) => party.phone === phone && isActive(party));
  const when = (allowed, party, change) => allowed && Boolean(Object.assign(party, change()));
  const ends = (state) => (party) => when(isActive(party), party, () => ({ state }));

  return {
    parties,
    pass: (minutes) => (minute += minutes),
    togglePause: () => (paused = !paused),
    join(phone) {
      if (paused || isInLine(phone)) return false;
      return Boolean(
        parties.push({ phone, state: "waiting", queueNo: (lastNumber += 1), postpones: 0 }),
      );
    },
    call: (party) =>
      when(isActive(party), party, () => ({
        state: "called",
        calledAt: party.state === "called" ? party.calledAt : minute,
      })),
    seat: ends("seated"),
    cancel: ends("cancelled"),
    noshow: (party) =>
      party.state === "called" && minute - party.calledAt >= 10 && ends("noshow")(party),
    postpone: (party) =>
      when(isActive(party) && party.postpones < 2, party, () => ({
        state: "waiting",
        queueNo: (lastNumber += 1),
        postpones: party.postpones + 1,
      })),
    restore: (party) => when(!isInLine(party.phone), party, () => ({ state: "waiting" })),
    statusOf({ state, queueNo }) {
      const ahead = parties.filter((other) => other.state === "waiting" && other.queueNo < queueNo);
      const partiesAhead = state === "waiting" ? ahead.length : 0;
      return { state, queueNo, partiesAhead, estimatedMinutes: partiesAhead * 7 };
    },
    order: () => parties.filter(isActive).sort((one, other) => one.queueNo - other.queueNo),
    count: (...states) => parties.filter(({ state }) => states.includes(state)).length,
  };
}

const actions = "join join join call call seat cancel noshow noshow postpone restore pause".split(
  " ",
);
const step = fc.noBias(fc.tuple(fc.constantFrom(...actions), fc.nat(999), fc.nat(3)));

test.each([1, 2])(
  "evening %i agrees with the model at every step, across midnight",
  async (seed) => {
    const line = await openLine(server, { hours: everyDay("17:00", "09:00"), avgSeatMinutes: 7 });
    server.setTime("2027-01-08 22:00");
    const phones = Array.from({ length: 12 }, newPhone);
    const model = modelLine();
    const succeeded = new Set();

    for (const [action, choice, minutes] of fc.sample(step, { seed, numRuns: 180 })) {
      server.advance(minutes * minuteMs);
      model.pass(minutes);
      const candidates = action === "restore" || choice % 4 === 0 ? model.parties : model.order();
      const party = candidates[choice % candidates.length];

      if (action === "pause") {
        if (choice % 2 === 0) await line.pause(model.togglePause());
      } else if (action === "join") {
        const phone = phones[choice % phones.length];
        const { status, body } = await line.tryToAdd(phone);
        expect(status).toBe(model.join(phone) ? 200 : 409);
        if (status === 200) model.parties.at(-1).id = body.id;
      } else if (party) {
        const { status } = await line.attempt(action, party);
        expect(status, action).toBe(model[action](party) ? 200 : 409);
        if (status === 200) succeeded.add(action);
      }

      const statuses = await Promise.all(model.parties.map(line.status));
      expect(statuses).toMatchObject(model.parties.map(model.statusOf));
      const { active, today } = await line.board();
      expect(active.map(({ id }) => id)).toEqual(model.order().map(({ id }) => id));
      expect(today).toMatchObject({
        seated: model.count("seated"),
        left: model.count("cancelled", "noshow"),
      });
    }
    expect([...succeeded].sort()).toEqual([
      "call",
      "cancel",
      "noshow",
      "postpone",
      "restore",
      "seat",
    ]);
  },
);
