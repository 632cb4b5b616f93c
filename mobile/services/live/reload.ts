import type { Topic } from "@store-stamp/contract/http/topics";
import type { News } from "@store-stamp/contract/live/messages";
import type { Query } from "@tanstack/react-query";

import { queryClient } from "@/services/api/queryClient";

import { liveQueries } from "./interests";

const waitingToReload = new Set<Query>();

/**
 * A load under way may have set out before the change, so another follows it. Calling it off would
 * starve the screen on a slow network in a busy store.
 */
async function reload(query: Query): Promise<void> {
  if (waitingToReload.has(query)) return;
  waitingToReload.add(query);
  if (query.state.fetchStatus === "fetching") await query.promise?.catch(() => {});
  waitingToReload.delete(query);
  const { queryKey } = query;
  await queryClient.refetchQueries(
    { queryKey, exact: true, type: "active" },
    { cancelRefetch: false },
  );
}

const listeners = new Set<{ topic: Topic; listener: () => void }>();

/** For what is not a query. Returns a way to stop. */
export function onLiveChange(topic: Topic, listener: () => void): () => void {
  const entry = { topic, listener };
  listeners.add(entry);
  return () => listeners.delete(entry);
}

export function reloadFor({ changed }: News): void {
  const isChanged = (topics: readonly Topic[] = []) =>
    topics.some((topic) => changed === "all" || changed.includes(topic));
  for (const query of liveQueries()) if (isChanged(query.meta?.reads)) void reload(query);
  for (const { topic, listener } of listeners) if (isChanged([topic])) listener();
}
