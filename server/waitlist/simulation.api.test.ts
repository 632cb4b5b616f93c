import { minuteMs } from "@store-stamp/contract/time/seoul";
import fc from "fast-check";
import { expect, test } from "vitest";

import { openLine } from "../testing/lines";
import { everyDay, newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const seatingGroups = [
  { maxSize: 2, avgSeatMinutes: 5 },
  { maxSize: 4, avgSeatMinutes: 9 },
  { maxSize: 20, avgSeatMinutes: 15 },
];

/** One evening's line as a plain list. Each action says whether it was allowed. */
function modelLine(groups) {
  const parties = [];
  let [minute, paused] = [0, false];
  const nextNumber = () => Math.max(0, ...parties.map(({ queueNo }) => queueNo)) + 1;
  const groupOf = ({ size }) => groups.find(({ maxSize }) => size <= maxSize);
  const peersOf = (party) => parties.filter((other) => groupOf(other) === groupOf(party));
  const isActive = ({ state }) => state === "waiting" || state === "called";
  const isInLine = (phone) =>
    phone && parties.some((party) => party.phone === phone && isActive(party));
  const when = (allowed, party, change) => allowed && Boolean(Object.assign(party, change()));
  const ends = (state) => (party) => when(isActive(party), party, () => ({ state, undo: null }));
  const isLast = (party) =>
    !peersOf(party).some(
      (other) => other.queueNo > party.queueNo && [party.state, "waiting"].includes(other.state),
    );

  return {
    parties,
    pass: (minutes) => (minute += minutes),
    isPaused: () => paused,
    togglePause: () => (paused = !paused),
    join(phone, size) {
      if (paused || isInLine(phone)) return false;
      return Boolean(
        parties.push({ phone, size, state: "waiting", queueNo: nextNumber(), postpones: 0 }),
      );
    },
    call: (party) =>
      when(isActive(party), party, () => ({
        state: "called",
        undo: null,
        calledAt: party.state === "called" ? party.calledAt : minute,
      })),
    seat: ends("seated"),
    cancel: ends("cancelled"),
    noshow: (party) =>
      party.state === "called" && minute - party.calledAt >= 10 && ends("noshow")(party),
    postpone: (party) =>
      when(isActive(party) && party.postpones < 2 && !isLast(party), party, () => ({
        state: "waiting",
        queueNo: nextNumber(),
        undo: { minute, to: { ...party, undo: null } },
        postpones: party.postpones + 1,
      })),
    "undo-postpone": (party) => when(party.undo?.minute === minute, party, () => party.undo.to),
    restore: (party) =>
      when(!isActive(party) && !isInLine(party.phone), party, () => ({ state: "waiting" })),
    statusOf(party) {
      const { state, queueNo } = party;
      const ahead = peersOf(party).filter(
        (other) => other.state === "waiting" && other.queueNo < queueNo,
      );
      const partiesAhead = state === "waiting" ? ahead.length : 0;
      return {
        state,
        queueNo,
        partiesAhead,
        estimatedMinutes: partiesAhead * groupOf(party).avgSeatMinutes,
      };
    },
    order: () => parties.filter(isActive).sort((one, other) => one.queueNo - other.queueNo),
    count: (...states) => parties.filter(({ state }) => states.includes(state)).length,
  };
}

const actions =
  "join join join join call call seat cancel noshow noshow postpone postpone restore pause".split(
    " ",
  );
const step = fc.noBias(fc.tuple(fc.constantFrom(...actions), fc.nat(999), fc.nat(3)));

test.each([
  ["one line", 1, []],
  ["three groups", 2, seatingGroups],
])(
  "an evening with %s agrees with the model at every step, across midnight",
  async (_, seed, seatingGroups) => {
    const line = await openLine(server, {
      hours: everyDay("17:00", "09:00"),
      avgSeatMinutes: 7,
      seatingGroups,
    });
    server.setTime("2027-01-08 22:00");
    const phones = [...Array.from({ length: 12 }, newPhone), null, null, null];
    const model = modelLine([...seatingGroups, { maxSize: 20, avgSeatMinutes: 7 }]);
    const succeeded = new Set();

    for (const [action, choice, minutes] of fc.sample(step, { seed, numRuns: 180 })) {
      server.advance(minutes * minuteMs);
      model.pass(minutes);
      const candidates = action === "restore" || choice % 4 === 0 ? model.parties : model.order();
      const party = candidates[choice % candidates.length];

      if (action === "pause") {
        if (model.isPaused() || choice % 4 === 0) await line.pause(model.togglePause());
      } else if (action === "join") {
        const phone = phones[choice % phones.length];
        const size = 1 + (choice % 7);
        const { status, body } = await line.tryToAdd(phone, size);
        expect(status).toBe(model.join(phone, size) ? 200 : 409);
        if (status === 200) model.parties.at(-1).id = body.id;
      } else if (party) {
        const thinksAgain = action === "postpone" && choice % 3 === 0;
        for (const each of thinksAgain ? [action, "undo-postpone"] : [action]) {
          const { status } = await line.attempt(each, party);
          expect(status, each).toBe(model[each](party) ? 200 : 409);
          if (status === 200) succeeded.add(each);
        }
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
      "undo-postpone",
    ]);
  },
);
