import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import { photoRefusals } from "@store-stamp/contract/photos/refusals";
import type { NewStore } from "@store-stamp/contract/stores/endpoints";
import { openStateAt } from "@store-stamp/contract/stores/hours";
import { storeRefusals } from "@store-stamp/contract/stores/refusals";
import type { Services, Store } from "@store-stamp/contract/stores/store";
import { eq } from "drizzle-orm";

import { grantRole, userIdFor } from "../auth/users";
import type { Scope } from "../context";
import { only } from "../db/query";
import { found } from "../http/found";
import { type StoreRow, stores } from "./tables";

type StoreChange = Partial<Omit<NewStore, "ownerPhone" | "rule">>;

const firstServices: Services = { stamps: true, waitlist: false, order: false, coupons: false };

export function describeStore(store: StoreRow, now: Date): Store {
  const { ratingSum, reviewCount } = store;
  return {
    ...store,
    // Rounded here alone, half up and in integers.
    ratingAvg: reviewCount && Math.floor((20 * ratingSum + reviewCount) / (2 * reviewCount)) / 10,
    openState: openStateAt(store, now),
  };
}

export async function readStore({ db }: Scope, storeId: string): Promise<StoreRow> {
  const [store] = await db.select().from(stores).where(eq(stores.id, storeId));
  return found(store);
}

/** Holds off other changes to the store until the transaction ends. Earning goes on. */
export async function lockStore({ db }: Scope, storeId: string): Promise<StoreRow> {
  const [store] = await db.select().from(stores).where(eq(stores.id, storeId)).for("no key update");
  return found(store);
}

function applyChange(
  { gateway }: Scope,
  before: Pick<StoreRow, "lat" | "lng" | "services">,
  change: StoreChange,
) {
  const changed = { lat: before.lat, lng: before.lng, ...change };
  if ((changed.lat === null) !== (changed.lng === null)) throw storeRefusals.position_incomplete();
  if (change.services?.order && !before.services.order && !gateway)
    throw storeRefusals.ordering_unavailable();
  return { ...changed, services: { ...before.services, ...change.services } };
}

export async function createStore(scope: Scope, store: NewStore): Promise<string> {
  const { ownerPhone, ...details } = store;
  // Uploading takes a sign-in, and nobody has signed in for this store yet.
  if (details.photos?.length) throw photoRefusals.photo_unknown();
  const values = applyChange(scope, { lat: null, lng: null, services: firstServices }, details);
  const { id: storeId } = only(
    await scope.db
      .insert(stores)
      .values({ ...values, name: details.name, createdAt: scope.now })
      .returning({ id: stores.id }),
  );
  for (const module of scope.modules) await module.storeCreated?.(scope, storeId, store);
  await grantRole(scope, await userIdFor(scope, ownerPhone), {
    role: "staff",
    storeId,
    isOwner: true,
  });
  return storeId;
}

export async function changeStore(
  scope: Scope,
  storeId: string,
  edit: Edit<StoreChange>,
): Promise<StoreRow> {
  const before = await lockStore(scope, storeId);
  const change = acceptEdit(describeStore(before, scope.now), edit);
  const values = applyChange(scope, before, change);
  const store = only(
    await scope.db.update(stores).set(values).where(eq(stores.id, storeId)).returning(),
  );
  if (change.hours || change.datesOff)
    for (const module of scope.modules) await module.hoursChanged?.(scope, store);
  if (change.seatingGroups)
    for (const module of scope.modules) await module.seatingGroupsChanged?.(scope, store);
  return store;
}
