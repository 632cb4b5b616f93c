import type { Topic } from "@store-stamp/contract/http/topics";
import { type SQL, sql } from "drizzle-orm";

import type { Change } from "../../db/changes";
import type { Db } from "../../db/database";
import { anyIn, prepared } from "../../db/query";

/** The topics that have changed, by the id of the store, user, card or wait that is to hear. */
export type Tidings = Map<string, Set<Topic>>;

/** Where a thing is looked for, by the topics of the change that names it. */
const places: { table: string; topics: Topic[]; others: SQL }[] = [
  { table: "cards", topics: ["cards"], others: sql`store_id` },
  { table: "waits", topics: ["line", "cart"], others: sql`store_id` },
  { table: "orders", topics: ["orders"], others: sql`store_id, wait_id` },
  { table: "user_coupons", topics: ["coupons"], others: sql`` },
];

interface Owners {
  id: string;
  userId: string | null;
  others: (string | null)[];
}

const selectOwners = prepared<Record<string, string[]>, Owners>(
  "owners",
  sql.join(
    places.map(
      ({ table, others }) =>
        sql`select id, user_id as "userId", array[${others}]::uuid[] as others from ${sql.raw(table)} where id = ${anyIn(table, "uuid")}`,
    ),
    sql` union all `,
  ),
);

/** One query finds whose things all these changes name. */
export async function tidingsOf(db: Db, changes: Change[]): Promise<Tidings> {
  const sought = places.map(({ table, topics }) => {
    const here = changes.filter((change) => topics.some((topic) => change.topics.includes(topic)));
    return [table, here.flatMap(({ things = [] }) => things.filter((id) => id != null))] as const;
  });
  const found = sought.some(([, ids]) => ids.length > 0)
    ? await selectOwners(db, Object.fromEntries(sought))
    : [];
  const ownersOf = new Map(found.map((owners) => [owners.id, owners]));

  const tidings: Tidings = new Map();
  function tell(id: string | null | undefined, topics: readonly Topic[]): void {
    if (id) tidings.set(id, new Set([...(tidings.get(id) ?? []), ...topics]));
  }
  for (const { topics, owners, things = [] } of changes) {
    for (const id of [...owners, ...things]) tell(id, topics);
    for (const { userId, others } of things.flatMap((id) => ownersOf.get(id ?? "") ?? [])) {
      // A ledger entry queues its notice within the database, where nothing notes a change.
      tell(userId, topics.includes("cards") ? [...topics, "notices"] : topics);
      for (const id of others) tell(id, topics);
    }
  }
  return tidings;
}
