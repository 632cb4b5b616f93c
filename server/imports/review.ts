import {
  type ExistingChoice,
  type ImportResult,
  maxNamedProblems,
} from "@store-stamp/contract/imports/endpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { sql } from "drizzle-orm";

import type { Scope } from "../context";
import { rows } from "../db/query";
import { type Problem, maxBalance } from "./problems";
import type { ListedCustomer } from "./reading/customerList";
import type { ListFile } from "./reading/thread";
import { giveWay } from "./steps";

export interface Destination {
  storeId: string;
  type: CardType;
  existing?: ExistingChoice;
}

export interface Change {
  customer: ListedCustomer;
  hasCard: boolean;
}

interface Held {
  phone: string;
  balance: number;
  isUnchanged: boolean;
  /** Nothing is left of it, as after a change of number. */
  isVoid: boolean;
  visits: number;
  hasName: boolean;
  hasMemo: boolean;
}

const rowsShown = 5;

/**
 * The cards that these numbers hold here, and whether a standing import brought the same rows.
 * `offset 0` has them found by holder: statistics may still take the store for an empty one.
 */
async function cardsOf(
  { db, now }: Scope,
  { storeId, type }: Destination,
  listed: ListedCustomer[],
) {
  const held = await rows<Held>(
    db,
    sql`select listed.phone, app.live_balance(c.id, c.balance, ${seoulDay(now)}) as balance,
               c.is_void as "isVoid", c.visits, r.name is not null as "hasName", r.memo is not null as "hasMemo",
               exists (select from imported_cards same
                       where same.card_id = c.id and same.digest = listed.digest and not exists (
                         select from imported_cards later join imports i on i.id = later.import_id
                         where later.card_id = c.id and later.import_id > same.import_id and i.replaces and later.digest <> '')
                      ) as "isUnchanged"
        from unnest(${sql.param(listed.map(({ phone }) => phone))}::text[],
                    ${sql.param(listed.map(({ digest }) => digest))}::text[]) listed (phone, digest),
        lateral (select * from cards where user_id = (select id from users where phone = listed.phone) offset 0) c
        left join lateral (select * from regulars where user_id = c.user_id and store_id = c.store_id offset 0) r on true
        where c.store_id = ${storeId} and c.type = ${type}`,
  );
  return new Map(held.map((card) => [card.phone, card]));
}

function conflictOf({ type, existing }: Destination, balance: number, total: number) {
  if (balance > 0 && !existing) return { code: "has_balance", detail: balance } as const;
  const isTooMuch = existing === "add" && balance + total > maxBalance[type];
  return isTooMuch ? ({ code: "balance_too_large", detail: maxBalance[type] } as const) : null;
}

/** The same rows again change no balance, but may bring details that the card lacks. */
function detailsLackedBy(held: Held, customer: ListedCustomer): ListedCustomer | null {
  const { name, memo, visits = 0 } = customer;
  const lacks = (name && !held.hasName) || (memo && !held.hasMemo) || visits > held.visits;
  if (!lacks || held.isVoid) return null;
  return { ...customer, lots: [], total: 0, digest: "", visits: visits > held.visits ? visits : 0 };
}

/** Holds a list against the store's cards. `onChanges` gets the customers that it would change. */
export async function reviewList(
  scope: Scope,
  destination: Destination,
  list: ListFile,
  onChanges?: (changes: Change[]) => Promise<void>,
) {
  const noOne = () => ({ customers: 0, total: 0 });
  const [counted, unchanged, existing] = [noOne(), noOne(), noOne()];
  const count = (tally: typeof counted, amount: number) => {
    tally.customers += 1;
    tally.total += amount;
  };
  const problems: Problem[] = [...list.problems];
  let { problemCount } = list;
  let gainingDetails = 0;
  const firstRows: NonNullable<ImportResult["firstRows"]> = [];

  for (const chunk of list.chunks) {
    const listed = JSON.parse(chunk) as ListedCustomer[];
    const cards = await cardsOf(scope, destination, listed);
    const changes: Change[] = [];
    for (const customer of listed) {
      const { phone, name, lots, total } = customer;
      const held = cards.get(phone);
      const { balance = 0, isUnchanged = false } = held ?? {};
      if (balance > 0 && !isUnchanged) count(existing, balance);
      const conflict = !isUnchanged && conflictOf(destination, balance, total);
      if (conflict) {
        problemCount += lots.length;
        for (const { row } of lots.slice(0, maxNamedProblems - problems.length))
          problems.push({ row, value: maskPhone(phone), ...conflict });
        continue;
      }
      count(counted, total);
      if (isUnchanged) count(unchanged, total);
      const change = held?.isUnchanged ? detailsLackedBy(held, customer) : customer;
      if (change) changes.push({ customer: change, hasCard: held !== undefined });
      if (change && isUnchanged) gainingDetails += 1;
      for (const lot of lots.slice(0, rowsShown - firstRows.length))
        firstRows.push({ ...lot, name, maskedPhone: maskPhone(phone) });
    }
    await onChanges?.(changes);
    await giveWay(scope);
  }
  problems.sort((a, b) => a.row - b.row);
  return { ...counted, unchanged, gainingDetails, existing, problems, problemCount, firstRows };
}

export type Review = Awaited<ReturnType<typeof reviewList>>;
