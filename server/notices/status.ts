import { channels } from "@store-stamp/contract/notices/notice";
import type { messageStatus as statusReply } from "@store-stamp/contract/notices/status";
import { after, minuteMs } from "@store-stamp/contract/time/seoul";
import { and, eq, inArray, lte } from "drizzle-orm";
import type { z } from "zod";

import type { Scope } from "../context";
import { found } from "../http/found";
import { type Health, isFailing, readHealths } from "./health";
import { readSenders } from "./limits";
import { notices, priorities } from "./tables";

/** A provider that has said nothing but "not yet" for a minute is as good as down. */
function isOut(health: Health, now: Date): boolean {
  const { failingSince, pausedUntil } = health;
  const isStalled = pausedUntil && failingSince && failingSince < after(now, -minuteMs);
  return isFailing(health) || Boolean(isStalled);
}

/** Whether a store's messages are going out. */
export async function messageStatus(
  scope: Scope,
  storeId: string,
): Promise<z.input<typeof statusReply>> {
  const { db, now, relay } = scope;
  const healths = await readHealths(scope);
  const inOrder = channels
    .filter((name) => relay?.channels.includes(name))
    .map((name) => healths[name]);
  const firstOut = inOrder.find((health) => isOut(health, now));
  const isDown = firstOut === inOrder[0] && !firstOut?.failsAlone;
  const { sent } = found((await readSenders(scope, [storeId])).get(storeId));
  const isWaiting = and(
    and(inArray(notices.channel, channels), inArray(notices.priority, Object.values(priorities))),
    and(eq(notices.storeId, storeId), lte(notices.dueAt, now)),
  );
  return {
    state: !relay ? "off" : !firstOut ? "ok" : isDown ? "down" : "partial",
    failingSince: firstOut?.failingSince ?? null,
    waiting: await db.$count(notices, isWaiting),
    sentToday: sent,
    dailyLimit: relay?.dailyLimit ?? 0,
    limitReached: relay !== null && sent >= relay.dailyLimit,
  };
}
