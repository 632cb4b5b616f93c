import type { UserCoupon } from "@store-stamp/contract/coupons/coupon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import { formatMoment, formatWon } from "@/utils/format";

import CouponRow from "./CouponRow";

interface HeldCouponRowProps {
  coupon: UserCoupon;
  hideStore?: boolean;
  /** Shown while it can be used. At other times a badge says why not. */
  children?: ReactNode;
  /** In place of the badge, for one that has just been used. */
  undo?: ReactNode;
}

export default function HeldCouponRow({ coupon, hideStore, children, undo }: HeldCouponRowProps) {
  const { t } = useTranslation();
  const { state, started, usedAt, discount } = coupon;
  const hindrance = state !== "owned" ? state : started ? null : "upcoming";
  return (
    <CouponRow
      coupon={coupon}
      caption={hideStore ? undefined : coupon.storeName}
      opensStore={!hideStore}
      ended={state !== "owned"}
      detail={
        usedAt
          ? t("coupons.usedAt", { moment: formatMoment(usedAt), amount: formatWon(discount ?? 0) })
          : undefined
      }
    >
      {undo || (hindrance ? <Badge tone="neutral" label={t(`coupons.${hindrance}`)} /> : children)}
    </CouponRow>
  );
}
