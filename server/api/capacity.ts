import { commonRefusals } from "@store-stamp/contract/http/refusal";

import { perServer } from "../context";

/** Runs work while fewer than `most` are under way, and refuses the rest at once. */
function gate(most: number) {
  let underWay = 0;
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (underWay >= most) throw commonRefusals.overloaded();
    underWay += 1;
    try {
      return await work();
    } finally {
      underWay -= 1;
    }
  };
}

/** A thousand is a few seconds of work for the embedded database. More would only time out. */
export const mostRequestsUnderWay = 1_000;

export const capacityOf = perServer(() => ({
  requests: gate(mostRequestsUnderWay),
  // Each holds its file in memory.
  uploads: gate(16),
}));
