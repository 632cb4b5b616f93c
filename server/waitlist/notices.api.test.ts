import { dayMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { refused } from "../testing/client";
import { holderOf, openLine } from "../testing/lines";
import { linkIn, useServer } from "../testing/useServer";

const server = useServer();

const templatesTo = async ({ phone }) =>
  (await server.messagesTo(phone)).map(({ template }) => template);

test("the joined notice gives the place and a link to that wait, which lasts a day", async () => {
  const line = await openLine(server, { name: "연탄마당" });
  const [first, wait] = await line.addMany(2);
  const [message] = await server.messagesTo(wait.phone);
  expect(message.kind).toBe("wait");
  expect(message.body).toMatch(
    /^\[연탄마당\] 대기 2번, 앞에 1팀 있어요\nhttps:\/\/shop\.example\/w#\w+$/,
  );
  expect((await server.messagesTo(first.phone))[0].body).toContain("다음 차례예요");

  const holder = linkIn(server, message);
  expect(JSON.stringify(await holder.ok.get(`/waitlist/${wait.id}`))).not.toContain("+82");
  server.advance(dayMs);
  expect(await holder.get(`/waitlist/${wait.id}`)).toMatchObject(refused(401, "link_expired"));
});

test("nearly your turn comes once, on moving up to two ahead", async () => {
  const line = await openLine(server);
  const [first, second, third, fourth, fifth] = await line.addMany(5);
  await server.work();
  await line.act("cancel", first);
  expect(await templatesTo(fourth)).toEqual(["wait_joined", "wait_nearly"]);
  expect(await templatesTo(fifth)).toEqual(["wait_joined"]);

  await line.act("restore", first);
  await line.act("call", first);
  await line.act("postpone", second);
  expect(await templatesTo(fourth)).toEqual(["wait_joined", "wait_nearly"]);
  expect(await templatesTo(fifth)).toEqual(["wait_joined", "wait_nearly"]);
  expect(await templatesTo(third)).toEqual(["wait_joined"]);
});

test("each call, each ending and each new place is announced", async () => {
  const line = await openLine(server);
  const [wait] = await line.addMany(2);
  const steps = "call call noshow restore postpone cancel restore seat restore".split(" ");
  for (const action of steps) {
    await server.work();
    server.advance(5 * minuteMs);
    await line.act(action, wait);
  }
  await server.work();
  await holderOf(server, wait.link).ok.post(`/waitlist/${wait.id}/cancel`);
  expect((await templatesTo(wait)).map((name) => name.replace("wait_", ""))).toEqual([
    ...["joined_next", "called", "called_again", "noshow", "restored_next", "postponed"],
    ...["cancelled_by_staff", "restored", "seated", "restored", "cancelled_by_party"],
  ]);
});

test("a call for a party since seated is dropped", async () => {
  const line = await openLine(server);
  const wait = await line.add();
  await server.work();
  server.relay.accepts = () => false;
  await line.act("call", wait);
  await server.work();

  server.relay.accepts = () => true;
  await line.act("seat", wait);
  server.advance(30_000);
  expect(await templatesTo(wait)).toEqual(["wait_joined_next", "wait_seated"]);
});

test("the board says whether the latest call was delivered", async () => {
  const line = await openLine(server);
  const wait = await line.add();
  const deliveryAfterCall = async () => {
    await line.act("call", wait);
    await server.work();
    return (await line.board()).active[0].callDelivery;
  };
  expect(await deliveryAfterCall()).toEqual({ state: "sent", channel: "messenger" });
  server.relay.channels = [];
  server.advance(20_000);
  expect(await deliveryAfterCall()).toEqual({ state: "failed", channel: null });
});

test("the board says when a call is late: at once if it was refused, and after 6 s of silence", async () => {
  const line = await openLine(server);
  const [unanswered, refusedCall] = await line.addMany(2);
  const lateOnes = async () =>
    (await line.board()).active.map(({ callDelivery }) => callDelivery?.late);
  server.relay.accepts = () => false;
  await line.act("call", refusedCall);
  await server.work();
  await line.act("call", unanswered);
  expect(await lateOnes()).toEqual([undefined, true]);
  server.advance(6_000);
  expect(await lateOnes()).toEqual([true, true]);

  server.relay.accepts = () => true;
  server.advance(30_000);
  await server.work();
  expect(await lateOnes()).toEqual([undefined, undefined]);
});
