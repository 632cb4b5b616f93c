import { groupDigits } from "@store-stamp/contract/language";
import type { CancelReason, OrderState, OrderStep } from "@store-stamp/contract/orders/order";
import { inSeoul } from "@store-stamp/contract/time/seoul";
import { inArray, sql } from "drizzle-orm";

import type { Scope } from "../context";
import { type NoticeTemplate, type Wording, queueNotice } from "../notices/template";
import { type OrderRow, orders } from "./tables";

interface Numbered {
  orderNo: number;
}

function numbered({ ko, en, long }: Wording): Wording {
  return { ko: `주문 #{orderNo}번: ${ko}`, en: `Order #{orderNo}: ${en}`, long };
}

function orderNotice<Details extends object>(
  name: string,
  news: Wording,
  { trueIn, word }: { trueIn?: OrderState[] } & Pick<NoticeTemplate<Details>, "word">,
): NoticeTemplate<Details & Numbered> {
  return {
    name,
    kind: "order",
    wordings: { [name]: numbered(news) },
    word,
    stillTrue:
      trueIn &&
      (() => sql`exists (
        select from orders where orders.id = notices.subject_id and ${inArray(orders.state, trueIn)})`),
  };
}

export const accountIssued = orderNotice<{
  bank: string;
  account: string;
  total: number;
  deadline: string;
}>(
  "order_account",
  {
    ko: "#{due}까지 #{bank} #{account} 계좌로 #{won}원을 입금해 주세요.",
    en: "Send #{won} won to #{bank} #{account} by #{due}.",
    long: true,
  },
  {
    trueIn: ["pending_payment"],
    word: ({ total, deadline }, language) => ({
      values: {
        won: groupDigits(total),
        due: inSeoul(deadline).format({ ko: "M월 D일 HH:mm", en: "HH:mm [on] D MMMM" }[language]),
      },
    }),
  },
);

export const stepReached = {
  // A payment is worth telling of however far the order has come since.
  paid: orderNotice<{ total: number }>(
    "order_paid",
    { ko: "#{won}원이 결제됐어요.", en: "You paid #{won} won." },
    { word: ({ total }) => ({ values: { won: groupDigits(total) } }) },
  ),
  accepted: orderNotice(
    "order_accepted",
    { ko: "매장에서 접수했어요.", en: "The store has accepted it." },
    { trueIn: ["accepted", "preparing"] },
  ),
  preparing: orderNotice(
    "order_preparing",
    { ko: "메뉴를 준비하고 있어요.", en: "It is being prepared." },
    { trueIn: ["preparing"] },
  ),
  ready: orderNotice(
    "order_ready",
    { ko: "준비됐어요. 매장에서 받아 가세요.", en: "It is ready to pick up." },
    { trueIn: ["ready"] },
  ),
  picked_up: orderNotice(
    "order_picked_up",
    { ko: "픽업이 완료됐어요.", en: "It has been picked up." },
    {},
  ),
} satisfies Record<OrderStep, unknown>;

const cancellations: Record<CancelReason, Wording> = {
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
  unaccepted: {
    ko: "매장에서 접수하지 않아 취소됐어요.",
    en: "Not accepted in time, so it was cancelled.",
  },
  reversed: {
    ko: "은행의 입금 취소로 취소됐어요.",
    en: "Cancelled: the bank reversed your deposit.",
  },
};

export const calledOff: NoticeTemplate<Numbered & { reason: CancelReason }> = {
  name: "order_cancelled",
  kind: "order",
  wordings: Object.fromEntries(
    Object.entries(cancellations).map(([reason, news]) => [
      `order_cancelled_${reason}`,
      numbered(news),
    ]),
  ),
  word: ({ reason }) => ({ wording: `order_cancelled_${reason}` }),
};

export const moneyReturned = orderNotice<{ amount: number }>(
  "order_refunded",
  { ko: "#{won}원을 환불했어요.", en: "#{won} won has been refunded." },
  { word: ({ amount }) => ({ values: { won: groupDigits(amount) } }) },
);

export const accountWanted = orderNotice<{ amount: number }>(
  "order_refund_account",
  {
    ko: "#{won}원을 환불받을 계좌를 주문 내역에서 입력해 주세요.",
    en: "To get #{won} won back, give your bank account under My orders.",
    long: true,
  },
  { word: ({ amount }) => ({ values: { won: groupDigits(amount) } }) },
);

export const orderNotices = [
  accountIssued,
  ...Object.values(stepReached),
  calledOff,
  moneyReturned,
  accountWanted,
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
