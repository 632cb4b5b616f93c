import { getMe } from "@store-stamp/contract/auth/endpoints";
import type { Topic } from "@store-stamp/contract/http/topics";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from "@tanstack/react-query-persist-client";

import { version } from "@/package.json";
import { userStorage } from "@/services/userStorage";
import { callerOf, onSessionEnd } from "@/store/session";

import type { ApiError } from "./apiError";
import { endpointName } from "./client";

declare module "@tanstack/react-query" {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      offlineCopy?: boolean;
      reads?: readonly Topic[];
      /** Set on a query with `poll`. */
      live?: { linkToken: string | null };
    };
  }
}

/** A refusal for the wrong role may be the first sign that the user's role has changed. */
export function recheckRole(error: ApiError): void {
  if (error.code !== "forbidden") return;
  void queryClient.invalidateQueries({
    queryKey: [endpointName(getMe)],
    predicate: ({ state }) => state.error !== error,
  });
}

// A call is always tried and fails at once, so that a screen can say why instead of hanging.
export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({ onError: recheckRole }),
  defaultOptions: {
    queries: { networkMode: "always", retry: false, refetchOnReconnect: true },
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

onSessionEnd(() => queryClient.clear());

/** Loads again whatever on screen shows these topics, and the rest when it next shows. */
export async function refresh(topics: readonly Topic[]): Promise<void> {
  await queryClient.invalidateQueries({
    predicate: ({ meta }) => topics.some((topic) => meta?.reads?.includes(topic)),
  });
}

// The copy is the last good reply, whatever became of later calls.
function serializeReplies({ clientState, ...stamp }: PersistedClient): string {
  const queries = clientState.queries.map(({ state, promise: _running, ...query }) => ({
    ...query,
    state: { ...state, status: "success", error: null, fetchFailureReason: null },
  }));
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

export const offlineCopyOptions: Omit<PersistQueryClientOptions, "queryClient"> = {
  persister: createAsyncStoragePersister({
    storage: userStorage,
    key: "offline-copy",
    serialize: serializeReplies,
    throttleTime: 200,
  }),
  // Another release may expect replies of another shape.
  buster: version,
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    // Emptying the cache saves it after each removal, with the last user's other replies still in.
    shouldDehydrateQuery: ({ meta, state, queryKey }) =>
      meta?.offlineCopy === true && queryKey.includes(callerOf()) && state.data !== undefined,
  },
};
