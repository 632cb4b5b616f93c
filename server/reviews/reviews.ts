import { acceptEdit, type Edit } from "@store-stamp/contract/http/edits";
import { reviewRefusals } from "@store-stamp/contract/reviews/refusals";
import { type ReviewInput, reviewWithinDays } from "@store-stamp/contract/reviews/review";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { and, desc, eq, getTableColumns, lt, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { firstRow, only } from "../db/query";
import { found } from "../http/found";
import { type Author, attachPhotos } from "../photos/photos";
import { lockStore } from "../stores/stores";
import { stores } from "../stores/tables";
import { type ReviewRow, reviews } from "./tables";
import { visitsOf } from "./visits";

export function latestReviews({ db }: Scope, storeId: string, limit: number, before?: string) {
  const isOlder = before ? lt(reviews.serial, Number(before)) : undefined;
  return db
    .select()
    .from(reviews)
    .where(and(eq(reviews.storeId, storeId), isOlder))
    .orderBy(desc(reviews.serial))
    .limit(limit);
}

export function reviewsBy({ db }: Scope, userId: string, limit: number, before?: string) {
  const isOlder = before ? lt(reviews.serial, Number(before)) : undefined;
  return db
    .select({ ...getTableColumns(reviews), storeName: stores.name })
    .from(reviews)
    .innerJoin(stores, eq(stores.id, reviews.storeId))
    .where(and(eq(reviews.userId, userId), isOlder))
    .orderBy(desc(reviews.serial))
    .limit(limit);
}

/** The latest recent visit that has no review, or why there is none. */
export async function visitToReview({ db, now }: Scope, writer: Author, storeId: string) {
  if (writer.storeId === storeId) return { chance: "own_store" } as const;
  const { userId } = writer;
  // `offset 0` looks each holder up. Given a list, the planner reads all of the store's reviews.
  const visit = await firstRow<{ day: string; reviewed: boolean }>(
    db,
    sql`select day, exists (
          select from unnest(former_holders || ${userId}::uuid) holder,
          lateral (select from reviews where user_id = holder and store_id = v.store_id and visit_day = v.day offset 0) r
        ) as reviewed
        from ${visitsOf(userId)} v
        where store_id = ${storeId} and at >= ${after(now, -reviewWithinDays * dayMs)}
        order by reviewed, day desc limit 1`,
  );
  if (!visit) return { chance: "no_visit" } as const;
  if (visit.reviewed) return { chance: "already_reviewed" } as const;
  return { chance: "open", day: visit.day } as const;
}

async function shiftRating({ db }: Scope, storeId: string, sumBy: number, countBy: number) {
  await db
    .update(stores)
    .set({
      ratingSum: sql`${stores.ratingSum} + ${sumBy}`,
      reviewCount: sql`${stores.reviewCount} + ${countBy}`,
    })
    .where(eq(stores.id, storeId));
}

export async function writeReview(
  scope: Scope,
  author: Author,
  { storeId, photos = [], ...input }: ReviewInput & { storeId: string },
): Promise<ReviewRow> {
  const { userId } = author;
  await lockStore(scope, storeId);
  const visit = await visitToReview(scope, author, storeId);
  if (visit.chance !== "open") throw reviewRefusals[visit.chance]();
  await shiftRating(scope, storeId, input.rating, 1);
  const review = only(
    await scope.db
      .insert(reviews)
      .values({ ...input, photos, storeId, userId, visitDay: visit.day, createdAt: scope.now })
      .returning(),
  );
  await attachPhotos(scope, author, { kind: "review", id: review.id }, photos);
  return review;
}

export async function readOwnReview({ db }: Scope, userId: string, id: string): Promise<ReviewRow> {
  const [review] = await db
    .select()
    .from(reviews)
    .where(and(eq(reviews.id, id), eq(reviews.userId, userId)));
  return found(review);
}

/** Read again under the store's lock, since it may have changed while this waited. */
async function lockOwnReview(scope: Scope, userId: string, id: string): Promise<ReviewRow> {
  await lockStore(scope, (await readOwnReview(scope, userId, id)).storeId);
  return readOwnReview(scope, userId, id);
}

export async function editReview(
  scope: Scope,
  author: Author,
  id: string,
  edit: Edit<ReviewInput>,
): Promise<ReviewRow> {
  const before = await lockOwnReview(scope, author.userId, id);
  const { storeId, rating } = before;
  const change = acceptEdit(before, edit);
  await shiftRating(scope, storeId, (change.rating ?? rating) - rating, 0);
  if (change.photos) await attachPhotos(scope, author, { kind: "review", id }, change.photos);
  return only(
    await scope.db
      .update(reviews)
      .set({ ...change, editedAt: scope.now })
      .where(eq(reviews.id, id))
      .returning(),
  );
}

export async function deleteReview(scope: Scope, author: Author, id: string): Promise<void> {
  const { storeId, rating } = await lockOwnReview(scope, author.userId, id);
  await attachPhotos(scope, author, { kind: "review", id }, []);
  await shiftRating(scope, storeId, -rating, -1);
  await scope.db.delete(reviews).where(eq(reviews.id, id));
}
