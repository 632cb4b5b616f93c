import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";

export default function NoCards() {
  const { t } = useTranslation();
  return (
    <EmptyState icon="albums-outline" title={t("cards.empty")} message={t("cards.emptyHelp")}>
      <Button
        variant="secondary"
        size="medium"
        label={t("cards.findStores")}
        onPress={() => router.navigate("/stores")}
      />
    </EmptyState>
  );
}
