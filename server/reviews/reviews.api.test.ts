import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { describeStore } from "../stores/stores";
import { refused, times } from "../testing/client";
import { reviewOf, seat } from "../testing/couponsAndReviews";
import { openCafe, useServerWithGateway } from "../testing/ordering";
import { everyDay, newPhone } from "../testing/people";
import { uploadPhoto } from "../testing/pictures";

const { server } = useServerWithGateway();

async function reviewer(fields) {
  const cafe = await openCafe(server, fields);
  const { customer } = cafe;
  return {
    ...cafe,
    write: (more) => customer.post("/reviews", reviewOf(cafe, more)),
    chance: async () => (await customer.ok.get(`/stores/${cafe.id}/review-chance`)).chance,
  };
}

const visits = {
  earn: (cafe) => cafe.earn(cafe.customer.phone),
  seating: (cafe) => seat(cafe, cafe.customer),
  pickup: async (cafe) => cafe.move(await cafe.order(), "picked_up"),
};

describe("a visit", () => {
  test.each(Object.keys(visits))("a(n) %s allows one review, for 30 days", async (kind) => {
    const [inTime, late] = [await reviewer(), await reviewer()];
    expect(await inTime.write()).toMatchObject(refused(409, "no_visit"));
    await visits[kind](inTime);
    await visits[kind](late);

    server.advance(30 * dayMs - minuteMs);
    await server.work();
    expect(await inTime.chance()).toBe("open");
    expect((await inTime.write()).status).toBe(200);
    expect(await inTime.chance()).toBe("already_reviewed");
    expect(await inTime.write()).toMatchObject(refused(409, "already_reviewed"));

    server.advance(2 * minuteMs);
    expect(await late.chance()).toBe("no_visit");
    expect(await late.write()).toMatchObject(refused(409, "no_visit"));
  });

  test("an undone earn, an adjustment, a wait, an order or another store's earn is none", async () => {
    const cafe = await reviewer();
    const { entryId, cardId } = await visits.earn(cafe);
    await cafe.owner.ok.post(`/ledger/${entryId}/undo`, {});
    await cafe.owner.ok.post(`/cards/${cardId}/adjust`, { delta: 2, reason: "선물" });
    await cafe.customer.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
    await cafe.move(await cafe.order(), "ready");
    await (await server.openStore()).earn(cafe.customer.phone);
    expect(await cafe.write()).toMatchObject(refused(409, "no_visit"));
  });

  test("all of one business day is one visit, across midnight too", async () => {
    const cafe = await reviewer({ hours: everyDay("17:00", "02:00") });
    server.setTime("2027-01-08 23:50");
    await visits.seating(cafe);
    server.setTime("2027-01-09 00:40");
    await visits.earn(cafe);
    await visits.pickup(cafe);
    expect((await cafe.write()).status).toBe(200);
    expect(await cafe.write()).toMatchObject(refused(409, "already_reviewed"));

    server.setTime("2027-01-09 17:00");
    await visits.earn(cafe);
    expect((await cafe.write()).status).toBe(200);
  });

  test("a moved earn is the new number's visit, on the day it was made", async () => {
    const cafe = await reviewer();
    const mistyped = await server.signIn(newPhone());
    const { cardId, entryId } = await cafe.earn(mistyped.phone);
    server.advance(20 * dayMs);
    await cafe.owner.ok.post(`/cards/${cardId}/move`, {
      phone: cafe.customer.phone,
      entryIds: [entryId],
    });
    expect(await cafe.chance()).toBe("open");
    expect(await mistyped.post("/reviews", reviewOf(cafe))).toMatchObject(refused(409, "no_visit"));
    server.advance(11 * dayMs);
    expect(await cafe.chance()).toBe("no_visit");
  });
});

test("bad input is refused, and the visit is not spent", async () => {
  const cafe = await reviewer();
  await visits.earn(cafe);
  const photos = await times(6, () => uploadPhoto(cafe.customer));
  for (const fields of [
    ...[0, 6, 4.5].map((rating) => ({ rating })),
    ...["가".repeat(9), "가".repeat(1_001), `좋아요${" ".repeat(10)}`].map((text) => ({ text })),
    { photos },
    { photos: ["https://elsewhere.example/a.jpg"] },
    { photos: [await uploadPhoto(cafe.owner)] },
  ]) {
    expect((await cafe.write(fields)).status, JSON.stringify(fields)).toBe(400);
  }
  const longest = { text: "가".repeat(1_000), photos: photos.slice(1) };
  expect((await cafe.write(longest)).body).toMatchObject(longest);
});

