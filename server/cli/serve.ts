import { openScope } from "../context";
import { openServer } from "../openServer";
import type { Settings } from "../settings";
import { setupTokenIfNeeded } from "../stores/setup";
import { listen } from "./listen";

export async function serve(settings: Settings): Promise<void> {
  const { DATABASE_URL, DATA_DIR, RELAY_URL, PUBLIC_URL } = settings;
  const server = await openServer(settings);
  const setupToken = await setupTokenIfNeeded(openScope(server.context));
  const address = await listen(server, settings);

  const lines = [
    `Store Stamp is running at ${address}`,
    `Data: ${DATABASE_URL ? "PostgreSQL" : DATA_DIR}`,
    !RELAY_URL &&
      "No RELAY_URL is set, so no text messages go out. For a sign-in code: npx store-stamp code PHONE",
    setupToken &&
      `\nCreate your store with this one-time link:\n${PUBLIC_URL ?? address}/setup#${setupToken}`,
  ];
  console.log(lines.filter(Boolean).join("\n"));
}
