import { maskPhone } from "@store-stamp/contract/phone";
import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import type { Db } from "./database";

// Written as escapes, which both PostgreSQL's patterns and the migration file keep as they are.
const digit = String.raw`[0-9\uff10-\uff19]`;
const gap = String.raw`[\s.()/_~\u00a0\u00ad\u00b7\u1173\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212\u3000\u3161\uff08-\uff0e-]{0,3}`;

/** True of any text that might quote a number. As an index's condition it spares deletion a scan. */
export function hasEightDigits(column: PgColumn): SQL {
  return sql`${column}::text ~ '${sql.raw(`(${digit}${gap}){7}${digit}`)}'`;
}

function spelled(digits: string, between = gap): string {
  return [...digits].map((each) => `[${each}\\uff1${each}]`).join(between);
}

/**
 * Any spelling of the number. Without its 010 it must be two groups of four that stand alone, or a
 * date, an id or an amount in stored JSON could be taken for it.
 */
function quotePattern(e164: string): string {
  const subscriber = e164.slice(-8);
  const country = `(\\+|00)?${spelled("82")}${gap}`;
  const whole = `(${country})?(${spelled("0")}${gap})?${spelled(`10${subscriber}`)}`;
  const halves = [subscriber.slice(0, 4), subscriber.slice(4)].map((half) => spelled(half, ""));
  const short = `(?<![0-9a-f]-|[a-f])${halves.join(gap)}(?!-[0-9a-f]|[a-f])`;
  return `(?<!${digit}|":)(${whole}|${short})(?!${digit})`;
}

/** Masks the number wherever a text or JSON column quotes it. */
export async function maskQuotes(db: Db, column: PgColumn, e164: string, among = sql`true`) {
  const pattern = quotePattern(e164);
  const masked = sql`regexp_replace(${column}::text, ${pattern}, ${maskPhone(null)}, 'g')`;
  await db
    .update(column.table)
    .set({ [column.name]: sql`${masked}::${sql.raw(column.getSQLType())}` })
    .where(sql`${among} and ${hasEightDigits(column)} and ${column}::text ~ ${pattern}`);
}
