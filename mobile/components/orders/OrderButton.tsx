import type { Store } from "@store-stamp/contract/stores/store";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useTakesOrders } from "@/hooks/useTakesOrders";

interface OrderButtonProps {
  store: Store;
}

/** On Store detail. Ordering starts at the menu board. */
export default function OrderButton({ store }: OrderButtonProps) {
  const { t } = useTranslation();
  if (!useTakesOrders(store)) return null;
  return (
    <Button
      icon="bag-handle-outline"
      label={t("orders.order")}
      onPress={() => router.push(`/store/${store.id}/menu`)}
    />
  );
}
