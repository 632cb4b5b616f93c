import { once } from "node:events";

import { expect, onTestFinished } from "vitest";
import { WebSocket } from "ws";

export async function listen(app) {
  return app.server.listening ? app.listeningOrigin : app.listen({ host: "127.0.0.1", port: 0 });
}

/** A device's socket, closed when the test ends. With `interests`, the server has answered them. */
export async function connect(app, interests) {
  const socket = new WebSocket(`${await listen(app)}/api/live`);
  onTestFinished(() => socket.terminate());
  const messages = [];
  socket.on("message", (data) => messages.push(JSON.parse(data)));
  const closed = once(socket, "close").then(([code]) => code);
  await once(socket, "open");

  const topics = () => messages.flatMap(({ changed }) => changed);
  const device = {
    ...{ socket, messages, closed, topics },
    /** Gives the server's answer, or the code with which it hung up. */
    async say(message) {
      socket.send(typeof message === "string" ? message : JSON.stringify(message));
      // News may follow the answer in the same packet.
      const next = messages.length;
      const answer = once(socket, "message").then(() => messages.splice(next, 1)[0]);
      return Promise.race([closed, answer]);
    },
    /** Waits for these topics, and then forgets all that it has heard. */
    async hears(...expected) {
      await expect.poll(topics, { timeout: 5_000 }).toEqual(expect.arrayContaining(expected));
      return new Set(messages.splice(0).flatMap(({ changed }) => changed));
    },
  };
  if (interests) expect(await device.say(interests)).toEqual({ changed: "all" });
  return device;
}
