import { getUpcomingPicks } from "@store-stamp/contract/menu/kitchenEndpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DishTotals from "@/components/kitchen/DishTotals";
import SoldOutSheet from "@/components/menu-editor/SoldOutSheet";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** For the staff board: what the kitchen can get ready, and the way to mark it sold out. */
export default function UpcomingPicksCard() {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const query = useApiQuery(getUpcomingPicks, { params: { storeId } }, { poll: true });
  const [markingSoldOut, setMarkingSoldOut] = useState(false);
  return (
    <Card title={t("kitchen.totals")}>
      <QueryState compact query={query}>
        {({ items }) => <DishTotals totals={items} />}
      </QueryState>
      <Button
        variant="soft"
        size="medium"
        icon="flame-outline"
        label={t("kitchen.open")}
        onPress={() => router.push("/staff/kitchen")}
      />
      <Button
        variant="secondary"
        size="medium"
        icon="ban-outline"
        label={t("cart.host.soldOut")}
        onPress={() => setMarkingSoldOut(true)}
      />
      {markingSoldOut && <SoldOutSheet onClose={() => setMarkingSoldOut(false)} />}
    </Card>
  );
}
