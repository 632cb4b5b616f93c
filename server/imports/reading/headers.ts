import type { ColumnRole } from "@store-stamp/contract/imports/endpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";

/** How well a header names a role: not at all, plainly, or beyond doubt. */
export type Fit = 0 | 1 | 2;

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

function fitOf(likely: boolean, certain: boolean): Fit {
  if (!likely) return 0;
  return certain ? 2 : 1;
}

export function headerFit(header: string, role: ColumnRole, type: CardType): Fit {
  const words = header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");
  // A date or a number makes it a title or a customer's cell.
  if (/\d{3}/.test(words)) return 0;
  if (role === "phone") return fitOf(phoneWords.test(words), mobileWords.test(words));

  const namesUnit = Object.values(unitWords).some((unit) => unit.test(words));
  if (role === "expiry") {
    // "소멸 예정 포인트" is an amount, and "포인트 소멸일" a date.
    const namesDate = dateWords.test(words);
    return fitOf(expiryWords.test(words) && (namesDate || !namesUnit), namesDate);
  }
  const namesBalance = namesUnit ? unitWords[type].test(words) : balanceWords.test(words);
  return fitOf(namesBalance && !otherFigureWords.test(words), namesUnit && heldWords.test(words));
}
