import { dayMs } from "@store-stamp/contract/time/seoul";
import { joinWaitlist } from "@store-stamp/contract/waitlist/endpoints";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { runWrite } from "../api/write";
import { grantRole } from "../auth/users";
import { collectPushes } from "../notices/inbox";
import { refused, withKey } from "../testing/client";
import { newPhone, pointRule } from "../testing/people";
import { tracesOf } from "../testing/traces";
import { linkIn, useServer } from "../testing/useServer";
import { waitRoutes } from "../waitlist/routes";

const server = useServer();

describe("DELETE /me", () => {
  test("signing in again with the number starts empty", async () => {
    const store = await server.openStore();
    const customer = await server.signIn();
    const otherDevice = await server.signIn(customer.phone);
    await store.earn(customer.phone, 3);
    await customer.ok.patch("/me", { name: "단골" }, withKey("name"));
    const [notice] = await server.messagesTo(customer.phone);
    expect(await tracesOf(server, customer.phone)).toContain("idempotency_keys.reply");

    expect((await customer.delete("/me")).status).toBe(204);

    expect(await tracesOf(server, customer.phone)).toEqual([]);
    expect(await otherDevice.get("/me")).toMatchObject(refused(401, "not_signed_in"));
    const again = await server.signIn(customer.phone);
    expect(again.id).not.toBe(customer.id);
    expect(await again.ok.get("/me")).toMatchObject({ name: null });
    expect((await again.ok.get("/cards")).items).toEqual([]);
    expect((await again.ok.get("/notices")).items).toEqual([]);

    await store.earn(customer.phone, 1);
    const [{ id: oldCardId }] = await server.query(
      sql`select id from cards where user_id = ${customer.id}`,
    );
    expect(await linkIn(server, notice).get(`/cards/${oldCardId}`)).toMatchObject(
      refused(401, "link_expired"),
    );
  });

  test("a poll or a join that was admitted before it brings nothing back", async () => {
    const store = await server.openStore({ services: { waitlist: true } });
    const { id: userId, phone, ok } = await server.signIn();
    await ok.delete("/me");

    await collectPushes(server.scope(), userId, "local:device", "ko");
    const join = waitRoutes.find(({ endpoint }) => endpoint === joinWaitlist);
    const caller = { kind: "member", userId, phone, storeId: null };
    await expect(
      runWrite(joinWaitlist, join.handler, {
        ...server.scope(),
        caller,
        request: { headers: {} },
        body: { storeId: store.id, partySize: 2 },
      }),
    ).rejects.toMatchObject({ status: 401 });

    const erased = sql`select push_token from users where id = ${userId} or phone = ${phone}`;
    expect(await server.query(erased)).toEqual([{ push_token: null }]);
  });

  test("a wait's link cannot read the erased note back by repeating its write", async () => {
    const store = await server.openStore({ services: { waitlist: true } });
    const customer = await server.signIn();
    const wait = await customer.ok.post("/waitlist", { storeId: store.id, partySize: 2 });
    const link = linkIn(server, { body: wait.link });
    const cart = { version: 0, items: [], note: "땅콩 알레르기" };
    const save = () => link.put(`/waitlist/${wait.id}/cart`, cart, withKey("k"));
    expect((await save()).body.note).toBe(cart.note);

    await customer.ok.delete("/me");
    expect(await save()).toMatchObject(refused(401, "link_expired"));
  });

  test("cards are emptied, vouchers voided, and the amounts stay", async () => {
    const store = await server.openStore({ rule: pointRule });
    const customer = await server.signIn();
    const { cardId, entryId } = await store.earn(customer.phone, 20_000);
    const { voucher } = await customer.ok.post(`/cards/${cardId}/redeem`, { points: 400 });

    await customer.ok.delete("/me");

    expect(
      await server.query(
        sql`select kind, delta, purchase_amount as won from ledger_entries where card_id = ${cardId} order by id`,
      ),
    ).toEqual([
      { kind: "earn", delta: 1000, won: 20_000 },
      { kind: "redeem", delta: -400, won: null },
      { kind: "erase", delta: -600, won: null },
    ]);
    expect(
      await server.query(sql`select state from vouchers where entry_id = ${voucher.id}`),
    ).toEqual([{ state: "void" }]);
    expect((await store.owner.post(`/ledger/${entryId}/undo`, {})).status).toBe(404);
    expect(await server.messagesTo(customer.phone)).toEqual([]);
  });

  test("a retried earn gets its first reply, and does not bring the number back", async () => {
    const store = await server.openStore();
    const customer = await server.signIn();
    const earn = () =>
      store.owner.ok.post("/earn", { phone: customer.phone, amount: 1 }, withKey("k"));
    const first = await earn();
    await customer.ok.delete("/me");
    expect(await earn()).toEqual(first);
    expect(await tracesOf(server, customer.phone)).toEqual([]);
  });

  test("typed text loses the number in any spelling, and keeps what only looks like it", async () => {
    const store = await server.openStore();
    const customer = await server.signIn("010-0000-1231");
    const { cardId } = await store.earn(newPhone());
    const spellings = [
      ...["010-0000-1231", "01000001231", "010 0000 1231", "010.0000.1231", "010–0000–1231"],
      ...["+82 10-0000-1231", "+82 (0)10 0000 1231", "821000001231", "+821000001231"],
      ...["０１０－００００－１２３１", "010ㅡ0000ㅡ1231", "0000-1231", "00001231"],
    ];
    const others = ["010-0000-1232", "0000-12-31", "9900001231", "02-0000-1231", "ab-0000-1231-cd"];
    for (const text of [...spellings, ...others]) {
      await store.owner.ok.post(`/cards/${cardId}/adjust`, {
        delta: 1,
        reason: `번호 ${text}로 오입력`,
      });
    }

    await customer.ok.delete("/me");

    const notes = await server.query(
      sql`select note from ledger_entries where card_id = ${cardId} and note is not null order by id`,
    );
    expect(notes.map(({ note }) => note)).toEqual(
      [...spellings.map(() => "010-****-****"), ...others].map((text) => `번호 ${text}로 오입력`),
    );
  });

  test("a store's last owner is asked to hand it over first", async () => {
    const store = await server.openStore();
    const employee = await server.hire(store);
    expect(await store.owner.delete("/me")).toMatchObject(refused(409, "hand_over_first"));
    await employee.ok.delete("/me");

    const heir = await server.signIn();
    await grantRole(server.scope(), heir.id, { role: "staff", storeId: store.id, isOwner: true });
    await store.owner.ok.delete("/me");
    expect(await heir.delete("/me")).toMatchObject(refused(409, "hand_over_first"));
  });
});

