import { commonRefusals } from "@store-stamp/contract/http/refusal";

/** What is absent and what is someone else's get the same 404. */
export function found<Thing>(thing: Thing | undefined | null): Thing {
  if (thing === undefined || thing === null) throw commonRefusals.not_found();
  return thing;
}
