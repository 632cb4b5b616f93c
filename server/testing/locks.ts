import { sql } from "drizzle-orm";
import { vi } from "vitest";

/** On PostgreSQL: resolves once some request is held up by a lock. */
export async function untilARequestWaits(server) {
  const waiting = sql`select from pg_stat_activity
                      where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.query(waiting)).length > 0, {
    interval: 5,
    timeout: 60_000,
  });
}
