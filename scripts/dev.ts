// `npm run dev` runs the demo and `npm run dev -- serve` the real server, each beside Expo's
// development server. Both reload on a change.
import { createServer } from "node:http";
import type { Socket } from "node:net";

import concurrently from "concurrently";
import getPort from "get-port";
import { createProxyServer } from "httpxy";

import { buildServer } from "./buildServer";

const { PORT = "4000", APP_PORT = "8081" } = process.env;
const mode = process.argv[2] === "serve" ? "serve" : "demo";
const appUrl = `http://localhost:${APP_PORT}`;

// The thread that reads imported files runs from its bundle.
await buildServer();

// The app and the API share an origin, as they do once built.
const metroPort = await getPort();
const proxy = createProxyServer();
const toServerOf = (path = "") => ({
  target: `http://${/^\/(api|s)\//.test(path) ? `127.0.0.1:${PORT}` : `localhost:${metroPort}`}`,
});
createServer((request, reply) => {
  proxy.web(request, reply, toServerOf(request.url)).catch(() => reply.destroy());
})
  .on("upgrade", (request, socket: Socket, head) => {
    proxy.ws(request, socket, toServerOf(request.url), head).catch(() => socket.destroy());
  })
  .listen(Number(APP_PORT), "localhost")
  .unref();
console.log(`Open ${appUrl}`);

const { result } = concurrently(
  [
    {
      name: "server",
      command: `tsx watch --clear-screen=false server/cli/main.ts ${mode}`,
      env: { PORT, PUBLIC_URL: appUrl },
    },
    {
      name: "app",
      command: `expo start --localhost --port ${metroPort}`,
      cwd: "mobile",
      env: { EXPO_PACKAGER_PROXY_URL: appUrl, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

await result.catch(() => process.exit(1));
