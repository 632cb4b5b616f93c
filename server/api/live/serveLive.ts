import type { IncomingMessage, Server } from "node:http";
import type { Duplex } from "node:stream";

import { livePath } from "@store-stamp/contract/live/messages";
import type { FastifyInstance } from "fastify";
import { WebSocketServer } from "ws";

import type { Context } from "../../context";
import { Audience } from "./audience";
import { DeviceSocket } from "./deviceSocket";
import { Feed } from "./feed";
import { Places } from "./places";

export const maxMessageBytes = 4_096;

/**
 * Node hands over every request with an `Upgrade` header, such as Java's offer of HTTP/2 on an
 * ordinary call. This gives it back without that header.
 */
function serveAsUsual(server: Server, request: IncomingMessage, socket: Duplex, rest: Buffer) {
  const headers = Object.entries(request.headersDistinct).flatMap(([name, values = []]) =>
    name === "upgrade" ? [] : values.map((value) => `${name}: ${value}\r\n`),
  );
  const head = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${headers.join("")}\r\n`;
  socket.unshift(Buffer.concat([Buffer.from(head, "latin1"), rest]));
  server.emit("connection", socket);
}

export function serveLive(app: FastifyInstance, context: Context): void {
  const audience = new Audience();
  const hub = { context, audience, feed: new Feed(context, audience), places: new Places() };
  const sockets = new WebSocketServer({ noServer: true, maxPayload: maxMessageBytes });

  app.server.on("upgrade", (request, socket, rest) => {
    if (request.url !== `/api${livePath}`) return serveAsUsual(app.server, request, socket, rest);
    sockets.handleUpgrade(request, socket, rest, (opened) => new DeviceSocket(hub, opened));
  });
  app.addHook("preClose", async () => {
    sockets.close();
    for (const socket of sockets.clients) socket.terminate();
  });
  app.addHook("onClose", () => hub.feed.close());
}
