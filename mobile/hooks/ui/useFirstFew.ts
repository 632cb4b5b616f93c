import { useState } from "react";

/** Shows a long list that is already loaded a few items at a time, with a `MoreButton`. */
export function useFirstFew<Item>(items: Item[], few: number) {
  const [shown, setShown] = useState(few);
  return {
    items: items.slice(0, shown),
    hasNextPage: items.length > shown,
    fetchNextPage: () => setShown(shown * 3),
  };
}
