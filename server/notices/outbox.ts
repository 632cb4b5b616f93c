import { setTimeout as pause } from "node:timers/promises";

import { type Context, type Scope, openScope, perServer } from "../context";
import { batcher, inTransaction } from "../db/query";
import { metricsOf } from "../metrics";
import type { Chore } from "../work/chore";
import { reportFailure } from "../work/reportFailure";
import { answered, givenUp, saveChanges } from "./changes";
import { type Claim, claimDue } from "./claim";
import { noteDeliveries } from "./deliveries";
import { lanesDue } from "./due";
import { healthsAfter, lockHealths, saveHealths } from "./health";
import { messageFor } from "./message";
import { Pace } from "./pace";
import type { SendResult } from "./relay";
import { isLongSms } from "./smsText";

const name = "send notices";
const everyMs = 200;

interface Sent extends Claim {
  result: SendResult;
  long: boolean;
}

async function recordHealth(scope: Scope, batch: readonly Sent[]): Promise<void> {
  let healths = await lockHealths(scope);
  for (const { notice, result, isProbe } of batch)
    healths = healthsAfter(healths, { channel: notice.channel, result, isProbe }, scope.now);
  await saveHealths(scope, healths);
}

async function record(scope: Scope, batch: readonly Sent[]): Promise<void> {
  const changes = batch.map(({ notice, result }) => answered(notice, result, scope.now));
  const accepted = batch
    .filter(({ result }) => result.outcome === "sent")
    .map(({ notice: { storeId, channel }, sender: { day }, long }) => ({
      storeId,
      day,
      channel,
      long,
    }));

  if (accepted.length < batch.length) {
    await inTransaction(scope, async (within) => {
      await recordHealth(within, batch);
      await saveChanges(within, changes, accepted);
    });
  } else if ((await saveChanges(scope, changes, accepted)).isAnyUnwell) {
    await inTransaction(scope, (within) => recordHealth(within, batch));
  }
}

const outboxOf = perServer((context) => ({
  paces: { push: new Pace(), messenger: new Pace(), sms: new Pace() },
  underWay: new Set<Promise<void>>(),
  /** Answers that arrive together are written together. */
  record: batcher(256, async (batch: readonly Sent[]) => {
    const scope = openScope(context);
    await record(scope, batch);
    noteDeliveries(
      scope,
      batch.map(({ notice }) => notice),
    );
    return batch.map(() => null);
  }),
}));

async function send(scope: Scope, claim: Claim): Promise<SendResult["outcome"] | undefined> {
  const { notice, sender } = claim;
  const { channel } = notice;
  let message;
  try {
    message = messageFor(scope, notice, sender.name);
  } catch (error) {
    await saveChanges(scope, [givenUp(notice, scope.now)]);
    throw error;
  }
  const result = await scope.relay?.send(message);
  if (!result) return;
  metricsOf(scope).sends.inc({ channel, outcome: result.outcome });
  const long = channel === "sms" && isLongSms(message.body);
  await outboxOf(scope).record({ ...claim, result, long });
  return result.outcome;
}

function startSending(scope: Scope, claim: Claim): Promise<void> {
  const { paces, underWay } = outboxOf(scope);
  const end = paces[claim.notice.channel].begin();
  const sending = send(scope, claim)
    .then(end, (err: unknown) => {
      end();
      reportFailure(scope, name, err);
    })
    .finally(() => underWay.delete(sending));
  underWay.add(sending);
  return sending;
}

/** It starts sends and waits for none longer than a tick, so a slow one holds up no other. */
export const sendDueNotices: Chore = {
  name,
  everyMs,
  async run(scope) {
    const lanes = await lanesDue(scope);
    if (lanes.length === 0) return "done";
    const { paces } = outboxOf(scope);
    const { claims, hasMore } = await inTransaction(scope, (within) =>
      claimDue(within, lanes, paces),
    );
    const started = claims.map((claim) => startSending(scope, claim));
    if (!hasMore) return "done";
    // Waiting for room keeps the batches large.
    await Promise.race([Promise.all(started), pause(everyMs, null, { ref: false })]);
    return "more";
  },
  async drain(context: Context) {
    return (await Promise.all(outboxOf(context).underWay)).length > 0;
  },
};
