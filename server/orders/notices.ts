import { type Bilingual, groupDigits } from "@store-stamp/contract/language";
import type { CancelReason, OrderState, OrderStep } from "@store-stamp/contract/orders/order";
import { inSeoul } from "@store-stamp/contract/time/seoul";
import { eq } from "drizzle-orm";

import type { Scope } from "../context";
import { type NoticeTemplate, queueNotice } from "../notices/template";
import { type OrderRow, orders } from "./tables";

interface Numbered {
  orderNo: number;
}

function orderNotice<Details extends object>(
  name: string,
  news: (details: Details) => Bilingual & { variant?: string },
  trueIn?: OrderState[],
): NoticeTemplate<Details & Numbered> {
  return {
    name,
    kind: "order",
    text(details) {
      const { ko, en, variant } = news(details);
      const { orderNo } = details;
      return { variant, ko: `주문 ${orderNo}번: ${ko}`, en: `Order ${orderNo}: ${en}` };
    },
    async isStillTrue({ db }, orderId) {
      if (!trueIn) return true;
      const [order] = await db.select().from(orders).where(eq(orders.id, orderId));
      return order !== undefined && trueIn.includes(order.state);
    },
  };
}

export const accountIssued = orderNotice<{
  bank: string;
  account: string;
  total: number;
  deadline: string;
}>(
  "order_account",
  ({ bank, account, total, deadline }) => ({
    ko: `${inSeoul(deadline).format("M월 D일 HH:mm")}까지 ${bank} ${account} 계좌로 ${groupDigits(total)}원을 입금해 주세요.`,
    en: `Send ${groupDigits(total)} won to ${bank} ${account} by ${inSeoul(deadline).format("HH:mm [on] D MMMM")}.`,
  }),
  ["pending_payment"],
);

export const stepReached = {
  // A payment is worth telling of however far the order has come since.
  paid: orderNotice<{ total: number }>("order_paid", ({ total }) => ({
    ko: `${groupDigits(total)}원이 결제됐어요.`,
    en: `You paid ${groupDigits(total)} won.`,
  })),
  accepted: orderNotice(
    "order_accepted",
    () => ({ ko: "매장에서 접수했어요.", en: "The store has accepted it." }),
    ["accepted", "preparing"],
  ),
  preparing: orderNotice(
    "order_preparing",
    () => ({ ko: "메뉴를 준비하고 있어요.", en: "It is being prepared." }),
    ["preparing"],
  ),
  ready: orderNotice(
    "order_ready",
    () => ({ ko: "준비됐어요. 매장에서 받아 가세요.", en: "It is ready to pick up." }),
    ["ready"],
  ),
  picked_up: orderNotice("order_picked_up", () => ({
    ko: "픽업이 완료됐어요.",
    en: "It has been picked up.",
  })),
} satisfies Record<OrderStep, unknown>;

const cancellations: Record<CancelReason, Bilingual> = {
  customer: { ko: "취소했어요.", en: "You cancelled it." },
  store: { ko: "매장에서 취소했어요.", en: "The store cancelled it." },
  declined: {
    ko: "결제가 승인되지 않아 취소됐어요.",
    en: "The payment was declined, so it was cancelled.",
  },
  unpaid: {
    ko: "기한까지 결제가 확인되지 않아 취소됐어요.",
    en: "No payment was confirmed in time, so it was cancelled.",
  },
};

export const calledOff = orderNotice<{ reason: CancelReason }>("order_cancelled", ({ reason }) => ({
  variant: `order_cancelled_${reason}`,
  ...cancellations[reason],
}));

export const moneyReturned = orderNotice<{ amount: number }>("order_refunded", ({ amount }) => ({
  ko: `${groupDigits(amount)}원을 환불했어요.`,
  en: `${groupDigits(amount)} won has been refunded.`,
}));

export const orderNotices = [
  accountIssued,
  ...Object.values(stepReached),
  calledOff,
  moneyReturned,
];

/** An order whose customer has deleted their account has nobody to tell. */
export async function tellCustomer<Details extends object>(
  scope: Scope,
  { id, userId, storeId, orderNo }: OrderRow,
  template: NoticeTemplate<Details & Numbered>,
  details: NoInfer<Details>,
): Promise<void> {
  if (!userId) return;
  await queueNotice(scope, template, { userId, storeId, subjectId: id }, { ...details, orderNo });
}
