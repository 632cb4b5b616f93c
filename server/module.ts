import type { SQL } from "drizzle-orm";

import type { Route } from "./http/route";
import type { NoticeTemplate } from "./notices/template";
import type { Chore } from "./work/chore";

/** Everything that one domain adds to the server. */
export interface Module {
  routes: Route[];
  /** `.sql` files under `server/` that define functions in the schema `app`. */
  routines?: string[];
  chores?: Chore[];
  notices?: NoticeTemplate<never>[];
  /** For the audit: each rule with a query for the `id` of every row that breaks it. */
  invariants?: Record<string, SQL>;
}
