import { renderUnicodeCompact } from "uqr";

import { openScope } from "../context";
import { isLoopback, lanHost } from "../http/lan";
import { openServer } from "../openServer";
import type { Settings } from "../settings";
import { setupTokenIfNeeded } from "../stores/setup";
import { listen } from "./listen";

/** Where other devices reach this server, if they can. */
function addressForDevices({ PUBLIC_URL, HOST }: Settings, local: string): string | null {
  if (PUBLIC_URL || isLoopback(HOST)) return PUBLIC_URL ?? null;
  const { hostname, port } = new URL(local);
  if (!isLoopback(hostname)) return local;
  const host = lanHost();
  return host && `http://${host}:${port || 80}`;
}

function describeReach({ PUBLIC_URL, HOST }: Settings, address: string | null): string {
  if (PUBLIC_URL) return `Its public address is ${PUBLIC_URL}`;
  if (address) return `On the shop's Wi-Fi, open ${address}`;
  return isLoopback(HOST)
    ? "Only this computer can reach it. To let the shop's tablets in: npm start -- --lan"
    : "This computer is on no network. Connect it to the shop's Wi-Fi.";
}

/** Its own colours, since a camera reads only dark on light, whatever the terminal's theme. */
function drawQrCode(link: string): string {
  return renderUnicodeCompact(link, { border: 2 }).replace(/^.+$/gm, "\x1b[97;40m$&\x1b[0m");
}

export async function serve(settings: Settings): Promise<void> {
  const { DATABASE_URL, DATA_DIR } = settings;
  const server = await openServer(settings);
  const setupToken = await setupTokenIfNeeded(openScope(server.context));
  const local = await listen(server, settings);
  const address = addressForDevices(settings, local);
  const link = `${address ?? local}${setupToken ? `/setup#${setupToken}` : ""}`;

  const lines = [
    `Store Stamp is running at ${local}`,
    describeReach(settings, address),
    `Data: ${DATABASE_URL ? "PostgreSQL" : DATA_DIR}`,
    !server.context.relay && "No text messages go out. Customers get their cards as QR codes.",
    setupToken && `\nCreate your store with this one-time link:\n${link}`,
    address && server.context.linksToLan && `\nOr scan this with your phone:\n${drawQrCode(link)}`,
  ];
  console.log(lines.filter(Boolean).join("\n"));
}
