import { z } from "zod";

import { endpoint } from "../http/endpoint";
import {
  day,
  id,
  instant,
  pageOf,
  pageQuery,
  serialId,
  storeParams,
  wholeNumber,
} from "../http/fields";
import { cardTypes } from "../loyalty/rule";

const maxReportDays = 92;

/** The period ends today. */
const days = z.coerce
  .number<number | string>()
  .pipe(wholeNumber({ ko: "기간(일)", en: "days" }, 1, maxReportDays))
  .default(7);

const figures = z.object({
  earned: z.int(),
  redeemed: z.int(),
  expired: z.int(),
  /** Adjustments, imports and deleted accounts. */
  adjusted: z.int(),
  newCustomers: z.int(),
  returningCustomers: z.int(),
});
export type Figures = z.infer<typeof figures>;

const employee = z.object({ id, name: z.string().nullable(), maskedPhone: z.string() });
export type Employee = z.infer<typeof employee>;

/** `outstanding` is what customers hold at the end of the day or period. */
const closingFigures = figures.extend({ outstanding: z.int() });

const report = z.object({
  type: z.enum(cardTypes),
  total: closingFigures,
  days: z.array(closingFigures.extend({ day })),
  /** A null `employee` is what customers did themselves, and expiry. */
  staff: z.array(figures.extend({ employee: employee.nullable() })),
});
export type Report = z.infer<typeof report>;

export const getReport = endpoint({
  method: "GET",
  path: "/stores/:storeId/report",
  summary: "Stamps or points, by business day and by staff member. `type` is the rule's by default",
  access: ["owner"],
  reads: ["cards"],
  params: storeParams,
  query: z.object({ days, type: z.enum(cardTypes).optional() }),
  reply: report,
});

const markedEarn = z.object({
  id: serialId,
  customerId: id,
  maskedPhone: z.string(),
  type: z.enum(cardTypes),
  delta: z.int(),
  employee: employee.nullable(),
  isRepeat: z.boolean(),
  isOwnNumber: z.boolean(),
  createdAt: instant,
});
export type MarkedEarn = z.infer<typeof markedEarn>;

export const listMarkedEarns = endpoint({
  method: "GET",
  path: "/stores/:storeId/report/marked",
  summary: "Standing earns that closely repeat another, or are on the employee's own number",
  access: ["owner"],
  reads: ["cards"],
  params: storeParams,
  query: pageQuery(serialId).extend({ days }),
  reply: pageOf(markedEarn),
});
