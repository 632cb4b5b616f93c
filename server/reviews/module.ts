import * as api from "@store-stamp/contract/reviews/endpoints";
import { eq, sql } from "drizzle-orm";

import type { CallerOf } from "../auth/caller";
import { maskQuotes } from "../db/quotes";
import { toPage } from "../http/paging";
import { route } from "../http/route";
import type { Module } from "../module";
import { readStore } from "../stores/stores";
import {
  deleteReview,
  editReview,
  latestReviews,
  readOwnReview,
  reviewsBy,
  visitToReview,
  writeReview,
} from "./reviews";
import { type ReviewRow, reviews } from "./tables";

function seenBy(caller: CallerOf<"guest" | "customer">, review: ReviewRow) {
  return { ...review, mine: caller.kind === "member" && review.userId === caller.userId };
}

export const reviewsModule: Module = {
  routes: [
    route(api.listReviews, async (call) => {
      const { cursor, limit } = call.query;
      const { id } = await readStore(call, call.params.storeId);
      const latest = await latestReviews(call, id, limit + 1, cursor);
      const shown = latest.map((review) => seenBy(call.caller, review));
      return toPage(shown, limit, ({ serial }) => serial);
    }),

    route(api.listOwnReviews, async (call) => {
      const { cursor, limit } = call.query;
      const own = await reviewsBy(call, call.caller.userId, limit + 1, cursor);
      const shown = own.map((review) => ({ ...review, mine: true }));
      return toPage(shown, limit, ({ serial }) => serial);
    }),

    route(api.getReviewChance, (call) => visitToReview(call, call.caller, call.params.storeId)),

    route(api.writeReview, async (call) =>
      seenBy(call.caller, await writeReview(call, call.caller, call.body)),
    ),

    route(api.getOwnReview, async (call) =>
      seenBy(call.caller, await readOwnReview(call, call.caller.userId, call.params.id)),
    ),

    route(api.editReview, async (call) =>
      seenBy(call.caller, await editReview(call, call.caller, call.params.id, call.body)),
    ),

    route(api.deleteReview, (call) => deleteReview(call, call.caller, call.params.id)),
  ],
  invariants: {
    "a store's rating is that of its reviews": sql`
      select s.id from stores s
      left join (select store_id, sum(rating) as total, count(*) from reviews group by store_id) r on r.store_id = s.id
      where s.rating_sum <> coalesce(r.total, 0) or s.review_count <> coalesce(r.count, 0)`,
  },
  async erase({ db }, userId, phone) {
    // A photo can show who took it, so the photos module deletes them.
    await db.update(reviews).set({ userId: null, photos: [] }).where(eq(reviews.userId, userId));
    await maskQuotes(db, reviews.text, phone);
  },
};
