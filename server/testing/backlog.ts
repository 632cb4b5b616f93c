import { sql } from "drizzle-orm";
import { beforeEach } from "vitest";

import { modules } from "../modules";
import { sendDueNotices } from "../notices/outbox";
import { priorities } from "../notices/tables";
import { useServer } from "./useServer";

const bulk = { name: "bulk", kind: "earn", wordings: { bulk: { ko: "알림", en: "News" } } };

/** A server whose outbox starts each test empty, and can be filled at once. */
export function useSendingServer() {
  const server = useServer({ modules: [...modules, { routes: [], notices: [bulk] }] });
  beforeEach(() => server.query(sql`delete from notices`));
  let numbers = 0;

  async function sendAll() {
    const scope = server.scope();
    while ((await sendDueNotices.run(scope)) === "more" || (await sendDueNotices.drain(scope)));
  }

  return Object.assign(server, {
    /** Queues one notice for each of `count` new customers. */
    async backlog(store, kind, count) {
      const first = 70_000_000 + numbers;
      numbers += count;
      const now = server.clock.now();
      await server.query(
        sql`select app.queue_notice(app.user_for('+8210' || n, ${now}), ${store.id}, gen_random_uuid(), 'bulk', '{}',
                                    ${sql.param(server.relay.channels)}, ${now}, ${priorities[kind]}) is null
            from generate_series(${first}::int, ${first + count - 1}::int) n`,
      );
    },

    /** Sends what is due, now and at each step of the clock. */
    async pass(ms, stepMs = 1_000) {
      await sendAll();
      for (let passed = 0; passed < ms; passed += stepMs) {
        server.advance(stepMs);
        await sendAll();
      }
    },
  });
}

/** How many messages there are of each value of a field, as `{messenger: 3, sms: 1}`. */
export function countBy(messages, field) {
  const counts = {};
  for (const message of messages) counts[message[field]] = (counts[message[field]] ?? 0) + 1;
  return counts;
}
