import { type Scope, openScope, perServer } from "../context";
import type { Chore } from "./chore";
import { reportFailure } from "./reportFailure";

interface BackgroundWork<Claim> extends Pick<Chore, "name" | "everyMs"> {
  mostUnderWay: number;
  /** Takes due rows and makes them due again later, in case this server dies. */
  claim(scope: Scope, limit: number): Promise<Claim[]>;
  handle(scope: Scope, claim: Claim): Promise<void>;
}

/** For calls to the outside. It starts them and does not wait, so a slow one holds up no other. */
export function backgroundChore<Claim>(work: BackgroundWork<Claim>): Chore {
  const { name, everyMs, mostUnderWay } = work;
  const callsUnderWay = perServer(() => new Set<Promise<void>>());
  return {
    name,
    everyMs,
    async run(scope) {
      const calls = callsUnderWay(scope);
      while (calls.size >= mostUnderWay) await Promise.race(calls);
      const room = mostUnderWay - calls.size;
      const claims = await work.claim(openScope(scope), room);
      for (const claim of claims) {
        const call = work
          .handle(scope, claim)
          .catch((err: unknown) => reportFailure(scope, name, err))
          .finally(() => calls.delete(call));
        calls.add(call);
      }
      return claims.length === room ? "more" : "done";
    },
    async drain(context) {
      return (await Promise.all(callsUnderWay(context))).length > 0;
    },
  };
}
