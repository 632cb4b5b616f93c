import { type Display, nextOnDisplay } from "@store-stamp/contract/waitlist/line";
import { and, eq, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import type { StoreRow } from "../stores/tables";
import { readLine } from "./line";
import { waits } from "./tables";

export async function readDisplay(scope: Scope, store: StoreRow): Promise<Display> {
  const { state, groups } = await readLine(scope, store);
  const { queueNo, calls, lastCalledAt, seatingGroup } = waits;
  const parties = await scope.db
    .select({ queueNo, calls, lastCalledAt, seatingGroup })
    .from(waits)
    .where(and(eq(waits.storeId, store.id), isNull(waits.endedAt)))
    .orderBy(waits.businessDay, queueNo);
  const lastCall = (party: (typeof parties)[number]) => party.lastCalledAt?.getTime() ?? 0;
  return {
    state,
    called: parties
      .filter((party) => party.calls > 0)
      .sort((one, other) => lastCall(other) - lastCall(one)),
    groups: groups.map((group, index) => ({
      ...group,
      next: parties
        .filter((party) => party.calls === 0 && party.seatingGroup === index)
        .slice(0, nextOnDisplay)
        .map((party) => party.queueNo),
    })),
  };
}
