import { type DishField, dishFields } from "@store-stamp/contract/imports/menuEndpoints";
import { type MenuItem, belowZero, lowestPrice } from "@store-stamp/contract/menu/item";

import { type ItemToSave, refuseOverfull } from "../menu/savingMany";
import { writeOptions } from "./optionText";
import { type Problem, clashOf } from "./problems";
import type { ListedDish } from "./reading/menuList";
import { groupBy } from "./reading/table";
import type { MenuFile } from "./reading/thread";

type Details = ItemToSave["details"];

const blankDish = { description: "", options: [], minQty: 1, soldOut: false, nameEn: "" };
/** For a file that names no category. */
const plainCategory = "메뉴";

function changesTo(before: MenuItem, details: Details): DishField[] {
  const shown = (item: Details, field: DishField) =>
    field === "options" ? writeOptions(item.options) : item[field];
  return dishFields.filter((field) => shown(before, field) !== shown(details, field));
}

/** The dishes on the menu that a row may mean. With no category, its name alone must do. */
function finderIn(menu: MenuItem[]) {
  const byName = new Map(groupBy(menu, ({ name }) => name).map((same) => [same[0]?.name, same]));
  return ({ category, name }: ListedDish) =>
    (byName.get(name) ?? []).filter((item) => item.category === (category ?? item.category));
}

/** Holds a file's dishes against the menu. One that the file leaves out stays as it is. */
export function planMenu(menu: MenuItem[], file: MenuFile) {
  const problems: Problem[] = [];
  const find = finderIn(menu);
  const placed = file.dishes.flatMap((dish) => {
    const [before, another] = find(dish);
    if (another) problems.push({ row: dish.row, code: "dish_ambiguous", value: dish.name });
    return another
      ? []
      : { ...dish, category: before?.category ?? dish.category ?? plainCategory, before };
  });
  const distinct = groupBy(placed, ({ category, name }) => `${category}\0${name}`).flatMap(
    (same) => {
      if (same.length === 1) return same;
      problems.push(
        ...clashOf(same, "dish_twice").map((clash) => ({ ...clash, value: same[0]?.name })),
      );
      return [];
    },
  );

  // An English name is its whole category's, so any row may give it, and a blank takes none away.
  const english = new Map<string, string>();
  for (const { category, categoryEn } of [...menu, ...distinct.toReversed()])
    if (categoryEn) english.set(category, categoryEn);
  const listed = distinct.flatMap(({ row, before, ...given }) => {
    const stated = Object.fromEntries(
      Object.entries(given).filter(([, value]) => value !== undefined),
    );
    const details = {
      ...blankDish,
      ...before,
      ...stated,
      categoryEn: english.get(given.category) ?? "",
    } as Details;
    if (lowestPrice(details) >= 0) return { row, before, details };
    problems.push({ row, code: "not_accepted", detail: belowZero, value: given.name });
    return [];
  });

  const planned = listed.map((dish) => ({
    ...dish,
    changes: dish.before ? changesTo(dish.before, dish.details) : [],
  }));
  const items = planned.filter(({ before, changes }) => !before || changes.length > 0);
  refuseOverfull(menu, items);
  const added = items.filter(({ before }) => !before).length;
  return {
    ...{ items, added, changed: items.length - added, unchanged: planned.length - items.length },
    problems: [...file.problems, ...problems].sort((a, b) => a.row - b.row),
    problemCount: file.problemCount + problems.length,
  };
}
