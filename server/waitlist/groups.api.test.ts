import { minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { openLine } from "../testing/lines";
import { useServer } from "../testing/useServer";

const server = useServer();

const seatingGroups = [
  { maxSize: 2, avgSeatMinutes: 5 },
  { maxSize: 20, avgSeatMinutes: 15 },
];

async function lineOf(sizes, fields = { seatingGroups }) {
  const line = await openLine(server, fields);
  const parties = [];
  for (const size of sizes) parties.push(await line.add(undefined, size));
  return { line, parties };
}

const toldNearly = async ({ phone }) =>
  (await server.messagesTo(phone)).some(({ template }) => template.startsWith("wait_nearly"));

test("with 2, 6 and 2 waiting, a new 2 has 2 ahead and 10 min, and a new 8 has 1 and 15", async () => {
  const { line } = await lineOf([2, 6, 2]);
  expect(await line.owner.ok.get(`/stores/${line.id}/line`)).toMatchObject({
    partiesWaiting: 3,
    groups: [
      { minSize: 1, maxSize: 2, partiesWaiting: 2, estimatedMinutes: 10 },
      { minSize: 3, maxSize: 20, partiesWaiting: 1, estimatedMinutes: 15 },
    ],
  });
  expect(await line.add(undefined, 2)).toMatchObject({
    queueNo: 4,
    partiesAhead: 2,
    estimatedMinutes: 10,
  });
  expect(await line.add(undefined, 8)).toMatchObject({
    ...{ queueNo: 5, partiesAhead: 1, estimatedMinutes: 15 },
    group: { minSize: 3, maxSize: 20 },
  });
});

test("groups can be set, given in any order, and cleared while parties wait", async () => {
  const { line, parties } = await lineOf([2, 2, 2, 9], { avgSeatMinutes: 7 });
  const nine = parties[3];
  expect(nine).toMatchObject({ partiesAhead: 3, estimatedMinutes: 21, group: null });

  const unordered = [{ maxSize: 6, avgSeatMinutes: 15 }, seatingGroups[0]];
  expect((await line.change({ seatingGroups: unordered })).seatingGroups).toEqual(
    unordered.toReversed(),
  );
  expect(await line.status(nine)).toMatchObject({ partiesAhead: 0, group: { maxSize: 20 } });
  expect(await toldNearly(nine)).toBe(true);

  await line.change({ seatingGroups: [] });
  expect(await line.status(nine)).toMatchObject({ partiesAhead: 3, estimatedMinutes: 21 });
});

test.each([
  ["five groups", [1, 2, 3, 4, 5]],
  ["one size twice", [2, 2]],
  ["a size that no party has", [21]],
])("%s is refused", async (_, sizes) => {
  const { line } = await lineOf([]);
  const body = { seatingGroups: sizes.map((maxSize) => ({ maxSize, avgSeatMinutes: 5 })) };
  expect(await line.owner.patch(`/stores/${line.id}`, body)).toMatchObject(
    refused(400, "bad_input"),
  );
});

test("nearly, last place and the called count go by the group", async () => {
  const { line, parties } = await lineOf([6, 2, 2, 2, 2, 6]);
  const [six, two, , , lastTwo] = parties;
  await line.act("call", six);
  expect(await toldNearly(lastTwo)).toBe(false);
  await line.act("call", two);
  expect(await toldNearly(lastTwo)).toBe(true);
  expect(await line.status(lastTwo)).toMatchObject({ partiesAhead: 2, partiesCalled: 1 });
  expect(await line.attempt("postpone", lastTwo)).toMatchObject(refused(409, "already_last"));
});

test("a party that grows, or is restored after the groups changed, waits in the right one", async () => {
  const { line, parties } = await lineOf([6, 2, 2]);
  const [, grown, removed] = parties;
  expect(await line.owner.ok.patch(`/waitlist/${grown.id}`, { partySize: 4 })).toMatchObject({
    partiesAhead: 1,
    estimatedMinutes: 15,
  });
  await line.act("cancel", removed);
  await line.change({ seatingGroups: [{ maxSize: 1, avgSeatMinutes: 3 }, seatingGroups[1]] });
  expect(await line.act("restore", removed)).toMatchObject({
    partiesAhead: 2,
    estimatedMinutes: 30,
  });
});

test("each group's minutes are measured between its own seatings", async () => {
  const { line, parties } = await lineOf([6, 2, 2, 2, 6]);
  for (const wait of parties) {
    server.advance(4 * minuteMs);
    await line.act("seat", wait);
  }
  expect(await line.owner.ok.get(`/stores/${line.id}/waitlist/pace`)).toMatchObject({
    measuredMinutes: 4,
    groups: [
      { measuredMinutes: 4, seatings: 2 },
      { measuredMinutes: 16, seatings: 1 },
    ],
  });
});

test("the display has called numbers, the latest first, each group's next, and nothing else", async () => {
  const { line, parties } = await lineOf([2, 6, 2, 2, 8]);
  for (const index of [0, 1, 0]) {
    server.advance(minuteMs);
    await line.act("call", parties[index]);
  }
  const length = { partiesCalled: 1 };
  expect(await line.owner.ok.get(`/stores/${line.id}/waitlist/display`)).toEqual({
    state: "open",
    called: [
      { queueNo: 1, calls: 2 },
      { queueNo: 2, calls: 1 },
    ],
    groups: [
      { ...length, minSize: 1, maxSize: 2, partiesWaiting: 2, estimatedMinutes: 10, next: [3, 4] },
      { ...length, minSize: 3, maxSize: 20, partiesWaiting: 1, estimatedMinutes: 15, next: [5] },
    ],
  });
});
