import { itemDetails, neverBelowZero } from "@store-stamp/contract/menu/item";
import type { Control } from "react-hook-form";
import type { z } from "zod";

import { formatChange } from "@/utils/format";

/** Sold out is a switch in the list, and a category is named there. */
export const itemForm = itemDetails.omit({ soldOut: true, categoryEn: true }).check(neverBelowZero);
export type ItemValues = z.input<typeof itemForm>;
export type ItemControl = Control<ItemValues, unknown, z.output<typeof itemForm>>;

export function optionWords(groups: z.output<typeof itemForm>["options"]): string {
  const lines = groups.map(({ name, min, max, choices }) => {
    const named = choices.map((one) =>
      one.priceDelta ? `${one.name} ${formatChange(one.priceDelta)}` : one.name,
    );
    return `${name} (${min}–${max}): ${named.join(", ")}`;
  });
  return lines.join("\n");
}

export const blankChoice = { name: "", priceDelta: 0 };
export const blankGroup = { name: "", min: 1, max: 1, choices: [blankChoice] };

export function blankItem(category = ""): ItemValues {
  return {
    category,
    name: "",
    nameEn: "",
    description: "",
    price: NaN,
    photo: null,
    minQty: 1,
    options: [],
  };
}
