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
import { problem } from "../http/inputProblems";
import { cardTypes } from "../loyalty/rule";

const maxReportDays = 92;

const period = z.object({
  /** The last business days, ending with today's. */
  days: z.coerce
    .number<number | string>()
    .pipe(wholeNumber({ ko: "기간(일)", en: "days" }, 1, maxReportDays))
    .default(7),
  /** A calendar month in their place, as `2027-01`. */
  month: z
    .string()
    .regex(
      /^2\d{3}-(?:0[1-9]|1[0-2])$/,
      problem({ ko: "달은 2027-01처럼 적어 주세요.", en: "Write the month as 2027-01." }),
    )
    .optional(),
});
export type ReportPeriod = z.output<typeof period>;

const figures = z.object({
  earned: z.int(),
  redeemed: z.int(),
  expired: z.int(),
  /** Adjustments, imports, conversions and deleted accounts. */
  adjusted: z.int(),
  newCustomers: z.int(),
  returningCustomers: z.int(),
});
export type Figures = z.infer<typeof figures>;

const employee = z.object({ id, name: z.string().nullable(), maskedPhone: z.string() });

/** `outstanding` is what customers hold at the end of the day or period. */
const closingFigures = figures.extend({ outstanding: z.int() });

const report = z.object({
  type: z.enum(cardTypes),
  /** The business day now. */
  today: day,
  total: closingFigures,
  days: z.array(closingFigures.extend({ day })),
  /** A null `employee` is what customers did themselves, and expiry. */
  staff: z.array(figures.extend({ employee: employee.nullable() })),
  /** By the days on which they came, then by what they earned. */
  topCustomers: z.array(
    z.object({
      customerId: id,
      maskedPhone: z.string(),
      name: z.string(),
      visits: z.int(),
      earned: z.int(),
    }),
  ),
  /** `bonus` is what those earns gave beyond the rule. */
  promotions: z.array(
    z.object({ id, title: z.string(), multiplier: z.int(), earns: z.int(), bonus: z.int() }),
  ),
  /** Waits that ended. Null if none did, or if the period begins over 90 days ago. */
  line: z
    .object({
      parties: z.int(),
      seated: z.int(),
      cancelled: z.int(),
      noShows: z.int(),
      guestsSeated: z.int(),
      averageWaitMinutes: z.int().nullable(),
    })
    .nullable(),
  /** Notices that the provider accepted. A long SMS has over 90 bytes. Null if there were none. */
  messages: z
    .object({ push: z.int(), messenger: z.int(), shortSms: z.int(), longSms: z.int() })
    .nullable(),
});
export type Report = z.infer<typeof report>;

export const getReport = endpoint({
  method: "GET",
  path: "/stores/:storeId/report",
  summary:
    "Stamps or points by business day, employee, customer and promotion, the line, and messages. `type` is the rule's by default",
  access: ["owner"],
  reads: ["cards"],
  params: storeParams,
  query: period.extend({ type: z.enum(cardTypes).optional() }),
  reply: report,
});

const markedEarn = z.object({
  id: serialId,
  customerId: id,
  maskedPhone: z.string(),
  /** The customer has deleted their account, so there is nobody to look up. */
  isErased: z.boolean(),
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
  query: pageQuery(serialId).extend(period.shape),
  reply: pageOf(markedEarn),
});
