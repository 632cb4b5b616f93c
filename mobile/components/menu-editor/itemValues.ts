import type { itemDetails } from "@store-stamp/contract/menu/item";
import type { Control } from "react-hook-form";
import type { z } from "zod";

export type ItemValues = z.input<typeof itemDetails>;
export type ItemControl = Control<ItemValues, unknown, z.output<typeof itemDetails>>;

export const blankChoice = { name: "", priceDelta: 0 };
export const blankGroup = { name: "", min: 1, max: 1, choices: [blankChoice] };

export function blankItem(category = ""): ItemValues {
  return {
    category,
    name: "",
    description: "",
    price: NaN,
    photo: null,
    soldOut: false,
    minQty: 1,
    options: [],
  };
}
