import { getIssuedCoupon } from "@store-stamp/contract/coupons/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import CouponForm from "@/components/coupons/CouponForm";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export default function EditCouponRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const coupon = useApiQuery(getIssuedCoupon, { params: { id } });
  // A form starts from what it is first given, which must not be a copy from before the last save.
  if (coupon.data && coupon.isFetchedAfterMount) return <CouponForm coupon={coupon.data} />;
  return (
    <Screen header={<BackHeader title={t("coupons.editor.edit")} fallback="/staff/coupons" />}>
      <QueryState query={{ ...coupon, data: undefined }} />
    </Screen>
  );
}
