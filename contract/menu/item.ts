import { z } from "zod";

import { id, text, wholeNumber } from "../http/fields";
import { problem } from "../http/inputProblems";
import { photoId } from "../photos/photo";

export const maxMenuItems = 1_000;
export const maxLineQty = 99;
const maxPriceWon = 10_000_000;
export const maxOptionGroups = 10;
export const maxGroupChoices = 20;

export const choiceId = z.string().regex(
  /^[\w-]{1,36}$/,
  problem({
    ko: "옵션은 메뉴판에 나온 id로 적어 주세요.",
    en: "Name an option by the id that the menu gives it.",
  }),
);

/** A group or a choice with no English name has no such field. */
const names = { name: z.string(), nameEn: z.string().optional() };

const choice = z.object({ id: z.string(), ...names, priceDelta: z.int() });
export type Choice = z.infer<typeof choice>;

const optionGroup = z.object({
  ...names,
  min: z.int(),
  max: z.int(),
  choices: z.array(choice),
});
export type OptionGroup = z.infer<typeof optionGroup>;

export const menuItem = z.object({
  id,
  category: z.string(),
  /** These two are blank where there is no English name. */
  categoryEn: z.string(),
  nameEn: z.string(),
  name: z.string(),
  description: z.string(),
  price: z.int(),
  photo: z.string().nullable(),
  soldOut: z.boolean(),
  minQty: z.int(),
  options: z.array(optionGroup),
});
export type MenuItem = z.infer<typeof menuItem>;

function allDiffer(values: string[]): boolean {
  return new Set(values).size === values.length;
}

const choiceCount = problem({
  ko: `선택지는 1~${maxGroupChoices}개여야 해요.`,
  en: `An option group holds 1 to ${maxGroupChoices} choices.`,
});

export const englishName = text({ ko: "영어 이름", en: "An English name" }, 80, 0);
export const choiceName = text({ ko: "선택지 이름", en: "A choice's name" }, 40);

const choiceInput = z.object({
  /** Carts point at it. Left out, a choice keeps the id that it had under the same names. */
  id: choiceId.optional(),
  name: choiceName,
  nameEn: englishName.optional(),
  priceDelta: wholeNumber(
    { ko: "추가 금액", en: "A price difference" },
    -maxPriceWon,
    maxPriceWon,
  ).default(0),
});

const optionGroupInput = z
  .object({
    name: text({ ko: "옵션 이름", en: "An option group's name" }, 40),
    nameEn: englishName.optional(),
    min: wholeNumber({ ko: "최소 선택", en: "The fewest choices" }, 0, maxGroupChoices).default(0),
    max: wholeNumber({ ko: "최대 선택", en: "The most choices" }, 1, maxGroupChoices).default(1),
    choices: z.array(choiceInput).min(1, choiceCount).max(maxGroupChoices, choiceCount),
  })
  .refine(({ min, max, choices }) => min <= Math.min(max, choices.length), {
    path: ["min"],
    error: problem({
      ko: "최소 선택은 최대 선택이나 선택지 수보다 클 수 없어요.",
      en: "The fewest choices cannot be more than the most, or than the group holds.",
    }),
  })
  .refine(({ choices }) => allDiffer(choices.map(({ name }) => name)), {
    path: ["name"],
    error: problem({
      ko: "한 옵션에 이름이 같은 선택지가 있어요.",
      en: "Two choices in one group have the same name.",
    }),
  });
export type OptionGroupInput = z.output<typeof optionGroupInput>;

export const categoryName = text({ ko: "분류", en: "The category" }, 30);

/** What staff may write about an item. */
export const itemDetails = z.object({
  category: categoryName,
  /** It is the whole category's: a new one goes to all of its items. */
  categoryEn: englishName,
  name: text({ ko: "메뉴 이름", en: "The item's name" }, 60),
  nameEn: englishName,
  description: text({ ko: "설명", en: "The description" }, 200, 0),
  price: wholeNumber({ ko: "가격", en: "The price" }, 0, maxPriceWon),
  photo: photoId.nullable(),
  soldOut: z.boolean(),
  minQty: wholeNumber({ ko: "최소 수량", en: "The minimum quantity" }, 1, maxLineQty),
  options: z
    .array(optionGroupInput)
    .max(
      maxOptionGroups,
      problem({
        ko: `옵션은 ${maxOptionGroups}개까지 만들 수 있어요.`,
        en: `An item holds at most ${maxOptionGroups} option groups.`,
      }),
    )
    .refine(
      (groups) =>
        allDiffer(groups.flatMap(({ choices }) => choices.flatMap((one) => one.id ?? []))),
      problem({ ko: "id가 같은 선택지가 있어요.", en: "Two choices have the same id." }),
    ),
});

interface Priced {
  price: number;
  options?: { min: number; max: number; choices: { priceDelta: number }[] }[];
}

/** What one costs with the cheapest choices that its groups allow. */
export function lowestPrice({ price, options = [] }: Priced): number {
  const cheapest = options.flatMap(({ min, max, choices }) =>
    choices
      .map(({ priceDelta }) => priceDelta)
      .sort((one, other) => one - other)
      .filter((priceDelta, place) => place < (priceDelta < 0 ? max : min)),
  );
  return cheapest.reduce((sum, priceDelta) => sum + priceDelta, price);
}

export const belowZero = {
  ko: "옵션을 고르면 가격이 0원보다 낮아져요. 가격이나 추가 금액을 고쳐 주세요.",
  en: "Its choices can take the price below zero. Change the price or a choice's difference.",
};

export const neverBelowZero = z.refine<Priced>((item) => lowestPrice(item) >= 0, {
  path: ["price"],
  error: problem(belowZero),
});

export const newItem = itemDetails
  .partial()
  .required({ category: true, name: true, price: true })
  .check(neverBelowZero);
export type NewItem = z.output<typeof newItem>;
