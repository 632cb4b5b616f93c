/** The wanted values take, in their order, the places that they hold. Unknown ones are ignored. */
export function rearranged(current: string[], wanted: string[]): string[] {
  const known = new Set(current);
  const moving = new Set(wanted.filter((value) => known.has(value)));
  const next = moving.values();
  return current.map((value) => (moving.has(value) ? (next.next().value ?? value) : value));
}
