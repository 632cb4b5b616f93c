import { currentOpening } from "@store-stamp/contract/stores/hours";
import { after } from "@store-stamp/contract/time/seoul";
import { waitRefusals } from "@store-stamp/contract/waitlist/refusals";
import {
  type Canceller,
  isActive,
  maxPostpones,
  noShowFrom,
} from "@store-stamp/contract/waitlist/wait";

import type { Scope } from "../context";
import type { StoreRow } from "../stores/tables";
import { graceMs, nextClosing } from "./closingTime";
import { claimPlaceFor } from "./join";
import { announcePlace, backOfLine, changeWait, moveLineUp, readLine } from "./line";
import { tellOfCall, tellParty, waitNotices } from "./notices";
import type { WaitRow } from "./tables";

/** A wait as read under its store's lock. Every action here needs that lock held. */
export interface Held {
  wait: WaitRow;
  store: StoreRow;
}

const uncalled = { state: "waiting", calls: 0, calledAt: null, onMyWay: false } as const;

function mustBeActive({ state }: WaitRow): void {
  if (!isActive(state)) throw waitRefusals.wait_ended(state);
}

function firstCallOf(wait: WaitRow): Date {
  mustBeActive(wait);
  if (!wait.calledAt) throw waitRefusals.not_called();
  return wait.calledAt;
}

function dayOfAction({ now }: Scope, { wait, store }: Held): string {
  return currentOpening(store, now)?.businessDay ?? wait.businessDay;
}

async function end(scope: Scope, held: Held, ending: Partial<WaitRow>): Promise<void> {
  mustBeActive(held.wait);
  const when = { endedAt: scope.now, endedDay: dayOfAction(scope, held) };
  await changeWait(scope, held.wait.id, { ...when, ...ending });
}

export async function call(scope: Scope, { wait }: Held): Promise<void> {
  mustBeActive(wait);
  await changeWait(scope, wait.id, {
    state: "called",
    calls: wait.calls + 1,
    calledAt: wait.calledAt ?? scope.now,
    onMyWay: false,
  });
  await tellOfCall(scope, wait);
  await moveLineUp(scope, wait.storeId);
}

export async function answerCall(scope: Scope, { wait }: Held): Promise<void> {
  firstCallOf(wait);
  await changeWait(scope, wait.id, { onMyWay: true });
}

export async function seat(scope: Scope, held: Held): Promise<void> {
  await end(scope, held, { state: "seated", seatedAt: scope.now });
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

export async function postpone(scope: Scope, held: Held): Promise<void> {
  const { wait } = held;
  mustBeActive(wait);
  if (wait.postpones >= maxPostpones) throw waitRefusals.no_postpones_left();
  await changeWait(scope, wait.id, {
    ...uncalled,
    ...(await backOfLine(scope, wait.storeId, dayOfAction(scope, held))),
    postpones: wait.postpones + 1,
    toldNearly: false,
  });
  await announcePlace(scope, wait.id, waitNotices.postponed);
  await moveLineUp(scope, wait.storeId);
}

export async function restore(scope: Scope, { wait, store }: Held): Promise<void> {
  const { now } = scope;
  if (isActive(wait.state)) throw waitRefusals.still_in_line();
  const opening = currentOpening(store, now);
  const isSameDay = opening
    ? opening.businessDay === wait.endedDay
    : now < after(wait.closesAt, graceMs);
  if (!isSameDay) throw waitRefusals.too_late_to_restore();
  if (!wait.userId) throw waitRefusals.party_erased();
  await claimPlaceFor(scope, wait.userId, store.id);
  if ((await readLine(scope, store)).full) throw waitRefusals.waitlist_full();

  await changeWait(scope, wait.id, {
    ...uncalled,
    ...{ endedAt: null, endedDay: null, seatedAt: null, cancelledBy: null },
    closesAt: opening ? nextClosing(store, now) : wait.closesAt,
  });
  await announcePlace(scope, wait.id, waitNotices.restored);
}

export async function resize(scope: Scope, { wait }: Held, partySize: number): Promise<void> {
  mustBeActive(wait);
  await changeWait(scope, wait.id, { partySize });
}
