import { getKitchen } from "@store-stamp/contract/menu/kitchenEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import KitchenBoard from "@/components/kitchen/KitchenBoard";
import SoldOutSheet from "@/components/menu-editor/SoldOutSheet";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

export default function KitchenRoute() {
  const { t } = useTranslation();
  const query = useApiQuery(getKitchen, { params: { storeId: useOwnStoreId() } }, { poll: true });
  const [markingSoldOut, setMarkingSoldOut] = useState(false);
  const soldOut = (
    <Button
      variant="secondary"
      size="small"
      icon="ban-outline"
      label={t("cart.host.soldOut")}
      onPress={() => setMarkingSoldOut(true)}
    />
  );
  return (
    <Screen
      wide
      header={<BackHeader title={t("kitchen.title")} fallback="/staff/waitlist" action={soldOut} />}
    >
      <QueryState query={query}>{(kitchen) => <KitchenBoard {...kitchen} />}</QueryState>
      {markingSoldOut && <SoldOutSheet onClose={() => setMarkingSoldOut(false)} />}
    </Screen>
  );
}
