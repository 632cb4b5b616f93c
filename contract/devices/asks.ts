import { z } from "zod";

import { approvalId, approvedAmount } from "../auth/lockedTablet";
import { endpoint } from "../http/endpoint";
import { id, idParams } from "../http/fields";
import { cardTypes } from "../loyalty/rule";

/** An approval that staff sent to a counter tablet, which then asks the customer for a number. */
const ask = z.object({
  /** The `approvalId` of the earn. */
  id: approvalId,
  type: z.enum(cardTypes),
  amount: z.int(),
});

const counterTablet = z.object({
  id,
  name: z.string(),
  /** Its latest, for a few minutes. A number typed before one lapsed may still arrive. */
  ask: ask
    .extend({
      state: z.enum(["open", "earned", "declined", "cancelled", "refused", "lapsed"]),
      earned: z.object({ maskedPhone: z.string(), delta: z.int(), balance: z.int() }).nullable(),
    })
    .nullable(),
});
export type CounterTablet = z.infer<typeof counterTablet>;

export const listCounterTablets = endpoint({
  method: "GET",
  path: "/counter/tablets",
  summary: "The store's counter tablets, and what became of each one's latest ask",
  access: ["staff"],
  reads: ["asks", "cards", "devices"],
  reply: z.object({ items: z.array(counterTablet) }),
});

export const askForNumber = endpoint({
  method: "POST",
  path: "/devices/:id/asks",
  summary: "Approve one earn on a counter tablet, which then asks the customer for their number",
  access: ["staff"],
  changes: ["asks"],
  params: idParams,
  body: z.object({
    amount: approvedAmount,
    /** What staff took the amount for: stamps, or won. */
    type: z.enum(cardTypes).optional(),
  }),
  reply: ask,
});

export const cancelAsk = endpoint({
  method: "DELETE",
  path: "/devices/:id/asks/:askId",
  summary: "Take back an ask that has not earned",
  access: ["staff"],
  changes: ["asks"],
  params: idParams.extend({ askId: approvalId }),
});

export const getOpenAsk = endpoint({
  method: "GET",
  path: "/tablet/ask",
  summary: "What this counter tablet should ask for now",
  access: ["counterDevice"],
  reads: ["asks", "cards"],
  reply: z.object({ ask: ask.nullable() }),
});
