import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { useShallow } from "zustand/react/shallow";

import { endpointName, type InputOf } from "@/services/api/client";
import { awaitsAnswer, isStored, useWrites, type Write } from "@/services/writes/write";

export type WriteTo<E extends Endpoint> = Write & { input: InputOf<E> };

/** This device's writes to these endpoints whose result no screen shows yet, oldest first. */
export function useWritesUnderWay<E extends Endpoint>(...endpoints: E[]): WriteTo<E>[] {
  const names = endpoints.map(endpointName);
  // One that went through in time stays in the queue until what it changed has loaded again.
  const isUnderWay = (write: Write) =>
    names.includes(endpointName(write.endpoint)) &&
    (awaitsAnswer(write) || (write.state === "settled" && write.settledLateAt === undefined));
  return useWrites(useShallow(({ writes }) => writes.filter(isUnderWay))) as WriteTo<E>[];
}

/** Whether ending the sign-in now would drop a write that has no answer yet. */
export function useHasOpenWrites(): boolean {
  return useWrites(({ writes }) => writes.some((write) => isStored(write) && awaitsAnswer(write)));
}
