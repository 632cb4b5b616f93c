import type { UserCoupon } from "@store-stamp/contract/coupons/coupon";
import { maskPhone, notAMobileNumber, toE164 } from "@store-stamp/contract/phone";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import CounterCoupons from "@/components/coupons/CounterCoupons";
import UndoCouponButton from "@/components/coupons/UndoCouponButton";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import EmptyState from "@/components/ui/EmptyState";
import PhoneField from "@/components/ui/PhoneField";
import Screen from "@/components/ui/Screen";
import { useLanguage } from "@/hooks/ui/useLanguage";

const digitsInANumber = 11;

/** By the whole number, since whoever claimed a nearby coupon may have no card here yet. */
export default function SpendCouponRoute() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [typed, setTyped] = useState("");
  const [outcome, setOutcome] = useState<{ message: string; coupon: UserCoupon } | null>(null);
  const phone = toE164(typed);
  const isWrong = !phone && typed.replace(/\D/g, "").length >= digitsInANumber;

  return (
    <Screen header={<BackHeader title={t("coupons.counter.title")} fallback="/staff" />}>
      <Card>
        <PhoneField
          autoFocus
          label={t("coupons.counter.phone")}
          hint={t("coupons.counter.phoneHint")}
          error={isWrong ? notAMobileNumber[language] : undefined}
          value={typed}
          onChangeText={setTyped}
        />
      </Card>
      {!typed && outcome && (
        <Banner
          icon="checkmark-circle"
          message={outcome.message}
          action={<UndoCouponButton coupon={outcome.coupon} onUndone={() => setOutcome(null)} />}
        />
      )}
      {phone && (
        <CounterCoupons
          key={phone}
          of={{ phone }}
          onSpent={(message, coupon) => {
            setOutcome({ message: `${maskPhone(phone)}: ${message}`, coupon });
            setTyped("");
          }}
          empty={
            <EmptyState
              icon="ticket-outline"
              title={t("coupons.counter.none")}
              message={t("coupons.counter.noneHelp")}
            />
          }
        />
      )}
    </Screen>
  );
}
