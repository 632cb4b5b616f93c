import { dayMs, hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";
import { describe, expect, test } from "vitest";

import { isLongSms } from "../notices/smsText";
import { refused, tally, times } from "../testing/client";
import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

const ask = (phone) => server.guest.post("/auth/code", { phone });
const verify = (phone, code) => server.guest.post("/auth/verify", { phone, code });
const otherThan = (code) => (code === "000000" ? "000001" : "000000");

async function sentCode(phone) {
  await server.guest.ok.post("/auth/code", { phone });
  return server.relay.sent.findLast(({ to }) => to === phone).variables.code;
}

async function guessWrong(phone, code, count) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await verify(phone, otherThan(code))).status);
  return statuses;
}

async function lockForADay(phone) {
  for (let round = 0; round < 4; round += 1) {
    server.advance(10 * minuteMs);
    await guessWrong(phone, await sentCode(phone), 5);
  }
}

describe("a code", () => {
  test("goes out as SMS alone, works once, and is stored nowhere", async () => {
    const phone = newPhone();
    const asked = await ask(phone);
    const [
      {
        channel,
        kind,
        body,
        variables: { code },
      },
    ] = server.relay.sent;
    expect({ channel, kind, body }).toEqual({
      channel: "sms",
      kind: "code",
      body: expect.stringContaining(code),
    });
    const stored = await server.query(sql`select phone_hash, code_hash from sign_in_codes`);
    expect(JSON.stringify([asked.body, stored, server.logged])).not.toContain(code);

    const {
      body: { token, user },
    } = await verify(phone, code);
    expect(user).toMatchObject({ phone, role: "customer" });
    expect(Buffer.from(token, "base64url")).toHaveLength(32);
    expect(JSON.stringify(await server.query(sql`select * from sign_ins`))).not.toContain(token);
    expect(await verify(phone, code)).toMatchObject(refused(401, "wrong_code"));
  });

  test("lasts five minutes", async () => {
    const [early, late] = [newPhone(), newPhone()];
    const codes = [await sentCode(early), await sentCode(late)];
    server.advance(5 * minuteMs - 1);
    expect((await verify(early, codes[0])).status).toBe(200);
    server.advance(1);
    expect(await verify(late, codes[1])).toMatchObject(refused(401, "wrong_code"));
  });

  test("cannot be resent within 30 s, and still works after the attempt", async () => {
    const phone = newPhone();
    const code = await sentCode(phone);
    server.advance(29_999);
    expect(await ask(phone)).toMatchObject(refused(429, "resend_too_soon"));
    expect((await verify(phone, code)).status).toBe(200);
    expect((await ask(phone)).status).toBe(200);
  });

  test("that the relay refuses can be asked for again at once", async () => {
    const phone = newPhone();
    server.relay.accepts = () => false;
    expect(await ask(phone)).toMatchObject(refused(503, "code_not_sent"));
    server.relay.accepts = () => true;
    expect((await verify(phone, await sentCode(phone))).status).toBe(200);
  });

  test("that could not be sent uses up no allowance, and pushes out no code that was", async () => {
    const phone = newPhone();
    const code = await sentCode(phone);
    server.advance(30_000);
    server.relay.accepts = () => false;
    for (let asked = 0; asked < 12; asked += 1)
      expect(await ask(phone)).toMatchObject(refused(503, "code_not_sent"));
    expect((await verify(phone, code)).status).toBe(200);
    server.relay.accepts = () => true;
    expect((await ask(phone)).status).toBe(200);
  });

  test('waits out a provider\'s short "not yet", under one id', async () => {
    const { relay } = server;
    relay.accepts = () => relay.attempts.length > 1 || { outcome: "later", retryAfterMs: 1 };
    await sentCode(newPhone());
    expect(relay.attempts.map(({ id }) => id)).toEqual([relay.sent[0].id, relay.sent[0].id]);
  });

  test.each([
    [0, 401],
    [1, 200],
    [2, 200],
  ])("number %i of three gets %i, and a sign-in ends the other", async (which, status) => {
    const [phone, codes] = [newPhone(), []];
    while (codes.length < 3) {
      codes.push(await sentCode(phone));
      server.advance(30_000);
    }
    expect((await verify(phone, codes[which])).status).toBe(status);
    expect((await verify(phone, codes[which === 2 ? 1 : 2])).status).toBe(
      status === 200 ? 401 : 200,
    );
  });

  test("keeps its own five minutes after a resend", async () => {
    const phone = newPhone();
    const first = await sentCode(phone);
    server.advance(4 * minuteMs);
    await sentCode(phone);
    server.advance(minuteMs);
    expect((await verify(phone, first)).status).toBe(401);
  });

  test.each(["ko", "en"])("fits one SMS in %s, which can be pasted whole", async (language) => {
    const phone = newPhone();
    await server.guest.ok.post("/auth/code", { phone }, { "accept-language": language });
    const [{ body }] = server.relay.sent;
    expect(isLongSms(body)).toBe(false);
    expect((await verify(phone, `[Web발신] 02-0000-0000\n${body}`)).status).toBe(200);
  });
});

