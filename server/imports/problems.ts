import { importRefusals } from "@store-stamp/contract/imports/refusals";
import { type Bilingual, type Language, groupDigits } from "@store-stamp/contract/language";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { notAMobileNumber } from "@store-stamp/contract/phone";

/** The most that an import may leave on one card. */
export const maxBalance: Record<CardType, number> = { stamp: 9_999, point: 100_000_000 };

const causes = {
  sheet_unclear: () => ({
    ko: "목록이 든 시트가 여러 개예요. 가져올 시트를 골라 주세요.",
    en: "Several sheets hold a list. Pick the one to import.",
  }),
  phone_column_unclear: () => ({
    ko: "휴대폰 번호가 어느 열인지 골라 주세요.",
    en: "It is unclear which column holds the mobile number. Pick it.",
  }),
  balance_column_unclear: () => ({
    ko: "이 매장의 스탬프나 포인트로 가져올 열을 골라 주세요.",
    en: "It is unclear which column holds the balance in this store's stamps or points. Pick it.",
  }),
  list_of_stamps: () => ({
    ko: "스탬프 목록인데 이 매장은 포인트를 적립해요. 적립 규칙을 스탬프로 바꾸거나, 파일에 포인트 열을 만들어 주세요.",
    en: "This file lists stamps, and the store gives points. Switch the rule to stamps, or add a column of points to the file.",
  }),
  list_of_points: () => ({
    ko: "포인트 목록인데 이 매장은 스탬프를 적립해요. 적립 규칙을 포인트로 바꾸거나, 파일에 스탬프 열을 만들어 주세요.",
    en: "This file lists points, and the store gives stamps. Switch the rule to points, or add a column of stamps to the file.",
  }),
  expiry_column_unclear: () => ({
    ko: "유효기간이 어느 열인지 고르거나 '없음'을 골라 주세요.",
    en: "It is unclear which column holds the expiry date. Pick it, or none.",
  }),
  extra_cells: () => ({
    ko: "제목 줄보다 칸이 많아요. 숫자 안의 쉼표 때문에 칸이 나뉘었는지 확인해 주세요.",
    en: "The row has more cells than the header. Check whether a comma split a number in two.",
  }),
  hidden_row: () => ({
    ko: "숨겨졌거나 필터에 가려진 행이에요. 가져오려면 엑셀에서 보이게 한 뒤 다시 저장해 주세요.",
    en: "The row is hidden or filtered out. To import it, show it in the spreadsheet and save again.",
  }),
  formula_without_result: () => ({
    ko: "수식의 계산 결과가 파일에 없어요. 엑셀에서 열어 다시 저장해 주세요.",
    en: "The formula was saved without its result. Open the file in a spreadsheet and save it again.",
  }),
  formula_failed: () => ({
    ko: "수식이 오류를 낸 칸이에요. 값을 고치거나 비워 주세요.",
    en: "The cell holds a formula's error. Fix it or clear it.",
  }),
  not_accepted: () => ({ ko: "쓸 수 없는 값이에요.", en: "This value cannot be used." }),
  phone_missing: () => ({ ko: "휴대폰 번호가 비어 있어요.", en: "The mobile number is missing." }),
  phone_not_mobile: () => notAMobileNumber,
  rounded_by_excel: () => ({
    ko: "엑셀이 숫자를 줄여 써서 뒷자리가 사라졌어요. 원본에서 그 열을 텍스트로 바꿔 다시 저장해 주세요.",
    en: "Excel rounded this number and its last digits are lost. Format the column as text in the original and save it again.",
  }),
  balance_missing: () => ({
    ko: "잔액이 비어 있어요. 없으면 0을 적어 주세요.",
    en: "The balance is missing. Write 0 for none.",
  }),
  balance_negative: () => ({ ko: "잔액이 음수예요.", en: "The balance is negative." }),
  balance_fraction: () => ({
    ko: "잔액에 소수점이 있어요. 3200이나 3,200처럼 정수로 적어 주세요.",
    en: "The balance is not a whole number. Write it as 3200 or 3,200.",
  }),
  balance_unreadable: () => ({ ko: "잔액이 숫자가 아니에요.", en: "The balance is not a number." }),
  balance_other_unit: () => ({
    ko: "스탬프와 포인트는 서로 바꿔 가져올 수 없어요. 매장의 적립 규칙을 확인해 주세요.",
    en: "Stamps cannot be imported as points, nor points as stamps. Check the store's rule.",
  }),
  balance_too_large: (most: number) => ({
    ko: `한 고객의 잔액은 ${groupDigits(most)}까지 가져올 수 있어요.`,
    en: `An import may leave one customer with ${groupDigits(most)} at most.`,
  }),
  visits_unreadable: () => ({
    ko: "방문 횟수는 12처럼 정수로 적거나 비워 주세요.",
    en: "Write the number of visits as a whole number, such as 12, or leave it blank.",
  }),
  too_many_dates: (most: number) => ({
    ko: `한 고객의 유효기간은 ${groupDigits(most)}가지까지 가져올 수 있어요.`,
    en: `One customer may have ${groupDigits(most)} different expiry dates at most.`,
  }),
  date_ambiguous: () => ({
    ko: "날짜의 연·월·일 순서가 분명하지 않아요. 2031-03-04처럼 적어 주세요.",
    en: "The order of day, month and year is ambiguous. Write the date as 2031-03-04.",
  }),
  date_unreadable: () => ({
    ko: "유효기간을 날짜로 읽을 수 없어요. 2031-03-04처럼 적어 주세요.",
    en: "The expiry is not a date. Write it as 2031-03-04.",
  }),
  date_passed: () => ({
    ko: "유효기간이 이미 지났어요.",
    en: "These points have already expired.",
  }),
  phone_twice: (otherRow: number) => ({
    ko: `${otherRow}행에 같은 번호가 또 있어요. 유효기간이 다르지 않으면 한 줄만 남겨 주세요.`,
    en: `Row ${otherRow} has the same number. Keep one row, unless their expiry dates differ.`,
  }),
  has_balance: (balance: number) => ({
    ko: `이 번호에는 이미 잔액(${groupDigits(balance)})이 있어요. 더할지 덮어쓸지 골라 주세요.`,
    en: `This number already has a balance of ${groupDigits(balance)} here. Choose to add to it or to replace it.`,
  }),
  name_column_unclear: () => ({
    ko: "메뉴 이름이 어느 열인지 골라 주세요.",
    en: "It is unclear which column holds the dish's name. Pick it.",
  }),
  price_column_unclear: () => ({
    ko: "가격이 어느 열인지 골라 주세요.",
    en: "It is unclear which column holds the price. Pick it.",
  }),
  price_missing: () => ({ ko: "가격이 비어 있어요.", en: "The price is missing." }),
  price_varies: () => ({
    ko: "‘시가’처럼 정해지지 않은 가격은 합계를 낼 수 없어요. 오늘 가격을 숫자로 적어 주세요.",
    en: "A market price (시가) cannot be added up. Write today's price as a number.",
  }),
  price_unreadable: () => ({
    ko: "가격은 4500이나 4,500원처럼 원 단위로 하나만 적어 주세요.",
    en: "Write one price, in whole won, as 4500 or ₩4,500.",
  }),
  sold_out_unreadable: () => ({
    ko: "품절이면 Y를 적고, 아니면 비워 주세요.",
    en: "Write Y for a dish that is sold out, and otherwise leave the cell blank.",
  }),
  options_unreadable: () => ({
    ko: "옵션은 ‘사이즈 (1): 보통, 곱빼기 +1000; 토핑 (0~2): 치즈 +500’처럼 적어 주세요.",
    en: "Write options as “Size (1): Regular, Large +1000; Toppings (0~2): Cheese +500”.",
  }),
  dish_twice: (otherRow: number) => ({
    ko: `${otherRow}행에 분류와 이름이 같은 메뉴가 또 있어요. 한 줄만 남겨 주세요.`,
    en: `Row ${otherRow} has the same category and name. Keep one row.`,
  }),
  dish_ambiguous: () => ({
    ko: "메뉴판에 이름이 같은 메뉴가 여럿 있어요. 분류를 적거나, 메뉴판에서 하나의 이름을 바꿔 주세요.",
    en: "Several dishes on the menu have this name. Give its category, or rename one of them.",
  }),
} satisfies Record<string, (detail: number) => Bilingual>;

