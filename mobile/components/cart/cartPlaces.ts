import type { Href } from "expo-router";

import type { CartSource } from "@/hooks/menu/useCart";

/** The wait's or the store's screen, or the menu board or the cart under it. */
export function placeOf({ waitId, storeId }: CartSource, page?: "menu" | "cart"): Href {
  const home = waitId ? (`/wait/${waitId}` as const) : (`/store/${storeId}` as const);
  return page ? `${home}/${page}` : home;
}
