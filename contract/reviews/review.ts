import { z } from "zod";

import { id, instant, text, wholeNumber } from "../http/fields";
import { photoList } from "../photos/photo";

export const reviewWithinDays = 30;
export const maxRating = 5;
export const reviewLength = { least: 10, most: 1_000 };
export const maxReviewPhotos = 5;

export const reviewInput = z.object({
  rating: wholeNumber({ ko: "별점", en: "The rating" }, 1, maxRating),
  text: text({ ko: "리뷰", en: "The review" }, reviewLength.most, reviewLength.least),
  photos: photoList(maxReviewPhotos).optional(),
});
export type ReviewInput = z.output<typeof reviewInput>;

/** Nothing in it says who wrote it, except to them. */
export const review = z.object({
  id,
  storeId: id,
  rating: z.int(),
  text: z.string(),
  photos: z.array(z.string()),
  mine: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});
export type Review = z.infer<typeof review>;

export const reviewChances = ["open", "no_visit", "already_reviewed", "own_store"] as const;
