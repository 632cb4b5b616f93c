/** Splits items into runs that each weigh about `size`. */
export function inChunks<Item>(items: Item[], size: number, weightOf: (item: Item) => number) {
  const chunks: Item[][] = [];
  let room = 0;
  for (const item of items) {
    if (room <= 0) {
      chunks.push([]);
      room = size;
    }
    chunks.at(-1)?.push(item);
    room -= weightOf(item);
  }
  return chunks;
}
