import { z } from "zod";

import { day, id, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { maskPhonesIn } from "../phone";
import { type Schedule, businessDayAt, clockTime, weekdayOf, weekdays } from "../stores/hours";
import { addDays, inSeoul, seoulDay } from "../time/seoul";

export const maxPromotions = 50;
export const multiplierRange = { least: 2, most: 10 };

export const promotionFields = z.object({
  // It is sent in notices, which erasing a customer could not take back.
  title: text({ ko: "행사 이름", en: "The promotion's name" }, 30).refine(
    (title) => !maskPhonesIn(title).includes("010-****-"),
    problem({
      ko: "행사 이름에는 휴대폰 번호를 넣을 수 없어요.",
      en: "A promotion's name cannot hold a mobile number.",
    }),
  ),
  multiplier: wholeNumber(
    { ko: "적립 배수", en: "The multiplier" },
    multiplierRange.least,
    multiplierRange.most,
  ),
  from: day,
  to: day,
  /** Without it, every day. */
  days: z
    .array(
      z.enum(
        weekdays,
        problem({ ko: "요일은 mon~sun으로 적어 주세요.", en: "A weekday is one of mon to sun." }),
      ),
    )
    .min(1, problem({ ko: "요일을 하나 이상 골라 주세요.", en: "Choose at least one weekday." }))
    .transform((chosen) => weekdays.filter((weekday) => chosen.includes(weekday)))
    .nullable()
    .optional(),
  /** Without them, all day. An end at or before the start is on the next day. */
  start: clockTime.nullable().optional(),
  end: clockTime.nullable().optional(),
});

const whenWhole = { when: ({ issues }: { issues: unknown[] }) => issues.length === 0 };

export const promotionInput = promotionFields
  .refine(({ from, to }) => from <= to, {
    ...whenWhole,
    path: ["to"],
    error: problem({
      ko: "마지막 날은 첫날보다 앞설 수 없어요.",
      en: "The last day cannot come before the first.",
    }),
  })
  .refine(({ start, end }) => !start === !end, {
    ...whenWhole,
    path: ["end"],
    error: problem({
      ko: "시작과 종료 시각을 함께 적어 주세요.",
      en: "Give both a start and an end time, or neither.",
    }),
  })
  .refine(({ start }) => start !== "24:00", {
    ...whenWhole,
    path: ["start"],
    error: problem({
      ko: "자정에 시작하려면 00:00으로 적어 주세요.",
      en: "For a start at midnight, write 00:00.",
    }),
  })
  .refine((when) => weekdays.some((_, offset) => coversDay(when, addDays(when.from, offset))), {
    ...whenWhole,
    path: ["days"],
    error: problem({
      ko: "기간 안에 고른 요일이 하루도 없어요.",
      en: "None of those weekdays falls between the two dates.",
    }),
  });
export type PromotionInput = z.output<typeof promotionInput>;

/** A promotion as an earn, a card or a notice names it. */
export const offer = z.object({ id, title: z.string(), multiplier: z.int() });
export type Offer = z.infer<typeof offer>;

export const promotion = offer.extend({
  from: z.string(),
  to: z.string(),
  days: z.array(z.enum(weekdays)).nullable(),
  start: z.string().nullable(),
  end: z.string().nullable(),
});
export type Promotion = z.infer<typeof promotion>;

type Period = Pick<z.output<typeof promotionFields>, "from" | "to" | "days" | "start" | "end">;

function coversDay({ from, to, days }: Period, date: string): boolean {
  return from <= date && date <= to && (!days || days.includes(weekdayOf(date)));
}

/** Those that apply at this moment, best first. Of equals, the earlier in the list comes first. */
export function promotionsAt<One extends Period & { multiplier: number }>(
  promotions: One[],
  schedule: Schedule,
  now: Date,
): One[] {
  if (promotions.length === 0) return [];
  const businessDay = businessDayAt(schedule, now);
  const time = inSeoul(now).format("HH:mm");

  function applies(period: Period): boolean {
    const { start, end } = period;
    if (!start || !end) return coversDay(period, businessDay);
    if (time >= start) return (time < end || end <= start) && coversDay(period, businessDay);
    // Past midnight it is still the evening's, even at a store whose day turns at midnight.
    return end <= start && time < end && coversDay(period, addDays(seoulDay(now), -1));
  }
  return promotions.filter(applies).sort((a, b) => b.multiplier - a.multiplier);
}
