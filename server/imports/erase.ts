import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { maskQuotes } from "../db/quotes";
import { imports } from "./tables";

/** A staged row keeps its place and amounts, so the import still adds up. See `app.import_onto_card`. */
export async function eraseStagedNumber({ db }: Scope, _: string, phone: string): Promise<void> {
  await db.execute(
    sql`update import_batches set customers = (
          select jsonb_agg(case when customer ->> 'phone' = ${phone} then customer - '{phone, name, memo}'::text[] else customer end order by place)
          from jsonb_array_elements(customers) with ordinality listed (customer, place))
        where customers @> ${JSON.stringify([{ phone }])}::text::jsonb`,
  );
  await maskQuotes(db, imports.fileName, phone);
}
