import { z } from "zod";

import { approvalId } from "../auth/lockedTablet";
import { endpoint } from "../http/endpoint";
import { day, id, instant, serialId, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { delivery } from "../notices/notice";
import { phone } from "../phone";
import { card, voucher } from "./card";
import { offer } from "./promotion";
import { notedDetails } from "./regular";
import { cardTypes, maxPurchaseWon } from "./rule";
import { goal, purchase, reward } from "./terms";

export const staffUndoMinutes = 10;
export const repeatEarnMinutes = 2;
export const promotionGraceMinutes = 15;

/** A number, or the id of a customer of this store whom staff chose from a search. */
export const customerReference = z
  .object({ phone: phone.optional(), customerId: id.optional() })
  .refine((who) => (who.phone === undefined) !== (who.customerId === undefined), {
    path: ["phone"],
    error: problem({
      ko: "휴대폰 번호(phone)나 customerId 중 하나가 필요해요.",
      en: "Give either a phone number or a customerId.",
    }),
  });

export const earn = endpoint({
  method: "POST",
  path: "/earn",
  summary: "Give stamps, or points for a purchase. A tablet that faces customers needs an approval",
  access: ["staff", "lockedTablet", "counterDevice"],
  changes: ["cards"],
  keyLastsForGood: true,
  body: customerReference.safeExtend({
    /** Stamps, or won paid. Its range depends on the store's rule. */
    amount: z.number(
      problem({
        ko: "적립할 수량(amount)을 숫자로 보내 주세요.",
        en: "The amount must be a number.",
      }),
    ),
    /** The rule that the preview used. If it has changed since, the earn is refused. */
    ruleVersion: z.int32().optional(),
    /** The promotion that the preview showed. It is honoured for a while after it ends. */
    promotionId: id.optional(),
    /** The approval under which the customer typed their number. */
    approvalId: approvalId.optional(),
    /** The version of the privacy text that the tablet showed. */
    privacyVersion: z.int().min(1).max(1000).optional(),
  }),
  reply: z.object({
    entryId: serialId,
    cardId: id,
    type: z.enum(cardTypes),
    delta: z.int(),
    balance: z.int(),
    threshold: z.int(),
    rewardText: z.string(),
    // A reply stored by an earlier release has none of these.
    rewardsEarned: z.int().default(0),
    goals: z.array(goal).default([]),
    smallerRewards: z.array(reward).default([]),
    promotion: offer.nullable().default(null),
  }),
});

export const counterCustomer = z.object({
  /** Null for a number that has no card at this store. */
  customerId: id.nullable(),
  maskedPhone: z.string(),
  /** This store's cards: one, or two after a switch between stamps and points. */
  cards: z.array(card),
  ...notedDetails.shape,
  /** Business days with an earn that stands, and the visits that an import told of. */
  visits: z.int(),
  lastVisitDay: day.nullable(),
  /** They came before the store moved here, so no visit is their first. */
  imported: z.boolean(),
  visitedToday: z.boolean(),
  lastEarnAt: instant.nullable(),
  /** The last earn is so recent that staff should confirm another. */
  justEarned: z.boolean(),
  waitingVouchers: z.array(voucher),
});
export type CounterCustomer = z.infer<typeof counterCustomer>;

// A POST, so that the number stays out of URLs and proxies' logs.
export const lookUpCustomer = endpoint({
  method: "POST",
  path: "/counter/look-up",
  summary: "What the store knows of a number, before anything is written",
  access: ["staff"],
  reads: ["cards", "rule"],
  body: customerReference,
  reply: counterCustomer,
});

export const matchLastFour = endpoint({
  method: "POST",
  path: "/counter/last-four",
  summary: "Find a regular by the last four digits. A tie names nobody and needs the full number",
  access: ["staff"],
  reads: ["cards", "rule"],
  body: z.object({
    lastFour: z
      .string()
      .regex(
        /^\d{4}$/,
        problem({ ko: "뒷자리 4개를 입력해 주세요.", en: "Give the last four digits." }),
      ),
  }),
  reply: z.object({ matches: z.int(), customer: counterCustomer.nullable() }),
});

export const counterEntry = z.object({
  id: serialId,
  customerId: id,
  maskedPhone: z.string(),
  kind: z.enum(["earn", "redeem"]),
  type: z.enum(cardTypes),
  delta: z.int(),
  undone: z.boolean(),
  promotion: offer.nullable(),
  returnable: purchase.nullable(),
  /** Until then any staff may undo it; afterwards only the owner, with a reason. */
  undoableUntil: instant,
  /** The customer has deleted their account, so there is nothing to undo or to open. */
  erased: z.boolean(),
  delivery: delivery.nullable(),
  createdAt: instant,
});
export type CounterEntry = z.infer<typeof counterEntry>;

export const getCounter = endpoint({
  method: "GET",
  path: "/counter",
  summary: "The store's latest earns and redemptions, and the vouchers waiting to be handed over",
  access: ["staff"],
  reads: ["cards"],
  reply: z.object({
    /** The server's time, against which to read `undoableUntil`. */
    now: instant,
    recent: z.array(counterEntry),
    waitingVouchers: z.array(voucher.extend({ maskedPhone: z.string() })),
  }),
});

const entryParams = z.object({ id: serialId });

export const handOverVoucher = endpoint({
  method: "POST",
  path: "/vouchers/:id/use",
  summary: "Mark a voucher as handed over",
  access: ["staff"],
  changes: ["cards"],
  params: entryParams,
  reply: voucher,
});

export const correctionReason = text({ ko: "사유", en: "The reason" }, 100);

/** A reason that was left blank is none. */
export const optionalReason = z
  .string()
  .transform((typed) => typed.trim() || undefined)
  .pipe(correctionReason.optional())
  .optional();

export const returnedWon = wholeNumber(
  { ko: "반품 금액", en: "The amount returned" },
  1,
  maxPurchaseWon,
);

export const undoEntry = endpoint({
  method: "POST",
  path: "/ledger/:id/undo",
  summary:
    "Undo an earn or a redemption, or with `amount` take back what that part of a purchase earned",
  access: ["staff"],
  changes: ["cards"],
  keyLastsForGood: true,
  params: entryParams,
  body: z.object({
    reason: optionalReason,
    amount: returnedWon.optional(),
    /** The entry's `returnable.won` as the writer saw it. If more has been returned since, this is refused. */
    seenWon: z.int32().optional(),
  }),
  reply: z.object({
    entryId: serialId,
    delta: z.int(),
    balance: z.int(),
    /** Of the points that a redemption gave back, those past their last day. */
    lapsed: z.int().default(0),
  }),
});
