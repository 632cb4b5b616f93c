import { type Coupon, couponInput, discountTypes } from "@store-stamp/contract/coupons/coupon";
import { addCoupon, changeCoupon } from "@store-stamp/contract/coupons/endpoints";
import { day } from "@store-stamp/contract/http/fields";
import { addDays, minuteMs, seoulDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";

import EditScreen from "@/components/form/EditScreen";
import FormDayField from "@/components/form/FormDayField";
import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import PillSelector from "@/components/ui/PillSelector";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { useNow } from "@/hooks/ui/useNow";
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

const list = "/staff/coupons";

interface CouponFormProps {
  /** Left out for a new one. */
  coupon?: Coupon;
}

export default function CouponForm({ coupon }: CouponFormProps) {
  const { t } = useTranslation("translation", { keyPrefix: "coupons.editor" });
  const storeId = useOwnStoreId();
  const labels = {
    title: t("name"),
    discountType: t("type"),
    value: t(`values.${coupon?.discountType ?? "amount"}`),
    minSpend: t("minSpend"),
    validFrom: t("validFrom"),
    validTo: t("validTo"),
    quota: t("quota"),
  };
  const edit = useEditForm({
    ...{ schema: couponInput, labels, saved: coupon, label: coupon?.title },
    words: { discountType: (type) => t(`types.${type}`) },
    change: { endpoint: changeCoupon, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: addCoupon,
      blank: blankCoupon(),
      input: (body) => ({ params: { storeId }, body }),
    },
  });
  const { control } = edit;
  const type = useFormField({ control, name: "discountType" });
  const isFixed = coupon !== undefined && coupon.claimed > 0;
  const lastDay = day.safeParse(useFormField({ control, name: "validTo" }).value).data;
  const today = seoulDay(useNow(minuteMs));
  const isPercent = type.value === "percent";

  return (
    <EditScreen title={t(coupon ? "edit" : "add")} list={list} edit={edit}>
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
        {lastDay && lastDay < today && <Banner tone="warn" message={t("inThePast")} />}
        <FormNumberField control={control} name="quota" label={t("quota")} hint={t("quotaHint")} />
      </Card>
      {coupon && !edit.isDirty && (
        <WithdrawCouponButton coupon={coupon} onDone={() => goBack(list)} />
      )}
    </EditScreen>
  );
}
