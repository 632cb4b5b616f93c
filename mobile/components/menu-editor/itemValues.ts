import { itemDetails, neverBelowZero } from "@store-stamp/contract/menu/item";
import type { Control } from "react-hook-form";
import type { z } from "zod";

import { formatChange } from "@/utils/format";

/** Sold out is a switch in the list, and a category is named there. */
export const itemForm = itemDetails.omit({ soldOut: true, categoryEn: true }).check(neverBelowZero);
export type ItemValues = z.input<typeof itemForm>;
export type ItemControl = Control<ItemValues, unknown, z.output<typeof itemForm>>;

export function optionWords(groups: z.output<typeof itemForm>["options"]): string {
  const both = ({ name, nameEn }: { name: string; nameEn?: string }) =>
    nameEn ? `${name}/${nameEn}` : name;
  const lines = groups.map(({ min, max, choices, ...group }) => {
    const named = choices.map((one) =>
      one.priceDelta ? `${both(one)} ${formatChange(one.priceDelta)}` : both(one),
    );
    return `${both(group)} (${min}–${max}): ${named.join(", ")}`;
  });
  return lines.join("\n");
}

export const blankChoice = { name: "", priceDelta: 0 };
export const blankGroup: ItemValues["options"][number] = {
  name: "",
  min: 1,
  max: 1,
  choices: [blankChoice],
};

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
