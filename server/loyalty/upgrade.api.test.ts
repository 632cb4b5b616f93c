import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";

import { checkBackup } from "../backup/format";
import { restoreBackup } from "../backup/restore";
import { SettableClock } from "../clock";
import { openScope } from "../context";
import { rows } from "../db/query";
import { createLog } from "../log";
import { modules } from "../modules";
import { assembleServer } from "../server";
import { injectingClient } from "../testing/client";
import { emptyDatabase } from "../testing/databases";
import { adminToken, people } from "../testing/people";
import { readCards } from "./cards";

const file = "server/backup/fixtures/format-1.backup";
const cafe = "(select id from stores where name = '느린오후 커피')";

/** How the first release worked out a card's goal and reward, from its own tables. */
const asReleased = sql`
  select c.id, c.balance, terms.threshold, terms.reward_text as "rewardText" from cards c,
  lateral (select * from loyalty_rules where store_id = c.store_id and type = c.type and version >= c.rule_version
           order by case when c.type = 'stamp' and c.balance > 0 then threshold end,
                    case when c.type = 'stamp' and c.balance > 0 then version else -version end limit 1) terms
  order by c.id`;

/** Opens the first release's backup after its café had gone on to these goals. */
async function upgradeAfter(goals) {
  const [log, clock, header] = [createLog(), new SettableClock(), await checkBackup(file)];
  const database = await emptyDatabase(log);
  await restoreBackup(database, file, header);
  for (const [index, goal] of goals.entries()) {
    await database.runScript(`insert into loyalty_rules
      values (${cafe}, ${index + 2}, 'stamp', ${goal}, '혜택 ${index + 2}', 0, 0, '${header.createdAt}')`);
  }
  const before = await rows(database.db, asReleased);

  clock.set(new Date(header.createdAt));
  const server = await assembleServer({
    ...{ database, clock, log, modules, adminToken },
    ...{ relay: null, gateway: null, publicUrl: null, trustProxy: false, demo: false },
  });
  onTestFinished(() => server.close());
  const clientFor = (token) => injectingClient(server.app, token);
  const after = await readCards(openScope(server.context), sql`true`);
  expect(await clientFor(adminToken).ok.get("/admin/audit")).toEqual({ problems: [] });
  return { before, after, signIn: people(clientFor).signIn };
}

test.each([
  { goals: [], taken: [] },
  { goals: [15, 8, 12], taken: [8] },
  { goals: [2, 10], taken: [2] },
])("after goals of $goals, every card of the first release reads the same", async (history) => {
  const { before, after, signIn } = await upgradeAfter(history.goals);
  expect(before.length).toBeGreaterThan(10);
  expect(after.toSorted((a, b) => (a.id < b.id ? -1 : 1))).toMatchObject(before);

  // A goal that was since corrected is good for one reward, as it was then.
  const customer = await signIn("+821000009001");
  const card = (await customer.ok.get("/cards")).items.find(({ type }) => type === "stamp");
  const redeemed = [];
  for (let attempt = 0; attempt < 2; attempt += 1)
    redeemed.push((await customer.post(`/cards/${card.id}/redeem`)).body.voucher?.amount);
  expect(redeemed.filter(Boolean)).toEqual(history.taken);
});
