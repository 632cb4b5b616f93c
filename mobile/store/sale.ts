import type { CounterCustomer, earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import { type CardType, earnAmount } from "@store-stamp/contract/loyalty/rule";

import type { Redeemable } from "@/components/keypad/CounterRedeemSheet";
import type { WaitingVoucher } from "@/components/keypad/HandOverSheet";
import type { OutputOf } from "@/services/api/client";
import { phoneDigitCount, phoneFormat, phonePrefix, wonFormat } from "@/utils/digitFormats";

import { afterKey, afterPaste, type PadKey, typed, type Typed, usableDigits } from "./digitEntry";

export type Earned = OutputOf<typeof earn>;

export interface FoundCustomer {
  customer: CounterCustomer;
  who: { phone: string } | { customerId: string };
}

/** What staff are asked before an earn. An `open` one has had no answer, or had it only just. */
export type EarnCheck = "open" | "repeat" | "consent";

/** A customer who has a card here. */
export interface Regular {
  customerId: string;
  maskedPhone: string;
}

/** How the last sale ended. A customer who spent something may still want to earn. */
export type Receipt =
  | { kind: "earned"; earned: Earned; maskedPhone: string }
  | { kind: "spent"; message?: string; mayEarn?: Regular };

export type Step =
  /** The keys type the customer's number. */
  | { name: "number" }
  /** They type the purchase, at a store that gives points. */
  | { name: "amount" }
  | { name: "checking"; found: FoundCustomer; check: EarnCheck }
  | { name: "redeeming"; card: Redeemable; mayEarn?: Regular }
  | { name: "handingOver"; voucher: WaitingVoucher; mayEarn?: Regular };

/** One customer's turn at the keypad. */
export interface Sale {
  type: CardType;
  step: Step;
  phone: Typed;
  /** The regular whom staff chose, in place of a whole number. */
  chosenId: string | null;
  won: Typed;
  stamps: number;
  receipt: Receipt | null;
}

export type SaleEvent =
  | { type: "key"; key: PadKey }
  | { type: "paste"; text: string }
  | { type: "chosen"; customerId: string }
  | { type: "counted"; stamps: number }
  | { type: "goTo"; step: Step }
  | { type: "sheetClosed" }
  /** An earn has been sent. */
  | { type: "earning" }
  | { type: "earned"; earned: Earned; maskedPhone: string }
  /** A redemption, a voucher or a coupon has been sent. */
  | { type: "spending" }
  | { type: "spent"; message: string }
  | { type: "undone"; entryId: string }
  | { type: "receiptOver" }
  /** Staff take up an earn that was refused. */
  | { type: "enteredAgain"; phone?: string; customerId?: string; amount: number };

/** Every way of ending a sale comes through here, so that nothing of it reaches the next. */
export function newSale(type: CardType): Sale {
  const empty = { phone: typed(""), chosenId: null, won: typed(""), stamps: 1, receipt: null };
  return { type, step: { name: "number" }, ...empty };
}

/** Stamps, or won paid. */
export function amountOf({ type, stamps, won }: Sale): number {
  return type === "stamp" ? stamps : Number(usableDigits(won));
}

export function hasBegun({ phone, chosenId }: Sale): boolean {
  return phone.digits !== "" || chosenId !== null;
}

/** The step that takes the keys: the amount, once a points store knows the customer. */
function withTypingStep(sale: Sale): Sale {
  const digits = usableDigits(sale.phone);
  // Eight digits that begin with 010 are most likely a number typed in full, with three to come.
  const isWhole = digits.length === phoneDigitCount && !digits.startsWith(phonePrefix);
  const name = sale.type === "point" && (isWhole || sale.chosenId) ? "amount" : "number";
  return name === sale.step.name ? sale : { ...sale, step: { name } };
}

function withPhone(sale: Sale, phone: Typed): Sale {
  const receipt = sale.receipt?.kind === "earned" ? sale.receipt : null;
  return withTypingStep({ ...sale, phone, chosenId: null, receipt });
}

function press(sale: Sale, key: PadKey): Sale {
  if (key === "clear") return newSale(sale.type);
  const backsOutOfAmount = key === "erase" && sale.won.digits === "";
  if (sale.step.name === "amount" && !backsOutOfAmount)
    return { ...sale, won: afterKey(wonFormat, sale.won, key) };
  // Digits after a chosen regular are the next customer's, and must not join the four.
  const from = sale.chosenId && key !== "erase" ? newSale(sale.type) : sale;
  return withPhone(from, afterKey(phoneFormat, from.phone, key));
}

function paste(sale: Sale, text: string): Sale {
  if (sale.step.name === "amount") return { ...sale, won: afterPaste(wonFormat, sale.won, text) };
  const phone = afterPaste(phoneFormat, sale.phone, text);
  return phone.problem ? { ...sale, phone } : withPhone(sale, phone);
}

export function advance(sale: Sale, event: SaleEvent): Sale {
  const { type, step, receipt } = sale;
  const isTyping = step.name === "number" || step.name === "amount";
  switch (event.type) {
    case "key":
      return isTyping ? press(sale, event.key) : sale;
    case "paste":
      return isTyping ? paste(sale, event.text) : sale;
    case "chosen":
      return withTypingStep({ ...sale, chosenId: event.customerId, receipt: null });
    case "counted":
      return { ...sale, stamps: event.stamps };
    case "goTo":
      return event.step.name === "amount" && type === "stamp"
        ? sale
        : { ...sale, step: event.step };
    case "sheetClosed":
      return isTyping ? sale : withTypingStep(sale);
    case "earning":
      return newSale(type);
    case "earned":
      return {
        ...sale,
        receipt: { kind: "earned", earned: event.earned, maskedPhone: event.maskedPhone },
      };
    case "spending":
      // The sheet stays open for the answer, but the sale is over whatever that is.
      return step.name === "redeeming" || step.name === "handingOver"
        ? { ...newSale(type), step, receipt: { kind: "spent", mayEarn: step.mayEarn } }
        : newSale(type);
    case "spent":
      return receipt?.kind === "spent"
        ? { ...sale, receipt: { ...receipt, message: event.message } }
        : sale;
    case "undone":
      return receipt?.kind === "earned" && receipt.earned.entryId !== event.entryId
        ? sale
        : { ...sale, receipt: null };
    case "receiptOver":
      return { ...sale, receipt: null };
    case "enteredAgain": {
      const { phone = "", customerId = null, amount } = event;
      const fits = earnAmount[type].safeParse(amount).success;
      return withTypingStep({
        ...newSale(type),
        ...{ phone: typed(phoneFormat.read(phone) ?? ""), chosenId: customerId },
        ...(fits && (type === "stamp" ? { stamps: amount } : { won: typed(String(amount)) })),
      });
    }
  }
}
