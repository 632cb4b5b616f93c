import { defineRefusals } from "../http/refusal";
import { maxDevices } from "./device";

export const deviceRefusals = defineRefusals({
  pairing_code_invalid: {
    status: 401,
    ko: "연결 코드가 맞지 않거나, 이미 쓰였거나, 만료되었어요. 새 코드를 받아 주세요.",
    en: "That pairing code is wrong, used or expired. Get a new one.",
  },
  too_many_pairing_tries: (minutes: number) => ({
    status: 429,
    ko: `연결 코드를 여러 번 틀렸어요. ${minutes}분 뒤에 다시 시도해 주세요.`,
    en: `Too many wrong pairing codes. Try again in ${minutes} min.`,
  }),
  too_many_devices: {
    status: 409,
    ko: `기기는 한 매장에 ${maxDevices}대까지 연결할 수 있어요. 쓰지 않는 기기의 연결을 끊어 주세요.`,
    en: `A store can pair ${maxDevices} devices. End one that is no longer used.`,
  },
  device_not_locked: {
    status: 409,
    ko: "이 기기는 잠겨 있지 않아요. 잠글 때 새 PIN을 정하면 돼요.",
    en: "This device is not locked. A new PIN is chosen each time it is locked.",
  },
  counter_busy: {
    status: 409,
    ko: "손님 태블릿이 앞 손님의 번호를 기다리고 있어요. 끝나거나 취소한 뒤에 다시 보내 주세요.",
    en: "The counter tablet is still waiting for the last customer's number. Let it finish, or cancel it.",
  },
  ask_earned: {
    status: 409,
    ko: "손님이 이미 적립했어요. 최근 내역에서 취소할 수 있어요.",
    en: "The customer has already earned. It can be undone from the recent list.",
  },
});
