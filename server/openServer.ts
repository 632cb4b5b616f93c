import { readOrCreateAdminToken } from "./auth/adminToken";
import { dailyBackups } from "./backup/daily";
import { GuardedClock, systemClock } from "./clock";
import { openScope } from "./context";
import type { Database } from "./db/database";
import { openEmbedded } from "./db/embedded";
import { openPostgres } from "./db/postgres";
import { isLoopback } from "./http/lan";
import { type Log, createLog } from "./log";
import { modules } from "./modules";
import { openRelay } from "./notices/openRelay";
import { recallClockMark } from "./operator/clockMark";
import { httpGateway } from "./orders/httpGateway";
import { type Server, assembleServer } from "./server";
import type { Settings } from "./settings";

export function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Log): Promise<Database> {
  return DATABASE_URL ? openPostgres(DATABASE_URL, log) : openEmbedded(DATA_DIR);
}

/** The real server that these settings describe. */
export async function openServer(settings: Settings): Promise<Server> {
  const { PAYMENT_URL, PAYMENT_SECRET, PAYMENT_METHODS } = settings;
  const log = createLog();
  const relay = openRelay(settings, log);
  const server = await assembleServer({
    database: await openDatabase(settings, log),
    clock: new GuardedClock(systemClock),
    log,
    modules: settings.DATABASE_URL ? modules : [...modules, dailyBackups(settings.DATA_DIR)],
    relay,
    gateway:
      PAYMENT_URL && PAYMENT_SECRET
        ? httpGateway({ url: PAYMENT_URL, secret: PAYMENT_SECRET }, PAYMENT_METHODS, log)
        : null,
    adminToken: readOrCreateAdminToken(settings),
    publicUrl: settings.PUBLIC_URL ?? null,
    linksToLan: !settings.PUBLIC_URL && !isLoopback(settings.HOST),
    phoneApps: {
      iosId: settings.IOS_APP_ID,
      androidId: settings.ANDROID_APP_ID,
      androidFingerprints: settings.ANDROID_FINGERPRINTS,
    },
    trustProxy: settings.TRUST_PROXY,
    demo: false,
  });
  await recallClockMark(openScope(server.context));
  return server;
}
