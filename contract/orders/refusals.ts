import { defineRefusals } from "../http/refusal";
import { type Bilingual, groupDigits } from "../language";
import { maxOrderWon, type OrderState } from "./order";

const stateWords: Record<OrderState, Bilingual> = {
  pending_payment: { ko: "결제 대기", en: "Awaiting payment" },
  paid: { ko: "결제 완료", en: "Paid" },
  accepted: { ko: "접수", en: "Accepted" },
  preparing: { ko: "준비 중", en: "Preparing" },
  ready: { ko: "준비 완료", en: "Ready" },
  picked_up: { ko: "픽업 완료", en: "Picked up" },
  cancelled: { ko: "취소됨", en: "Cancelled" },
  refunded: { ko: "환불 완료", en: "Refunded" },
};

export const orderRefusals = defineRefusals({
  ordering_off: {
    status: 409,
    ko: "이 매장은 지금 주문을 받지 않아요.",
    en: "This store is not taking orders.",
  },
  store_not_open: {
    status: 409,
    ko: "지금은 영업시간이 아니어서 주문할 수 없어요.",
    en: "The store is not open now, so it takes no orders.",
  },
  method_unavailable: {
    status: 409,
    ko: "쓸 수 없는 결제 수단이에요. 다른 수단을 골라 주세요.",
    en: "That payment method is not offered. Choose another.",
  },
  picks_differ: {
    status: 409,
    ko: "방금 일행이 메뉴를 바꿔서 결제하지 않았어요. 바뀐 메뉴를 확인하고 다시 결제해 주세요.",
    en: "Someone in your party has just changed the picks, so nothing was charged. Check them and pay again.",
  },
  no_account_needed: {
    status: 409,
    ko: "지금은 환불 계좌가 필요하지 않아요.",
    en: "This order needs no account for a refund now.",
  },
  sold_out: (item: string) => ({
    status: 409,
    ko: `${item}: 품절이에요. 빼고 주문해 주세요.`,
    en: `${item} is sold out. Remove it to order.`,
  }),
  line_changed: (item: string) => ({
    status: 409,
    ko: `${item}: 담은 뒤에 메뉴나 가격이 바뀌었어요. 담은 메뉴를 확인해 주세요.`,
    en: `${item} has changed on the menu since it was picked. Check your picks.`,
  }),
  total_changed: (total: number) => ({
    status: 409,
    ko: `금액이 ${groupDigits(total)}원으로 바뀌어 결제하지 않았어요. 다시 확인해 주세요.`,
    en: `The total is now ₩${groupDigits(total)}, so nothing was charged. Check it again.`,
  }),
  nothing_to_pay: {
    status: 409,
    ko: "결제할 금액이 없어요.",
    en: "There is nothing to pay for.",
  },
  total_too_large: {
    status: 409,
    ko: `한 번에 ${groupDigits(maxOrderWon)}원까지 주문할 수 있어요.`,
    en: `An order can come to at most ₩${groupDigits(maxOrderWon)}.`,
  },
  payment_declined: {
    status: 409,
    ko: "결제가 승인되지 않았어요. 다른 결제 수단으로 다시 시도해 주세요.",
    en: "The payment was declined. Try another method.",
  },
  order_accepted: {
    status: 409,
    ko: "매장이 이미 접수해서 취소할 수 없어요. 매장에 문의해 주세요.",
    en: "The store has accepted this order, so only the store can cancel it.",
  },
  order_unpaid: {
    status: 409,
    ko: "아직 결제되지 않은 주문이에요.",
    en: "This order has not been paid yet.",
  },
  order_cancelled: {
    status: 409,
    ko: "이미 취소된 주문이에요.",
    en: "This order has been cancelled.",
  },
  order_picked_up: {
    status: 409,
    ko: "이미 픽업한 주문이에요.",
    en: "This order has been picked up.",
  },
  order_changed: (state: OrderState) => ({
    status: 409,
    ko: `그사이 주문이 ‘${stateWords[state].ko}’ 상태로 바뀌었어요. 확인하고 다시 눌러 주세요.`,
    en: `The order has changed meanwhile, to “${stateWords[state].en}”. Check it and try again.`,
  }),
  step_passed: {
    status: 409,
    ko: "이미 지난 단계예요. 주문은 다음 단계로만 넘길 수 있어요.",
    en: "The order has already reached that step, and only moves forward.",
  },
});
