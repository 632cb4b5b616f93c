import type { CartLine } from "@store-stamp/contract/menu/cart";

/** `된장찌개 · 맵게`. */
export function nameLine({ name, optionNames }: CartLine): string {
  return [name, ...optionNames].join(" · ");
}

/** `생삼겹살 × 3`. */
export function spellLine(line: CartLine): string {
  return line.qty > 1 ? `${nameLine(line)} × ${line.qty}` : nameLine(line);
}
