import { defineRefusals } from "../http/refusal";
import { groupDigits } from "../language";
import { inSeoul } from "../time/seoul";
import { maxStampsAdded } from "./correctionEndpoints";
import { staffUndoMinutes } from "./counterEndpoints";

export const loyaltyRefusals = defineRefusals({
  earning_off: {
    status: 409,
    ko: "이 매장은 지금 적립을 받지 않아요.",
    en: "This store has turned earning off.",
  },
  nothing_to_earn: {
    status: 409,
    ko: "금액이 작아 적립할 포인트가 없어요.",
    en: "The purchase is too small to earn a point.",
  },
  rule_changed: {
    status: 409,
    ko: "적립 규칙이 방금 바뀌었어요. 확인하고 다시 적립해 주세요.",
    en: "The store's rule has just changed. Check the amount and try again.",
  },
  promotion_over: {
    status: 409,
    ko: "적립 행사가 끝났어요. 확인하고 다시 적립해 주세요.",
    en: "That promotion is over. Check the amount and try again.",
  },
  card_changed: (balance: number) => ({
    status: 409,
    ko: `이 카드는 방금 다른 곳에서 사용되었거나 사용이 취소됐어요. 지금 잔액은 ${groupDigits(balance)}예요.`,
    en: `A redemption on this card was just made or undone elsewhere. Its balance is now ${groupDigits(balance)}.`,
  }),
  no_such_reward: {
    status: 409,
    ko: "지금 이 카드에는 그런 혜택이 없어요. 받을 수 있는 혜택을 다시 확인해 주세요.",
    en: "This card has no such reward now. Check which rewards it offers.",
  },
  points_required: {
    status: 400,
    ko: "사용할 포인트(points)를 입력해 주세요.",
    en: "Say how many points to use.",
  },
  not_enough_stamps: (threshold: number) => ({
    status: 409,
    ko: `스탬프 ${threshold}개를 모아야 혜택을 받을 수 있어요.`,
    en: `A reward takes ${threshold} stamps.`,
  }),
  below_minimum: (threshold: number) => ({
    status: 409,
    ko: `${groupDigits(threshold)}P 이상 모여야 쓸 수 있어요.`,
    en: `Points can be used once the card holds ${groupDigits(threshold)}.`,
  }),
  balance_too_low: (balance: number) => ({
    status: 409,
    ko: `잔액이 모자라요. 지금 잔액은 ${groupDigits(balance)}예요.`,
    en: `The balance of ${groupDigits(balance)} cannot cover that.`,
  }),
  card_full: {
    status: 409,
    ko: "카드 한 장의 잔액은 1,000,000,000까지예요.",
    en: "A card holds at most 1,000,000,000.",
  },
  too_many_stamps: {
    status: 400,
    ko: `스탬프는 한 번에 ${groupDigits(maxStampsAdded)}개까지 더할 수 있어요.`,
    en: `At most ${groupDigits(maxStampsAdded)} stamps can be added at once.`,
  },
  voucher_used: (usedAt: Date) => ({
    status: 409,
    ko: `${inSeoul(usedAt).format("M월 D일 HH:mm")}에 이미 사용한 교환권이에요.`,
    en: `This voucher was already used on ${inSeoul(usedAt).format("D MMM [at] HH:mm")}.`,
  }),
  voucher_void: { status: 409, ko: "취소된 교환권이에요.", en: "This voucher was cancelled." },
  not_undoable: {
    status: 409,
    ko: "적립과 사용 내역만 취소할 수 있어요.",
    en: "Only an earn or a redemption can be undone.",
  },
  not_a_purchase: {
    status: 409,
    ko: "결제 금액으로 포인트를 적립한 내역만 일부 반품할 수 있어요.",
    en: "Only a purchase that earned points can be returned in part.",
  },
  return_too_large: (leftWon: number) => ({
    status: 409,
    ko: `반품할 수 있는 금액은 ${groupDigits(leftWon)}원까지예요.`,
    en: `At most ${groupDigits(leftWon)} won of this purchase can be returned.`,
  }),
  balance_changed: (balance: number) => ({
    status: 409,
    ko: `잔액이 방금 다른 곳에서 바뀌었어요(지금 ${groupDigits(balance)}). 그래도 조정하려면 다시 눌러 주세요.`,
    en: `The balance was just changed elsewhere, and is now ${groupDigits(balance)}. To adjust it all the same, confirm again.`,
  }),
  purchase_changed: (leftWon: number) => ({
    status: 409,
    ko: `이 결제는 방금 다른 곳에서 일부 반품해 ${groupDigits(leftWon)}원이 남았어요. 더 반품하려면 닫고 다시 열어 주세요.`,
    en: `Part of this purchase was just returned elsewhere, and ${groupDigits(leftWon)} won is left. To return more, open it again.`,
  }),
  already_undone: {
    status: 409,
    ko: "이미 취소했거나 옮긴 내역이에요.",
    en: "This entry has already been undone or moved.",
  },
  undo_too_late: {
    status: 403,
    ko: `${staffUndoMinutes}분이 지난 내역은 사장님만 취소할 수 있어요.`,
    en: `After ${staffUndoMinutes} minutes only the owner can undo an entry.`,
  },
  undo_handed_over: {
    status: 403,
    ko: "이미 제공한 혜택은 사장님만 취소할 수 있어요.",
    en: "Once a reward is handed over, only the owner can undo it.",
  },
  reason_required: {
    status: 400,
    ko: `${staffUndoMinutes}분이 지난 내역을 취소하려면 사유를 적어 주세요.`,
    en: `Give a reason to undo an entry older than ${staffUndoMinutes} minutes.`,
  },
  only_earns_move: {
    status: 409,
    ko: "적립 내역만 옮길 수 있어요.",
    en: "Only earns can be moved.",
  },
  same_number: {
    status: 409,
    ko: "같은 번호로는 옮길 수 없어요.",
    en: "The card already belongs to that number.",
  },
  nothing_to_move: {
    status: 409,
    ko: "옮길 스탬프나 포인트가 없어요.",
    en: "There is nothing left to move.",
  },
});
