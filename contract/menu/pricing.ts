import type { Refusal } from "../http/refusal";
import type { CartLine, LineFlag, LineInput, SavedLine } from "./cart";
import { type Choice, maxLineQty, type MenuItem } from "./item";
import { menuRefusals } from "./refusals";

/** The store's items by id. It needs to hold only those that the lines name. */
export type MenuIndex = ReadonlyMap<string, MenuItem>;

type Picked = Pick<LineInput, "qty" | "options">;

export function indexMenu(items: MenuItem[]): MenuIndex {
  return new Map(items.map((item) => [item.id, item]));
}

/** One item with one set of options is one line. */
export function lineKey({ menuItemId, options }: Pick<LineInput, "menuItemId" | "options">) {
  return [menuItemId, ...[...options].sort()].join(" ");
}

function chosenOf(item: MenuItem, options: string[]): Choice[] {
  const ids = new Set(options);
  return item.options.flatMap(({ choices }) => choices.filter(({ id }) => ids.has(id)));
}

export function unitPrice(item: MenuItem, options: string[]): number {
  const price = chosenOf(item, options).reduce((sum, one) => sum + one.priceDelta, item.price);
  return Math.max(0, price);
}

/** Why the item cannot be picked this way, if it cannot. */
export function lineProblem(item: MenuItem, { qty, options }: Picked): Refusal | null {
  const chosen = chosenOf(item, options);
  if (chosen.length !== options.length) return menuRefusals.unknown_option(item.name);
  for (const group of item.options) {
    const count = group.choices.filter((choice) => chosen.includes(choice)).length;
    if (count < group.min) return menuRefusals.choice_required(item.name, group);
    if (count > group.max) return menuRefusals.too_many_choices(item.name, group);
  }
  if (qty < item.minQty) return menuRefusals.below_min_qty(item.name, item.minQty);
  return qty > maxLineQty ? menuRefusals.above_max_qty(item.name) : null;
}

/** The line for an item as the menu has it now. */
export function pickLine(item: MenuItem, { qty, options }: Picked): SavedLine {
  const chosen = chosenOf(item, options);
  return {
    menuItemId: item.id,
    qty,
    options: chosen.map(({ id }) => id),
    name: item.name,
    optionNames: chosen.map(({ name }) => name),
    ...(item.nameEn && { nameEn: item.nameEn }),
    ...(chosen.some(({ nameEn }) => nameEn) && {
      optionNamesEn: chosen.map(({ name, nameEn }) => nameEn ?? name),
    }),
    seenPrice: unitPrice(item, options),
  };
}

type Named = Pick<SavedLine, "options" | "optionNames">;

function wasRenamed({ options, optionNames }: Named, item: MenuItem): boolean {
  return chosenOf(item, options).some(({ id, name }) => optionNames[options.indexOf(id)] !== name);
}

/** The line with the choices' names as its customer saw them, so that a renaming stays flagged. */
function pickAsSeen(item: MenuItem, line: LineInput, kept?: SavedLine): SavedLine {
  const { options, seenNames } = line;
  const today = pickLine(item, line);
  const picked = { ...today, seenPrice: line.seenPrice ?? today.seenPrice };
  const seen = seenNames?.length === options.length ? { options, optionNames: seenNames } : kept;
  if (!seen || !wasRenamed(seen, item)) return picked;
  return {
    ...picked,
    options: seen.options,
    optionNames: seen.optionNames,
    optionNamesEn: undefined,
  };
}

/**
 * Turns requested lines into lines to keep, merging twins, or throws why one cannot be picked.
 * A line that stands as it was `saved` is kept whatever has become of its item.
 */
export function acceptLines(
  requested: LineInput[],
  menu: MenuIndex,
  saved: SavedLine[] = [],
): SavedLine[] {
  const merged = new Map<string, LineInput>();
  for (const line of requested) {
    const key = lineKey(line);
    const twin = merged.get(key);
    merged.set(key, twin ? { ...twin, qty: twin.qty + line.qty } : line);
  }
  const savedByKey = new Map(saved.map((line) => [lineKey(line), line]));
  return [...merged].map(([key, line]) => {
    const item = menu.get(line.menuItemId);
    const problem = item ? lineProblem(item, line) : menuRefusals.unknown_item();
    const kept = savedByKey.get(key);
    if (item && !problem) return pickAsSeen(item, line, kept);
    if (kept?.qty === line.qty) return kept;
    throw problem;
  });
}

/** A repriced line still counts, at its new price. */
export function isAvailable({ flag }: Pick<CartLine, "flag">): boolean {
  return flag === null || flag === "repriced";
}

export function withQty(line: Omit<CartLine, "lineTotal">, qty: number): CartLine {
  return { ...line, qty, lineTotal: isAvailable(line) ? line.price * qty : 0 };
}

function flagOf(line: SavedLine, item: MenuItem | undefined): LineFlag | null {
  if (!item) return "removed";
  if (item.soldOut) return "soldOut";
  if (lineProblem(item, line) || wasRenamed(line, item)) return "changed";
  return unitPrice(item, line.options) === line.seenPrice ? null : "repriced";
}

export function priceLine(line: SavedLine, item: MenuItem | undefined): CartLine {
  const flag = flagOf(line, item);
  const today = item && isAvailable({ flag }) ? pickLine(item, line) : line;
  const priced = { ...today, price: today.seenPrice, seenPrice: line.seenPrice };
  return withQty({ ...priced, minQty: item?.minQty ?? 1, flag }, line.qty);
}

export function totalOf(lines: CartLine[]): number {
  return lines.reduce((sum, line) => sum + line.lineTotal, 0);
}

export function countOf(lines: { qty: number }[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

/** Prices lines by today's menu. Any line with a `flag` blocks checkout. */
export function priceCart(lines: SavedLine[], menu: MenuIndex) {
  const items = lines.map((line) => priceLine(line, menu.get(line.menuItemId)));
  return { items, total: totalOf(items) };
}

/** Lines at the prices that their customer last saw. */
export function priceAsSeen(lines: SavedLine[]): CartLine[] {
  return lines.map((line) =>
    withQty({ ...line, price: line.seenPrice, minQty: 1, flag: null }, line.qty),
  );
}

/** Takes today's price as seen. A line that cannot be had stays flagged. */
export function acceptPrice(line: CartLine): CartLine {
  return isAvailable(line) ? { ...line, seenPrice: line.price, flag: null } : line;
}

/** Rounded up, so that the shares cover the bill. */
export function perPerson(total: number, partySize: number): number {
  return Math.ceil(total / partySize);
}
