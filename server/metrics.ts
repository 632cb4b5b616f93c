import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { Counter, Gauge, Histogram, Registry, collectDefaultMetrics } from "prom-client";

import { type Context, type Scope, perServer } from "./context";
import { only, rows } from "./db/query";

export const metricsOf = perServer(() => {
  const registry = new Registry();
  const named = (name: string, help: string) => ({
    name: `store_stamp_${name}`,
    help,
    registers: [registry],
  });
  return {
    registry,
    requests: new Histogram({
      ...named("request_seconds", "Time to answer a request"),
      labelNames: ["method", "route", "status"],
      buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    }),
    sends: new Counter({
      ...named("relay_sends_total", "Notices offered to the relay"),
      labelNames: ["channel", "outcome"],
    }),
    choreFailures: new Counter({
      ...named("chore_failures_total", "Steps of timed work that failed"),
      labelNames: ["chore"],
    }),
    backlog: new Gauge(named("notices_queued", "Notices not yet sent, on all servers")),
    backlogAge: new Gauge(named("oldest_queued_notice_seconds", "Age of the oldest of them")),
  };
});

/** Labelled by the route's pattern, never by the address, which would name a customer's things. */
export function measureRequests(app: FastifyInstance, context: Context): void {
  const { registry, requests } = metricsOf(context);
  collectDefaultMetrics({ register: registry });
  app.addHook(
    "onResponse",
    ({ routeOptions: { url }, method }, { statusCode, elapsedTime }, done) => {
      requests.observe({ method, route: url ?? "none", status: statusCode }, elapsedTime / 1000);
      done();
    },
  );
}

export async function readMetrics(scope: Scope): Promise<string> {
  const { registry, backlog, backlogAge } = metricsOf(scope);
  const { queued, ageSeconds } = only(
    await rows<{ queued: number; ageSeconds: number }>(
      scope.db,
      sql`select count(*) as queued, greatest(extract(epoch from ${scope.now} - min(created_at)), 0) as "ageSeconds"
          from notices where due_at is not null`,
    ),
  );
  backlog.set(queued);
  backlogAge.set(ageSeconds);
  return registry.metrics();
}
