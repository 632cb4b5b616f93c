import { defineRefusals } from "../http/refusal";

export const teamRefusals = defineRefusals({
  invitation_invalid: {
    status: 409,
    ko: "초대 코드가 맞지 않거나 만료되었어요. 사장님께 새 코드를 받아 주세요.",
    en: "That invitation code is wrong, used or expired. Ask the owner for a new one.",
  },
  too_many_invitation_tries: (minutes: number) => ({
    status: 429,
    ko: `초대 코드를 여러 번 틀렸어요. ${minutes}분 뒤에 다시 시도해 주세요.`,
    en: `Too many wrong invitation codes. Try again in ${minutes} min.`,
  }),
  store_needs_owner: {
    status: 409,
    ko: "매장에는 사장님이 한 명은 있어야 해요. 먼저 다른 사람을 사장님으로 지정해 주세요.",
    en: "A store needs an owner. Make someone else an owner first.",
  },
});
