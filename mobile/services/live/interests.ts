import {
  type Interests,
  mostTokens,
  mostWatchedStores,
  type PublicTopic,
  publicTopics,
} from "@store-stamp/contract/live/messages";
import type { Query } from "@tanstack/react-query";

import { queryClient } from "@/services/api/queryClient";
import { useSession } from "@/store/session";

/** A query's own `meta` is that of whichever screen part drew last, which may not be one that polls. */
function liveOf({ observers }: Query) {
  return observers.find(({ options }) => options.enabled !== false && options.meta?.live)?.options
    .meta?.live;
}

/** The queries with `poll` whose screens are in view, and that the server has not refused. */
export function liveQueries(): Query[] {
  return queryClient.getQueryCache().findAll({
    type: "active",
    predicate: (query) => liveOf(query) !== undefined && !query.state.error?.isFinal,
  });
}

interface MayNameStore {
  storeId?: unknown;
  params?: MayNameStore;
  items?: MayNameStore[];
  pages?: MayNameStore[];
}

/** The stores that a query's input or reply names. */
function storesIn(value: unknown): string[] {
  const { storeId, params, items = [], pages = [] } = (value ?? {}) as MayNameStore;
  if (typeof storeId === "string") return storeId ? [storeId] : [];
  return [params, ...items, ...pages].flatMap((part) => (part ? storesIn(part) : []));
}

/** What the server should tell this device of. With nothing, it needs no socket. */
export function currentInterests(): Interests | null {
  const queries = liveQueries();
  const tokens = [useSession.getState().token, ...queries.map((query) => liveOf(query)?.linkToken)];

  const stores = new Map<string, PublicTopic[]>();
  for (const { meta, queryKey, state } of queries) {
    for (const id of [...storesIn(queryKey[1]), ...storesIn(state.data)]) {
      const isWanted = (topic: PublicTopic) =>
        meta?.reads?.includes(topic) || stores.get(id)?.includes(topic);
      const topics = publicTopics.filter(isWanted);
      if (topics.length > 0) stores.set(id, topics);
    }
  }

  const interests = {
    tokens: [...new Set(tokens.flatMap((token) => token ?? []))].slice(0, mostTokens),
    // A line or a menu comes before the rules of a long list of cards.
    stores: Array.from(stores, ([id, topics]) => ({ id, topics }))
      .sort((a, b) => Number(a.topics[0] === "rule") - Number(b.topics[0] === "rule"))
      .slice(0, mostWatchedStores),
  };
  return interests.tokens.length + interests.stores.length > 0 ? interests : null;
}
