import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";

interface NoItemsProps {
  searching: boolean;
}

export default function NoItems({ searching }: NoItemsProps) {
  const { t } = useTranslation();
  return searching ? (
    <EmptyState
      tone="neutral"
      icon="search"
      title={t("menu.noMatch")}
      message={t("menu.noMatchHelp")}
    />
  ) : (
    <EmptyState icon="restaurant-outline" title={t("menu.empty")} message={t("menu.emptyHelp")} />
  );
}
