import type { IconName } from "@/components/ui/Icon";

// A store's category is free text, in either language.
const icons = [
  [/카페|커피|찻집|caf[eé]|coffee|\btea\b/i, "cafe"],
  [/디저트|아이스크림|빙수|베이커리|빵|제과|dessert|ice cream|bakery/i, "ice-cream"],
  [/고기|고깃|구이|갈비|곱창|grill|bbq|barbecue/i, "flame"],
  [/피자|pizza/i, "pizza"],
  [/버거|치킨|분식|burger|chicken/i, "fast-food"],
  [/술|주점|맥주|호프|포차|와인|\b(bar|pub)\b|beer|wine/i, "beer"],
  [/횟집|초밥|해산물|일식|sushi|seafood/i, "fish"],
  [/식당|음식|[한중양]식|국수|국밥|면|restaurant|noodle/i, "restaurant"],
] as const;

/** The icon of a store's category, filled for a stamp or in outline for a row. */
export function categoryIcon(category: string, style: "filled" | "outline" = "outline"): IconName {
  const name = icons.find(([words]) => words.test(category))?.[1] ?? "storefront";
  return style === "filled" ? name : `${name}-outline`;
}
