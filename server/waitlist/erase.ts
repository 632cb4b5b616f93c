import { isActive } from "@store-stamp/contract/waitlist/wait";
import { eq } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import { forgetRepliesTo } from "../http/idempotency";
import { lockStore } from "../stores/stores";
import { cancel } from "./actions";
import { activeWaitsOf } from "./status";
import { waits } from "./tables";

/** For account deletion: cancels the user's active waits and leaves all of them tied to nobody. */
export async function eraseWaitsOf(scope: Scope, userId: string): Promise<void> {
  const { db } = scope;
  for (const { id, storeId } of await activeWaitsOf(scope, userId)) {
    const store = await lockStore(scope, storeId);
    const wait = only(await db.select().from(waits).where(eq(waits.id, id)));
    if (isActive(wait.state)) await cancel(scope, { wait, store }, "party");
  }
  const released = await db
    .update(waits)
    .set({ userId: null })
    .where(eq(waits.userId, userId))
    .returning({ id: waits.id });
  // Only now, with the waits locked, can no companion save a cart again.
  const waitIds = released.map(({ id }) => id);
  for (const module of scope.modules) await module.waitsForgotten?.(scope, waitIds);
  await forgetRepliesTo(scope, waitIds);
}