describe("from the card link", () => {
  async function linkedCard() {
    const store = await server.openStore();
    const phone = newPhone();
    const { cardId } = await store.earn(phone, 2);
    const link = linkIn(server, (await server.messagesTo(phone))[0]);
    return { store, phone, link, path: `/cards/${cardId}` };
  }

  test("a number that never signed in is erased after a code check", async () => {
    const { phone, link, path } = await linkedCard();
    await link.ok.post(`${path}/deletion-code`);
    const { code } = (await server.messagesTo(phone)).at(-1).variables;
    const wrong = code === "000000" ? "000001" : "000000";

    expect(await link.post(`${path}/deletion`, { code: wrong })).toMatchObject(
      refused(401, "wrong_code"),
    );
    expect(await link.ok.get(path)).toMatchObject({ balance: 2 });
    await link.ok.post(`${path}/deletion`, { code });

    expect(await tracesOf(server, phone)).toEqual([]);
    const ended = refused(401, "link_expired");
    expect(await link.get(path)).toMatchObject(ended);
    expect(await link.get(`${path}/ledger`)).toMatchObject(ended);
    expect(await link.post(`${path}/deletion-code`)).toMatchObject(ended);
  });

  test("a link reaches no other card's holder, and none once it has expired", async () => {
    const { store, link, path } = await linkedCard();
    const other = await store.earn(newPhone());
    expect((await link.post(`/cards/${other.cardId}/deletion-code`)).status).toBe(404);
    expect((await link.delete("/me")).status).toBe(403);
    server.advance(400 * dayMs);
    expect(await link.post(`${path}/deletion-code`)).toMatchObject(refused(401, "link_expired"));
  });
});
