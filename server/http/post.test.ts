import { once } from "node:events";
import { createServer } from "node:http";

import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { post } from "./post";

afterEach(() => vi.useRealTimers());

async function postTo(answer) {
  const server = createServer((_, response) => answer(response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const reply = post(`http://127.0.0.1:${server.address().port}/`, {}, "text");
  const [request] = await once(server, "request");
  return { reply, closed: new Promise((resolve) => request.socket.on("close", resolve)) };
}

test("a post that gets no answer in 10 s is given up, and its connection closed", async () => {
  const { reply, closed } = await postTo(() => {});
  vi.advanceTimersByTime(10_000);
  await expect(reply).rejects.toThrow("No answer in 10 s");
  await closed;
});

test("an endless reply keeps its status, and is cut short", async () => {
  const { reply, closed } = await postTo((response) => response.write("x".repeat(1e6)));
  const { status, text } = await reply;
  expect([status, text.length < 200_000]).toEqual([200, true]);
  await closed;
});

test("a status stands although the connection breaks after it", async () => {
  const { reply } = await postTo((response) => response.write("half", () => response.destroy()));
  expect(await reply).toMatchObject({ status: 200, text: "half" });
});
