import { z } from "zod";

import { day, id, instant, serialId } from "../http/fields";
import { cardLook } from "./look";
import { offer } from "./promotion";
import { cardTypes } from "./rule";
import { goal, purchase, reward } from "./terms";

export const card = z.object({
  id,
  storeId: id,
  storeName: z.string(),
  storeCategory: z.string(),
  type: z.enum(cardTypes),
  balance: z.int(),
  /** Stamps for a reward, or the least points that can be used. */
  threshold: z.int(),
  rewardText: z.string(),
  /** The threshold is met. A smaller reward may be within reach before that. */
  redeemable: z.boolean(),
  /** The goals that a stamp card may redeem by, cheapest first. The first gives `threshold`. */
  goals: z.array(goal),
  smallerRewards: z.array(reward),
  /** Redemptions that stand. */
  rewardsEarned: z.int(),
  pointRatePct: z.number().nullable(),
  /** False once the store has switched type or turned the service off. */
  stillEarning: z.boolean(),
  promotion: offer.nullable(),
  look: cardLook,
  nextExpiry: z.object({ points: z.int(), validThrough: day }).nullable(),
  updatedAt: instant,
});
export type Card = z.infer<typeof card>;

/** What an entry records. Everything after `expire` has the reason `adjust`. */
export const entryKinds = [
  "earn",
  "redeem",
  "expire",
  "undo_earn",
  "undo_redeem",
  "return",
  "adjust",
  "convert_out",
  "convert_in",
  "undo_convert",
  "move_out",
  "move_in",
  "import",
  "undo_import",
  "erase",
] as const;
export type EntryKind = (typeof entryKinds)[number];

export const entryReasons = ["earn", "redeem", "expire", "adjust"] as const;

export const ledgerEntry = z.object({
  id: serialId,
  cardId: id,
  delta: z.int(),
  reason: z.enum(entryReasons),
  kind: z.enum(entryKinds),
  balanceAfter: z.int(),
  /** It came with a change of number, so `cardId` and `balanceAfter` are the earlier card's. */
  atEarlierNumber: z.boolean(),
  /** It left this card with a change of number, which also sets `undone`. */
  atLaterNumber: z.boolean(),
  /** Won paid or, for a return, given back. */
  purchaseAmount: z.int().nullable(),
  /** Set if part of its purchase can still be returned. */
  returnable: purchase.nullable(),
  promotion: offer.nullable(),
  /** What a redemption of stamps was for. */
  rewardText: z.string().nullable(),
  /** The owner's reason for a correction. */
  note: z.string().nullable(),
  /** An earn, made here or moved here from another number. It can be undone or moved. */
  isEarn: z.boolean(),
  /** A later entry undid this one or moved it to another number. */
  undone: z.boolean(),
  /** Who may undo it now: any of the staff, only an owner, or nobody. */
  undoableBy: z.enum(["staff", "owner"]).nullable(),
  createdAt: instant,
});
export type LedgerEntry = z.infer<typeof ledgerEntry>;

export const voucher = z.object({
  /** The id of the redemption's ledger entry. */
  id: serialId,
  cardId: id,
  /** Four digits for staff to match against the customer's screen. */
  code: z.string(),
  type: z.enum(cardTypes),
  /** Stamps or points spent. */
  amount: z.int(),
  rewardText: z.string(),
  state: z.enum(["waiting", "used", "void"]),
  createdAt: instant,
  usedAt: instant.nullable(),
});
export type Voucher = z.infer<typeof voucher>;
