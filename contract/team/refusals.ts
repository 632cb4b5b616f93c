import { defineRefusals } from "../http/refusal";
import { maxNamedEmployees } from "./endpoints";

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
  name_taken: {
    status: 409,
    ko: "같은 이름의 직원이 이미 있어요. 구별할 수 있게 적어 주세요.",
    en: "Someone on the team already has that name. Add something to tell them apart.",
  },
  too_many_named_employees: {
    status: 409,
    ko: `이름만 등록하는 직원은 ${maxNamedEmployees}명까지예요.`,
    en: `A store can add ${maxNamedEmployees} employees by name.`,
  },
  owner_needs_number: {
    status: 409,
    ko: "이름만 등록한 직원은 로그인할 수 없어서 사장님으로 지정할 수 없어요.",
    en: "An employee added by name cannot sign in, and so cannot be an owner.",
  },
  store_needs_owner: {
    status: 409,
    ko: "매장에는 사장님이 한 명은 있어야 해요. 먼저 다른 사람을 사장님으로 지정해 주세요.",
    en: "A store needs an owner. Make someone else an owner first.",
  },
});
