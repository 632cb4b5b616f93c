import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import type { Channel } from "@store-stamp/contract/notices/notice";
import { sql } from "drizzle-orm";

import { type Context, perServer } from "../context";
import type { Db } from "../db/database";
import { cardFullState, deadlockState, sqlState } from "../db/errors";
import { batcher, only, prepared } from "../db/query";
import { keyReusedState } from "../http/idempotency";
import type { CardChange } from "./notices";

export interface PricedEarn {
  keyHash?: string;
  requestHash?: string;
  storeId: string;
  staffId: string;
  phone: string;
  /** Set if staff chose the customer, whose number was then read from their account. */
  customerId?: string;
  type: CardType;
  delta: number;
  purchaseAmount: number | null;
  validThrough: string | null;
  ruleVersion: number;
  promotion: Offer | null;
  privacyVersion?: number;
  businessDay: string;
  today: string;
  relayChannels: Channel[];
  now: Date;
  /** Set if it was priced by remembered terms. */
  termsMark?: string;
}

/** Null if the terms have changed, or the chosen customer has been erased. */
type Posted = CardChange | null;

const earnStatement = prepared<{ earns: string }, { reply: Posted }>(
  "earn",
  sql`select app.earn(earn) as reply
      from json_populate_recordset(null::app.priced_earn, ${sql.placeholder("earns")}::text::json) earn`,
);

export async function postEarn(db: Db, earn: PricedEarn): Promise<Posted> {
  return only(await earnStatement(db, { earns: JSON.stringify([earn]) })).reply;
}

async function postTogether(db: Db, earns: readonly PricedEarn[]): Promise<(Posted | Error)[]> {
  // Every batch locks its cards in one order, so that two cannot wait for each other.
  const cardOf = ({ phone, storeId }: PricedEarn) => phone + storeId;
  const ordered = earns.toSorted(
    (a, b) => Number(cardOf(a) > cardOf(b)) - Number(cardOf(a) < cardOf(b)),
  );
  try {
    const posted = await earnStatement(db, { earns: JSON.stringify(ordered) });
    return earns.map((earn) => only(posted.slice(ordered.indexOf(earn))).reply);
  } catch (error) {
    // Only these say for certain that nothing was committed, and that one earn may be to blame.
    const blamesOne: unknown[] = [keyReusedState, cardFullState, deadlockState];
    if (!blamesOne.includes(sqlState(error))) throw error;
    return Promise.all(earns.map((earn) => postEarn(db, earn).catch((failure: Error) => failure)));
  }
}

const batchOf = perServer(({ database }) =>
  batcher(16, (earns: readonly PricedEarn[]) => postTogether(database.db, earns)),
);

/** Earns that arrive together share a statement, and so one flush to disk. */
export function postEarnWithOthers(context: Context, earn: PricedEarn): Promise<Posted> {
  return batchOf(context)(earn);
}
