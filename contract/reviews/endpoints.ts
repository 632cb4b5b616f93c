import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { id, idParams, pageOf, pageQuery, serialId, storeParams } from "../http/fields";
import { review, reviewChances, reviewInput } from "./review";

export const listReviews = endpoint({
  method: "GET",
  path: "/stores/:storeId/reviews",
  summary: "A store's reviews, newest first",
  access: ["guest", "customer"],
  reads: ["reviews"],
  params: storeParams,
  query: pageQuery(serialId),
  reply: pageOf(review),
});

export const listOwnReviews = endpoint({
  method: "GET",
  path: "/me/reviews",
  summary: "The caller's reviews, newest first",
  access: ["customer"],
  reads: ["reviews"],
  query: pageQuery(serialId),
  reply: pageOf(review.extend({ storeName: z.string() })),
});

export const getReviewChance = endpoint({
  method: "GET",
  path: "/stores/:storeId/review-chance",
  summary: "Whether the caller has a visit to review, or why not",
  access: ["customer"],
  reads: ["reviews"],
  params: storeParams,
  reply: z.object({ chance: z.enum(reviewChances) }),
});

export const writeReview = endpoint({
  method: "POST",
  path: "/reviews",
  summary: "Review one's latest visit that has no review yet",
  access: ["customer"],
  changes: ["reviews", "store"],
  body: reviewInput.extend({ storeId: id }),
  reply: review,
});

export const getOwnReview = endpoint({
  method: "GET",
  path: "/reviews/:id",
  summary: "One's own review",
  access: ["customer"],
  reads: ["reviews"],
  params: idParams,
  reply: review,
});

export const editReview = endpoint({
  method: "PATCH",
  path: "/reviews/:id",
  summary: "Change one's own review",
  access: ["customer"],
  changes: ["reviews", "store"],
  params: idParams,
  body: editOf(reviewInput),
  reply: review,
});

export const deleteReview = endpoint({
  method: "DELETE",
  path: "/reviews/:id",
  summary: "Delete one's own review",
  access: ["customer"],
  changes: ["reviews", "store"],
  params: idParams,
});
