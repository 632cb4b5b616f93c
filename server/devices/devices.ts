import { and, eq, gt, sql } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import { unusedSince } from "../auth/signIns";
import { signIns, users } from "../auth/tables";
import type { Scope } from "../context";
import { found } from "../http/found";

/** A device is a sign-in that belongs to a store. Its id and name are those of its own user. */
export const isDeviceOf = ({ now }: Scope, storeId: string) =>
  and(eq(signIns.storeId, storeId), gt(signIns.lastUsedAt, unusedSince(now)));

export function devicesOf(scope: Scope, storeId: string) {
  return scope.db
    .select({
      ...{ id: users.id, signInId: signIns.id, lastUsedAt: signIns.lastUsedAt },
      storeId: sql<string>`${signIns.storeId}`,
      name: sql<string>`${users.name}`,
      kind: sql<NonNullable<typeof signIns.$inferSelect.deviceKind>>`${signIns.deviceKind}`,
      isLocked: sql<boolean>`${signIns.pinHash} is not null`,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(isDeviceOf(scope, storeId))
    .orderBy(users.createdAt, users.id);
}

/** The sign-in of one of the staff's own devices, held until the transaction ends. */
export async function takeDevice(scope: Scope, { storeId }: Staff, deviceId: string) {
  const [signIn] = await scope.db
    .select()
    .from(signIns)
    .where(and(isDeviceOf(scope, storeId), eq(signIns.userId, deviceId)))
    .for("no key update");
  return found(signIn);
}

/** Its user stays, so that the report still names what it did. */
export async function endDevice(scope: Scope, owner: Staff, deviceId: string): Promise<void> {
  const { id } = await takeDevice(scope, owner, deviceId);
  await scope.db.delete(signIns).where(eq(signIns.id, id));
}
