import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { idParams, storeParams } from "../http/fields";
import { promotion, promotionFields, promotionInput } from "./promotion";

export const listPromotions = endpoint({
  method: "GET",
  path: "/stores/:storeId/promotions",
  summary: "The store's promotions that are not over, by first day",
  access: ["staff"],
  reads: ["rule", "store"],
  params: storeParams,
  reply: z.object({
    items: z.array(promotion.extend({ running: z.boolean() })),
    nextCursor: z.null(),
    /** The store's business day. */
    today: z.string(),
  }),
});

export const createPromotion = endpoint({
  method: "POST",
  path: "/stores/:storeId/promotions",
  summary: "Multiply earns between two dates, optionally on some weekdays and between two times",
  access: ["staff"],
  changes: ["rule"],
  params: storeParams,
  body: promotionInput,
  reply: promotion,
});

export const updatePromotion = endpoint({
  method: "PATCH",
  path: "/promotions/:id",
  summary: "Change a promotion from now on. Null clears its weekdays or times",
  access: ["staff"],
  changes: ["rule"],
  params: idParams,
  body: editOf(promotionFields),
  reply: promotion,
});

export const endPromotion = endpoint({
  method: "DELETE",
  path: "/promotions/:id",
  summary: "End a promotion now. What it gave stays",
  access: ["staff"],
  changes: ["rule"],
  params: idParams,
});
