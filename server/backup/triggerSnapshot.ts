import { randomBytes } from "node:crypto";

import { breathe } from "../db/breathe";
import type { Connection } from "../db/database";
import { only } from "../db/query";
import { transientPrefix } from "../db/transient";
import type { Batch, Snapshot } from "./snapshot";

/** The most of a table that one statement looks at, so that a waiting earn soon has its turn. */
const pagesPerRead = 16;

function keepChangedRows(schema: string, tables: string[], isOld: (row: string) => string): string {
  const triggers = tables.map(
    (table) => `create trigger ${schema} after update or delete on "${table}" for each row
                when (${isOld("old")}) execute function ${schema}.keep();`,
  );
  return `create schema ${schema};
    create unlogged table ${schema}.kept (name text, place tid, json text, primary key (name, place));
    create function ${schema}.keep() returns trigger language plpgsql as $$ begin
      insert into ${schema}.kept values (tg_table_name, old.ctid, row_to_json(old)::text);
      return null;
    end $$;
    ${triggers.join("")}
    select c.relname as name, pg_relation_size(c.oid) / current_setting('block_size')::int as pages
    from pg_class c where relnamespace = 'public'::regnamespace and relkind = 'r'`;
}

/**
 * The embedded database has one connection, so no transaction can stay open beside the keypad's.
 * Instead each table is read in the order of its rows' places on disk, leaving out rows written
 * since the moment. A row that is changed or deleted meanwhile is kept by a trigger, under the
 * place that it had. Only those rows are ever copied.
 */
export async function triggerSnapshot(connection: Connection, tables: string[]): Promise<Snapshot> {
  const schema = `${transientPrefix}${randomBytes(8).toString("hex")}`;
  // The moment is the transaction that makes the triggers, which only it can name.
  const isOld = (row: string) => `age(${row}.xmin) > age(current_setting('backup.${schema}')::xid)`;
  const sizes = await connection.run<{ name: string; pages: number }>(
    `select set_config('backup.${schema}', pg_current_xact_id()::xid::text, false);
     ${keepChangedRows(schema, tables, isOld)}`,
  );
  const progress = new Map(sizes.map(({ name, pages }) => [name, { pages, page: 0, slot: 0 }]));

  return {
    async read(table, most) {
      const at = progress.get(table);
      if (!at || at.page >= at.pages) return null;
      await breathe();
      const endPage = at.page + pagesPerRead;
      const isNext = (place: string) =>
        `${place} > '(${at.page},${at.slot})' and ${place} < '(${endPage},0)'`;
      const { last, ...batch } = only(
        await connection.run<Batch & { last: string }>(`
          select count(*) as count, max(place)::text as last, string_agg(
                   coalesce(json, (select row_to_json(t.*)::text from "${table}" t where t.ctid = place)),
                   ',') as "jsonRows"
          from (select t.ctid as place, null as json from "${table}" t where ${isNext("t.ctid")} and ${isOld("t")}
                union all
                select place, json from ${schema}.kept where name = '${table}' and ${isNext("place")}
                order by place limit ${most}) next`),
      );
      const [page, slot] =
        batch.count < most ? [endPage, 0] : last.slice(1, -1).split(",").map(Number);
      Object.assign(at, { page, slot });
      return batch;
    },
    close: async () => void (await connection.run(`drop schema ${schema} cascade`)),
  };
}
