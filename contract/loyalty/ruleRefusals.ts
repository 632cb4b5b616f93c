import { defineRefusals } from "../http/refusal";
import { groupDigits } from "../language";
import { maxPromotions } from "./promotion";

export const ruleRefusals = defineRefusals({
  rule_edited: {
    status: 409,
    ko: "다른 직원이 방금 적립 규칙을 바꿨어요. 바뀐 규칙을 확인해 주세요.",
    en: "A colleague has just changed the rule. Check what it is now.",
  },
  stamps_to_convert: (cards: number) => ({
    status: 409,
    ko: `카드 ${groupDigits(cards)}장에 혜택을 채우지 못한 스탬프가 있어요. 스탬프 1개를 몇 포인트로 바꿔 줄지 정해 주세요.`,
    en: `${groupDigits(cards)} ${cards === 1 ? "card holds" : "cards hold"} stamps beyond whole rewards. Say how many points a stamp is worth.`,
  }),
  still_converting: {
    status: 409,
    ko: "지난 변경을 아직 카드에 반영하고 있어요. 잠시 후 다시 시도해 주세요.",
    en: "The last change is still being applied to the cards. Try again in a moment.",
  },
  no_change_to_undo: {
    status: 409,
    ko: "되돌릴 변경이 없어요. 마지막 변경만 한 번 되돌릴 수 있어요.",
    en: "There is no change to undo. Only the last one can be undone, once.",
  },
  rule_undo_too_late: {
    status: 409,
    ko: "바꾼 지 하루가 지난 규칙은 되돌릴 수 없어요. 규칙을 새로 저장해 주세요.",
    en: "A change can be undone for a day only. Save the rule anew instead.",
  },
  rule_undo_forbidden: {
    status: 403,
    ko: "규칙을 바꾼 직원이나 사장님만 되돌릴 수 있어요.",
    en: "Only whoever made the change, or an owner, can undo it.",
  },
  promotion_in_the_past: {
    status: 400,
    ko: "마지막 날이 이미 지났어요.",
    en: "The last day has already passed.",
  },
  too_many_promotions: {
    status: 409,
    ko: `적립 행사는 ${maxPromotions}개까지 둘 수 있어요. 쓰지 않는 행사를 끝내 주세요.`,
    en: `A store has at most ${maxPromotions} promotions. End one that you no longer need.`,
  },
});
