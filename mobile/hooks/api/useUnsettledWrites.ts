import type { Endpoint } from "@store-stamp/contract/http/endpoint";

import { endpointName } from "@/services/api/client";
import { type DurableWrite, useDurableWrites } from "@/services/api/durableWrites";

/** Durable writes to these endpoints that await an answer, or that got theirs late. */
export function useUnsettledWrites(...endpoints: Endpoint[]): DurableWrite[] {
  const names = endpoints.map(endpointName);
  return useDurableWrites(({ writes }) => writes).filter(
    ({ endpoint, state }) => state !== "sending" && names.includes(endpointName(endpoint)),
  );
}
