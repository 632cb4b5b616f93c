import type { Article } from "@store-stamp/contract/menu/content";
import type { MenuItem } from "@store-stamp/contract/menu/item";

import { matcherFor } from "@/utils/hangulSearch";

export type Entry = MenuItem | Article;

export interface Section<Item = Entry> {
  title: string;
  entries: Item[];
}

/** The list draws each section as one card: a heading, then a row for each entry. */
export type BoardRow<Item = Entry> = { key: string; section: number } & (
  { type: "heading"; title: string } | { type: "entry"; entry: Item; isLast: boolean }
);

/** The categories in the menu's order, with the items that match what was typed. */
export function sectionsOf(items: MenuItem[], typed = ""): Section<MenuItem>[] {
  const matches = matcherFor(typed);
  const byCategory = new Map<string, MenuItem[]>();
  for (const item of items) {
    if (typed && ![item.name, item.nameEn, item.category, item.categoryEn].some(matches)) continue;
    const entries = byCategory.get(item.category) ?? [];
    byCategory.set(item.category, entries);
    entries.push(item);
  }
  return [...byCategory].map(([title, entries]) => ({ title, entries }));
}

export function rowsOf<Item extends { id: string }>(sections: Section<Item>[]): BoardRow<Item>[] {
  return sections.flatMap(({ title, entries }, section) => [
    { type: "heading" as const, key: `${section} ${title}`, section, title },
    ...entries.map((entry, index) => ({
      type: "entry" as const,
      key: entry.id,
      section,
      entry,
      isLast: index === entries.length - 1,
    })),
  ]);
}
