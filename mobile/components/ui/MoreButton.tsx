import { useTranslation } from "react-i18next";

import Button from "./Button";

interface MoreButtonProps {
  query: { hasNextPage: boolean; isFetchingNextPage?: boolean; fetchNextPage: () => unknown };
}

/** Ends a paged list that is one card among several, where `PagedList` cannot scroll by itself. */
export default function MoreButton({ query }: MoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="soft"
      size="medium"
      label={t("common.loadMore")}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
