/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Item>(found: Item[], limit: number, cursorOf: (last: Item) => unknown) {
  const items = found.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && found.length > limit ? String(cursorOf(last)) : null };
}
