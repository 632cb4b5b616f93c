import type { MenuItem } from "@store-stamp/contract/menu/item";
import { changeMenuItem } from "@store-stamp/contract/menu/menuEndpoints";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";

/** Sold-out switches that move at once, several at a time, and move back if the server refuses. */
export function useSoldOut() {
  const mark = useApiMutation(changeMenuItem);
  const underWay = useWritesUnderWay(changeMenuItem);
  return ({ id, name, soldOut }: MenuItem) => ({
    value:
      underWay.filter(({ input }) => input.params.id === id).pop()?.input.body?.soldOut ?? soldOut,
    onChange: (next: boolean) =>
      mark.mutate({ params: { id }, body: { soldOut: next } }, { label: name }),
  });
}
