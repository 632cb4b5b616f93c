import type { CartLine } from "@store-stamp/contract/menu/cart";

/** `된장찌개 · 맵게`. */
export function nameLine({ name, optionNames }: CartLine): string {
  return [name, ...optionNames].join(" · ");
}

/** `생삼겹살 × 3`, with the count kept on the name's line. */
export function countLine({ name, qty }: CartLine): string {
  return qty > 1 ? `${name}\u00a0×\u00a0${qty}` : name;
}
