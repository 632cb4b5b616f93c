import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import { useMyCoupons } from "@/hooks/coupons/useCoupons";

import HeldCouponRow from "./HeldCouponRow";

interface MyCouponsProps {
  onFindNearby: () => void;
}

export default function MyCoupons({ onFindNearby }: MyCouponsProps) {
  const { t } = useTranslation();
  const coupons = useMyCoupons({ poll: true });
  const hasOneToUse = coupons.data?.some(({ state }) => state === "owned");
  return (
    <PagedList
      inCard
      query={coupons}
      header={hasOneToUse && <Banner icon="call-outline" message={t("coupons.howToUse")} />}
      renderItem={(coupon) => <HeldCouponRow coupon={coupon} />}
      empty={
        <EmptyState icon="ticket-outline" title={t("coupons.none")} message={t("coupons.noneHelp")}>
          <Button label={t("coupons.findNearby")} onPress={onFindNearby} />
        </EmptyState>
      }
    />
  );
}
