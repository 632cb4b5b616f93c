import { defineRefusals } from "../http/refusal";

export const noticeRefusals = defineRefusals({
  no_sender: {
    status: 503,
    ko: "이 서버에는 문자 발송이 설정되어 있지 않아요.",
    en: "This server has not been set up to send text messages.",
  },
});
