import { defineRefusals } from "../http/refusal";

export const accountRefusals = defineRefusals({
  hand_over_first: {
    status: 409,
    ko: "매장의 유일한 사장님이에요. 직원 관리에서 매장을 넘긴 뒤에 삭제할 수 있어요.",
    en: "You are your store's only owner. Hand it over to another member of staff first.",
  },
});
