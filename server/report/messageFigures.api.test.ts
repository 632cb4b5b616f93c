import { dayMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();

test("the report counts a store's messages by channel and length, after their notices have gone", async () => {
  const [store, other] = [await server.openStore({ name: "마당" }), await server.openStore()];
  const countsOver = async (days) =>
    (await store.owner.ok.get(`/stores/${store.id}/report?days=${days}`)).messages;
  await store.earn(newPhone());
  await other.earn(newPhone());
  await server.work();

  server.relay.channels = ["sms"];
  for (const stamps of [1, 1, 10]) await store.earn(newPhone(), stamps);
  await server.work();
  server.relay.accepts = () => false;
  await store.earn(newPhone());
  await server.work();

  server.advance(40 * dayMs);
  await server.work();
  expect(await countsOver(90)).toEqual({ push: 0, messenger: 1, shortSms: 2, longSms: 1 });
  expect(await countsOver(30)).toBeNull();
});
