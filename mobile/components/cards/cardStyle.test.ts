import { cardColors } from "@store-stamp/contract/loyalty/look";

import { colors } from "@/constants/colors";

import { cardPalette } from "./cardStyle";

/** As WCAG defines it. */
function luminance(name) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(colors[name].slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(cardColors)("%s is legible on white and on its own tint", (name) => {
  const { color, tint } = cardPalette(name);
  for (const ground of ["surface", tint])
    expect((luminance(ground) + 0.05) / (luminance(color) + 0.05)).toBeGreaterThanOrEqual(4.5);
});
