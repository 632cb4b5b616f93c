export const languages = ["ko", "en"] as const;
export type Language = (typeof languages)[number];

/** One sentence in every language that the product speaks. */
export type Bilingual = Record<Language, string>;

export const defaultLanguage: Language = "ko";

/** Groups thousands. Korean and English agree, and Hermes need not carry `Intl` data for it. */
export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}
