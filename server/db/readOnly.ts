import { type Refusal, commonRefusals } from "@store-stamp/contract/http/refusal";
import { operatorRefusals } from "@store-stamp/contract/operator/refusals";
import { seoulDay } from "@store-stamp/contract/time/seoul";

import { jumpOf } from "../clock";
import type { Context } from "../context";

/** Why nothing may be written at present, if so. Requests get it as their answer, and chores wait. */
export function whyReadOnly({ database, clock }: Context): Refusal | null {
  if (!database.hasRoom()) return commonRefusals.disk_full();
  const jump = jumpOf(clock);
  return jump && operatorRefusals.clock_jumped(seoulDay(jump.seen), seoulDay(jump.shown));
}
