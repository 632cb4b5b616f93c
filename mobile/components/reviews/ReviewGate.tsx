import { getReviewChance } from "@store-stamp/contract/reviews/endpoints";
import { reviewRefusals } from "@store-stamp/contract/reviews/refusals";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useLanguage } from "@/hooks/ui/useLanguage";

interface ReviewGateProps {
  storeId: string;
  children: ReactNode;
}

/** Opens the form only for someone who has a visit to review, and otherwise says why not. */
export default function ReviewGate({ storeId, children }: ReviewGateProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useApiQuery(getReviewChance, { params: { storeId } });
  // Posting uses the visit up, and the form must outlast that.
  const [hasOpened, setOpened] = useState(false);
  if (!hasOpened && query.data?.chance === "open") setOpened(true);
  if (hasOpened) return children;
  return (
    <Screen header={<BackHeader title={t("reviews.write")} fallback={`/store/${storeId}`} />}>
      <QueryState query={query}>
        {({ chance }) =>
          chance !== "open" && (
            <EmptyState
              icon="star-outline"
              title={t("reviews.notYet")}
              message={reviewRefusals[chance]().text[language]}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
