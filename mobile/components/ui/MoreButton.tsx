import { useTranslation } from "react-i18next";

import Button from "./Button";

interface MoreButtonProps {
  query: { hasNextPage: boolean; isFetchingNextPage?: boolean; fetchNextPage: () => unknown };
}

/** Loads the next page of something that does not scroll as a `PagedList` does. */
export default function MoreButton({ query }: MoreButtonProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="ghost"
      size="medium"
      label={t("common.loadMore")}
      loading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage()}
    />
  );
}
