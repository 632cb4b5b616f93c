import { sql } from "drizzle-orm";

/** Every `table.column`, by the catalogue, that holds the number's last eight digits however spaced. */
export async function tracesOf(server, phone) {
  const quote = new RegExp([...phone.slice(-8)].join("[^\\p{L}\\p{N}]{0,3}"), "u");
  const columns = await server.query(
    sql`select table_schema as schema, table_name as "table", column_name as "column"
        from information_schema.columns
        where table_schema not in ('pg_catalog', 'information_schema')`,
  );
  const traces = [];
  for (const { schema, table, column } of columns) {
    const values = await server.query(
      sql`select ${sql.identifier(column)}::text as text from ${sql.identifier(schema)}.${sql.identifier(table)}`,
    );
    if (values.some(({ text }) => quote.test(readable(text)))) traces.push(`${table}.${column}`);
  }
  return traces;
}

/** Bytes come as hex, and ids are left out because their digits are random. */
function readable(text) {
  const decoded = text?.startsWith("\\x") ? Buffer.from(text.slice(2), "hex").toString() : text;
  return (decoded ?? "").normalize("NFKC").replace(/\w{8}(-\w{4}){3}-\w{12}/g, "");
}
