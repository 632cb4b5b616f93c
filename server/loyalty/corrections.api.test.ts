import { minuteMs } from "@store-stamp/contract/time/seoul";
import { describe, expect, test } from "vitest";

import { refused } from "../testing/client";
import { newPhone, pointRule, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const undo = (client, { entryId }, reason) => client.post(`/ledger/${entryId}/undo`, { reason });
const cardOf = ({ owner }, cardId) => owner.ok.get(`/cards/${cardId}`);
const ledgerOf = async ({ owner }, cardId) => (await owner.ok.get(`/cards/${cardId}/ledger`)).items;
const templatesTo = async (phone) =>
  (await server.messagesTo(phone)).map(({ template }) => template);

describe("undo", () => {
  test("appends a linked adjustment, sends a notice, and works once", async () => {
    const [store, phone] = [await server.openStore(), newPhone()];
    const employee = await server.hire(store);
    await store.earn(phone, 7);
    const slip = await store.earn(phone, 10);
    expect((await undo(employee, slip)).body.balance).toBe(7);
    const [correction, ...earns] = await ledgerOf(store, slip.cardId);
    expect(correction).toMatchObject({
      reason: "adjust",
      kind: "undo_earn",
      delta: -10,
      balanceAfter: 7,
    });
    expect(earns).toMatchObject([
      { delta: 10, undone: true, undoableBy: null },
      { delta: 7, undone: false, undoableBy: "staff" },
    ]);
    expect(await templatesTo(phone)).toContain("undo_earn");
    expect(await undo(employee, slip)).toMatchObject(refused(409, "already_undone"));
    expect(await undo(employee, { entryId: correction.id })).toMatchObject(
      refused(409, "not_undoable"),
    );
  });

  test("staff have ten minutes; later it takes the owner and a reason", async () => {
    const store = await server.openStore();
    const employee = await server.hire(store);
    const [first, second] = [await store.earn(newPhone()), await store.earn(newPhone())];
    server.advance(10 * minuteMs - 1);
    expect((await undo(employee, first)).status).toBe(200);
    server.advance(1);
    expect(await ledgerOf(store, second.cardId)).toMatchObject([{ undoableBy: "owner" }]);
    expect(await undo(employee, second, "환불")).toMatchObject(refused(403, "undo_too_late"));
    expect(await undo(store.owner, second)).toMatchObject(refused(400, "reason_required"));
    expect((await undo((await server.openStore()).owner, second, "환불")).status).toBe(404);
    expect((await undo(store.owner, second, "환불")).body.balance).toBe(0);
    expect((await ledgerOf(store, second.cardId))[0].note).toBe("환불");
  });

  test("is refused when the balance cannot cover it", async () => {
    const store = await server.openStore();
    const earned = await store.earn(newPhone(), 10);
    await store.owner.ok.post(`/cards/${earned.cardId}/redeem`);
    expect(await undo(store.owner, earned)).toMatchObject(refused(409, "balance_too_low"));
  });

  test("of a redemption voids the voucher and brings back the card's old goal", async () => {
    const [store, customer] = [await server.openStore(), await server.signIn()];
    const employee = await server.hire(store);
    const { cardId } = await store.earn(customer.phone, 10);
    await store.owner.ok.put(`/stores/${store.id}/rule`, { ...stampRule, stampsForReward: 12 });

    const waiting = await customer.ok.post(`/cards/${cardId}/redeem`);
    await undo(employee, waiting);
    expect(await cardOf(store, cardId)).toMatchObject({
      balance: 10,
      threshold: 10,
      rewardsEarned: 0,
      vouchers: [{ state: "void" }],
    });
    expect(await employee.post(`/vouchers/${waiting.entryId}/use`)).toMatchObject(
      refused(409, "voucher_void"),
    );

    const handedOver = await customer.ok.post(`/cards/${cardId}/redeem`);
    expect((await ledgerOf(store, cardId))[0].undoableBy).toBe("staff");
    await employee.ok.post(`/vouchers/${handedOver.entryId}/use`);
    expect((await ledgerOf(store, cardId))[0].undoableBy).toBe("owner");
    expect(await undo(employee, handedOver)).toMatchObject(refused(403, "undo_handed_over"));
    expect((await undo(store.owner, handedOver)).body.balance).toBe(10);
  });
});

test("the owner adjusts with a reason, never below zero", async () => {
  const [store, phone] = [
    await server.openStore({ rule: { ...pointRule, pointExpiryDays: 10 } }),
    newPhone(),
  ];
  const { cardId } = await store.earn(phone, 2_000);
  const adjust = (body, client = store.owner) => client.post(`/cards/${cardId}/adjust`, body);
  expect((await adjust({ delta: 5, reason: "사과" }, await server.hire(store))).status).toBe(403);
  expect([
    (await adjust({ delta: 5 })).status,
    (await adjust({ delta: 0, reason: "x" })).status,
  ]).toEqual([400, 400]);
  expect(await adjust({ delta: -101, reason: "정정" })).toMatchObject(
    refused(409, "balance_too_low"),
  );
  server.setTime("2027-01-10 12:00");
  await adjust({ delta: 50, reason: "사과" });
  expect((await adjust({ delta: -110, reason: "정정" })).body.balance).toBe(40);
  expect((await cardOf(store, cardId)).nextExpiry).toEqual({
    points: 40,
    validThrough: "2027-01-20",
  });
  expect(await templatesTo(phone)).toEqual(
    expect.arrayContaining(["adjust_up_points", "adjust_down_points"]),
  );
});

test("one adjustment entered on two devices counts once", async () => {
  const store = await server.openStore();
  const { cardId } = await store.earn(newPhone(), 3);
  const body = { delta: 4, reason: "종이 쿠폰", seenBalance: 3 };
  const both = await Promise.all(
    [1, 2].map(() => store.owner.post(`/cards/${cardId}/adjust`, body)),
  );
  expect(both.filter(({ status }) => status !== 200)).toMatchObject([
    refused(409, "balance_changed"),
  ]);
  expect((await cardOf(store, cardId)).balance).toBe(7);
});

describe("moving", () => {
  test("a mistyped number's 2 stamps join the real one's 7, and nothing else moves", async () => {
    const [store, elsewhere, wrong, right] = [
      await server.openStore(),
      await server.openStore(),
      newPhone(),
      newPhone(),
    ];
    await store.earn(wrong, 3);
    const untouched = await elsewhere.earn(wrong, 4);
    const slip = await store.earn(wrong, 2);
    const real = await store.earn(right, 7);
    const move = (body) =>
      store.owner.post(`/cards/${slip.cardId}/move`, {
        phone: right,
        entryIds: [slip.entryId],
        ...body,
      });

    expect(await move({ phone: wrong })).toMatchObject(refused(409, "same_number"));
    expect((await move({ entryIds: [slip.entryId, real.entryId] })).status).toBe(404);
    expect((await move()).body).toMatchObject({
      moved: 2,
      balance: 3,
      target: { cardId: real.cardId, balance: 9 },
    });
    expect((await ledgerOf(store, slip.cardId))[0]).toMatchObject({
      kind: "move_out",
      reason: "adjust",
      delta: -2,
    });
    expect((await ledgerOf(store, real.cardId))[0]).toMatchObject({
      kind: "move_in",
      reason: "adjust",
      delta: 2,
    });
    expect([await templatesTo(wrong), await templatesTo(right)]).toEqual([
      expect.arrayContaining(["move_out"]),
      expect.arrayContaining(["move_in"]),
    ]);
    expect((await cardOf(elsewhere, untouched.cardId)).balance).toBe(4);
    expect(await move()).toMatchObject(refused(409, "already_undone"));
    expect(await undo(store.owner, slip)).toMatchObject(refused(409, "already_undone"));
  });

  test("a reason that quotes the two numbers shows neither in full", async () => {
    const store = await server.openStore();
    const { cardId } = await store.earn("010-0000-1234");
    const reason = "01000001234 → 010-0000-5678, 2027-01-08 12,000원";
    const { target } = await store.owner.ok.post(`/cards/${cardId}/move`, {
      phone: "010-0000-5678",
      reason,
    });
    for (const id of [cardId, target.cardId]) {
      expect((await ledgerOf(store, id))[0].note).toBe(
        "010-****-1234 → 010-****-5678, 2027-01-08 12,000원",
      );
    }
  });

  test("points that arrive after their last day are not in the notice's balance", async () => {
    const store = await server.openStore({ rule: { ...pointRule, pointExpiryDays: 10 } });
    const [wrong, right] = [newPhone(), newPhone()];
    const { cardId, entryId } = await store.earn(wrong, 2_000);
    await store.owner.ok.post(`/cards/${cardId}/redeem`, { points: 100 });
    server.setTime("2027-01-20 12:00");
    await store.earn(wrong, 2_000);
    await store.owner.ok.post(`/cards/${cardId}/move`, { phone: right, entryIds: [entryId] });
    expect(await server.messagesTo(right)).toMatchObject([{ variables: { balance: 0 } }]);
  });

  test("a whole points card keeps its dates at the new number", async () => {
    const [store, oldPhone] = [
      await server.openStore({ rule: { ...pointRule, pointExpiryDays: 10 } }),
      newPhone(),
    ];
    const { cardId } = await store.earn(oldPhone, 2_000);
    server.setTime("2027-01-12 12:00");
    await store.earn(oldPhone, 600);
    const { target } = await store.owner.ok.post(`/cards/${cardId}/move`, { phone: newPhone() });
    expect(await cardOf(store, target.cardId)).toMatchObject({
      balance: 130,
      nextExpiry: { points: 100, validThrough: "2027-01-18" },
    });
    server.setTime("2027-01-19 00:00");
    expect(await cardOf(store, target.cardId)).toMatchObject({
      balance: 30,
      nextExpiry: { validThrough: "2027-01-22" },
    });
    expect(await store.owner.post(`/cards/${cardId}/move`, { phone: newPhone() })).toMatchObject(
      refused(409, "nothing_to_move"),
    );
  });

  test("a whole stamp card keeps its goal at the new number", async () => {
    const store = await server.openStore();
    const { cardId } = await store.earn(newPhone(), 9);
    await store.owner.ok.put(`/stores/${store.id}/rule`, { ...stampRule, stampsForReward: 12 });
    const { target } = await store.owner.ok.post(`/cards/${cardId}/move`, { phone: newPhone() });
    expect(await cardOf(store, target.cardId)).toMatchObject({ balance: 9, threshold: 10 });
  });
});
