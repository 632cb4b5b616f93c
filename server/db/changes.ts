import { EventEmitter } from "node:events";

import type { Topic } from "@store-stamp/contract/http/topics";

import { type Scope, perServer } from "../context";

type MaybeId = string | null | undefined;

export interface Change {
  topics: readonly Topic[];
  /** Stores and users. */
  owners: MaybeId[];
  /** Cards, waits, orders or held coupons, whose store and user hear of it too. */
  things?: MaybeId[];
}

/** Emits each change once it has committed. */
export const committedChanges = perServer(() => new EventEmitter<{ change: [Change] }>());

/**
 * Tells open screens to load again, once the scope's transaction has committed. A request's own
 * change follows from its endpoint, so this is for due work and for what a request reaches besides.
 */
export function noteChange(scope: Scope, change: Change): void {
  if (scope.uncommitted) scope.uncommitted.push(change);
  else committedChanges(scope).emit("change", change);
}
