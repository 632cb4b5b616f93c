import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { idParams, instant, storeParams } from "../http/fields";
import { cartLine, cartWrite, waitCart } from "./cart";

export const getCart = endpoint({
  method: "GET",
  path: "/waitlist/:id/cart",
  summary:
    "A wait's picks, at today's prices until it is seated, for the party and for the store's staff",
  access: ["customer", "staff", "waitLink", "companionLink"],
  reads: ["cart", "line", "menu", "orders"],
  params: idParams,
  reply: waitCart,
});

export const saveCart = endpoint({
  method: "PUT",
  path: "/waitlist/:id/cart",
  summary: "Replace a wait's picks. `version` must be the one last read, 0 at first",
  access: ["customer", "staff", "waitLink", "companionLink"],
  changes: ["cart"],
  params: idParams,
  body: cartWrite,
  reply: waitCart,
});

export const markCartSeen = endpoint({
  method: "POST",
  path: "/waitlist/:id/cart/seen",
  summary: "Note that staff have read the picks as they were in this version",
  access: ["staff"],
  changes: ["cart"],
  params: idParams,
  body: z.object({ version: z.int32().min(0) }),
});

export const getLastPicks = endpoint({
  method: "GET",
  path: "/stores/:storeId/last-picks",
  summary: "What the caller picked when they were last seated here, at today's prices",
  access: ["customer"],
  reads: ["menu"],
  params: storeParams,
  reply: z.object({ items: z.array(cartLine), note: z.string(), visitedAt: instant.nullable() }),
});
