import { type Edit, acceptEdit } from "@store-stamp/contract/http/edits";
import { type CardLook, plainLook } from "@store-stamp/contract/loyalty/look";
import { eq } from "drizzle-orm";

import type { Scope } from "../context";
import { lockStore } from "../stores/stores";
import { cardLooks } from "./tables";

export async function readLook({ db }: Scope, storeId: string): Promise<CardLook> {
  const [look] = await db.select().from(cardLooks).where(eq(cardLooks.storeId, storeId));
  return look ?? plainLook;
}

export async function changeLook(scope: Scope, storeId: string, edit: Edit<CardLook>) {
  await lockStore(scope, storeId);
  const before = await readLook(scope, storeId);
  const look = { ...before, ...acceptEdit(before, edit), storeId };
  await scope.db
    .insert(cardLooks)
    .values(look)
    .onConflictDoUpdate({ target: cardLooks.storeId, set: look });
  return look;
}
