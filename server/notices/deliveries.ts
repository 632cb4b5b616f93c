import { lateAfterMs } from "@store-stamp/contract/notices/notice";
import { after } from "@store-stamp/contract/time/seoul";
import { type SQL, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { noteChange } from "../db/changes";
import { type NoticeRow, priorities } from "./tables";

/** The board shows what became of a call's notice, and the keypad of an earn's. */
export function noteDeliveries(scope: Scope, changed: Pick<NoticeRow, "priority" | "storeId">[]) {
  for (const { priority, storeId } of changed) {
    if (priority === priorities.call) noteChange(scope, { topics: ["line"], owners: [storeId] });
    if (priority === priorities.earn) noteChange(scope, { topics: ["cards"], owners: [storeId] });
  }
}

/** The `delivery` of the last notice `n` that meets the condition, which should name its user. */
export function lastDelivery(condition: SQL, now: Date): SQL {
  return sql`(
    select jsonb_build_object('state', n.state, 'channel', n.channel) || case
      when n.state = 'queued' and (n.failures > 0 or n.created_at <= ${after(now, -lateAfterMs)})
      then '{"late": true}'::jsonb else '{}' end
    from notices n where ${condition} order by n.id desc limit 1)`;
}
