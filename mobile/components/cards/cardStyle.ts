import type { CardColor, CardLook } from "@store-stamp/contract/loyalty/look";

import type { IconName } from "@/components/ui/Icon";
import type { ColorName } from "@/constants/colors";
import { categoryIcon } from "@/utils/categoryIcon";

/** How a store's card is drawn. `color` serves as text on white or on `tint`, and under white. */
export interface CardStyle {
  color: ColorName;
  tint: ColorName;
  icon: IconName;
}

export function cardPalette(color: CardColor): Omit<CardStyle, "icon"> {
  if (color === "green") return { color: "brand", tint: "brand-tint" };
  return { color: `card-${color}`, tint: `card-${color}-tint` };
}

export function cardStyle(look: CardLook, storeCategory = ""): CardStyle {
  return { ...cardPalette(look.color), icon: look.icon ?? categoryIcon(storeCategory, "filled") };
}
