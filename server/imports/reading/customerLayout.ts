import {
  type ColumnRole,
  type LayoutChoice,
  columnRoles,
  noColumn,
} from "@store-stamp/contract/imports/endpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";

import type { ProblemCode } from "../problems";
import { otherType, phoneIn } from "./cells";
import { customerList } from "./customerHeaders";
import { readLastDay } from "./dates";
import { type Column, bestNamed, shown, theOnly, unpicked } from "./table";

export interface ListTerms extends LayoutChoice {
  type: CardType;
  today: string;
}

function isComingDate(cell: string, today: string): boolean {
  try {
    // Five digits alone are more likely an amount than one of Excel's dates.
    return cell.length > 5 && (readLastDay(cell, "dayFirst") ?? "") >= today;
  } catch {
    return false;
  }
}

/** The column of each role. Null leaves it to the owner, for the reason given in `unclear`. */
export function findColumns(columns: Column[], terms: ListTerms) {
  const { type, today } = terms;
  const named = (among: Column[], role: ColumnRole) => bestNamed(among, role, customerList(type));
  const free = unpicked(
    columns,
    columnRoles.map((role) => terms[`${role}Column`]),
  );

  const withNumbers = free.filter(({ cells }) => cells.some(phoneIn));
  const phoneColumn =
    terms.phoneColumn ??
    theOnly(named(withNumbers, "phone")) ??
    theOnly(withNumbers.length > 0 ? withNumbers : named(free, "phone"));
  const rest = free.filter(({ position }) => position !== phoneColumn);

  // Dates to come under a header that we do not know may be expiry, so they are never passed over.
  const namedExpiry = named(rest, "expiry");
  const hasNoDates =
    namedExpiry.length === 0 &&
    !rest.some(({ cells }) => cells.some((cell) => isComingDate(cell, today)));
  const expiryColumn = terms.expiryColumn ?? (hasNoDates ? noColumn : theOnly(namedExpiry));
  const namedBalance = named(rest, "balance");
  const detail = (role: ColumnRole) =>
    terms[`${role}Column`] ?? named(shown(rest), role)[0]?.position ?? noColumn;

  const found = {
    phoneColumn,
    balanceColumn: terms.balanceColumn ?? theOnly(namedBalance),
    expiryColumn: type === "stamp" ? noColumn : expiryColumn,
    nameColumn: detail("name"),
    memoColumn: detail("memo"),
    visitsColumn: detail("visits"),
  };
  const isOtherType =
    namedBalance.length === 0 &&
    bestNamed(rest, "balance", customerList(otherType[type])).length > 0;
  const unclear = (["phone", "balance", "expiry"] as const)
    .filter((role) => found[`${role}Column`] === null)
    .map((role): ProblemCode =>
      role === "balance" && isOtherType ? `list_of_${otherType[type]}s` : `${role}_column_unclear`,
    );
  return { ...found, unclear };
}

export type Columns = Omit<ReturnType<typeof findColumns>, "unclear">;
