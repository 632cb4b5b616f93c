import { sql } from "drizzle-orm";

import type { Module } from "../module";
import { eraseStagedNumber } from "./erase";
import { menuImportRoutes } from "./menuRoutes";
import { importRoutes } from "./routes";
import { advanceImports, dropAbandonedImports } from "./steps";

export const importsModule: Module = {
  routes: [...importRoutes, ...menuImportRoutes],
  routines: ["imports/imports.sql"],
  chores: [advanceImports, dropAbandonedImports],
  erase: eraseStagedNumber,
  invariants: {
    "only an unfinished import has staged rows": sql`
      select distinct i.id from imports i join import_batches b on b.import_id = i.id
      where i.state not in ('staging', 'applying')`,

    "an applied import gave its whole total, and an undone one holds no card": sql`
      select i.id from imports i
      left join (select r.import_id, count(distinct r.position) as customers, sum(e.delta) as total
                 from imported_cards r
                 left join lateral unnest(r.credit_ids) credit (id) on true
                 left join ledger_entries e on e.id = credit.id
                 group by r.import_id) given on given.import_id = i.id
      where (i.state = 'undone' and given.customers > 0)
         or (i.state = 'applied' and (coalesce(given.customers, 0), coalesce(given.total, 0)) <> (i.customers, i.total))`,
  },
};
