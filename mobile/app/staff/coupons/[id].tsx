import { getIssuedCoupon } from "@store-stamp/contract/coupons/endpoints";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import CouponForm from "@/components/coupons/CouponForm";
import FormLoader from "@/components/form/FormLoader";
import { useApiQuery } from "@/hooks/api/useApiQuery";

export default function EditCouponRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(getIssuedCoupon, { params: { id } });
  return (
    <FormLoader query={query} title={t("coupons.editor.edit")} fallback="/staff/coupons">
      {(coupon) => <CouponForm coupon={coupon} />}
    </FormLoader>
  );
}
