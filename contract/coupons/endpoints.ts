import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { id, idParams, pageOf, pageQuery, serialId, storeParams } from "../http/fields";
import { customerReference } from "../loyalty/counterEndpoints";
import { earnAmount } from "../loyalty/rule";
import { degrees } from "../stores/directoryEndpoints";
import { latitude, longitude } from "../stores/store";
import { coupon, couponFields, couponInput, offer, userCoupon } from "./coupon";

/** The cursor of these lists is how many items came before. */
const page = pageQuery(serialId);

export const listMyCoupons = endpoint({
  method: "GET",
  path: "/me/coupons",
  summary: "The caller's coupons by expiry, then the used and expired ones",
  access: ["customer"],
  reads: ["coupons"],
  query: page,
  reply: pageOf(userCoupon),
});

export const getLastStore = endpoint({
  method: "GET",
  path: "/me/last-store",
  summary: "The store that the caller last scanned or visited",
  access: ["customer"],
  reads: ["coupons", "store"],
  reply: z.object({ store: z.object({ id, name: z.string(), couponsOn: z.boolean() }).nullable() }),
});

export const listStoreOffers = endpoint({
  method: "GET",
  path: "/stores/:storeId/coupons",
  summary: "The coupons that a store offers now, by expiry",
  access: ["guest", "customer"],
  reads: ["coupons", "store"],
  params: storeParams,
  query: page,
  reply: pageOf(offer),
});

export const listNearbyOffers = endpoint({
  method: "GET",
  path: "/coupons/nearby",
  summary: "The coupons offered within 3 km, nearest first",
  access: ["customer"],
  reads: ["coupons", "store"],
  query: page.extend({
    lat: degrees(latitude).pipe(latitude),
    lng: degrees(longitude).pipe(longitude),
  }),
  reply: pageOf(offer),
});

export const claimCoupon = endpoint({
  method: "POST",
  path: "/coupons/:id/claim",
  summary: "Take a coupon into one's own",
  access: ["customer"],
  changes: ["coupons"],
  params: idParams,
  reply: userCoupon,
});

export const listIssuedCoupons = endpoint({
  method: "GET",
  path: "/stores/:storeId/issued-coupons",
  summary: "All of the store's coupons, newest first",
  access: ["staff"],
  reads: ["coupons"],
  params: storeParams,
  query: page,
  reply: pageOf(coupon),
});

export const getIssuedCoupon = endpoint({
  method: "GET",
  path: "/coupons/:id",
  summary: "One of the store's coupons",
  access: ["staff"],
  reads: ["coupons"],
  params: idParams,
  reply: coupon,
});

export const addCoupon = endpoint({
  method: "POST",
  path: "/stores/:storeId/coupons",
  summary: "Issue a coupon",
  access: ["staff"],
  changes: ["coupons"],
  params: storeParams,
  body: couponInput,
  reply: coupon,
});

export const changeCoupon = endpoint({
  method: "PATCH",
  path: "/coupons/:id",
  summary:
    "Change a coupon. Once it is claimed, its discount is fixed and its period can only grow",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
  body: editOf(couponFields),
  reply: coupon,
});

export const rewriteCoupon = endpoint({
  method: "PUT",
  path: "/coupons/:id",
  summary: "Replace all of a coupon's fields, within the same limits",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
  body: couponInput,
  reply: coupon,
});

export const withdrawCoupon = endpoint({
  method: "DELETE",
  path: "/coupons/:id",
  summary: "Stop offering a coupon. Those already claimed stay good",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
});

export const resumeCoupon = endpoint({
  method: "POST",
  path: "/coupons/:id/resume",
  summary: "Offer a stopped coupon again",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
  reply: coupon,
});

// A POST, so that the number stays out of URLs and proxies' logs.
export const listCounterCoupons = endpoint({
  method: "POST",
  path: "/counter/coupons",
  summary: "A customer's coupons of this store",
  access: ["staff"],
  reads: ["coupons"],
  body: customerReference,
  reply: pageOf(userCoupon),
});

export const spendCoupon = endpoint({
  method: "POST",
  path: "/user-coupons/:id/use",
  summary: "Mark a customer's coupon used, with the purchase amount",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
  body: z.object({ purchaseAmount: earnAmount.point }),
  reply: z.object({ discount: z.int(), payable: z.int() }),
});

export const unspendCoupon = endpoint({
  method: "POST",
  path: "/user-coupons/:id/undo",
  summary: "Give back a coupon that was marked as used in the last ten minutes",
  access: ["staff"],
  changes: ["coupons"],
  params: idParams,
  reply: userCoupon,
});
