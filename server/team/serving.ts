import { and, eq } from "drizzle-orm";

import type { Staff } from "../auth/caller";
import { signIns, users } from "../auth/tables";
import type { Scope } from "../context";
import { found } from "../http/found";

export async function setServing({ db }: Scope, device: Staff, employeeId: string | null) {
  if (employeeId) {
    // Shared, so that a removal either comes first or finds this device.
    const [employee] = await db
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, employeeId), eq(users.storeId, device.storeId)))
      .for("share");
    found(employee);
  }
  await db.update(signIns).set({ servingId: employeeId }).where(eq(signIns.id, device.signInId));
}

export async function stopServing({ db }: Scope, employeeId: string): Promise<void> {
  await db.update(signIns).set({ servingId: null }).where(eq(signIns.servingId, employeeId));
}
