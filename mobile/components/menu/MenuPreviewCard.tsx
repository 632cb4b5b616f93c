import { previewMenu } from "@store-stamp/contract/menu/menuEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";

import ItemFacts from "./ItemFacts";

interface MenuPreviewCardProps {
  storeId: string;
}

/** A store screen's menu section. A store with no menu gets none. */
export default function MenuPreviewCard({ storeId }: MenuPreviewCardProps) {
  const { t } = useTranslation();
  const query = useApiQuery(previewMenu, { params: { storeId } });
  if (query.isPending || query.data?.itemCount === 0) return null;
  return (
    <QueryState compact query={query}>
      {({ items, itemCount }) => (
        <RowsCard title={t("menu.preview")}>
          {items.map((item) => (
            <View key={item.id} className="flex-row items-center gap-3 py-3">
              <ItemFacts small item={item} />
              {item.soldOut && <Badge tone="neutral" label={t("menu.soldOut")} />}
            </View>
          ))}
          <Button
            variant="secondary"
            size="medium"
            className="my-3"
            label={t("menu.seeAll", { count: itemCount })}
            onPress={() => router.push(`/store/${storeId}/menu`)}
          />
        </RowsCard>
      )}
    </QueryState>
  );
}
