import { z } from "zod";

import { endpoint } from "../http/endpoint";
import { id, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { defineRefusals } from "../http/refusal";
import { maxPurchaseWon } from "../loyalty/rule";
import { signedIn } from "./user";

export const pinLength = 4;
export const approvalMinutes = 2;

const pinProblem = problem({ ko: "PIN은 숫자 4자리예요.", en: "The PIN is four digits." });
const withPin = z.object({ pin: z.string(pinProblem).regex(/^\d{4}$/, pinProblem) });

export const lockTablet = endpoint({
  method: "POST",
  path: "/tablet/lock",
  summary: "Swap this sign-in for one that can only earn and join, until the PIN is given",
  access: ["staff"],
  changes: [],
  credentials: true,
  body: withPin,
  reply: z.object({ token: z.string(), storeId: id }),
});

export const unlockTablet = endpoint({
  method: "POST",
  path: "/tablet/unlock",
  summary: "Swap a locked tablet's sign-in for that of the employee who locked it",
  access: ["lockedTablet"],
  changes: [],
  credentials: true,
  body: withPin,
  reply: signedIn,
});

export const approveEarn = endpoint({
  method: "PUT",
  path: "/tablet/approval",
  summary: "Let this locked tablet make one `POST /earn` of this amount within two minutes",
  access: ["lockedTablet"],
  changes: [],
  credentials: true,
  body: withPin.extend({
    amount: wholeNumber({ ko: "적립할 수량", en: "The amount" }, 1, maxPurchaseWon),
  }),
});

export const withdrawApproval = endpoint({
  method: "DELETE",
  path: "/tablet/approval",
  summary: "Give up the earn that was approved",
  access: ["lockedTablet"],
  changes: [],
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
  not_approved: {
    status: 409,
    ko: "직원이 PIN으로 수량을 확인해야 적립할 수 있어요. 직원에게 말씀해 주세요.",
    en: "Staff must first approve this amount with the PIN. Please ask them.",
  },
});
