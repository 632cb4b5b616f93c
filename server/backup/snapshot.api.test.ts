import { sql } from "drizzle-orm";
import fc from "fast-check";
import { expect, test } from "vitest";

import { dropTransientSchemas } from "../db/transient";
import { useServer } from "../testing/useServer";
import { transactionSnapshot } from "./snapshot";
import { triggerSnapshot } from "./triggerSnapshot";

const server = useServer();
const takeSnapshot =
  process.env.TEST_DATABASE === "postgres" ? transactionSnapshot : triggerSnapshot;
const tables = ["parents", "children"];

const run = (script) => server.scope().database.runScript(script);
const sorted = (rows) => rows.toSorted((a, b) => a.id - b.id);

async function fillTables() {
  await run(`
    drop table if exists children, parents;
    create table parents (id int primary key, total int, note text);
    create table children (id int primary key, parent_id int references parents on delete cascade);
    create index on children (parent_id);
    insert into parents select n, 0, repeat('가"', 60) from generate_series(1, 1500) n;
    insert into children select n, n from generate_series(1, 1500) n;
    delete from parents where id between 300 and 1000`);
}

const some = fc
  .tuple(fc.integer({ min: 2, max: 9 }), fc.nat(1))
  .map(([step, rest]) => `id % ${step} = ${rest}`);
const write = fc.oneof(
  some.map((rows) => `update parents set total = total + 1 where ${rows}`),
  some.map((rows) => `delete from parents where ${rows}`),
  some.map((rows) => `select from parents where ${rows} for update`),
  some.map((rows) => `begin; update parents set total = -1 where ${rows}; rollback`),
  fc.constant(
    "insert into parents select n, 7, '' from generate_series(1, 2000) n on conflict do nothing",
  ),
  fc.constant("delete from parents"),
  // Freezing would wait for the page that an open cursor holds, and truncating for its table.
  fc.constant(
    `vacuum (${takeSnapshot === triggerSnapshot ? "freeze" : "truncate false"}) parents, children`,
  ),
);

test("a snapshot gives each row once, as it stood, whatever is written between its reads", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(write, { minLength: 4, maxLength: 12 }),
      fc.integer({ min: 60, max: 700 }),
      async (writes, most) => {
        await fillTables();
        const before = {};
        for (const table of tables)
          before[table] = sorted(await server.query(sql.raw(`table ${table}`)));

        const connection = await server.scope().database.connect();
        const snapshot = await takeSnapshot(connection, tables);
        const read = { parents: [], children: [] };
        const pending = [...writes];
        for (const table of tables) {
          for (let batch = {}; batch;) {
            if (pending.length > 0) await run(pending.pop());
            batch = await snapshot.read(table, most);
            if (batch?.count) read[table].push(...JSON.parse(`[${batch.jsonRows}]`));
          }
        }
        await snapshot.close();
        connection.release();
        expect({ parents: sorted(read.parents), children: sorted(read.children) }).toEqual(before);
      },
    ),
    { seed: 13, numRuns: 15 },
  ));

test.runIf(takeSnapshot === triggerSnapshot)(
  "only changed rows are copied, and what a crash leaves is cleared",
  async () => {
    await fillTables();
    const { database } = server.scope();
    await triggerSnapshot(await database.connect(), tables);
    await run(
      "update parents set total = 1 where id <= 3; update parents set total = 2 where id <= 3",
    );
    const findCopies = () =>
      server.query(sql`select schemaname from pg_tables where tablename = 'kept'`);
    const [{ schemaname }] = await findCopies();
    expect(await server.query(sql.raw(`table ${schemaname}.kept`))).toHaveLength(3);

    await dropTransientSchemas(database);
    expect(await findCopies()).toEqual([]);
    await run("update parents set total = 3");
  },
);
