import { maxLiveCoupons } from "@store-stamp/contract/coupons/coupon";
import { listStoreOffers } from "@store-stamp/contract/coupons/endpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useClaim } from "@/hooks/coupons/useCoupons";

import OfferRow from "./OfferRow";

interface StoreCouponsCardProps {
  store: Store;
}

/** Store detail's section. A guest sees the coupons too, and signs in to claim one. */
export default function StoreCouponsCard({ store }: StoreCouponsCardProps) {
  const { t } = useTranslation();
  const isShown = store.services.coupons;
  const offers = useApiQuery(
    listStoreOffers,
    isShown ? { params: { storeId: store.id }, query: { limit: maxLiveCoupons } } : null,
  );
  const claim = useClaim();
  if (!isShown) return null;

  return (
    <>
      <Banner tone="danger" message={claim.error?.message} onDismiss={claim.reset} />
      <QueryState query={offers} compact>
        {({ items }) =>
          items.length > 0 && (
            <RowsCard title={t("tabs.coupons")}>
              {items.map((offer) => (
                <OfferRow key={offer.id} offer={offer} claim={claim} />
              ))}
            </RowsCard>
          )
        }
      </QueryState>
    </>
  );
}
