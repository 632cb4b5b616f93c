import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { cartAt, lineOf, openGrill } from "../testing/grill";
import { useServer } from "../testing/useServer";

const server = useServer();

async function openKitchen(fields) {
  const grill = await openGrill(server, fields);
  const view = () => grill.owner.ok.get(`/stores/${grill.id}/kitchen`);
  return {
    ...{ ...grill, view },
    totals: async () => (await view()).totals.map(({ name, qty }) => `${name} ${qty}`),
    start: (party, body) => grill.owner.post(`${party.path}/start`, body),
  };
}

test("it holds just-seated and called parties and the next five, with table and note", async () => {
  const kitchen = await openKitchen();
  const parties = [];
  while (parties.length < 9) {
    const party = await kitchen.addParty();
    await party.save([lineOf(kitchen.neck)], { note: `메모 ${party.queueNo}` });
    parties.push(party);
  }
  await kitchen.act("call", parties[8]);
  await kitchen.owner.ok.post(`/waitlist/${parties[1].id}/seat`, { table: "창가 3" });
  await kitchen.act("cancel", parties[2]);

  const { parties: shown } = await kitchen.view();
  expect(shown.map(({ queueNo }) => queueNo)).toEqual([2, 9, 1, 4, 5, 6, 7]);
  expect(shown[0]).toMatchObject({ state: "seated", table: "창가 3", note: "메모 2" });
  expect(await kitchen.totals()).toEqual(["목살 7"]);
  expect(await kitchen.start(parties[2])).toMatchObject(refused(409, "party_left"));

  server.advance(61 * 60_000);
  expect((await kitchen.view()).parties[0].queueNo).toBe(9);
});

test("a started party leaves the totals, and comes back with what it changes", async () => {
  const kitchen = await openKitchen();
  const { belly, neck, stew } = kitchen;
  const party = await kitchen.addParty();
  const { version } = await party.save([lineOf(belly, 2)]);
  await party.save([lineOf(belly, 2), lineOf(neck), lineOf(stew, 1, "hot")]);
  await kitchen.editItem(stew, { soldOut: true });
  expect(await kitchen.totals()).toEqual(["생삼겹살 2", "목살 1"]);
  expect(await kitchen.start(party, { version })).toMatchObject(refused(409, "picks_changed"));

  await kitchen.start(party, { version: version + 1 });
  expect(await kitchen.view()).toMatchObject({ parties: [{ progress: "started" }], totals: [] });

  await party.save([lineOf(belly, 3)]);
  expect((await kitchen.view()).parties[0]).toMatchObject({
    progress: "changed",
    items: [
      { name: "생삼겹살", qty: 3, startedQty: 2 },
      { name: "목살", qty: 0, startedQty: 1 },
    ],
  });
  expect(await kitchen.totals()).toEqual(["생삼겹살 1"]);
  await kitchen.owner.ok.delete(`${party.path}/start`);
  expect(await kitchen.totals()).toEqual(["생삼겹살 3"]);
});

test("picks count in the kitchen until they are paid, and then in the order queue alone", async () => {
  const kitchen = await openKitchen({ services: { waitlist: true, order: true } });
  const customer = await server.signIn();
  const wait = await kitchen.addParty(customer.phone);
  const cart = cartAt(customer, wait);
  await cart.save([lineOf(kitchen.neck, 2)]);
  const order = (method) =>
    customer.ok.post("/orders", { storeId: kitchen.id, waitId: wait.id, method });

  const unpaid = await order("vaccount");
  expect((await cart.read()).state).toBe("awaitingPayment");
  expect(await kitchen.totals()).toEqual(["목살 2"]);

  await customer.ok.post(`/orders/${unpaid.id}/state`, { state: "cancelled" });
  const { orderNo } = await order("card");
  await kitchen.owner.ok.post(`/waitlist/${wait.id}/seat`, { table: "7" });
  expect((await cart.read()).state).toBe("ordered");
  expect(await kitchen.view()).toMatchObject({
    parties: [{ items: [], paidOrderNo: orderNo }],
    totals: [],
  });
  expect((await kitchen.owner.ok.get(`/stores/${kitchen.id}/orders`)).items).toMatchObject([
    { party: { queueNo: wait.queueNo, table: "7" }, items: [{ qty: 2 }] },
  ]);
});
