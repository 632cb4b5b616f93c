import type {
  CartLine,
  CartWrite,
  EditorMark,
  SavedContent,
  WaitCart,
} from "@store-stamp/contract/menu/cart";
import { isAvailable, lineKey, withQty } from "@store-stamp/contract/menu/pricing";

export type CartContents = Pick<WaitCart, "items" | "note" | "content">;

/** What a person did, said so that it still makes sense after someone else's changes. */
export type CartChange =
  | { kind: "add"; line: CartLine }
  | { kind: "lessen"; line: CartLine; by: number }
  | { kind: "remove"; line: CartLine }
  | { kind: "replace"; line: CartLine; next: CartLine }
  | { kind: "acceptPrice"; line: CartLine }
  | { kind: "note"; from: string; to: string }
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

function add(items: CartLine[], line: CartLine): CartLine[] {
  const atLeastMin = (qty: number) => withQty(line, Math.max(qty, line.minQty));
  const key = lineKey(line);
  if (!items.some((current) => lineKey(current) === key)) return [...items, atLeastMin(line.qty)];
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

/** When two people write at once both texts stay, since either may name an allergy. */
function mergeNote(current: string, from: string, to: string): string {
  if (current === from) return to;
  const added = (to.startsWith(from) ? to.slice(from.length) : to).trim();
  return current.includes(added) ? current : `${current}\n${added}`.trim();
}

function applyChange(cart: CartContents, change: CartChange): Partial<CartContents> {
  const { items, note, content } = cart;
  switch (change.kind) {
    case "add":
      return { items: add(items, change.line) };
    case "lessen":
      return {
        items: rewrite(items, change.line, (current) =>
          withQty(current, Math.max(current.qty - change.by, current.minQty)),
        ),
      };
    case "remove":
      return { items: remove(items, change.line) };
    case "replace":
      return { items: add(remove(items, change.line), change.next) };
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
  const { items, note, content } = cart;
  return changes.reduce((now, change) => ({ ...now, ...applyChange(now, change) }), {
    items,
    note,
    content,
  });
}

/** The changes that put these contents into another cart. */
export function changesToCarry({ items, note, content }: CartContents): CartChange[] {
  return [
    ...items.map((line): CartChange => ({ kind: "add", line })),
    ...content.map((article): CartChange => ({ kind: "save", article })),
    ...(note ? [{ kind: "note", from: "", to: note } as const] : []),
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
  return items.map(({ menuItemId, qty, options, seenPrice }) => ({
    menuItemId,
    qty,
    options,
    seenPrice,
  }));
}

export function toWrite(
  version: number,
  { items, note, content }: CartContents,
  changes: PendingChange[] = [],
): CartWrite {
  const lastChanges = new Map(changes.map(({ editor, number }) => [editor, number]));
  return {
    version,
    items: toLineInputs(items),
    note,
    contentIds: content.map(({ id }) => id),
    marks: [...lastChanges].map(([editor, lastChange]) => ({ editor, lastChange })),
  };
}

/** What to call a change in a message. Null for the note. */
export function subjectOf(change: CartChange): string | null {
  if ("line" in change) return change.line.name;
  return "article" in change ? change.article.title : null;
}
