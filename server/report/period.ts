import type { ReportPeriod } from "@store-stamp/contract/report/endpoints";
import { reportRefusals } from "@store-stamp/contract/report/refusals";
import { businessDayAt } from "@store-stamp/contract/stores/hours";
import { addDays, calendarDay } from "@store-stamp/contract/time/seoul";

import type { Scope } from "../context";
import { readStore } from "../stores/stores";

/** Business days, both ends included. */
export interface Period {
  storeId: string;
  from: string;
  to: string;
  today: string;
}

export async function periodOf(
  scope: Scope,
  storeId: string,
  { days, month }: ReportPeriod,
): Promise<Period> {
  const today = businessDayAt(await readStore(scope, storeId), scope.now);
  if (!month) return { storeId, from: addDays(today, 1 - days), to: today, today };
  const from = `${month}-01`;
  if (from > today) throw reportRefusals.month_to_come();
  const last = addDays(from, calendarDay(from).daysInMonth() - 1);
  return { storeId, from, to: last < today ? last : today, today };
}
