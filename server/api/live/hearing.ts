import { commonRefusals } from "@store-stamp/contract/http/refusal";
import type { Interests } from "@store-stamp/contract/live/messages";

import { holderOf } from "../../auth/admit";
import type { Caller } from "../../auth/caller";
import { type Context, openScope } from "../../context";
import { cardSeenBy } from "../../loyalty/cards";
import { waitSeenBy } from "../../waitlist/access";
import type { Hearing } from "./audience";

/** A link's signature outlasts the deletion of its account, so what it opens must be asked too. */
async function openSubject(context: Context, caller: Caller): Promise<void> {
  if (!("subjectId" in caller)) return;
  const scope = openScope(context);
  await (caller.kind === "cardLink"
    ? cardSeenBy(scope, caller, caller.subjectId)
    : waitSeenBy(scope, caller, caller.subjectId));
}

function ownIdsOf(caller: Caller): (string | null)[] {
  if ("subjectId" in caller) return [caller.subjectId];
  if (caller.kind === "member") return [caller.userId, caller.storeId];
  // A tablet that faces customers hears nothing of the employee who locked it.
  return "storeId" in caller ? [caller.storeId] : [];
}

/** It refuses if any token has ended. `thorough` costs a query for each link. */
export async function hearingOf(
  context: Context,
  { tokens, stores }: Interests,
  { thorough }: { thorough: boolean },
): Promise<Hearing> {
  const hearing: Hearing = new Map(stores.map(({ id, topics }) => [id.toLowerCase(), topics]));
  for (const token of tokens) {
    const caller = await holderOf(context, token);
    if (!caller) throw commonRefusals.not_signed_in();
    if (thorough) await openSubject(context, caller);
    for (const id of ownIdsOf(caller)) if (id) hearing.set(id, "own");
  }
  return hearing;
}
