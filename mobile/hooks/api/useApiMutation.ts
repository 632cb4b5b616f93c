import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { useIsFocused } from "expo-router";
import { use, useEffect, useLayoutEffect, useState } from "react";
import { useStore } from "zustand";

import type { ApiError } from "@/services/api/apiError";
import type { InputOf } from "@/services/api/client";
import { LinkTokenContext } from "@/services/api/linkToken";
import {
  createWatcher,
  failureOf,
  type MutateOptions,
  type MutationOptions,
  type Run,
} from "@/services/writes/watcher";
import { useWrites } from "@/services/writes/write";

export type ApiMutation<E extends Endpoint> = Run<E> & {
  /** A screen that reads this must show it. For one that does not, the tray shows the failure. */
  error: ApiError | null;
  mutate: (input: InputOf<E>, options?: MutateOptions<E>) => void;
  /** The person has dealt with the failure. A write that awaits its answer moves to the tray. */
  reset: () => void;
} & Record<"isIdle" | "isError", boolean> &
  (
    | { isPending: true; isSuccess: false; variables: InputOf<E> }
    | ({ isPending: false; isSuccess: true } & Extract<Run<E>, { status: "success" }>)
    | { isPending: false; isSuccess: false }
  );

/** Writes to an endpoint through the queue, and gives the state of the latest write. */
export function useApiMutation<E extends Endpoint>(
  endpoint: E,
  options: MutationOptions<E> = {},
): ApiMutation<E> {
  const linkToken = use(LinkTokenContext);
  const inView = useIsFocused();
  const [watcher] = useState(createWatcher<E>);
  useLayoutEffect(() => watcher.attach({ endpoint, linkToken, options }));
  useEffect(() => watcher.detach, [watcher]);
  useEffect(() => (inView ? undefined : watcher.cover()), [inView, watcher]);

  const run = useStore(watcher.store);
  const shown = useWrites(({ writes }) =>
    writes.find(({ key, shownBy }) => key === run.key && shownBy === "screen"),
  );
  const mutation = {
    ...run,
    mutate: watcher.mutate,
    reset: watcher.reset,
    isIdle: run.status === "idle",
    isPending: run.status === "pending",
    isSuccess: run.status === "success",
    isError: run.status === "error",
  };
  // Noting the read is what keeps a screen that forgets its error from failing silently.
  return Object.defineProperty(mutation, "error", {
    enumerable: true,
    get() {
      watcher.noteErrorIsShown();
      return (shown && failureOf(shown)) ?? null;
    },
  }) as ApiMutation<E>;
}