test("the average follows every write, edit and deletion, which only the writer can make", async () => {
  const cafe = await reviewer();
  const writers = await times(3, () => server.signIn());
  const paths = [];
  for (const [index, writer] of writers.entries()) {
    await cafe.earn(writer.phone);
    const fields = { rating: [5, 4, 4][index], photos: [await uploadPhoto(writer)] };
    paths.push(`/reviews/${(await writer.ok.post("/reviews", reviewOf(cafe, fields))).id}`);
  }
  const store = () => server.guest.ok.get(`/stores/${cafe.id}`);
  expect(await store()).toMatchObject({ ratingAvg: 4.3, reviewCount: 3 });

  for (const other of [writers[1], cafe.owner]) {
    expect((await other.patch(paths[0], { rating: 1 })).status).toBe(404);
    expect((await other.delete(paths[0])).status).toBe(404);
  }
  const edited = await writers[0].ok.patch(paths[0], { rating: 1 });
  expect(edited).toMatchObject({ text: reviewOf(cafe).text, editedAt: expect.any(String) });
  expect(await store()).toMatchObject({ ratingAvg: 3, reviewCount: 3 });

  await writers[1].ok.delete(paths[1]);
  expect(await store()).toMatchObject({ ratingAvg: 2.5, reviewCount: 2 });
  await writers[1].ok.post("/reviews", reviewOf(cafe));

  const [photo] = edited.photos;
  const photoStatus = async () => {
    server.advance(2 * dayMs);
    await server.work();
    return (await server.guest.get(`/photos/${photo}/full`)).status;
  };
  expect(await photoStatus()).toBe(200);
  await writers[0].ok.patch(paths[0], { photos: [] });
  expect(await photoStatus()).toBe(404);
});

test("a guest reads them newest first, with nothing of who wrote them", async () => {
  const cafe = await reviewer();
  const written = [];
  for (const writer of [cafe.customer, await server.signIn(), await server.signIn()]) {
    await cafe.earn(writer.phone);
    written.unshift(await writer.ok.post("/reviews", reviewOf(cafe)));
  }
  const path = `/stores/${cafe.id}/reviews`;
  const first = await server.guest.ok.get(`${path}?limit=2`);
  const second = await server.guest.ok.get(`${path}?limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items]).toEqual(
    written.map((one) => ({ ...one, mine: false })),
  );
  expect(second.nextCursor).toBeNull();
  expect(Object.keys(first.items[0]).sort().join()).toBe(
    "createdAt,editedAt,id,mine,photos,rating,storeId,text",
  );
  expect((await cafe.customer.ok.get(path)).items.map(({ mine }) => mine)).toEqual([
    false,
    false,
    true,
  ]);
  expect((await server.guest.post("/reviews", reviewOf(cafe))).status).toBe(401);
});

test.each([
  [129, 29, 4.4],
  [87, 20, 4.4],
  [89, 20, 4.5],
  [0, 0, 0],
])("%i over %i is an average of %d", (ratingSum, reviewCount, ratingAvg) => {
  const store = { ratingSum, reviewCount, hours: {}, datesOff: [] };
  expect(describeStore(store, new Date(0)).ratingAvg).toBe(ratingAvg);
});

test("a store's team cannot review it, and a customer finds their own reviews", async () => {
  const cafe = await reviewer();
  await cafe.earn(cafe.owner.phone);
  expect(await cafe.owner.post("/reviews", reviewOf(cafe))).toMatchObject(
    refused(409, "own_store"),
  );

  await cafe.earn(cafe.customer.phone);
  const { id } = (await cafe.write()).body;
  const { name } = await server.guest.ok.get(`/stores/${cafe.id}`);
  expect((await cafe.customer.ok.get("/me/reviews")).items).toMatchObject([
    { id, storeName: name },
  ]);
  expect((await cafe.owner.ok.get("/me/reviews")).items).toEqual([]);
});
