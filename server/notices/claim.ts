import { localPushTokenPrefix, pollMs } from "@store-stamp/contract/notices/endpoints";
import { type Channel, channels } from "@store-stamp/contract/notices/notice";
import { after, dayMs, hourMs } from "@store-stamp/contract/time/seoul";

import type { Scope } from "../context";
import { found } from "../http/found";
import * as changes from "./changes";
import { noteDeliveries } from "./deliveries";
import { type Due, type Lane, readDue, takeProbeCandidates, takeTurns } from "./due";
import {
  type Health,
  type Healths,
  isAhead,
  isFailing,
  isHeld,
  lockHealths,
  nextWait,
  saveHealths,
} from "./health";
import { type Sender, readSenders, withinLimits } from "./limits";
import type { Pace } from "./pace";
import { priorities } from "./tables";
import { relayChannels } from "./template";

/** The app asks every `pollMs`, so it gets two chances to collect a push. */
const collectWithinMs = 2 * pollMs + 2_000;
/** A call waits out a provider's pause only if it is shorter. */
const longPauseMs = 3_000;

export interface Claim {
  notice: Due;
  sender: Sender;
  isProbe: boolean;
}

function mayProbe(health: Health, now: Date): boolean {
  return isHeld(health) && !isAhead(health.probeAt, now) && !isAhead(health.pausedUntil, now);
}

/**
 * A probe spends one of a notice's two tries, and a first try costs it nothing. A last try is spent
 * by choice only to learn whether the next channel works, since the notice then moves on to that.
 */
function lastTriesOn(scope: Scope, healths: Healths, channel: Channel) {
  if (isAhead(healths[channel].lastTryAt, scope.now)) return "never";
  const later = channels.slice(channels.indexOf(channel) + 1);
  const isWorthTrying = (next: Channel) =>
    relayChannels(scope).includes(next) && !isFailing(healths[next]);
  return later.some(isWorthTrying) ? "first" : "last";
}

async function takeDue(
  scope: Scope,
  lanes: Lane[],
  healths: Healths,
  paces: Record<Channel, Pace>,
) {
  // The embedded database does one thing at a time, so an earn waits for a whole claim.
  const mostAtOnce = scope.database.kind === "postgres" ? Infinity : 64;
  const ids = [];
  let hasMore = false;
  for (const channel of channels) {
    const health = healths[channel];
    const own = lanes.filter((lane) => lane.channel === channel);
    if (own.length > 0 && mayProbe(health, scope.now))
      ids.push(
        ...(await takeProbeCandidates(scope, channel, lastTriesOn(scope, healths, channel))),
      );

    const isOpen = !isHeld(health) && !isAhead(health.pausedUntil, scope.now);
    let taken = 0;
    for (const lane of own.filter(({ priority }) => isOpen || priority === priorities.call)) {
      const room = Math.min(mostAtOnce, paces[channel].roomFor(lane.priority) - taken);
      if (room <= 0) break;
      const turn = await takeTurns(scope, lane, room);
      ids.push(...turn.ids);
      taken += turn.ids.length;
      hasMore ||= turn.hasMore;
      if (turn.ids.length === mostAtOnce) break;
    }
  }
  return { ids: [...new Set(ids)], hasMore };
}

/** What becomes of a notice that is not to be sent on its channel now. */
function unsent(notice: Due, health: Health, now: Date): changes.Change | undefined {
  const { priority, channel, openChannel, otherChannel } = notice;
  const ageMs = now.getTime() - notice.createdAtMs;
  if (!notice.isTrue || (priority === priorities.earn && ageMs > dayMs))
    return changes.dropped(notice);
  if (!openChannel) return changes.givenUp(notice, now);
  if (openChannel !== channel) return changes.movedTo(notice, openChannel, now);

  if (channel === "push" && notice.pushToken?.startsWith(localPushTokenPrefix)) {
    return ageMs < collectWithinMs
      ? changes.putOff(notice, after(now, collectWithinMs - ageMs))
      : changes.fallenBack(notice, now);
  }
  const canWait =
    priority === priorities.reminder || (priority === priorities.earn && ageMs > hourMs);
  if (canWait && !changes.isDaytime(now)) return changes.putOff(notice, changes.morning(now, 1));

  const isOut = isFailing(health) || isAhead(health.pausedUntil, after(now, longPauseMs));
  // The provider may have a send that was never answered, so that one keeps its channel and its id.
  if (priority === priorities.call && isOut && otherChannel && !notice.sending)
    return changes.movedTo(notice, otherChannel, now);
}

/** Whether a send may start. On a channel that is held, it may take the probe's turn. */
function turnOf(notice: Due, health: Health, now: Date): "send" | "probe" | "wait" {
  if (isAhead(health.pausedUntil, now)) return "wait";
  const isFirstTry = notice.failures === 0;
  if (!isHeld(health) || (isFirstTry && notice.priority === priorities.call)) return "send";
  return mayProbe(health, now) && (isFirstTry || !isAhead(health.lastTryAt, now))
    ? "probe"
    : "wait";
}

function whileProbing(health: Health, { failures }: Due, now: Date): Health {
  const lastTryAt = failures > 0 ? nextWait("lastTry", health, now) : health.lastTryAt;
  return { ...health, lastTryAt, probeAt: after(now, changes.leaseMs) };
}

/** Within a transaction. Takes the notices to send now, and settles the others that it meets. */
export async function claimDue(scope: Scope, lanes: Lane[], paces: Record<Channel, Pace>) {
  const { now } = scope;
  const healths = await lockHealths(scope);
  const { ids, hasMore } = await takeDue(scope, lanes, healths, paces);
  const claims: Claim[] = [];
  if (ids.length === 0) return { claims, hasMore: false };

  const due = await readDue(scope, ids);
  const storeIds = due.map(({ storeId }) => storeId);
  const senders = await readSenders(scope, storeIds);
  const admit = withinLimits(scope);

  function decide(notice: Due): changes.Change | undefined {
    const health = healths[notice.channel];
    const instead = unsent(notice, health, now);
    const turn = turnOf(notice, health, now);
    if (instead || turn === "wait") return instead;

    const sender = found(senders.get(notice.storeId));
    if (!admit(notice, sender)) return changes.givenUp(notice, now);
    if (turn === "probe") healths[notice.channel] = whileProbing(health, notice, now);
    claims.push({ notice, sender, isProbe: turn === "probe" });
    return changes.leased(notice, sender.day, now);
  }

  const decided = due.flatMap((notice) => decide(notice) ?? []);
  await changes.saveChanges(scope, decided);
  const settled = new Set(decided.flatMap(({ id, sending }) => (sending ? [] : id)));
  noteDeliveries(
    scope,
    due.filter(({ id }) => settled.has(id)),
  );
  if (claims.some(({ isProbe }) => isProbe)) await saveHealths(scope, healths);
  // A notice that was settled has left its room unused, or is due on another channel.
  return { claims, hasMore: decided.length > claims.length || (hasMore && claims.length > 0) };
}
