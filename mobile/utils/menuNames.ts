import { currentLanguage } from "@/services/i18n";

interface Named {
  name: string;
  nameEn?: string;
}

const readsKorean = () => currentLanguage() === "ko";

/** A dish's, a category's or a choice's name: the English one, if any, unless the app is in Korean. */
export function shownName({ name, nameEn }: Named): string {
  return nameEn && !readsKorean() ? nameEn : name;
}

/** The store's own name for it, where `shownName` is another. A guest can point at it. */
export function secondName(named: Named): string | undefined {
  return shownName(named) === named.name ? undefined : named.name;
}

export function shownOptions(line: { optionNames: string[]; optionNamesEn?: string[] }): string[] {
  return line.optionNamesEn && !readsKorean() ? line.optionNamesEn : line.optionNames;
}
