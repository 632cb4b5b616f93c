import { operatorRefusals } from "@store-stamp/contract/operator/refusals";

import type { Scope } from "../context";
import { stores } from "./tables";

/** A shop's own server has no operator but its owner, and holds nobody else's data. */
export async function hasOneStore({ db }: Scope): Promise<boolean> {
  return (await db.select({ id: stores.id }).from(stores).limit(2)).length === 1;
}

export async function requireOneStore(scope: Scope): Promise<void> {
  if (!(await hasOneStore(scope))) throw operatorRefusals.operator_decides();
}
