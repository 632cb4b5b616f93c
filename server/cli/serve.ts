import { systemClock } from "../clock";
import { openScope } from "../context";
import { openEmbedded } from "../db/embedded";
import { openPostgres } from "../db/postgres";
import { createLog } from "../log";
import { modules } from "../modules";
import { httpRelay } from "../notices/relay";
import { assembleServer } from "../server";
import type { Settings } from "../settings";
import { setupTokenIfNeeded } from "../stores/setup";
import { readOrCreateAdminToken } from "./adminToken";
import { listen } from "./listen";

export async function serve(settings: Settings): Promise<void> {
  const { DATABASE_URL, DATA_DIR, RELAY_URL, RELAY_SECRET, PUBLIC_URL } = settings;
  // Whatever the server writes holds customers' numbers, so it is for its owner's eyes alone.
  process.umask(0o077);

  const log = createLog();
  const server = await assembleServer({
    database: DATABASE_URL ? await openPostgres(DATABASE_URL, log) : await openEmbedded(DATA_DIR),
    clock: systemClock,
    log,
    modules,
    relay:
      RELAY_URL && RELAY_SECRET
        ? httpRelay({ url: RELAY_URL, secret: RELAY_SECRET }, settings.RELAY_CHANNELS, log)
        : null,
    adminToken: readOrCreateAdminToken(settings),
    publicUrl: PUBLIC_URL ?? null,
    trustProxy: settings.TRUST_PROXY,
    demo: false,
  });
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
