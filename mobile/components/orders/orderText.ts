import type { Order } from "@store-stamp/contract/orders/order";

import type { Tone } from "@/constants/tones";
import { i18n } from "@/services/i18n";
import { shownName } from "@/utils/menuNames";

/** The state as a person sees it: an unpaid order waits on either the customer or the gateway. */
export function phaseOf({ state, vaccountNumber, payUrl }: Order) {
  if (state !== "pending_payment") return state;
  if (payUrl) return "awaitingPayer";
  return vaccountNumber ? "awaitingDeposit" : "confirming";
}

export function toneOf({ state, cancelReason }: Order): Tone {
  if (cancelReason || state === "picked_up") return "neutral";
  return state === "pending_payment" ? "warn" : "brand";
}

export function adviceFor(order: Order): string {
  const phase = phaseOf(order);
  const isCalledOff = phase === "cancelled" || phase === "refunded";
  return i18n.t(`orders.advice.${isCalledOff ? (order.cancelReason ?? "store") : phase}`);
}

/** `라테 외 2건`. */
export function spellItems([first, ...others]: { name: string; nameEn?: string }[]): string {
  const name = first ? shownName(first) : "";
  return others.length > 0 ? i18n.t("orders.andMore", { name, others: others.length }) : name;
}
