import { photoRefusals } from "@store-stamp/contract/photos/refusals";
import { and, eq, inArray, ne, notExists, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { only } from "../db/query";
import type { EncodedPhoto } from "./encode";
import { type holderKinds, photoUses, photos } from "./tables";

/** The thing that shows photos. */
export interface Holder {
  kind: (typeof holderKinds)[number];
  id: string | number;
}

/** A signed-in caller. */
export interface Author {
  userId: string;
  storeId: string | null;
}

const storesOwnKinds: Holder["kind"][] = ["store", "menuItem", "post"];

export async function savePhoto({ db, now }: Scope, uploaderId: string, encoded: EncodedPhoto) {
  return only(
    await db
      .insert(photos)
      .values({ ...encoded, uploaderId, unusedSince: now })
      .returning({ id: photos.id }),
  );
}

/**
 * Makes `photoIds` all that the holder shows. Call it in the transaction that stores them, after
 * the holder's row is written, and with `[]` when the holder is deleted. A photo that is new to
 * the holder must be the author's own upload or, for something of their store's, that store's.
 */
export async function attachPhotos(
  { db, now }: Scope,
  author: Author,
  holder: Holder,
  photoIds: string[],
): Promise<void> {
  const use = { holderKind: holder.kind, holderId: String(holder.id) };
  const ofHolder = and(
    eq(photoUses.holderKind, use.holderKind),
    eq(photoUses.holderId, use.holderId),
  );
  const before = (await db.select().from(photoUses).where(ofHolder)).map((row) => row.photoId);
  const added = [...new Set(photoIds)].filter((id) => !before.includes(id));
  const dropped = before.filter((id) => !photoIds.includes(id));
  if (added.length + dropped.length === 0) return;

  // The lock keeps the sweep, and other holders of the same photos, from deciding meanwhile.
  const isTouched = inArray(photos.id, [...added, ...dropped]);
  const touched = await db
    .select({ id: photos.id, uploaderId: photos.uploaderId, storeId: photos.storeId })
    .from(photos)
    .where(isTouched)
    .orderBy(photos.id)
    .for("update");
  const storeId = storesOwnKinds.includes(holder.kind) ? author.storeId : null;
  const usable = touched
    .filter((photo) => photo.uploaderId === author.userId || (storeId && photo.storeId === storeId))
    .map((photo) => photo.id);
  if (!added.every((id) => usable.includes(id))) throw photoRefusals.photo_unknown();

  await db.delete(photoUses).where(and(ofHolder, inArray(photoUses.photoId, dropped)));
  if (added.length > 0) {
    await db.insert(photoUses).values(added.map((photoId) => ({ ...use, photoId })));
  }
  await db
    .update(photos)
    .set({
      storeId: sql`coalesce(${photos.storeId}, ${storeId})`,
      unusedSince: sql`case when ${notExists(db.select().from(photoUses).where(eq(photoUses.photoId, photos.id)))}
                       then ${now}::timestamptz end`,
    })
    .where(isTouched);
}

/**
 * Deletes a user's uploads, their reviews' photos among them. Those that a store or an editor pick
 * shows stay, tied to nobody.
 */
export async function eraseOwnPhotos({ db }: Scope, userId: string): Promise<void> {
  const isOwn = eq(photos.uploaderId, userId);
  const otherUses = db
    .select()
    .from(photoUses)
    .where(and(eq(photoUses.photoId, photos.id), ne(photoUses.holderKind, "review")));
  // Locked first, so that the next statement sees a use that was being added.
  await db.select({ id: photos.id }).from(photos).where(isOwn).orderBy(photos.id).for("update");
  await db.delete(photos).where(and(isOwn, notExists(otherUses)));
  await db.update(photos).set({ uploaderId: null }).where(isOwn);
}
