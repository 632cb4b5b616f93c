import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import type { StoreSearch } from "@/hooks/store/useStoreSearch";

interface NoStoresProps {
  search: StoreSearch;
}

export default function NoStores({ search }: NoStoresProps) {
  const { t } = useTranslation();
  const look = { variant: "secondary", size: "medium" } as const;
  return (
    <EmptyState
      icon="search-outline"
      title={t(search.isNarrowed ? "directory.noMatch" : "directory.noStores")}
      message={search.isNarrowed ? t("directory.noMatchHelp") : undefined}
    >
      {search.scope === "near" && (
        <Button
          {...look}
          label={t("directory.tryNationwide")}
          onPress={() => search.setScope("nationwide")}
        />
      )}
      {search.isNarrowed && (
        <Button {...look} label={t("directory.clear")} onPress={search.clear} />
      )}
    </EmptyState>
  );
}
