import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { withKey } from "../testing/client";
import { couponFields, reviewOf, seat } from "../testing/couponsAndReviews";
import { listOf, listsOf } from "../testing/lists";
import { openCafe, useServerWithGateway } from "../testing/ordering";
import { pointRule } from "../testing/people";
import { uploadPhoto } from "../testing/pictures";
import { tracesOf } from "../testing/traces";
import { linkIn } from "../testing/useServer";

const { server, standIn } = useServerWithGateway();

/** The tables whose rows still point at the user by a foreign key, from the catalogue. */
async function tablesPointingAt(userId) {
  const keys = await server.query(
    sql`select conrelid::regclass::text as "table", attname as "column" from pg_constraint
        join pg_attribute on attrelid = conrelid and attnum = conkey[1]
        where contype = 'f' and confrelid = 'users'::regclass order by 1`,
  );
  const tables = [];
  for (const { table, column } of keys) {
    const pointing = sql`select from ${sql.identifier(table)} where ${sql.identifier(column)} = ${userId}`;
    if ((await server.query(pointing)).length > 0) tables.push(table);
  }
  return tables;
}

async function visitAndReview(cafe) {
  const { customer, owner } = cafe;
  await customer.ok.post(`/stores/${cafe.id}/scan`);
  const { cardId } = await cafe.earn(customer.phone, 10);
  await cafe.earn(customer.phone, 3);
  await customer.ok.post(`/cards/${cardId}/redeem`, {}, withKey("redeem"));
  await seat(cafe, customer);
  const coupon = await owner.ok.post(`/stores/${cafe.id}/coupons`, couponFields);
  const held = await customer.ok.post(`/coupons/${coupon.id}/claim`, undefined, withKey("claim"));
  await owner.ok.post(`/user-coupons/${held.id}/use`, { purchaseAmount: 9_000 });
  const fields = { rating: 4, photos: [await uploadPhoto(customer)] };
  return customer.ok.post("/reviews", reviewOf(cafe, fields), withKey("review"));
}

async function quoteEverywhere(cafe, text) {
  const { customer, owner } = cafe;
  const friend = await server.signIn();
  const { cardId } = await cafe.earn(friend.phone);
  await owner.ok.post(
    `/cards/${cardId}/move`,
    { phone: customer.phone, reason: text },
    withKey("move"),
  );
  await owner.ok.post(`/stores/${cafe.id}/posts`, { title: text, body: text }, withKey("post"));
  await cafe.addItem({ name: "단체 주문", price: 1_000, description: text });
  await owner.ok.patch(`/stores/${cafe.id}`, { address: text });
  await cafe.earn(friend.phone);
  await friend.ok.post("/reviews", reviewOf(cafe, { text }), withKey("review"));
  const wait = await friend.ok.post("/waitlist", { storeId: cafe.id, partySize: 2 });
  await friend.ok.put(
    `/waitlist/${wait.id}/cart`,
    { version: 0, items: [], note: text },
    withKey("cart"),
  );
  const editor = await server.signIn();
  await server.operator.ok.post("/admin/editors", { phone: editor.phone });
  await editor.ok.post("/editor-picks", { title: text, body: text });
}

