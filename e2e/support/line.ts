import type { Page } from "@playwright/test";

import { weekdays } from "../../contract/stores/hours";
import { addDays, seoulDay } from "../../contract/time/seoul";
import * as waitlist from "../../contract/waitlist/endpoints";
import { type Api, newPhone } from "./api";

export const everyDay = (open: string, close: string) =>
  Object.fromEntries(weekdays.map((day) => [day, { open, close }]));

export const threeGroups = [
  { maxSize: 2, avgSeatMinutes: 5 },
  { maxSize: 4, avgSeatMinutes: 9 },
  { maxSize: 20, avgSeatMinutes: 15 },
];

export async function openLine(api: Api, hours = everyDay("00:00", "00:00"), more = {}) {
  const store = await api.createStore({
    name: "연탄마당",
    hours,
    services: { waitlist: true },
    avgSeatMinutes: 6,
    ...more,
  });
  /** A null phone is a guest with none. */
  async function add(partySize = 2, phone: string | null = newPhone()) {
    const body = { storeId: store.id, partySize, ...(phone ? { phone } : { noPhone: true }) };
    const wait = await api.call(waitlist.joinWaitlist, { body }, store.owner);
    return { ...wait, phone, link: wait.link ?? "" };
  }
  return { ...store, add };
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
export const status = (page: Page, text: string | RegExp) =>
  page.getByRole("status").filter({ hasText: text });
export const row = (page: Page, queueNo: number) => button(page, new RegExp(`^${queueNo} \\d+명`));

/** A day to come, since a demo's clock only goes forward. */
export const someDay = addDays(seoulDay(new Date()), 2);
