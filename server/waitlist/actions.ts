import { businessDayAt, currentOpening } from "@store-stamp/contract/stores/hours";
import { after, hourMs } from "@store-stamp/contract/time/seoul";
import { graceMs, nextClosing } from "@store-stamp/contract/waitlist/closing";
import { groupIndexOf } from "@store-stamp/contract/waitlist/groups";
import { waitRefusals } from "@store-stamp/contract/waitlist/refusals";
import { type Canceller, isActive, noShowFrom } from "@store-stamp/contract/waitlist/wait";

import type { Scope } from "../context";
import { notePushSeen } from "../notices/inbox";
import type { StoreRow } from "../stores/tables";
import { isForgotten } from "./access";
import { claimPlaceFor } from "./join";
import { announcePlace, changeWait, moveLineUp, readLine } from "./line";
import { tellOfCall, tellParty, waitNotices } from "./notices";
import { placeAgain } from "./numbers";
import type { WaitRow } from "./tables";

/** A wait as read under its store's lock. Every action here needs that lock held. */
export interface Held {
  wait: WaitRow;
  store: StoreRow;
}

export const uncalled = { state: "waiting", calls: 0, calledAt: null, onMyWay: false } as const;

export function mustBeActive({ state }: WaitRow): void {
  if (!isActive(state)) throw waitRefusals.wait_ended(state);
}

function firstCallOf(wait: WaitRow): Date {
  mustBeActive(wait);
  if (!wait.calledAt) throw waitRefusals.not_called();
  return wait.calledAt;
}

export function dayOfAction({ now }: Scope, { wait, store }: Held): string {
  return currentOpening(store, now)?.businessDay ?? wait.businessDay;
}

async function end(scope: Scope, held: Held, ending: Partial<WaitRow>): Promise<void> {
  mustBeActive(held.wait);
  const when = { endedAt: scope.now, endedDay: dayOfAction(scope, held) };
  await changeWait(scope, held.wait.id, { ...when, postponedFrom: null, ...ending });
}

export async function call(scope: Scope, { wait }: Held): Promise<void> {
  mustBeActive(wait);
  await changeWait(scope, wait.id, {
    state: "called",
    calls: wait.calls + 1,
    calledAt: wait.calledAt ?? scope.now,
    lastCalledAt: scope.now,
    onMyWay: false,
    postponedFrom: null,
  });
  await tellOfCall(scope, wait);
  await moveLineUp(scope, wait.storeId);
}

export async function answerCall(scope: Scope, { wait }: Held): Promise<void> {
  firstCallOf(wait);
  await changeWait(scope, wait.id, { onMyWay: true });
  if (wait.userId) await notePushSeen(scope, wait.userId, wait.id);
}

export async function seat(scope: Scope, held: Held, table?: string): Promise<void> {
  await end(scope, held, { state: "seated", seatedAt: scope.now, tableName: table || null });
  for (const module of scope.modules) await module.partySeated?.(scope, held.wait);
  await tellParty(scope, held.wait, waitNotices.seated, {});
  await moveLineUp(scope, held.store.id);
}

export async function giveUpOn(scope: Scope, held: Held): Promise<void> {
  if (scope.now.getTime() < noShowFrom(firstCallOf(held.wait)))
    throw waitRefusals.too_early_for_no_show();
  await end(scope, held, { state: "noshow" });
  await tellParty(scope, held.wait, waitNotices.noshow, {});
}

/** The caller moves the line up afterwards, once for however many it cancels. */
export async function takeOut(scope: Scope, held: Held, by: Canceller): Promise<void> {
  // A late chore must not count last night's leftovers in today's figures.
  const day = by === "closing" && { endedDay: held.wait.businessDay };
  await end(scope, held, { state: "cancelled", cancelledBy: by, ...day });
  await tellParty(scope, held.wait, waitNotices.cancelled, { by });
}

export async function cancel(scope: Scope, held: Held, by: Canceller): Promise<void> {
  await takeOut(scope, held, by);
  await moveLineUp(scope, held.store.id);
}

const restorableForMs = hourMs;

/** A wait that ended since then can be restored, whatever its business day. */
export const restorableSince = (now: Date) => after(now, -restorableForMs);

/** A party restored after the cut-off gets an hour, or it would be cancelled again at once. */
function closingOfRestored({ now }: Scope, { wait, store }: Held): Date {
  const isInGrace = !currentOpening(store, now) && now < after(wait.closesAt, graceMs);
  return isInGrace && wait.closesAt <= now ? wait.closesAt : nextClosing(store, now);
}

export async function restore(scope: Scope, held: Held): Promise<void> {
  const [{ now }, { wait, store }] = [scope, held];
  if (!wait.endedAt) throw waitRefusals.still_in_line();
  if (businessDayAt(store, now) !== wait.endedDay && wait.endedAt <= restorableSince(now))
    throw waitRefusals.too_late_to_restore();
  if (isForgotten(wait)) throw waitRefusals.party_erased();
  if (wait.userId) await claimPlaceFor(scope, wait.userId, store.id);
  if ((await readLine(scope, store)).full) throw waitRefusals.waitlist_full();

  await changeWait(scope, wait.id, {
    ...uncalled,
    ...{ endedAt: null, endedDay: null, seatedAt: null, cancelledBy: null, tableName: null },
    ...(await placeAgain(scope, wait, wait)),
    seatingGroup: groupIndexOf(store, wait.partySize),
    closesAt: closingOfRestored(scope, held),
  });
  await announcePlace(scope, wait.id, waitNotices.restored);
}

export async function resize(scope: Scope, held: Held, partySize: number): Promise<void> {
  const { wait, store } = held;
  mustBeActive(wait);
  await changeWait(scope, wait.id, { partySize, seatingGroup: groupIndexOf(store, partySize) });
  await moveLineUp(scope, store.id);
}

export async function setTable(scope: Scope, { wait }: Held, table: string): Promise<void> {
  if (wait.state !== "seated") throw waitRefusals.not_seated();
  await changeWait(scope, wait.id, { tableName: table || null });
}
