import { getUpcomingPicks, partiesToPrepareFor } from "@store-stamp/contract/menu/kitchenEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SoldOutSheet from "@/components/menu-editor/SoldOutSheet";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";

/** For the staff board: what the kitchen can get ready, and the way to mark it sold out. */
export default function UpcomingPicksCard() {
  const { t } = useTranslation();
  const storeId = useOwnStoreId();
  const query = useApiQuery(getUpcomingPicks, { params: { storeId } }, { poll: true });
  const [markingSoldOut, setMarkingSoldOut] = useState(false);
  const title = t("cart.host.upcoming", { count: partiesToPrepareFor });
  return (
    <Card title={title}>
      <QueryState compact query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t("cart.host.noUpcoming")}</Text>
          ) : (
            <View role="list" aria-label={title} className="-mb-2">
              {items.map(({ menuItemId, name, qty }) => (
                <View
                  key={menuItemId}
                  role="listitem"
                  className="flex-row items-center gap-3 border-t border-fill py-3"
                >
                  <Text className="flex-1">{name}</Text>
                  <Text variant="section">{qty}</Text>
                </View>
              ))}
            </View>
          )
        }
      </QueryState>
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
