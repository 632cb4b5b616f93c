import { z } from "zod";

import { editOf } from "../http/edits";
import { endpoint } from "../http/endpoint";
import { day, id, instant, pageOf, storeParams, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { phone } from "../phone";
import { card } from "./card";

/** What a store notes of a customer. Only that store sees it, and blank means none. */
export const regularDetails = z.object({
  name: text({ ko: "이름", en: "The name" }, 40, 0),
  memo: text({ ko: "메모", en: "The memo" }, 300, 0),
});
export type RegularDetails = z.output<typeof regularDetails>;

export const notedDetails = z.object({ name: z.string(), memo: z.string() });

export const changeRegular = endpoint({
  method: "PATCH",
  path: "/stores/:storeId/customers/:id",
  summary: "Give a customer a name or a memo",
  access: ["staff"],
  changes: ["cards"],
  params: storeParams.extend({ id }),
  body: editOf(regularDetails),
  reply: notedDetails.extend({ customerId: id }),
});

export const customerOrders = ["newest", "lastVisit", "visits", "balance"] as const;
export type CustomerOrder = (typeof customerOrders)[number];

const customerSearch = z.object({
  digits: z
    .union(
      [z.string().regex(/^\d{4}$/), phone],
      problem({
        ko: "뒷자리 4개나 휴대폰 번호 전체를 입력해 주세요.",
        en: "Give the last four digits or the whole number.",
      }),
    )
    .optional(),
  /** Part of a name or a memo. */
  words: text({ ko: "검색어", en: "The search" }, 40, 0).optional(),
  /** Each puts the most, or the latest, first. */
  sort: z.enum(customerOrders).default("newest"),
  /** Only those not seen for this many days. */
  awayDays: wholeNumber({ ko: "기간(일)", en: "awayDays" }, 1, 3_650).optional(),
  cursor: z
    .string()
    .regex(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?:_-?\d{1,10})?$/)
    .optional(),
});
export type CustomerSearch = z.output<typeof customerSearch>;

const customerSummary = z.object({
  id,
  maskedPhone: z.string(),
  name: z.string(),
  visits: z.int(),
  lastVisitDay: day.nullable(),
  cards: z.array(card.pick({ id: true, type: true, balance: true, threshold: true })),
  createdAt: instant,
});
export type CustomerSummary = z.infer<typeof customerSummary>;

export const searchCustomers = endpoint({
  method: "POST",
  path: "/stores/:storeId/customers/search",
  summary:
    "The store's customers in a chosen order, by number or name, or those who stopped coming",
  access: ["staff"],
  reads: ["cards", "rule"],
  params: storeParams,
  body: customerSearch,
  reply: pageOf(customerSummary),
});
