import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import type { PagesQuery } from "@/hooks/useApiPages";

interface MoreButtonProps {
  query: PagesQuery<unknown>;
}

/** Loads the next page of something that does not scroll as a list does. */
export default function MoreButton({ query }: MoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      size="small"
      label={t("common.loadMore")}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
