/**
 * The kinds of thing that screens show. A read names those in its reply, and a write those that it
 * may change, so the app knows what to load again.
 */
export type Topic =
  | "account"
  | "asks"
  | "cards"
  | "cart"
  | "coupons"
  | "devices"
  | "editorPicks"
  | "imports"
  | "line"
  | "menu"
  | "notices"
  | "orders"
  | "posts"
  | "reviews"
  | "rule"
  | "store"
  | "team";
