import { maxPageSize } from "@store-stamp/contract/http/fields";
import { and, desc, eq, gt, ne } from "drizzle-orm";

import type { Member } from "../auth/caller";
import { stopPushes, unusedSince } from "../auth/signIns";
import { signIns } from "../auth/tables";
import type { Scope } from "../context";

export async function signInsOf({ db, now }: Scope, { userId, signInId }: Member) {
  const own = await db
    .select()
    .from(signIns)
    .where(and(eq(signIns.userId, userId), gt(signIns.lastUsedAt, unusedSince(now))))
    .orderBy(ne(signIns.id, signInId), desc(signIns.lastUsedAt))
    .limit(maxPageSize);
  return own.map((signIn) => ({
    ...signIn,
    isCurrent: signIn.id === signInId,
    isLocked: signIn.pinHash !== null,
  }));
}

export async function endOtherSignIns(scope: Scope, { userId, signInId }: Member): Promise<void> {
  await scope.db.delete(signIns).where(and(eq(signIns.userId, userId), ne(signIns.id, signInId)));
  await stopPushes(scope, userId);
}