test("a customer who has used every feature leaves no trace, and the amounts stay", async () => {
  const services = { order: true, waitlist: true, coupons: true };
  const phone = "+821000001357";
  const cafe = await openCafe({ ...server, signIn: () => server.signIn(phone) }, { services });
  const { customer } = cafe;
  await customer.ok.patch("/me", { name: "010 0000 1357" }, withKey("name"));
  const review = await visitAndReview(cafe);
  await quoteEverywhere(cafe, "연락처는 010.0000.1357 입니다");

  const [accepted, unaccepted] = [
    await customer.ok.post("/orders", cafe.request({ note: phone }), withKey("order")),
    await cafe.order(),
  ];
  await cafe.move(accepted, "accepted");
  const unpaid = await cafe.order({ method: "vaccount" });
  const wait = await customer.ok.post(
    "/waitlist",
    { storeId: cafe.id, partySize: 2 },
    withKey("join"),
  );
  const waitLink = linkIn(
    server,
    (await server.messagesTo(phone)).findLast(({ kind }) => kind === "wait"),
  );
  const cart = { version: 0, items: cafe.request().items, note: "+82 10-0000-1357로 전화 주세요" };
  await waitLink.ok.put(`/waitlist/${wait.id}/cart`, cart, withKey("cart"));
  expect((await tracesOf(server, phone)).length).toBeGreaterThan(10);
  const messagesBefore = (await server.messagesTo(phone)).length;

  await customer.ok.delete("/me");

  expect(await tracesOf(server, phone)).toEqual([]);
  expect(await tablesPointingAt(customer.id)).toEqual(["cards"]);
  expect(await server.messagesTo(phone)).toHaveLength(messagesBefore);

  expect(await cafe.owner.ok.get(`/waitlist/${wait.id}`)).toMatchObject({ state: "cancelled" });
  expect((await waitLink.get(`/waitlist/${wait.id}`)).body.code).toBe("link_expired");
  expect((await waitLink.get(`/waitlist/${wait.id}/cart`)).body.code).toBe("link_expired");

  const outcomeOf = async (order) => [(await cafe.read(order)).state, standIn.held(order.id)];
  expect(await outcomeOf(accepted)).toEqual(["accepted", 9_000]);
  expect(await outcomeOf(unaccepted)).toEqual(["refunded", 0]);
  expect(await outcomeOf(unpaid)).toEqual(["cancelled", 0]);

  const { items: reviews } = await server.guest.ok.get(`/stores/${cafe.id}/reviews`);
  expect(reviews).toMatchObject([
    { text: "연락처는 010-****-**** 입니다" },
    { id: review.id, text: review.text, photos: [] },
  ]);
  expect((await server.guest.get(`/photos/${review.photos[0]}/full`)).status).toBe(404);
  expect(await server.guest.ok.get(`/stores/${cafe.id}`)).toMatchObject({
    ratingAvg: 4.5,
    reviewCount: 2,
  });
});

test("a number that has only ever waited is erased by signing in", async () => {
  const cafe = await openCafe(server);
  const phone = "+821000001358";
  const wait = await cafe.owner.ok.post("/waitlist", { storeId: cafe.id, partySize: 2, phone });
  await (await server.signIn(phone)).ok.delete("/me");
  expect(await tracesOf(server, phone)).toEqual([]);
  expect(await cafe.owner.ok.get(`/waitlist/${wait.id}`)).toMatchObject({ state: "cancelled" });
});

test("a number in an import that is under way is erased there too, and does not come back", async () => {
  const store = await server.openStore({ rule: pointRule });
  const lists = listsOf(store);
  const customer = await server.signIn("+821000001359");
  const list = listOf(["010-0000-1360", 100], ["010-0000-1359", 500], ["010-0000-1361", 20]);
  await lists.commit(list, { background: true });
  expect(await tracesOf(server, customer.phone)).toContain("import_batches.customers");

  await customer.ok.delete("/me");
  expect(await tracesOf(server, customer.phone)).toEqual([]);
  await server.work();

  expect(await tracesOf(server, customer.phone)).toEqual([]);
  expect(await lists.history()).toMatchObject([{ state: "applied", customers: 3, total: 620 }]);
  expect(await lists.lots()).toEqual(["010-0000-1360,100,", "010-0000-1361,20,"]);
});

test("an owner who hands the store over can leave, with their invitation and locked tablet", async () => {
  const store = await server.openStore();
  const { owner } = store;
  const heir = await server.hire(store);
  await owner.ok.post(`/stores/${store.id}/invitations`);
  const tablet = await server.signIn(owner.phone);
  const locked = server.clientFor((await tablet.ok.post("/tablet/lock", { pin: "2580" })).token);
  await owner.ok.post(`/stores/${store.id}/staff/${heir.id}/hand-over`);

  await owner.ok.delete("/me");

  expect(await tracesOf(server, owner.phone)).toEqual([]);
  expect(await tablesPointingAt(owner.id)).toEqual([]);
  expect((await locked.post("/earn", { phone: heir.phone, amount: 1 })).status).toBe(401);
  expect((await heir.ok.get(`/stores/${store.id}/staff`)).items).toMatchObject([{ id: heir.id }]);
});
