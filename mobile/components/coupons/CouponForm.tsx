import { type Coupon, couponInput, discountTypes } from "@store-stamp/contract/coupons/coupon";
import { addCoupon, changeCoupon } from "@store-stamp/contract/coupons/endpoints";
import { addDays, seoulDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import FormDayField from "@/components/form/FormDayField";
import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";
import { goBack } from "@/utils/goBack";

import WithdrawCouponButton from "./WithdrawCouponButton";

function blankCoupon() {
  const today = seoulDay(Date.now());
  const period = { validFrom: today, validTo: addDays(today, 30) };
  return {
    title: "",
    discountType: "amount",
    value: NaN,
    minSpend: 0,
    quota: 100,
    ...period,
  } as const;
}

const leave = () => goBack("/staff/coupons");

interface CouponFormProps {
  /** Left out for a new one. */
  coupon?: Coupon;
}

export default function CouponForm({ coupon }: CouponFormProps) {
  const { t } = useTranslation("translation", { keyPrefix: "coupons.editor" });
  const { t: common } = useTranslation("translation", { keyPrefix: "common" });
  const storeId = useOwnStoreId();
  const { control, handleSubmit, formState } = useSchemaForm(couponInput, coupon ?? blankCoupon());
  const type = useFormField({ control, name: "discountType" });
  const add = useApiMutation(addCoupon, { onSuccess: leave });
  const change = useApiMutation(changeCoupon, { onSuccess: leave });
  const save = coupon ? change : add;
  const submit = handleSubmit((body) =>
    coupon
      ? change.mutate({ params: { id: coupon.id }, body })
      : add.mutate({ params: { storeId }, body }),
  );
  const isFixed = coupon !== undefined && coupon.claimed > 0;
  const isPercent = type.value === "percent";

  return (
    <Screen
      header={<BackHeader title={t(coupon ? "edit" : "add")} fallback="/staff/coupons" />}
      footer={
        <>
          <Banner tone="danger" message={save.error?.message} />
          <Button label={common("save")} loading={save.isPending} onPress={submit} />
        </>
      }
    >
      {isFixed && <Banner icon="information-circle-outline" message={t("fixed")} />}
      <Card>
        <FormTextField
          control={control}
          name="title"
          label={t("name")}
          placeholder={t("namePlaceholder")}
        />
        {!isFixed && (
          <PillSelector
            role="radio"
            layout="fill"
            label={t("type")}
            options={discountTypes.map((value) => ({ value, label: t(`types.${value}`) }))}
            value={type.value}
            onChange={type.onChange}
          />
        )}
        <FormNumberField
          control={control}
          name="value"
          label={t(isPercent ? "values.percent" : "values.amount")}
          unit={isPercent ? "%" : t("won")}
          readOnly={isFixed}
        />
        <FormNumberField
          control={control}
          name="minSpend"
          label={t("minSpend")}
          hint={t("minSpendHint")}
          unit={t("won")}
          readOnly={isFixed}
        />
      </Card>
      <Card>
        <FormDayField control={control} name="validFrom" label={t("validFrom")} />
        <FormDayField
          control={control}
          name="validTo"
          label={t("validTo")}
          hint={t("validToHint")}
        />
        <FormNumberField control={control} name="quota" label={t("quota")} hint={t("quotaHint")} />
      </Card>
      {coupon && !formState.isDirty && <WithdrawCouponButton coupon={coupon} onDone={leave} />}
      <DiscardGuard when={formState.isDirty && (save.isIdle || save.isError)} />
    </Screen>
  );
}
