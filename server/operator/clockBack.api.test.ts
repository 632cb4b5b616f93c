import { hourMs, minuteMs } from "@store-stamp/contract/time/seoul";
import { expect, test } from "vitest";

import { newPhone } from "../testing/people";
import { useServer } from "../testing/useServer";

const server = useServer();
const figureIn = ({ body }) => Number(/\d+/.exec(body.message)[0]);

test("with the clock an hour back, a wait that spans the change is left out of the average", async () => {
  const { id: storeId, owner } = await server.openStore({ services: { waitlist: true } });
  const join = () => owner.ok.post("/waitlist", { storeId, partySize: 2, phone: newPhone() });
  const average = async () =>
    (await owner.ok.get(`/stores/${storeId}/waitlist`)).today.averageWaitMinutes;
  const before = await join();
  server.advance(-hourMs);
  await owner.ok.post(`/waitlist/${before.id}/call`);
  await owner.ok.post(`/waitlist/${before.id}/seat`);
  expect(await average()).toBeNull();

  const since = await join();
  server.advance(12 * minuteMs);
  await owner.ok.post(`/waitlist/${since.id}/seat`);
  expect(await average()).toBe(12);
});

test("with the clock an hour back, nobody is told to wait longer than before", async () => {
  const { owner, earn } = await server.openStore();
  const phone = newPhone();
  await earn(phone);
  const tablet = server.clientFor((await owner.ok.post("/tablet/lock", { pin: "2580" })).token);
  const guess = () => tablet.post("/tablet/unlock", { pin: "1111" });
  const askForCode = () => server.guest.post("/auth/code", { phone });
  for (let tries = 0; tries < 6; tries += 1) await guess();
  await askForCode();
  const waits = async () => [figureIn(await guess()), figureIn(await askForCode())];

  const before = await waits();
  server.advance(-hourMs);
  expect(await waits()).toEqual(before);
  const metrics = String(await server.operator.ok.get("/admin/metrics"));
  expect(metrics).toContain("\nstore_stamp_oldest_queued_notice_seconds 0\n");
});
