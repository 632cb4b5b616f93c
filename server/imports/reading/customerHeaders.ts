import { type ColumnRole, columnRoles } from "@store-stamp/contract/imports/endpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";

import { phoneIn } from "./cells";
import { type Fit, type ListKind, fitOf } from "./table";

const phoneWords = /전화|연락처|휴대|핸드폰|폰번호|phone|mobile|^cell|^tel|^hp$|^contact/;
const mobileWords = /휴대|핸드폰|mobile|cell|^hp$/;
const unitWords: Record<CardType, RegExp> = {
  point: /포인트|적립금|마일리지|point|^pts$|mileage/,
  stamp: /스탬프|스템프|도장|stamp/,
};
const balanceWords = /잔액|잔고|balance/;
const heldWords = /보유|잔여|남은|현재|가용|사용가능|잔액|balance|remaining|current|available/;
/** Figures that other services list beside the balance. */
const otherFigureWords =
  /누적|총|사용(?!가능)|소멸|만료|유효|기한|적립(?!금)|일자|날짜|total|lifetime|earned|used|spent|redeemed|expir|valid|date/;
const expiryWords = /만료|소멸|유효|기한|expir|valid|^until/;
const dateWords = /일|날짜|기간|기한|date|day|until|through/;
const nameWords =
  /^(?:고객|회원|손님)?(?:이름|성명|성함)$|^(?:고객|회원)명$|^(?:customer|member|full)?name$/;
const nicknameWords = /^(?:닉네임|별명|nickname|firstname)$/;
const memoWords = /메모|memo/;
const remarkWords = /^(?:비고|특이사항|참고사항|(?:customer)?notes?|comments?|remarks?)$/;
const visitWords =
  /^(?:총|누적)?(?:방문|내점|이용)(?:횟수|회수|건수|수)?회?$|^(?:total|numberof|noof)?visits$|^visitcount$/;

function fit(words: string, role: ColumnRole, type: CardType): Fit {
  const namesUnit = Object.values(unitWords).some((unit) => unit.test(words));
  const namesDate = dateWords.test(words);
  switch (role) {
    case "phone":
      return fitOf(phoneWords.test(words), mobileWords.test(words));
    case "balance": {
      const namesBalance = namesUnit ? unitWords[type].test(words) : balanceWords.test(words);
      const isHeld = namesUnit && heldWords.test(words);
      return fitOf(namesBalance && !otherFigureWords.test(words), isHeld);
    }
    // "소멸 예정 포인트" is an amount, and "포인트 소멸일" a date.
    case "expiry":
      return fitOf(expiryWords.test(words) && (namesDate || !namesUnit), namesDate);
    case "name":
      return nameWords.test(words) ? 2 : fitOf(nicknameWords.test(words), false);
    case "memo":
      return memoWords.test(words) ? 2 : fitOf(remarkWords.test(words), false);
    case "visits":
      return fitOf(visitWords.test(words), false);
  }
}

export function customerList(type: CardType): ListKind<ColumnRole> {
  return {
    roles: columnRoles,
    fit: (words, role) => fit(words, role, type),
    isKeyCell: (cell) => phoneIn(cell) !== null,
  };
}
