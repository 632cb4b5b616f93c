import { z } from "zod";

import { endpoint } from "../http/endpoint";
import {
  id,
  idParams,
  maxPageSize,
  pageOf,
  pageQuery,
  pageSize,
  serialId,
  wholeNumber,
} from "../http/fields";
import { card, ledgerEntry, voucher } from "./card";
import { maxPurchaseWon, maxStampsForReward } from "./rule";

export const listCards = endpoint({
  method: "GET",
  path: "/cards",
  summary: "The caller's cards, last changed first",
  access: ["customer"],
  reads: ["cards", "rule"],
  query: pageQuery(id).extend({ limit: pageSize.unwrap().default(maxPageSize) }),
  reply: pageOf(card),
});

export const getCard = endpoint({
  method: "GET",
  path: "/cards/:id",
  summary: "One card with its latest vouchers, for its holder or its store's staff",
  access: ["customer", "staff", "cardLink"],
  reads: ["cards", "rule"],
  params: idParams,
  /** A link gets no vouchers: whoever reads the text message must not be able to show one. */
  reply: card.extend({ maskedPhone: z.string(), vouchers: z.array(voucher) }),
});

export const listLedger = endpoint({
  method: "GET",
  path: "/cards/:id/ledger",
  summary: "A card's history, newest first",
  access: ["customer", "staff", "cardLink"],
  reads: ["cards"],
  params: idParams,
  query: pageQuery(serialId),
  reply: pageOf(ledgerEntry),
});

export const pointsToUse = wholeNumber(
  { ko: "사용할 포인트", en: "Points to use" },
  1,
  maxPurchaseWon,
);

export const redeem = endpoint({
  method: "POST",
  path: "/cards/:id/redeem",
  summary: "Redeem one's own card for a voucher, or as staff a customer's card on the spot",
  access: ["customer", "staff"],
  changes: ["cards"],
  keyLastsForGood: true,
  params: idParams,
  body: z.object({
    points: pointsToUse.optional(),
    /** Names a reward of a stamp card. Without it, the goal's. */
    stamps: wholeNumber(
      { ko: "사용할 스탬프", en: "Stamps to use" },
      1,
      maxStampsForReward,
    ).optional(),
    /** Tells apart two rewards that take the same stamps, and refuses one that has since changed. */
    rewardText: z.string().max(200).optional(),
    /** As the writer saw it. If the card has been redeemed since, this redemption is refused. */
    seenRewardsEarned: z.int32().optional(),
    /** Staff spend their own card at their own counter: it is handed over at once. */
    atCounter: z.boolean().optional(),
  }),
  reply: z.object({ entryId: serialId, balance: z.int(), rewardsEarned: z.int(), voucher }),
});
