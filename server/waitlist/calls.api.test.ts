import { expect, test } from "vitest";

import { openLine } from "../testing/lines";
import { useServer } from "../testing/useServer";

const server = useServer();

/** A party whose open app has just collected its call. */
async function calledInTheApp() {
  const [line, customer] = [await openLine(server), await server.signIn()];
  const token = `local:${customer.id}`;
  await customer.ok.put("/me/push-token", { token });
  const collect = async () => {
    await server.work();
    return (await customer.ok.post("/notices/collect", { token })).items;
  };
  const wait = await line.add(customer.phone);
  await collect();
  await line.act("call", wait);
  expect(await collect()).toHaveLength(1);

  async function deliveryAfter(ms) {
    server.advance(ms);
    await server.work();
    return (await line.board()).active[0].callDelivery;
  }
  return { customer, wait, deliveryAfter };
}

const textedCalls = async ({ phone }) =>
  (await server.messagesTo(phone)).filter(({ template }) => template === "wait_called");

test("a call that nobody answers in the app shows as late, and a text follows", async () => {
  const { customer, deliveryAfter } = await calledInTheApp();
  expect(await deliveryAfter(7_000)).toMatchObject({ state: "queued", late: true });
  expect(await deliveryAfter(6_000)).toMatchObject({ state: "sent", channel: "messenger" });
  expect(await textedCalls(customer)).toHaveLength(1);
});

test("a call that is answered in the app costs no text", async () => {
  const { customer, wait, deliveryAfter } = await calledInTheApp();
  await customer.ok.post(`/waitlist/${wait.id}/on-my-way`);
  expect(await deliveryAfter(13_000)).toEqual({ state: "sent", channel: "push" });
  expect(await textedCalls(customer)).toEqual([]);
});
