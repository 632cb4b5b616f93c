import { commonRefusals } from "@store-stamp/contract/http/refusal";
import * as api from "@store-stamp/contract/notices/endpoints";
import { after, dayMs } from "@store-stamp/contract/time/seoul";
import { and, eq, lt, lte, sql } from "drizzle-orm";

import { linkToken } from "../auth/links";
import { toPage } from "../http/paging";
import { route } from "../http/route";
import type { Module } from "../module";
import { sweep } from "../work/chore";
import { collectPushes, readNotices, savePushToken } from "./inbox";
import { sendDueNotices } from "./outbox";
import { recordReport } from "./reports";
import { openShortLink } from "./shortLinks";
import { notices } from "./tables";
import { sendTestMessage } from "./testMessage";

const keptMs = 30 * dayMs;

export const noticesModule: Module = {
  routes: [
    route(api.listNotices, async (call) => {
      const { cursor, limit } = call.query;
      const isMine = eq(notices.userId, call.caller.userId);
      const isOlder = cursor ? lt(notices.id, Number(cursor)) : undefined;
      const found = await readNotices(call, and(isMine, isOlder), limit + 1, call.language);
      return {
        ...toPage(found, limit, ({ id }) => id),
        unread: await call.db.$count(notices, and(isMine, eq(notices.read, false))),
      };
    }),

    route(api.markNoticesRead, async ({ db, caller, body }) => {
      await db
        .update(notices)
        .set({ read: true })
        .where(
          and(
            eq(notices.userId, caller.userId),
            eq(notices.read, false),
            lte(notices.id, Number(body.throughId)),
          ),
        );
    }),

    route(api.registerPushToken, (call) =>
      savePushToken(call, call.caller.userId, call.body.token),
    ),

    route(api.collectPushes, async (call) => ({
      items: await collectPushes(call, call.caller.userId, call.body.token, call.language),
    })),

    route(api.getLink, async (call) => {
      const { kind, subjectId, expiresAt } = call.caller;
      return { subjectId, token: linkToken(call, kind, subjectId, expiresAt) };
    }),

    route(api.reportDelivery, async (call) => {
      const { bodyText, headers } = call.request;
      if (!call.relay?.hasSigned?.(bodyText, headers)) throw commonRefusals.bad_signature();
      await recordReport(call, call.body);
    }),

    route(api.sendTestMessage, (call) => sendTestMessage(call, call.body.phone)),
  ],
  routines: ["notices/queue.sql", "notices/outbox.sql"],
  chores: [
    sendDueNotices,
    // Ids rise with time, so the oldest are found by the primary key, with no index of their own.
    sweep(
      "old notices",
      notices,
      (now) => sql`id < coalesce(
        (select id from notices where created_at > ${after(now, -keptMs)} order by id limit 1),
        (select max(id) + 1 from notices)) and state <> 'queued'`,
    ),
  ],
  openShortLink,
  async erase({ db }, userId) {
    await db.delete(notices).where(eq(notices.userId, userId));
  },
};
