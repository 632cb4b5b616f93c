import { getCart } from "@store-stamp/contract/menu/cartEndpoints";
import { Redirect, useLocalSearchParams } from "expo-router";

import MenuBoard from "@/components/menu/MenuBoard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useMyWaits } from "@/hooks/waitlist/useWait";

export default function StoreMenuRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // Someone who is waiting here has one cart, on the wait, until that has been ordered.
  const wait = useMyWaits().data?.items.find(({ storeId }) => storeId === id);
  const picks = useApiQuery(getCart, wait ? { params: { id: wait.id } } : null);
  if (wait && picks.isFetchedAfterMount && picks.data?.editable)
    return <Redirect href={`/wait/${wait.id}/menu`} />;
  return <MenuBoard storeId={id} />;
}
