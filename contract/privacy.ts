import type { Bilingual } from "./language";

/** Raise it with any change to the text below: each earn and wait records the version shown. */
export const privacyVersion = 2;

export const privacyText: Record<"what" | "why" | "howLong" | "refusal", Bilingual> = {
  what: {
    ko: "수집 항목: 휴대폰 번호, 적립·웨이팅 내역, 매장이 적어 두는 이름·메모",
    en: "What we collect: your mobile number, your earns and waits, and any name or memo that the store notes.",
  },
  why: {
    ko: "이용 목적: 스탬프·포인트 적립과 단골 응대, 웨이팅 접수와 알림 발송",
    en: "Why: to keep your stamps or points, know you as a regular, hold your place in line, and send you notices.",
  },
  howLong: {
    ko: "보유 기간: 적립과 메모는 삭제를 요청할 때까지, 웨이팅은 끝난 뒤 30일",
    en: "How long: cards and memos until you ask for deletion; a wait for 30 days after it ends.",
  },
  refusal: {
    ko: "동의를 거부할 수 있으며, 거부하면 적립과 웨이팅만 이용할 수 없어요.",
    en: "You may refuse. You then only miss out on earning and the waitlist.",
  },
};
