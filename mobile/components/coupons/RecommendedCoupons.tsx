import { recommend } from "@store-stamp/contract/coupons/coupon";
import { listNearbyOffers } from "@store-stamp/contract/coupons/endpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import RowsCard from "@/components/ui/RowsCard";
import SeeAllButton from "@/components/ui/SeeAllButton";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useClaim, useMyCoupons } from "@/hooks/coupons/useCoupons";
import { usePosition } from "@/hooks/store/usePosition";
import { useUser } from "@/store/session";

import HeldCouponRow from "./HeldCouponRow";
import OfferRow from "./OfferRow";

const couponsShown = 3;

/** Home's section. With nothing to recommend it draws nothing: the tab says why. */
export default function RecommendedCoupons() {
  const { t } = useTranslation();
  const { position } = usePosition();
  const own = useMyCoupons();
  const nearby = useApiPages(listNearbyOffers, useUser() && position && { query: position });
  const claim = useClaim();
  const shown = recommend(own.data ?? [], nearby.data ?? []).slice(0, couponsShown);
  const title = t("coupons.recommended");

  return (
    <>
      <Banner tone="danger" message={claim.error?.message} onDismiss={claim.reset} />
      {shown.length > 0 && (
        <RowsCard
          title={title}
          action={<SeeAllButton of={title} onPress={() => router.navigate("/coupons")} />}
        >
          {shown.map((coupon) =>
            "state" in coupon ? (
              <HeldCouponRow key={coupon.id} coupon={coupon}>
                <Badge label={t("coupons.owned")} />
              </HeldCouponRow>
            ) : (
              <OfferRow key={coupon.id} offer={coupon} claim={claim} />
            ),
          )}
        </RowsCard>
      )}
    </>
  );
}
