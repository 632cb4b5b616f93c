import { defineRefusals } from "../http/refusal";

export const storeRefusals = defineRefusals({
  setup_link_invalid: {
    status: 403,
    ko: "올바른 설정 링크가 아니에요. 서버가 알려 준 링크를 그대로 열어 주세요.",
    en: "This is not the set-up link. Open the whole link that the server printed.",
  },
  already_set_up: {
    status: 409,
    ko: "매장이 이미 만들어졌어요. 휴대폰 번호로 로그인해 주세요.",
    en: "The store has already been created. Sign in with your phone number.",
  },
  position_incomplete: {
    status: 400,
    ko: "위도와 경도를 함께 적어 주세요.",
    en: "Give the latitude and the longitude together.",
  },
  ordering_unavailable: {
    status: 409,
    ko: "주문 기능은 준비 중이에요. 서버에 결제 연동이 필요해요.",
    en: "Ordering is coming soon: this server has no payment gateway yet.",
  },
});
