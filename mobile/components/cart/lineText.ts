import type { CartLine } from "@store-stamp/contract/menu/cart";

import { shownName, shownOptions } from "@/utils/menuNames";

/** `된장찌개 · 맵게`. */
export function nameLine(line: CartLine): string {
  return [shownName(line), ...shownOptions(line)].join(" · ");
}

/** `생삼겹살 × 3`, with the count kept on the name's line. */
export function countLine(line: CartLine): string {
  return line.qty > 1 ? `${shownName(line)}\u00a0×\u00a0${line.qty}` : shownName(line);
}
