import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import type { Figures, Report } from "@store-stamp/contract/report/endpoints";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { inArray, sql } from "drizzle-orm";

import { users } from "../auth/tables";
import type { Scope } from "../context";
import { only, rows } from "../db/query";
import { isUndone } from "../loyalty/history";

/** A line for one day, for one employee, or for the whole period. */
interface Line extends Partial<Figures> {
  by: "day" | "staff" | "period";
  day: string | null;
  staffId: string | null;
}

const inEveryGrouping = sql`group by grouping sets ((day), (staff_id), ())`;
const grouping = sql`case when grouping(day) = 0 then 'day' when grouping(staff_id) = 0 then 'staff' else 'period' end as by,
                     day, staff_id as "staffId"`;

const nothing: Figures = {
  earned: 0,
  redeemed: 0,
  expired: 0,
  adjusted: 0,
  newCustomers: 0,
  returningCustomers: 0,
};

/**
 * An undo counts against the entry that it undoes, on that entry's day and employee. Points that
 * have lapsed count as expired before they are written off. One statement, so that it all adds up.
 */
async function readAmounts(
  { db }: Scope,
  storeId: string,
  type: CardType,
  from: string,
  today: string,
) {
  const found = await rows<{ held: number; lines: Line[] }>(
    db,
    sql`with own as (select id, balance from cards where store_id = ${storeId} and type = ${type}),
        lapsed as (
          select valid_through + 1 as day, remaining from lots
          where reminded in (true, false) and remaining > 0 and valid_through < ${today}
            and (select store_id = ${storeId} and type = ${type} from cards where id = lots.card_id)),
        entries as (
          select business_day, staff_id, kind, sum(delta) as delta,
                 case when kind in ('undo_earn', 'undo_redeem') then undoes_id end as undone_id
          from ledger_entries
          where store_id = ${storeId} and business_day >= ${from}
            and (not exists (select from loyalty_rules where store_id = ${storeId} and type <> ${type})
                 or (select type from cards where id = card_id) = ${type})
          group by 1, 2, 3, 5),
        netted as (
          select coalesce(undone.business_day, e.business_day) as day, e.kind, e.delta,
                 case when undone.id is null then e.staff_id else undone.staff_id end as staff_id
          from entries e
          left join lateral (select * from ledger_entries where id = e.undone_id limit 1) undone on true
          union all select day, 'expire', -remaining, null from lapsed),
        lines as (
          select ${grouping},
                 coalesce(sum(delta) filter (where kind in ('earn', 'undo_earn')), 0) as earned,
                 coalesce(-sum(delta) filter (where kind in ('redeem', 'undo_redeem')), 0) as redeemed,
                 coalesce(-sum(delta) filter (where kind = 'expire'), 0) as expired,
                 coalesce(sum(delta) filter (where kind not in ('earn', 'undo_earn', 'redeem', 'undo_redeem', 'expire')), 0) as adjusted
          from netted where day >= ${from} ${inEveryGrouping})
        select (select coalesce(sum(balance), 0) from own) - (select coalesce(sum(remaining), 0) from lapsed) as held,
               (select json_agg(lines) from lines) as lines`,
  );
  return only(found);
}

/**
 * A visit is an earn that stands. It is a first unless an earlier one stands, or an import.
 * `offset 0` keeps to look-ups by key, even while statistics take the store for an empty one.
 */
function readVisitors({ db }: Scope, storeId: string, type: CardType, from: string) {
  return rows<Line>(
    db,
    sql`with visits as (
          select card_id, visit_day as day, staff_id, min(id) as id from ledger_entries
          where store_id = ${storeId} and business_day >= ${from} and visit_day >= ${from} and not ${isUndone}
          group by 1, 2, 3),
        judged as materialized (
          select v.card_id, v.day, v.staff_id, coalesce((
            select true from (select * from cards where user_id = c.user_id offset 0) held,
            lateral (select from ledger_entries where card_id = held.id and not ${isUndone}
                       and (visit_day < v.day or (kind = 'import' and id < v.id)) limit 1) earlier
            where held.store_id = ${storeId} limit 1), false) as is_back
          from visits v, lateral (select * from cards where id = v.card_id offset 0) c where c.type = ${type})
        select ${grouping},
               count(distinct card_id) filter (where not is_back) as "newCustomers",
               count(distinct card_id) filter (where is_back) as "returningCustomers"
        from judged ${inEveryGrouping}`,
  );
}

export async function readEmployees({ db }: Scope, ids: string[]) {
  const found = await db.select().from(users).where(inArray(users.id, ids));
  return new Map(
    found.map(({ id, name, phone }) => [id, { id, name, maskedPhone: maskPhone(phone) }]),
  );
}

export function firstDayOf(now: Date, dayCount: number): string {
  return addDays(seoulDay(now), 1 - dayCount);
}

export async function readReport(
  scope: Scope,
  storeId: string,
  type: CardType,
  dayCount: number,
): Promise<Report> {
  const today = seoulDay(scope.now);
  const from = firstDayOf(scope.now, dayCount);
  const { held, lines: amounts } = await readAmounts(scope, storeId, type, from, today);
  const lines = [...amounts, ...(await readVisitors(scope, storeId, type, from))];
  const figuresOf = (matches: (line: Line) => boolean) =>
    lines.filter(matches).reduce<Figures>((figures, line) => ({ ...figures, ...line }), nothing);

  // Each day's closing figure is worked back from what the cards hold now.
  const days = [];
  for (let day = today, outstanding = held; day >= from; day = addDays(day, -1)) {
    const figures = figuresOf((line) => line.day === day);
    days.unshift({ ...figures, day, outstanding });
    outstanding -= figures.earned - figures.redeemed - figures.expired + figures.adjusted;
  }

  const staffIds = [
    ...new Set(lines.filter(({ by }) => by === "staff").map(({ staffId }) => staffId)),
  ];
  const employees = await readEmployees(
    scope,
    staffIds.flatMap((id) => id ?? []),
  );
  const staff = staffIds.map((id) => ({
    ...figuresOf(({ by, staffId }) => by === "staff" && staffId === id),
    employee: employees.get(id ?? "") ?? null,
  }));
  return {
    type,
    total: { ...figuresOf(({ by }) => by === "period"), outstanding: held },
    days,
    staff: staff.sort((a, b) => b.earned - a.earned || Number(!a.employee) - Number(!b.employee)),
  };
}
