import { z } from "zod";

import { id, text } from "../http/fields";
import { problem } from "../http/inputProblems";
import { photoList } from "../photos/photo";
import { avgSeatMinutes, seatingGroup, seatingGroups } from "../waitlist/groups";
import { datesOff, hours } from "./hours";

export const services = z.object({
  stamps: z.boolean(),
  waitlist: z.boolean(),
  order: z.boolean(),
  coupons: z.boolean(),
});
export type Services = z.infer<typeof services>;
export const serviceNames = services.keyof().options;
export type ServiceName = keyof Services;

const latitudeProblem = problem({
  ko: "위도는 -90~90 사이의 숫자여야 해요.",
  en: "Latitude must be a number from -90 to 90.",
});
const longitudeProblem = problem({
  ko: "경도는 -180~180 사이의 숫자여야 해요.",
  en: "Longitude must be a number from -180 to 180.",
});
export const latitude = z
  .number(latitudeProblem)
  .min(-90, latitudeProblem)
  .max(90, latitudeProblem);
export const longitude = z
  .number(longitudeProblem)
  .min(-180, longitudeProblem)
  .max(180, longitudeProblem);

export interface Position {
  lat: number;
  lng: number;
}

export const maxStorePhotos = 10;

/** What a store's people may write about it. */
export const storeDetails = z.object({
  name: text({ ko: "매장 이름", en: "The store's name" }, 60),
  category: text({ ko: "업종", en: "The category" }, 30, 0),
  address: text({ ko: "주소", en: "The address" }, 200, 0),
  region: text({ ko: "지역", en: "The region" }, 30, 0),
  lat: latitude.nullable(),
  lng: longitude.nullable(),
  hours,
  datesOff,
  photos: photoList(maxStorePhotos),
  services: services.partial(),
  avgSeatMinutes,
  seatingGroups,
});

/** The part that the store editor's details form holds. */
export const storeProfile = storeDetails.pick({
  name: true,
  category: true,
  address: true,
  region: true,
  lat: true,
  lng: true,
  photos: true,
});
export type StoreProfile = z.infer<typeof storeProfile>;

export const store = z.object({
  id,
  name: z.string(),
  category: z.string(),
  address: z.string(),
  region: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  hours,
  datesOff,
  photos: z.array(z.string()),
  services,
  avgSeatMinutes: z.int(),
  seatingGroups: z.array(seatingGroup).default([]),
  ratingAvg: z.number(),
  reviewCount: z.int(),
  openState: z.enum(["open", "break", "closed"]),
});
export type Store = z.infer<typeof store>;
