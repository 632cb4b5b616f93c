import { z } from "zod";

import { problem } from "../http/inputProblems";

export const cardColors = ["green", "blue", "purple", "rose", "orange", "brown", "black"] as const;
export type CardColor = (typeof cardColors)[number];

export const stampIcons = [
  "cafe",
  "restaurant",
  "pizza",
  "beer",
  "wine",
  "ice-cream",
  "heart",
  "star",
  "flower",
  "leaf",
  "paw",
] as const;

export const cardLook = z.object({
  color: z.enum(
    cardColors,
    problem({
      ko: `카드 색은 ${cardColors.join(", ")} 중 하나예요.`,
      en: `The card's colour is one of ${cardColors.join(", ")}.`,
    }),
  ),
  /** Null follows the store's category. */
  icon: z
    .enum(
      stampIcons,
      problem({
        ko: `스탬프 모양은 ${stampIcons.join(", ")} 중 하나예요.`,
        en: `The stamp's icon is one of ${stampIcons.join(", ")}.`,
      }),
    )
    .nullable(),
});
export type CardLook = z.infer<typeof cardLook>;

export const plainLook: CardLook = { color: "green", icon: null };
