import { nextClosing } from "@store-stamp/contract/waitlist/closing";
import { and, eq, gt, isNull } from "drizzle-orm";

import type { Scope } from "../context";
import type { StoreRow } from "../stores/tables";
import { linePauses, waits } from "./tables";

/** Under the store's lock: the parties in line, and a pause, now last until the new closing. */
export async function followNewHours({ db, now }: Scope, store: StoreRow): Promise<void> {
  const closing = nextClosing(store, now);
  const isShut = closing <= now;
  await db
    .update(waits)
    .set({ closesAt: closing })
    .where(
      and(
        eq(waits.storeId, store.id),
        isNull(waits.endedAt),
        isShut ? gt(waits.closesAt, now) : undefined,
      ),
    );
  await db
    .update(linePauses)
    .set({ until: closing })
    .where(and(eq(linePauses.storeId, store.id), gt(linePauses.until, now)));
}
