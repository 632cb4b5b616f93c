import { waitRefusals } from "@store-stamp/contract/waitlist/refusals";
import { type Wait, maxPostpones, undoPostponeUntil } from "@store-stamp/contract/waitlist/wait";
import { and, eq, isNull, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { type Held, dayOfAction, mustBeActive, uncalled } from "./actions";
import { announcePlace, changeWait, moveLineUp } from "./line";
import { tellParty, waitNotices } from "./notices";
import { backOfLine, placeAgain } from "./numbers";
import { type Postponement, type WaitRow, waits } from "./tables";

/** Whether going to the back would let nobody go first who is not ahead already. */
async function isLast({ db }: Scope, wait: WaitRow): Promise<boolean> {
  const isBehind = and(
    eq(waits.storeId, wait.storeId),
    eq(waits.seatingGroup, wait.seatingGroup),
    isNull(waits.endedAt),
    wait.state === "waiting" ? eq(waits.state, "waiting") : undefined,
    sql`(${waits.businessDay}, ${waits.queueNo}) > (${wait.businessDay}::date, ${wait.queueNo}::int)`,
  );
  return (await db.$count(waits, isBehind)) === 0;
}

function placeLeft(wait: WaitRow, now: Date): Postponement {
  const { businessDay, queueNo, calls, onMyWay } = wait;
  const calledAt = wait.calledAt?.toISOString() ?? null;
  return { at: now.toISOString(), businessDay, queueNo, calls, calledAt, onMyWay };
}

export async function postpone(scope: Scope, held: Held, by: Wait["viewer"]): Promise<void> {
  const { wait } = held;
  mustBeActive(wait);
  if (wait.postpones >= maxPostpones) throw waitRefusals.no_postpones_left();
  if (await isLast(scope, wait)) throw waitRefusals.already_last();
  await changeWait(scope, wait.id, {
    ...uncalled,
    ...(await backOfLine(scope, wait.storeId, dayOfAction(scope, held))),
    postpones: wait.postpones + 1,
    postponedFrom: by === "staff" ? placeLeft(wait, scope.now) : null,
    toldNearly: false,
  });
  await announcePlace(scope, wait.id, waitNotices.postponed);
  await moveLineUp(scope, wait.storeId);
}

export async function undoPostponing(scope: Scope, { wait }: Held): Promise<void> {
  const { now } = scope;
  mustBeActive(wait);
  const from = wait.postponedFrom;
  if (!from || now.getTime() >= undoPostponeUntil(from.at))
    throw waitRefusals.no_postponement_to_undo();
  const { calls, onMyWay, calledAt } = from;
  const back = await changeWait(scope, wait.id, {
    ...(await placeAgain(scope, wait, from)),
    ...(calledAt && { state: "called", calls, onMyWay, calledAt: new Date(calledAt) }),
    postpones: wait.postpones - 1,
    postponedFrom: null,
  });
  if (calledAt) await tellParty(scope, back, waitNotices.called, { again: true });
  else await announcePlace(scope, wait.id, waitNotices.restored);
}
