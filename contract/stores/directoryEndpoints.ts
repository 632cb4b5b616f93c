import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, pageOf, pageQuery, storeParams, text } from "../http/fields";
import { problem } from "../http/inputProblems";
import { latitude, longitude, serviceNames, store, storeDetails } from "./store";

export const maxSearchLength = 60;

/** In a query, a blank value is the same as none. */
export function degrees(range: typeof latitude) {
  return z
    .union([z.string().trim(), z.number()])
    .transform((given) => (given === "" ? undefined : Number(given)))
    .pipe(range.optional())
    .optional();
}

const serviceProblem = problem({
  ko: `services에는 ${serviceNames.join(", ")} 중에서 쉼표로 나눠 적어 주세요.`,
  en: `services must be some of ${serviceNames.join(", ")}, separated by commas.`,
});

const serviceList = z
  .union([z.string(), z.array(z.string())])
  .transform((given): string[] => String(given).match(/[^,\s]+/g) ?? [])
  .pipe(z.array(z.enum(serviceNames, serviceProblem)));

const listedStore = store.extend({ distanceMeters: z.int().nullable() });

export const listStores = endpoint({
  method: "GET",
  path: "/stores",
  summary: "Find stores: nearest first given `lat` and `lng`, and otherwise by name",
  access: ["guest"],
  reads: ["store"],
  query: pageQuery(id).extend({
    q: text({ ko: "검색어", en: "The search" }, maxSearchLength, 0).optional(),
    lat: degrees(latitude),
    lng: degrees(longitude),
    region: storeDetails.shape.region.optional(),
    services: serviceList.optional(),
  }),
  reply: pageOf(listedStore),
});

export const listRegions = endpoint({
  method: "GET",
  path: "/regions",
  summary: "The regions that stores have",
  access: ["guest"],
  reads: ["store"],
  query: pageQuery(storeDetails.shape.region),
  reply: pageOf(z.string()),
});

export const recordScan = endpoint({
  method: "POST",
  path: "/stores/:storeId/scan",
  summary: "Record that the caller opened this store's QR link",
  access: ["customer"],
  changes: ["coupons"],
  params: storeParams,
});

/** The store's screen in the app. */
export const storeScreenPath = (storeId: string) => `/store/${storeId}` as const;

/** The page that search engines and link previews read. */
export const storePagePath = (storeId: string) => `/s/${storeId}`;

/** A page with the QR code, to print. */
export const storePosterPath = (storeId: string) => `${storePagePath(storeId)}/qr`;

export const storeQrPath = (storeId: string) => `${storeScreenPath(storeId)}?from=qr`;
