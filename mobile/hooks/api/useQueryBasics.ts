import type { Endpoint } from "@store-stamp/contract/http/endpoint";
import { pollMs } from "@store-stamp/contract/notices/endpoints";
import { useIsFocused } from "expo-router";
import { use } from "react";

import type { ApiError } from "@/services/api/apiError";
import { endpointName } from "@/services/api/client";
import { LinkTokenContext } from "@/services/api/linkToken";
import { livePollMs, useLive } from "@/services/live/status";
import { callerOf, useSession } from "@/store/session";

import { useOnline } from "./useOnline";

export interface QueryOptions {
  /**
   * Keep it live while the screen is in view: load again when the server says that it has changed,
   * and poll in case it cannot say. A number is how often to poll, with or without the socket.
   */
  poll?: boolean | number;
  /** Keep the reply on the device. Only for the user's own cards, coupons and cart. */
  offlineCopy?: boolean;
  /** Show the last reply while one for a new input loads, as a search does. */
  keepPrevious?: boolean;
  /** How long a reply needs no reloading when its screen comes back into view. */
  staleMs?: number;
}

interface Polled {
  state: { data: unknown; error: ApiError | null };
}

/** What `useApiQuery` and `useApiPages` share: the key, and when to load. */
export function useQueryBasics(endpoint: Endpoint, input: unknown, options: QueryOptions) {
  const linkToken = use(LinkTokenContext);
  const caller = useSession(callerOf);
  const inView = useIsFocused();
  const online = useOnline();
  const offlineCopy = Boolean(options.offlineCopy && caller && !linkToken);
  const isLive = useLive() && endpoint.reads !== undefined && endpoint.reads.length > 0;
  const everyMs = options.poll === true ? (isLive ? livePollMs : pollMs) : options.poll;
  const live = options.poll ? { linkToken } : undefined;

  return {
    linkToken,
    // With the caller in the key, no screen can show a reply that was meant for someone else.
    queryKey: [endpointName(endpoint), input, linkToken ?? caller] as const,
    settings: {
      enabled: inView && input !== null,
      staleTime: options.staleMs,
      meta: { live, offlineCopy, reads: endpoint.reads },
      ...(offlineCopy && { gcTime: Infinity }),
      // Polling would replace a retry prompt with a spinner, and never changes a refusal.
      refetchInterval: ({ state }: Polled) =>
        online && everyMs && state.data !== undefined && !state.error?.isFinal ? everyMs : false,
    },
  };
}
