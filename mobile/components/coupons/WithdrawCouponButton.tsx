import type { Coupon } from "@store-stamp/contract/coupons/coupon";
import { resumeCoupon, withdrawCoupon } from "@store-stamp/contract/coupons/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";

interface WithdrawCouponButtonProps {
  coupon: Coupon;
  onDone: () => void;
}

export default function WithdrawCouponButton({ coupon, onDone }: WithdrawCouponButtonProps) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const withdrawal = useApiMutation(withdrawCoupon, { onSuccess: onDone });
  const resumption = useApiMutation(resumeCoupon, { label: coupon.title });
  const { id, claimed, quota, expired, stopped } = coupon;
  if (claimed > 0 && (expired || claimed >= quota)) return null;
  if (stopped) {
    return (
      <Button
        variant="secondary"
        size="medium"
        label={t("coupons.editor.resume")}
        loading={resumption.isPending}
        onPress={() => resumption.mutate({ params: { id } })}
      />
    );
  }

  const action = claimed === 0 ? "delete" : "stop";
  const label = t(`coupons.editor.${action}`);
  return (
    <>
      <Button variant="danger" size="medium" label={label} onPress={() => setAsking(true)} />
      <ConfirmSheet
        destructive
        open={asking}
        title={coupon.title}
        message={t(`coupons.editor.${action}Help`)}
        confirmLabel={label}
        loading={withdrawal.isPending}
        error={withdrawal.error?.message}
        onConfirm={() => withdrawal.mutate({ params: { id } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
