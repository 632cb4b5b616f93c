import type { UserCoupon } from "@store-stamp/contract/coupons/coupon";
import { unspendCoupon } from "@store-stamp/contract/coupons/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";

interface UndoCouponButtonProps {
  coupon: Pick<UserCoupon, "id" | "title">;
  onUndone: () => void;
}

export default function UndoCouponButton({ coupon, onUndone }: UndoCouponButtonProps) {
  const { t } = useTranslation("translation", { keyPrefix: "coupons.counter" });
  const [asking, setAsking] = useState(false);
  const label = t("undoLabel", { title: coupon.title });
  const undo = useApiMutation(unspendCoupon, {
    label,
    onSuccess() {
      setAsking(false);
      onUndone();
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        size="small"
        label={t("undo")}
        aria-label={label}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={coupon.title}
        message={t("undoHelp")}
        confirmLabel={t("undo")}
        loading={undo.isPending}
        error={undo.error?.message}
        onConfirm={() => undo.mutate({ params: { id: coupon.id } })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
