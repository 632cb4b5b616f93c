import { defineRefusals } from "../http/refusal";

export const authRefusals = defineRefusals({
  wrong_code: {
    status: 401,
    ko: "인증번호가 맞지 않거나 만료되었어요.",
    en: "That code is wrong or has expired.",
  },
  number_locked: (minutes: number) => ({
    status: 423,
    ko: `인증번호를 여러 번 틀렸어요. ${minutes > 60 ? `${Math.ceil(minutes / 60)}시간` : `${minutes}분`} 뒤에 다시 시도해 주세요.`,
    en: `Too many wrong codes. Try again in ${minutes > 60 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`}.`,
  }),
  resend_too_soon: (seconds: number) => ({
    status: 429,
    ko: `방금 보낸 인증번호를 입력해 주세요. ${seconds}초 뒤에 다시 받을 수 있어요.`,
    en: `Use the code that was just sent, or ask again in ${seconds} s.`,
  }),
  too_many_codes: (limit: number) => ({
    status: 429,
    ko: `인증번호는 한 번호로 하루 ${limit}번까지 받을 수 있어요.`,
    en: `A number can get ${limit} codes a day.`,
  }),
  too_many_codes_from_address: (limit: number) => ({
    status: 429,
    ko: `한 네트워크에서는 인증번호를 한 시간에 ${limit}번까지 받을 수 있어요.`,
    en: `One network address can ask for ${limit} codes an hour.`,
  }),
  no_relay: {
    status: 503,
    ko: "이 서버는 문자를 보낼 수 없어요. 운영자에게 인증번호를 받아 입력해 주세요.",
    en: "This server cannot send text messages. Ask its operator for a sign-in code.",
  },
  code_not_sent: {
    status: 503,
    ko: "인증번호를 보내지 못했어요. 다시 시도해 주세요.",
    en: "The code could not be sent. Please try again.",
  },
  has_role_elsewhere: {
    status: 409,
    ko: "이 번호는 이미 매장 직원이나 에디터로 등록되어 있어요.",
    en: "This number already works at a store or is an editor.",
  },
});
