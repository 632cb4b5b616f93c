import type { MenuItem } from "@store-stamp/contract/menu/item";
import { getMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { indexMenu } from "@store-stamp/contract/menu/pricing";
import { useQuery } from "@tanstack/react-query";

import { useQueryBasics } from "@/hooks/api/useQueryBasics";
import { callApi, earlyReply } from "@/services/api/client";

interface Menu {
  version: number;
  items: MenuItem[];
}

/** A store's menu, kept fresh. After the first load a poll carries only what changed. */
export function useMenu(storeId: string | null | undefined) {
  const { queryKey, settings } = useQueryBasics(getMenu, storeId ? { storeId } : null, {
    poll: true,
  });
  const params = { storeId: storeId ?? "" };
  return useQuery({
    ...settings,
    queryKey,
    initialData: (): Menu | undefined => earlyReply(getMenu, { params }),
    queryFn: async ({ client, signal }): Promise<Menu> => {
      const known = client.getQueryData<Menu>(queryKey);
      const input = { params, query: { since: known?.version } };
      const { version, whole, items } = await callApi(getMenu, input, { signal });
      if (whole || !known) return { version, items };
      if (version === known.version) return known;
      const changed = indexMenu(items);
      return { version, items: known.items.map((item) => changed.get(item.id) ?? item) };
    },
  });
}