export type ProblemCode = keyof typeof causes;

export interface Problem {
  row: number;
  code: ProblemCode;
  /** The cell as the file has it. */
  value?: string;
  /** The figure that the cause names, or the cause in a form's own words. */
  detail?: number | Bilingual;
}

function causeOf({ code, detail = 0 }: Problem): Bilingual {
  return typeof detail === "number" ? causes[code](detail) : detail;
}

/** Problems as a reply gives them. */
export function explain(problems: Problem[], language: Language) {
  return problems.map((problem) => ({ ...problem, message: causeOf(problem)[language] }));
}

/** For what is stored, which must hold nothing of the file. */
export function withoutValues(problems: Problem[]): Problem[] {
  return problems.map(({ row, code, detail }) => ({ row, code, detail }));
}

export function refuseProblems({
  problems,
  problemCount,
}: {
  problems: Problem[];
  problemCount: number;
}) {
  const [first] = problems;
  if (first) throw importRefusals.import_has_problems(problemCount, first.row, causeOf(first));
}

/** Names each of some rows that cannot stand together, with another of them. */
export function clashOf(rows: { row: number }[], code: ProblemCode): Problem[] {
  return rows.map(({ row }, index) => ({ row, code, detail: rows[index === 0 ? 1 : 0]?.row }));
}

/** Thrown by the readers of single cells. It is no Error, as a bad file throws one for every row. */
export class BadCell {
  constructor(
    readonly code: ProblemCode,
    readonly detail?: Problem["detail"],
  ) {}
}
