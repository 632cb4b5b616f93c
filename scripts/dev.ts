// `npm run dev` runs the demo and `npm run dev -- serve` the real server, each beside Expo's
// development server. Both reload on a change.
import concurrently from "concurrently";

import { buildServer } from "./buildServer";

const { PORT = "4000", APP_PORT = "8081" } = process.env;
const mode = process.argv[2] === "serve" ? "serve" : "demo";
const appUrl = `http://localhost:${APP_PORT}`;

// The thread that reads imported files runs from its bundle.
await buildServer();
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
      command: `expo start --localhost --port ${Number(APP_PORT)}`,
      cwd: "mobile",
      env: { API_PROXY_PORT: PORT, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    },
  ],
  { killOthersOn: ["failure", "success"] },
);

await result.catch(() => (process.exitCode = 1));
