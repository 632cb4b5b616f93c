import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { defineRefusals } from "../http/refusal";
import { maxPurchaseWon } from "../loyalty/rule";
import { user } from "./user";

export const pinLength = 4;
export const approvalMinutes = 2;

const pinProblem = problem({ ko: "PIN은 숫자 4자리예요.", en: "The PIN is four digits." });
export const withPin = z.object({ pin: z.string(pinProblem).regex(/^\d{4}$/, pinProblem) });

const swap = withPin.extend({
  /** The old token then lasts until the new one is used, so a lost reply changes nothing. */
  onFirstUse: z.boolean().optional(),
});

export const approvalId = z.string().regex(/^[\w-]{16,64}$/);
export const approvedAmount = wholeNumber(
  { ko: "적립할 수량", en: "The amount" },
  1,
  maxPurchaseWon,
);

export const lockTablet = endpoint({
  method: "POST",
  path: "/tablet/lock",
  summary: "Swap this sign-in for one that can only earn and join, until the PIN is given",
  access: ["staff"],
  changes: [],
  credentials: true,
  body: swap,
  reply: z.object({ token: z.string(), storeId: id }),
});

export const unlockTablet = endpoint({
  method: "POST",
  path: "/tablet/unlock",
  summary: "Swap a locked tablet's sign-in back for the one that locked it",
  access: ["lockedTablet"],
  changes: [],
  credentials: true,
  body: swap,
  /** A paired device has no user. */
  reply: z.object({ token: z.string(), user: user.nullable() }),
});

export const approveEarn = endpoint({
  method: "PUT",
  path: "/tablet/approval",
  summary: "Let this locked tablet make one `POST /earn` of this amount",
  access: ["lockedTablet"],
  changes: [],
  credentials: true,
  body: withPin.extend({
    amount: approvedAmount,
    /** A name of the tablet's choosing, which the earn then gives. Without one it has two minutes. */
    approvalId: approvalId.optional(),
  }),
});

export const withdrawApproval = endpoint({
  method: "DELETE",
  path: "/tablet/approval",
  summary: "Give up the earn that was approved",
  access: ["lockedTablet", "counterDevice"],
  changes: ["asks"],
  query: z.object({ approvalId: approvalId.optional() }),
});

export const tabletRefusals = defineRefusals({
  wrong_pin: (triesLeft: number) => ({
    status: 403,
    ko: `PIN이 맞지 않아요. ${triesLeft}번 더 입력할 수 있어요.`,
    en: `Wrong PIN. ${triesLeft} ${triesLeft === 1 ? "try" : "tries"} left.`,
  }),
  pin_locked: (minutes: number) => ({
    status: 423,
    ko: `PIN을 여러 번 틀렸어요. ${minutes}분 뒤에 다시 시도해 주세요.`,
    en: `Too many wrong PINs. Try again in ${minutes} min.`,
  }),
  pin_blocked: {
    status: 423,
    ko: "PIN을 너무 많이 틀렸어요. 사장님이 기기 목록에서 새 PIN을 정해 주셔야 해요.",
    en: "Too many wrong PINs. The owner must set a new one from the list of devices.",
  },
  unlock_first: {
    status: 409,
    ko: "매장 기기는 잠금을 푼 뒤에 연결을 끊을 수 있어요.",
    en: "A store's device must be unlocked before it can be signed out.",
  },
  not_approved: {
    status: 409,
    ko: "직원이 수량을 확인해야 적립할 수 있어요. 직원에게 말씀해 주세요.",
    en: "Staff must first approve this amount. Please ask them.",
  },
});
