import type { Coupon } from "@store-stamp/contract/coupons/coupon";
import { groupDigits } from "@store-stamp/contract/language";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import Touchable from "@/components/ui/Touchable";

import CouponRow from "./CouponRow";

interface IssuedCouponRowProps {
  coupon: Coupon;
}

export default function IssuedCouponRow({ coupon }: IssuedCouponRowProps) {
  const { t } = useTranslation();
  const { id, claimed, quota, expired, stopped } = coupon;
  const ended = expired || stopped || claimed >= quota;
  const counts = { claimed: groupDigits(claimed), quota: groupDigits(quota) };
  return (
    <Touchable onPress={() => router.push(`/staff/coupons/${id}`)}>
      <CouponRow coupon={coupon} ended={ended} caption={t("coupons.editor.claimedOf", counts)}>
        {ended && (
          <Badge
            tone="neutral"
            label={t(
              expired ? "coupons.expired" : `coupons.editor.${stopped ? "stopped" : "gone"}`,
            )}
          />
        )}
        <Icon name="chevron-forward" size={18} color="faint" />
      </CouponRow>
    </Touchable>
  );
}
