import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import type { Figures, Report } from "@store-stamp/contract/report/endpoints";
import { addDays } from "@store-stamp/contract/time/seoul";
import { inArray } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { promotions } from "../loyalty/tables";
import { type Amounts, readAmounts } from "./amounts";
import { readLineFigures } from "./lineFigures";
import { readMessageFigures } from "./messageFigures";
import type { Period } from "./period";
import { type Visitors, readVisitors } from "./visitors";

type Amount = Exclude<keyof Amounts, "day" | "staffId" | "promotionId">;

const sumOf = (lines: Amounts[], amount: Amount) =>
  lines.reduce((sum, line) => sum + line[amount], 0);

function figuresOf(lines: Amounts[], visitors: Visitors[], key: string | null): Figures {
  const counted = visitors.find((one) => one.key === key);
  return {
    earned: sumOf(lines, "earned"),
    redeemed: sumOf(lines, "redeemed"),
    expired: sumOf(lines, "expired"),
    adjusted: sumOf(lines, "adjusted"),
    newCustomers: counted?.newCustomers ?? 0,
    returningCustomers: counted?.returningCustomers ?? 0,
  };
}

const changeOver = (lines: Amounts[]) =>
  sumOf(lines, "earned") +
  sumOf(lines, "adjusted") -
  sumOf(lines, "redeemed") -
  sumOf(lines, "expired");

export async function readEmployees({ db }: Scope, ids: string[]) {
  const found = await db.select().from(users).where(inArray(users.id, ids));
  return new Map(
    found.map(({ id, name, phone }) => [id, { id, name, maskedPhone: maskPhone(phone) }]),
  );
}

async function byStaff(scope: Scope, lines: Amounts[], visitors: Visitors[]) {
  const ids = [...new Set(lines.map(({ staffId }) => staffId))];
  const employees = await readEmployees(
    scope,
    ids.flatMap((id) => id ?? []),
  );
  return ids
    .map((id) => ({
      ...figuresOf(
        lines.filter(({ staffId }) => staffId === id),
        visitors,
        id,
      ),
      employee: employees.get(id ?? "") ?? null,
    }))
    .sort((a, b) => b.earned - a.earned || Number(!a.employee) - Number(!b.employee));
}

async function byPromotion({ db }: Scope, lines: Amounts[]) {
  const ids = [...new Set(lines.flatMap(({ promotionId }) => promotionId ?? []))];
  const used = await db.select().from(promotions).where(inArray(promotions.id, ids));
  return used
    .map(({ id, title, multiplier }) => {
      const own = lines.filter(({ promotionId }) => promotionId === id);
      return { id, title, multiplier, earns: sumOf(own, "earns"), bonus: sumOf(own, "bonus") };
    })
    .filter(({ earns }) => earns > 0)
    .sort((a, b) => b.bonus - a.bonus);
}

export async function readReport(scope: Scope, period: Period, type: CardType): Promise<Report> {
  const { from, to, today } = period;
  const { held, lines: untilNow } = await readAmounts(scope, period, type);
  const visitors = await readVisitors(scope, period, type);
  const lines = untilNow.filter(({ day }) => day <= to);

  // Each day's closing figure is worked back from what the cards hold now.
  const closing = held - changeOver(untilNow.filter(({ day }) => day > to));
  const days = [];
  for (let day = to, outstanding = closing; day >= from; day = addDays(day, -1)) {
    const own = lines.filter((line) => line.day === day);
    days.unshift({ ...figuresOf(own, visitors.days, day), day, outstanding });
    outstanding -= changeOver(own);
  }

  return {
    ...{ type, today, days },
    total: { ...figuresOf(lines, visitors.period, null), outstanding: closing },
    staff: await byStaff(scope, lines, visitors.staff),
    topCustomers: visitors.topCustomers,
    promotions: await byPromotion(scope, lines),
    line: await readLineFigures(scope, period),
    messages: await readMessageFigures(scope, period),
  };
}
