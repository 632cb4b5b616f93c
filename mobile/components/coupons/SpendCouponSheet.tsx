import { discountOn, type UserCoupon } from "@store-stamp/contract/coupons/coupon";
import { spendCoupon } from "@store-stamp/contract/coupons/endpoints";
import type { ReplyOf } from "@store-stamp/contract/http/endpoint";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import NumberField from "@/components/ui/NumberField";
import Summary from "@/components/ui/Summary";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { formatWon } from "@/utils/format";

import { conditionsText, discountText } from "./couponText";

interface SpendCouponSheetProps {
  coupon: UserCoupon;
  onSpent: (result: ReplyOf<typeof spendCoupon>) => void;
  onClose: () => void;
}

export default function SpendCouponSheet({ coupon, onSpent, onClose }: SpendCouponSheetProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(spendCoupon.body, { purchaseAmount: NaN });
  const amount = useFormField({ control: form.control, name: "purchaseAmount" });
  const spend = useApiMutation(spendCoupon, { onSuccess: onSpent });
  const submit = form.handleSubmit((body) => spend.mutate({ params: { id: coupon.id }, body }));
  const won = spendCoupon.body.shape.purchaseAmount.safeParse(amount.value).data ?? 0;
  const discount = won < coupon.minSpend ? 0 : discountOn(coupon, won);

  return (
    <ConfirmSheet
      open
      title={coupon.title}
      subtitle={`${discountText(coupon)} · ${conditionsText(coupon)}`}
      confirmLabel={t("coupons.counter.confirm")}
      loading={spend.isPending}
      error={spend.error?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <NumberField {...amount} label={t("coupons.counter.amount")} unit={t("coupons.editor.won")} />
      <Summary
        lines={[
          [t("coupons.counter.discount"), formatWon(discount)],
          [t("coupons.counter.payable"), formatWon(won - discount)],
        ]}
      />
    </ConfirmSheet>
  );
}
