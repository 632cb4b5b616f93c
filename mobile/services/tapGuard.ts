import { createStore } from "zustand";

export const doubleTapMs = 700;
/** Half a fingertip. Taps further apart are at two places. */
export const tapRadius = 24;
/** A change later than this after a tap is not that tap's doing. */
const reactionMs = 3_000;

export interface Point {
  x: number;
  y: number;
}

/** The Enter key is one place, whichever control has the focus. */
export type Place = Point | "enter";

/** The place that takes no tap just now. `TapShield` covers it. */
export const guarded = createStore<{ place: Place | null }>(() => ({ place: null }));

let last: { place: Place; at: number; control?: object } | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

function guard(place: Place | null): void {
  clearTimeout(timer);
  if (place) timer = setTimeout(() => guard(null), doubleTapMs);
  if (place !== guarded.getState().place) guarded.setState({ place });
}

function isGuarded(place: Place): boolean {
  const held = guarded.getState().place;
  if (held === null || held === "enter" || place === "enter") return held === place;
  return Math.hypot(place.x - held.x, place.y - held.y) <= tapRadius;
}

/**
 * Whether a tap counts: not if it is the second half of a double tap. A control that `repeats`, such
 * as a digit, leaves its place open. A tap with no place, from a screen reader, always counts.
 */
export function takeTap(
  place: Place | null,
  { control, repeats }: { control?: object; repeats?: boolean } = {},
): boolean {
  if (place && isGuarded(place)) return false;
  last = place && { place, at: Date.now(), control };
  guard(repeats ? null : place);
  return true;
}

/** Typing, or moving the focus, between two Enters shows that the second is meant. */
export function noteOtherKey(): void {
  if (last?.place === "enter") takeTap(null);
}

/**
 * What is under the finger has changed, so the wait starts again: this `control` has gone or means
 * something else, or with none, a new screen or sheet has opened.
 */
export function noteChange(control?: object): void {
  if (!last || Date.now() - last.at > reactionMs) return;
  if (!control || control === last.control) guard(last.place);
}
