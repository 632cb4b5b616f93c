import { z } from "zod";

import { id } from "../http/fields";
import type { Topic } from "../http/topics";

/** A WebSocket under `/api`. It says what has changed, and never what it has become. */
export const livePath = "/live";

/** What anyone may read of a store, and so may hear of. */
export const publicTopics = ["line", "menu", "posts", "rule", "store"] as const satisfies Topic[];
export type PublicTopic = (typeof publicTopics)[number];

export const mostTokens = 4;
export const mostWatchedStores = 20;

/** The device's first message. A later one replaces it. */
export const interests = z.object({
  /** Its sign-in and its links. Each brings word of what it opens. */
  tokens: z.array(z.string().max(200)).max(mostTokens).default([]),
  stores: z
    .array(z.object({ id, topics: z.array(z.enum(publicTopics)).max(publicTopics.length) }))
    .max(mostWatchedStores)
    .default([]),
});
export type Interests = z.output<typeof interests>;

/**
 * The server's one message. It answers `interests` too, with what the device may have missed.
 * With nothing changed it is a heartbeat.
 */
export interface News {
  changed: Topic[] | "all";
}

export const heartbeatMs = 10_000;

export const closeCodes = { tokenEnded: 4401, badMessage: 4400, tryLater: 1013 };
