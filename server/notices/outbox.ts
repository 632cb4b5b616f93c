import { localPushTokenPrefix, pollMs } from "@store-stamp/contract/notices/endpoints";
import { type Channel, channels } from "@store-stamp/contract/notices/notice";
import { after, seoulDay } from "@store-stamp/contract/time/seoul";
import { and, eq, lte, sql } from "drizzle-orm";

import { linkTo } from "../auth/links";
import { users } from "../auth/tables";
import type { Scope } from "../context";
import { metricsOf } from "../metrics";
import { stores } from "../stores/tables";
import { backgroundChore } from "../work/backgroundChore";
import type { RelayMessage } from "./relay";
import { isStillTrue, renderNotice, templateOf } from "./render";
import { toSmsText } from "./smsText";
import { type NoticeRow, notices } from "./tables";
import { relayChannels } from "./template";

const retryAfterMs = 30_000;
/** A claimed notice falls due again after this, in case its server dies while sending. */
const leaseMs = 30_000;
/** The app asks every `pollMs`, so it gets two chances to collect a push. */
const collectWithinMs = 2 * pollMs + 2_000;

function openChannel(scope: Scope, first: unknown) {
  return sql<Channel | null>`app.open_channel(${users}, ${first}, ${sql.param(relayChannels(scope))}, ${scope.now})`;
}

function claimDueNotices(scope: Scope, limit: number) {
  const { db, now } = scope;
  const due = db
    .select({ id: notices.id })
    .from(notices)
    .where(lte(notices.dueAt, now))
    .orderBy(notices.dueAt, notices.id)
    .limit(limit)
    .for("update", { skipLocked: true });
  return db
    .update(notices)
    .set({ dueAt: after(now, leaseMs) })
    .from(users)
    .where(and(sql`${notices.id} = any (array(${due}))`, eq(users.id, notices.userId)))
    .returning({
      notice: notices,
      isTrue: isStillTrue(scope, seoulDay(now)),
      phone: users.phone,
      pushToken: users.pushToken,
      language: users.language,
      storeName: sql<string>`(select name from ${stores} where ${stores.id} = ${notices.storeId})`,
      // The customer may have changed their channels since it was queued.
      channel: openChannel(scope, notices.channel),
    });
}

type Claim = Awaited<ReturnType<typeof claimDueNotices>>[number];
type Outcome = Partial<Pick<NoticeRow, "state" | "channel" | "failures" | "dueAt">>;

const ended = (state: NoticeRow["state"]): Outcome => ({ state, dueAt: null });

function messageFor(scope: Scope, claim: Claim, channel: Channel): RelayMessage {
  const { notice, storeName } = claim;
  const { link } = templateOf(scope, notice.template);
  const url =
    link && linkTo(scope, link.kind, notice.subjectId, after(notice.createdAt, link.lastsMs));
  const rendered = renderNotice(scope, notice, storeName, claim.language);
  const body = url ? `${rendered.body}\n${url}` : rendered.body;
  return {
    ...rendered,
    id: `notice_${notice.createdAt.getTime()}_${notice.id}_${channel}`,
    channel,
    to: (channel === "push" ? claim.pushToken : claim.phone) ?? "",
    variables: { ...rendered.variables, ...(url && { link: url }) },
    body: channel === "sms" ? toSmsText(body) : body,
  };
}

/** The next claim finds the first open channel from there on, or fails the notice. */
function fallBackFrom(channel: Channel, now: Date): Outcome {
  const next = channels[channels.indexOf(channel) + 1];
  return next ? { channel: next, failures: 0, dueAt: now } : { channel, ...ended("failed") };
}

async function attempt(scope: Scope, claim: Claim): Promise<Outcome> {
  const { notice, channel } = claim;
  if (!claim.isTrue) return ended("dropped");
  if (!channel) return ended("failed");

  if (channel === "push" && claim.pushToken?.startsWith(localPushTokenPrefix)) {
    const collectBy = after(notice.createdAt, collectWithinMs);
    return scope.now < collectBy ? { dueAt: collectBy } : fallBackFrom(channel, scope.now);
  }

  const isSent = await scope.relay?.send(messageFor(scope, claim, channel));
  metricsOf(scope).sends.inc({ channel, outcome: isSent ? "sent" : "failed" });
  if (isSent) return { channel, ...ended("sent") };
  const failedAt = scope.clock.now();
  const wasRetry = channel === notice.channel && notice.failures > 0;
  return wasRetry
    ? fallBackFrom(channel, failedAt)
    : { channel, failures: 1, dueAt: after(failedAt, retryAfterMs) };
}

async function deliver(scope: Scope, claim: Claim): Promise<void> {
  const outcome = await attempt(scope, claim);
  // The app may have collected it meanwhile.
  await scope.db
    .update(notices)
    .set(outcome)
    .where(and(eq(notices.id, claim.notice.id), eq(notices.state, "queued")));
}

export const sendDueNotices = backgroundChore({
  name: "send notices",
  everyMs: 200,
  mostUnderWay: 256,
  claim: async (scope, limit) =>
    (await claimDueNotices(scope, limit)).sort((a, b) => a.notice.id - b.notice.id),
  handle: deliver,
});
