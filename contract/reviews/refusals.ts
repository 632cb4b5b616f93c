import { defineRefusals } from "../http/refusal";
import { reviewWithinDays } from "./review";

export const reviewRefusals = defineRefusals({
  no_visit: {
    status: 409,
    ko: `최근 ${reviewWithinDays}일 안에 적립, 입장, 픽업한 매장에 리뷰를 쓸 수 있어요.`,
    en: `You can review a store within ${reviewWithinDays} days of earning, being seated or picking up there.`,
  },
  own_store: {
    status: 409,
    ko: "일하는 매장에는 리뷰를 쓸 수 없어요.",
    en: "You cannot review the store where you work.",
  },
  already_reviewed: {
    status: 409,
    ko: "이번 방문의 리뷰는 이미 썼어요. 다음 방문 뒤에 또 쓸 수 있어요.",
    en: "You have reviewed this visit. You can write again after your next one.",
  },
});
