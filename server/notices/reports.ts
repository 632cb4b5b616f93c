import { and, eq, inArray } from "drizzle-orm";

import type { Scope } from "../context";
import { answered, fallenBack } from "./changes";
import { noteDeliveries } from "./deliveries";
import { readMessageId } from "./message";
import { notices } from "./tables";

/**
 * Within a transaction. A report may come before the answer to its send has been recorded, or
 * twice. One about a channel that the notice has left, or about no notice, changes nothing.
 */
export async function recordReport(
  scope: Scope,
  report: { id: string; delivered: boolean },
): Promise<void> {
  const { db, now } = scope;
  const message = readMessageId(report.id);
  if (!message) return;
  const { id, createdAt, channel, restarts } = message;
  const isThatMessage = and(
    and(eq(notices.id, id), eq(notices.createdAt, createdAt), eq(notices.channel, channel)),
    and(eq(notices.restarts, restarts), inArray(notices.state, ["queued", "sent"])),
  );
  const [row] = await db.select().from(notices).where(isThatMessage).for("no key update");
  if (!row) return;

  const notice = { ...row, channel };
  const next = report.delivered
    ? answered(notice, { outcome: "sent" }, now)
    : fallenBack(notice, now);
  const { state, failures, dueAt, sending } = next;
  await db
    .update(notices)
    .set({ state, channel: next.channel, failures, dueAt, sending, restarts: next.restarts })
    .where(eq(notices.id, id));
  noteDeliveries(scope, [row]);
}
