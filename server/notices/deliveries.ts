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
