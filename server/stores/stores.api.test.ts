import { describe, expect, test } from "vitest";

import { refused, tally, times } from "../testing/client";
import { newPhone, stampRule } from "../testing/people";
import { useServer } from "../testing/useServer";
import { setupTokenIfNeeded } from "./setup";

describe("the set-up link", () => {
  const server = useServer();

  test("creates the first store once, for whoever holds it, and signs the owner in", async () => {
    const setupToken = await setupTokenIfNeeded(server.scope());
    const form = {
      setupToken,
      name: "첫 가게",
      ownerPhone: "010-0000-1111",
      ownerPhoneAgain: "01000001111",
      rule: stampRule,
    };
    const submit = (change) => server.guest.post("/setup", { ...form, ...change });
    expect(await submit({ setupToken: "guess" })).toMatchObject(refused(403, "setup_link_invalid"));
    expect((await submit({ ownerPhoneAgain: "010-0000-1112" })).body.message).toBe(
      "The two numbers differ.",
    );

    const replies = await times(5, () => submit());
    expect(tally(replies)).toEqual({ 200: 1, 409: 4 });
    const { token, user } = replies.find(({ status }) => status === 200).body;
    expect(user).toMatchObject({ role: "staff", isOwner: true, phone: "+821000001111" });
    expect(
      (await server.clientFor(token).ok.post("/earn", { phone: newPhone(), amount: 1 })).balance,
    ).toBe(1);
    expect(await setupTokenIfNeeded(server.scope())).toBeNull();
  });
});

describe("stores and roles", () => {
  const server = useServer();

  test("a number holds one role, and a refused store leaves nothing behind", async () => {
    const { owner } = await server.openStore();
    const editor = await server.signIn();
    await server.operator.ok.post("/admin/editors", { phone: editor.phone });
    expect((await editor.ok.get("/me")).role).toBe("editor");

    const taken = refused(409, "has_role_elsewhere");
    expect(await server.operator.post("/admin/editors", { phone: owner.phone })).toMatchObject(
      taken,
    );
    for (const { phone } of [owner, editor]) {
      expect(
        await server.operator.post("/admin/stores", {
          name: "둘째",
          ownerPhone: phone,
          rule: stampRule,
        }),
      ).toMatchObject(taken);
    }
  });

  test("a change touches only what it names", async () => {
    const { id, owner } = await server.openStore({
      lat: 37.5,
      lng: 127,
      services: { waitlist: true },
    });
    expect(
      await owner.ok.patch(`/stores/${id}`, { services: { stamps: false }, lat: 37.6 }),
    ).toMatchObject({
      ...{ name: "느린오후 커피", lat: 37.6, lng: 127, openState: "open" },
      services: { stamps: false, waitlist: true },
    });
    expect(await owner.patch(`/stores/${id}`, { lng: null })).toMatchObject(
      refused(400, "position_incomplete"),
    );
  });

  test("staff have cards of their own, at other stores too", async () => {
    const [cafe, other] = [await server.openStore(), await server.openStore()];
    const { cardId } = await other.earn(cafe.owner.phone, 10);
    expect((await cafe.owner.ok.post(`/cards/${cardId}/redeem`)).voucher.state).toBe("waiting");
  });
});
