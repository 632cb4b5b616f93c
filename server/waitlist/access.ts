import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { eq } from "drizzle-orm";

import { type Caller, worksAt } from "../auth/caller";
import type { Scope } from "../context";
import { found } from "../http/found";
import { type WaitRow, waits } from "./tables";

type Viewer = Wait["viewer"];

/** Its number has been erased, by age or with its account, and its picks and links with it. */
export function isForgotten({ userId, noPhone }: Pick<WaitRow, "userId" | "noPhone">): boolean {
  return userId === null && !noPhone;
}

/** What the caller is to this wait. For anyone else it does not exist. */
export function viewerOf(
  caller: Caller,
  wait: Pick<WaitRow, "id" | "userId" | "storeId" | "noPhone">,
): Viewer {
  if (
    (caller.kind === "waitLink" || caller.kind === "companionLink") &&
    caller.subjectId === wait.id
  ) {
    if (isForgotten(wait)) throw commonRefusals.link_expired();
    return caller.kind === "waitLink" ? "party" : "companion";
  }
  if (caller.kind === "member" && wait.userId && caller.userId === wait.userId) return "party";
  if (worksAt(caller, wait.storeId)) return "staff";
  throw commonRefusals.not_found();
}

/** The wait, if the caller is its customer or its store's staff, or holds one of its links. */
export async function waitSeenBy(
  { db }: Scope,
  caller: Caller,
  waitId: string,
): Promise<WaitRow & { viewer: Viewer }> {
  const wait = found((await db.select().from(waits).where(eq(waits.id, waitId)))[0]);
  return { ...wait, viewer: viewerOf(caller, wait) };
}
