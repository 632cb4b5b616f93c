import { noColumn } from "@store-stamp/contract/imports/endpoints";
import {
  type DishField,
  type MenuLayoutChoice,
  dishFields,
  isRequiredField,
} from "@store-stamp/contract/imports/menuEndpoints";

import { leastPrice, priceIn } from "./cells";
import type { Rows } from "./sheet";
import { type Column, type ListKind, bestNamed, shown, theOnly, unpicked } from "./table";

/** For each field, the headers that name it beyond doubt, then those that may. */
const headerWords: Record<DishField, [certain: RegExp, likely: RegExp]> = {
  category: [
    /^(?:메뉴|상품|menu)?(?:대?분류|카테고리|category)명?$/,
    /분류|구분|종류|그룹|section|group|^type$/,
  ],
  name: [
    /^(?:메뉴|상품|제품|음식|품목?)(?:명|이름)|^(?:menu|item|dish|product)name$/,
    /^(?:메뉴|상품|품목|이름|명칭|name|menu|item|menuitem|dish|product|title)$/,
  ],
  price: [
    /^(?:판매|매장)(?:가격?|금액|단가)원?$|^(?:sale|selling)price/,
    /^(?!옵션|option).*(?:가격|금액|단가|정가|price)/,
  ],
  description: [/설명|description/, /소개|^desc$|^details?$/],
  options: [/^(?:옵션|options?)$/, /^(?:선택사항|choices)$/],
  minQty: [/^최소(?:주문)?(?:수량)?$/, /^min(?:imum)?(?:order)?(?:qty|quantity)?$/],
  soldOut: [/^품절(?:여부)?$/, /^soldout$/],
  categoryEn: [/분류|카테고리|category/, /section|group/],
  nameEn: [/명|이름|name|메뉴|menu|item/, /^(?:영문|영어|english|eng?)$/],
};
const englishWords = /영문|영어|english|^eng?(?=name|category|$)|(?:name|category|명|분류)eng?$/;

function fit(words: string, field: DishField) {
  if (englishWords.test(words) !== field.endsWith("En")) return 0;
  if (field === "nameEn" && /분류|카테고리|category|설명/.test(words)) return 0;
  const [certain, likely] = headerWords[field];
  if (certain.test(words)) return 2;
  return likely.test(words) ? 1 : 0;
}

const isPrice = (cell: string) => (priceIn(cell) ?? 0) >= leastPrice;

const typedDish =
  /^([^,;\t|]*?[^\s,;|])[ .:…·–-]*[ .:…·](?<![\d][.])((?:₩ ?)?\d[\d,.]{2,} ?원?|[시싯]가|변동|market price)$/i;

/** A menu as people type it: a category on a line of its own, then lines such as `라떼 4,500원`. */
function splitTyped(text: string): Rows | null {
  if (/[;\t|]/.test(text) || text.length > 200_000) return null;
  const lines = text.split(/\r\n?|\n/).map((line) => line.trim());
  const dishes = lines.map((line) => (line.length < 200 ? typedDish.exec(line) : null));
  const isTable = lines.some((line, index) => !dishes[index] && line.includes(","));
  if (isTable || !dishes.some(Boolean)) return null;
  // A line with a figure that is no price is a dish, and so gets its problem named.
  return lines.map((line, index) => {
    const [, name, price] = dishes[index] ?? [];
    if (name && price) return ["", name, price];
    return /\d[\d.]* ?원?$/.test(line) ? ["", line] : [line];
  });
}

export const menuList: ListKind<DishField> = {
  roles: dishFields,
  fit,
  isKeyCell: isPrice,
  splitTyped,
  hasHeadings: true,
};

const mostly = (test: (cell: string) => boolean) => (column: Column) =>
  column.cells.filter(test).length * 2 >= Math.max(column.cells.length, 1);

/** With no header: the words left of the price are the name, or a category that repeats and the name. */
function guessWords(free: Column[], priceColumn: number | null, rowCount: number) {
  const isWords = mostly((cell) => /\p{L}/u.test(cell));
  const [first, second, third] = shown(free).filter(
    (column) => column.position < (priceColumn ?? 0) && isWords(column),
  );
  if (!second) return { name: first?.position };
  const repeats = new Set(first?.cells).size < rowCount && !third;
  return repeats ? { category: first?.position, name: second.position } : {};
}

export type MenuColumns = Record<`${DishField}Column`, number | null>;

/** The column of each field. Null leaves it to the person who imports. */
export function findMenuColumns(columns: Column[], choice: MenuLayoutChoice): MenuColumns {
  const free = unpicked(
    columns,
    dishFields.map((field) => choice[`${field}Column`]),
  );
  const hasHeader = dishFields.some((field) => bestNamed(columns, field, menuList).length > 0);
  const price = choice.priceColumn ?? theOnly(free.filter(mostly(isPrice)));
  const rowCount = Math.max(0, ...columns.map(({ cells }) => cells.length));
  const guessed: Partial<Record<DishField, number | null>> = hasHeader
    ? {}
    : { price, ...guessWords(free, price, rowCount) };

  function columnOf(field: DishField): number | null {
    const named = bestNamed(free, field, menuList);
    if (isRequiredField(field)) return theOnly(named) ?? guessed[field] ?? null;
    return shown(named)[0]?.position ?? guessed[field] ?? noColumn;
  }
  return Object.fromEntries(
    dishFields.map((field) => [`${field}Column`, choice[`${field}Column`] ?? columnOf(field)]),
  ) as MenuColumns;
}
