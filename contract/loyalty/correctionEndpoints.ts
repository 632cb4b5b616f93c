import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, idParams, maxPageSize, serialId, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { phone } from "../phone";
import { correctionReason, optionalReason } from "./counterEndpoints";
import { cardTypes, maxPurchaseWon } from "./rule";

export const maxStampsAdded = 1_000;

export const adjustCard = endpoint({
  method: "POST",
  path: "/cards/:id/adjust",
  summary: "Add to or take from a balance, with a reason",
  access: ["owner"],
  changes: ["cards"],
  keyLastsForGood: true,
  params: idParams,
  body: z.object({
    delta: wholeNumber(
      { ko: "조정할 수량", en: "The change" },
      -maxPurchaseWon,
      maxPurchaseWon,
    ).refine(
      (delta) => delta !== 0,
      problem({ ko: "조정할 수량은 0일 수 없어요.", en: "The change cannot be 0." }),
    ),
    reason: correctionReason,
    /** The balance as the writer saw it. If it has changed since, this is refused. */
    seenBalance: z.int32().optional(),
  }),
  reply: z.object({ entryId: serialId, balance: z.int() }),
});

export const moveCard = endpoint({
  method: "POST",
  path: "/cards/:id/move",
  summary:
    "Move chosen earns to another number, or without `entryIds` all that the customer has here",
  access: ["owner"],
  changes: ["cards"],
  keyLastsForGood: true,
  params: idParams,
  body: z.object({
    phone,
    entryIds: z.array(serialId).min(1).max(maxPageSize).optional(),
    reason: optionalReason,
  }),
  reply: z.object({
    moved: z.int(),
    balance: z.int(),
    target: z.object({ customerId: id, cardId: id, balance: z.int() }),
    /** What a change of number took beside this card's balance. */
    alsoMoved: z.object({
      cards: z.array(z.object({ type: z.enum(cardTypes), moved: z.int() })),
      vouchers: z.int(),
    }),
  }),
});
