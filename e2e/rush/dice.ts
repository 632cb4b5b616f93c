import { createHash } from "node:crypto";

/** Each name has its own stream, so that one device's timing never changes another's choices. */
export function createDice(seed: string, name: string) {
  let throws = 0;
  const fraction = () =>
    createHash("sha256").update(`${seed} ${name} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) =>
    least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (share: number) => fraction() < share,
    oneOf: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)],
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, order: fraction() }))
        .sort((one, other) => one.order - other.order)
        .map(({ item }) => item),
  };
}

export type Dice = ReturnType<typeof createDice>;
