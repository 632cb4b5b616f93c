import type { Offer } from "@store-stamp/contract/coupons/coupon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import type { PagesQuery } from "@/hooks/api/useApiPages";
import { useClaim } from "@/hooks/coupons/useCoupons";

import OfferRow from "./OfferRow";

interface OfferListProps {
  offers: PagesQuery<Offer>;
  emptyMessage: string;
  header?: ReactNode;
}

export default function OfferList({ offers, emptyMessage, header }: OfferListProps) {
  const { t } = useTranslation();
  const claim = useClaim();
  return (
    <>
      <Banner tone="danger" message={claim.error?.message} onDismiss={claim.reset} />
      <PagedList
        inCard
        query={offers}
        header={header}
        renderItem={(offer) => <OfferRow offer={offer} claim={claim} />}
        empty={
          <EmptyState icon="ticket-outline" title={t("coupons.noOffers")} message={emptyMessage} />
        }
      />
    </>
  );
}