describe("with the clock put back an hour", () => {
  test("a resend waits 30 s, and a code lasts five minutes", async () => {
    const phone = newPhone();
    const code = await sentCode(phone);
    server.advance(-hourMs);
    expect((await ask(phone)).body.message).toContain("in 30 s");
    server.advance(5 * minuteMs);
    expect((await verify(phone, code)).status).toBe(401);
    expect((await ask(phone)).status).toBe(200);
  });

  test("a lock lasts ten minutes", async () => {
    const phone = newPhone();
    await guessWrong(phone, await sentCode(phone), 5);
    server.advance(-hourMs);
    expect((await ask(phone)).body.message).toContain("in 10 min");
    server.advance(10 * minuteMs);
    expect((await ask(phone)).status).toBe(200);
  });
});

describe("locks", () => {
  test("guesses made while no code is out count for nothing", async () => {
    const phone = newPhone();
    await sentCode(phone);
    server.advance(5 * minuteMs);
    for (const number of [phone, newPhone()]) {
      expect(await guessWrong(number, "123456", 25)).toEqual(Array(25).fill(401));
      const code = await sentCode(number);
      expect(await guessWrong(number, code, 4)).toEqual(Array(4).fill(401));
      expect((await verify(number, code)).status).toBe(200);
    }
  });

  test("the operator's code lifts a day's lock", async () => {
    const phone = newPhone();
    await lockForADay(phone);
    const { code } = await server.operator.ok.post("/admin/sign-in-codes", { phone });
    expect(await guessWrong(phone, code, 1)).toEqual([401]);
    expect((await verify(phone, code)).status).toBe(200);
  });

  test("four wrong, a resend and one more wrong lock ten minutes, and sign nobody out", async () => {
    const customer = await server.signIn();
    const { phone } = customer;
    expect(await guessWrong(phone, await sentCode(phone), 4)).toEqual([401, 401, 401, 401]);
    server.advance(30_000);
    const code = await sentCode(phone);
    expect(await guessWrong(phone, code, 1)).toEqual([423]);
    expect(await verify(phone, code)).toMatchObject({
      status: 423,
      body: { message: expect.stringContaining("10 min") },
    });
    expect((await customer.get("/me")).status).toBe(200);

    server.advance(10 * minuteMs - 1);
    expect(await ask(phone)).toMatchObject(refused(423, "number_locked"));
    server.advance(1);
    expect((await verify(phone, await sentCode(phone))).status).toBe(200);
  });

  test("twenty wrong in a day lock the number for a day", async () => {
    const phone = newPhone();
    await lockForADay(phone);
    server.advance(dayMs - 1);
    await server.work();
    expect(await ask(phone)).toMatchObject(refused(423, "number_locked"));
    server.advance(1);
    expect((await verify(phone, await sentCode(phone))).status).toBe(200);
  });

  test("guesses sent at once are counted one by one", async () => {
    const phone = newPhone();
    const code = await sentCode(phone);
    expect(tally(await times(20, () => verify(phone, otherThan(code))))).toEqual({
      401: 4,
      423: 16,
    });
  });
});

describe("send limits", () => {
  test("a number gets ten codes a day, and the operator's count toward nothing", async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 10; sent += 1) {
      await sentCode(phone);
      server.advance(minuteMs);
    }
    expect(await ask(phone)).toMatchObject(refused(429, "too_many_codes"));
    await server.signIn(phone);
    expect(server.relay.sent).toHaveLength(10);
    server.advance(dayMs);
    expect((await ask(phone)).status).toBe(200);
  });

  test("an address gets 300 an hour, whatever it claims to be", async () => {
    const askFrom = (remoteAddress, claimed = "192.0.2.1") =>
      server.app.inject({
        method: "POST",
        url: "/api/auth/code",
        remoteAddress,
        headers: { "x-forwarded-for": claimed },
        body: { phone: newPhone() },
      });
    const replies = await times(301, (index) => askFrom("127.0.0.2", `192.0.2.${index % 256}`));
    expect(tally(replies.map(({ statusCode }) => ({ status: statusCode })))).toEqual({
      200: 300,
      429: 1,
    });
    expect((await askFrom("127.0.0.3")).statusCode).toBe(200);
    server.advance(hourMs);
    expect((await askFrom("127.0.0.2")).statusCode).toBe(200);
  });
});

describe("a token", () => {
  test("ends at sign-out, on that device only", async () => {
    const phone = await server.signIn();
    const tablet = await server.signIn(phone.phone);
    await phone.ok.post("/auth/sign-out");
    expect(await phone.get("/me")).toMatchObject(refused(401, "not_signed_in"));
    expect((await tablet.get("/me")).status).toBe(200);
  });

  test("ends after 90 days unused, and lives on while it is used", async () => {
    const [used, unused] = [await server.signIn(), await server.signIn()];
    server.advance(89 * dayMs);
    await used.ok.get("/me");
    server.advance(dayMs);
    expect([(await used.get("/me")).status, (await unused.get("/me")).status]).toEqual([200, 401]);
  });
});

describe("with no relay", () => {
  const bare = useServer({ relay: null, publicUrl: null });

  test("asking for a code says so, and the operator's code signs in", async () => {
    const phone = newPhone();
    expect(await bare.guest.post("/auth/code", { phone })).toMatchObject(refused(503, "no_relay"));
    expect(await (await bare.signIn(phone)).ok.get("/me")).toMatchObject({ phone });
  });
});
