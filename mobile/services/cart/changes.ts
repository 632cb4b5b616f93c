import type {
  CartLine,
  CartWrite,
  EditorMark,
  SavedContent,
  WaitCart,
} from "@store-stamp/contract/menu/cart";
import { isAvailable, lineKey, withQty } from "@store-stamp/contract/menu/pricing";

export type CartContents = Pick<WaitCart, "items" | "note" | "content"> & { done?: boolean };

/** What a person did, said so that it still makes sense after someone else's changes. */
export type CartChange =
  | { kind: "add"; line: CartLine }
  | { kind: "lessen"; line: CartLine; by: number }
  | { kind: "remove"; line: CartLine }
  | { kind: "replace"; line: CartLine; next: CartLine }
  | { kind: "acceptPrice"; line: CartLine }
  | { kind: "note"; from: string; to: string }
  | { kind: "done" }
  | { kind: "save" | "unsave"; article: SavedContent };

/** A change that the server has yet to confirm. Each editor numbers its own from 1. */
export interface PendingChange {
  editor: string;
  number: number;
  change: CartChange;
}

export const emptyContents: CartContents = { items: [], note: "", content: [] };

function rewrite(items: CartLine[], line: CartLine, next: (current: CartLine) => CartLine | null) {
  const key = lineKey(line);
  return items.flatMap((current) => (lineKey(current) === key ? (next(current) ?? []) : current));
}

function findLine(items: CartLine[], line: CartLine): CartLine | undefined {
  return items.find((current) => lineKey(current) === lineKey(line));
}

function add(items: CartLine[], line: CartLine): CartLine[] {
  const atLeastMin = (qty: number) => withQty(line, Math.max(qty, line.minQty));
  if (!findLine(items, line)) return [...items, atLeastMin(line.qty)];
  return rewrite(items, line, ({ qty }) => atLeastMin(qty + line.qty));
}

/** Takes out what the person saw. What a companion added meanwhile stays. */
function remove(items: CartLine[], line: CartLine): CartLine[] {
  return rewrite(items, line, (current) =>
    current.qty > line.qty && isAvailable(current)
      ? withQty(current, Math.max(current.qty - line.qty, current.minQty))
      : null,
  );
}

/** Moves only portions that are still there, so that two people changing one line make no second. */
function replace(items: CartLine[], line: CartLine, next: CartLine): CartLine[] {
  const current = findLine(items, line);
  if (!current) return items;
  const isSplit = isAvailable(current) && current.qty - line.qty >= current.minQty;
  const moved = isSplit ? line.qty : current.qty;
  const successor = withQty(next, Math.max(moved + next.qty - line.qty, next.minQty));
  if (isSplit || findLine(items, next)) {
    const rest = isSplit ? withQty(current, current.qty - moved) : null;
    return add(
      rewrite(items, line, () => rest),
      successor,
    );
  }
  return rewrite(items, line, () => successor);
}

/** When two people write at once, each one's lines stay whole, since either may name an allergy. */
function mergeNote(current: string, from: string, to: string): string {
  if (current === from) return to;
  const [now = [], before = [], after = []] = [current, from, to].map((text) => text.split("\n"));
  const kept = now.filter((line) => after.includes(line) || !before.includes(line));
  const written = after.filter((line) => !before.includes(line) && !kept.includes(line));
  return [...kept, ...written].join("\n").trim();
}

function applyChange(cart: CartContents, change: CartChange): Partial<CartContents> {
  const { items, note, content } = cart;
  switch (change.kind) {
    case "add":
      return { done: false, items: add(items, change.line) };
    case "lessen":
      return {
        done: false,
        items: rewrite(items, change.line, (current) =>
          withQty(current, Math.max(current.qty - change.by, current.minQty)),
        ),
      };
    case "remove":
      return { done: false, items: remove(items, change.line) };
    case "replace":
      return { done: false, items: replace(items, change.line, change.next) };
    case "done":
      return { done: true };
    case "acceptPrice": {
      const seenPrice = change.line.price;
      return {
        items: rewrite(items, change.line, (current) => ({
          ...current,
          seenPrice,
          flag: current.flag === "repriced" && current.price === seenPrice ? null : current.flag,
        })),
      };
    }
    case "note":
      return { note: mergeNote(note, change.from, change.to) };
    case "save":
    case "unsave": {
      const others = content.filter(({ id }) => id !== change.article.id);
      return { content: change.kind === "save" ? [...others, change.article] : others };
    }
  }
}

export function applyChanges(cart: CartContents, changes: CartChange[]): CartContents {
  const { items, note, content, done } = cart;
  const first: CartContents = { items, note, content, done };
  return changes.reduce((now, change) => ({ ...now, ...applyChange(now, change) }), first);
}

/** Whether a companion took the line away first, and not to the same options. */
export function comesTooLate({ items }: CartContents, change: CartChange): boolean {
  return (
    change.kind === "replace" && ![change.line, change.next].some((one) => findLine(items, one))
  );
}

/** The changes that put these contents into another cart. */
export function changesToCarry({ items, note, content }: CartContents): CartChange[] {
  return [
    ...items.map((line): CartChange => ({ kind: "add", line })),
    ...content.map((article): CartChange => ({ kind: "save", article })),
    // A line each, since notes that were joined may be too long for one write.
    ...note
      .split("\n")
      .filter(Boolean)
      .map((to): CartChange => ({ kind: "note", from: "", to })),
  ];
}

export function isHeldBy(marks: EditorMark[], { editor, number }: PendingChange): boolean {
  return marks.some((mark) => mark.editor === editor && mark.lastChange >= number);
}

/** The cart as it will be once the pending changes that it does not yet hold have arrived. */
export function withPending(cart: WaitCart, pending: PendingChange[]): CartContents {
  const missing = pending.filter((one) => !isHeldBy(cart.marks, one));
  return applyChanges(
    cart,
    missing.map(({ change }) => change),
  );
}

/** Lines as a request names them. */
function toLineInputs(items: CartLine[]): CartWrite["items"] {
  return items.map(({ menuItemId, qty, options, seenPrice, optionNames }) => ({
    menuItemId,
    qty,
    options,
    seenPrice,
    seenNames: optionNames,
  }));
}

export function toWrite(
  version: number,
  { items, note, content, done }: CartContents,
  changes: PendingChange[] = [],
): CartWrite {
  const lastChanges = new Map(changes.map(({ editor, number }) => [editor, number]));
  return {
    version,
    items: toLineInputs(items),
    note,
    done,
    contentIds: content.map(({ id }) => id),
    marks: [...lastChanges].map(([editor, lastChange]) => ({ editor, lastChange })),
  };
}
