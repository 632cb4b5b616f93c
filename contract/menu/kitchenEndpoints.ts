import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, idParams, instant, storeParams } from "../http/fields";
import { cartLine } from "./cart";

export const partiesToPrepareFor = 5;
export const justSeatedMinutes = 60;

/** A line that was started and has since been taken out has a `qty` of 0. */
const kitchenLine = cartLine.extend({ startedQty: z.int() });
export type KitchenLine = z.infer<typeof kitchenLine>;

const kitchenParty = z.object({
  id,
  queueNo: z.int(),
  partySize: z.int(),
  state: z.enum(["waiting", "called", "seated"]),
  table: z.string().nullable(),
  note: z.string(),
  done: z.boolean(),
  version: z.int(),
  /** Empty once they are a paid order, which the order queue shows. */
  items: z.array(kitchenLine),
  paidOrderNo: z.int().nullable(),
  /** `changed`: it was started, and its picks or its note have changed since. */
  progress: z.enum(["new", "started", "changed"]),
  startedAt: instant.nullable(),
});
export type KitchenParty = z.infer<typeof kitchenParty>;

const dishTotal = z.object({
  menuItemId: id,
  name: z.string(),
  nameEn: z.string().optional(),
  qty: z.int(),
});
export type DishTotal = z.infer<typeof dishTotal>;

export const getKitchen = endpoint({
  method: "GET",
  path: "/stores/:storeId/kitchen",
  summary: `The picks and notes of just-seated and called parties, and of the next ${partiesToPrepareFor}`,
  access: ["staff"],
  reads: ["cart", "line", "menu", "orders"],
  params: storeParams,
  reply: z.object({ parties: z.array(kitchenParty), totals: z.array(dishTotal) }),
});

export const getUpcomingPicks = endpoint({
  method: "GET",
  path: "/stores/:storeId/upcoming-picks",
  summary: "How many of each item the kitchen has yet to start for those parties",
  access: ["staff"],
  reads: ["cart", "line", "menu", "orders"],
  params: storeParams,
  reply: z.object({ items: z.array(dishTotal) }),
});

export const startPicks = endpoint({
  method: "POST",
  path: "/waitlist/:id/cart/start",
  summary: "Mark a party's picks as started in the kitchen. 409 if they changed after `version`",
  access: ["staff"],
  changes: ["cart"],
  params: idParams,
  body: z.object({ version: z.int32().min(0).optional() }),
});

export const unstartPicks = endpoint({
  method: "DELETE",
  path: "/waitlist/:id/cart/start",
  summary: "Put a party's picks back as not started",
  access: ["staff"],
  changes: ["cart"],
  params: idParams,
});
