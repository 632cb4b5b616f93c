import type { UserCoupon } from "@store-stamp/contract/coupons/coupon";
import { listCounterCoupons } from "@store-stamp/contract/coupons/endpoints";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import RowsCard from "@/components/ui/RowsCard";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { formatWon } from "@/utils/format";

import HeldCouponRow from "./HeldCouponRow";
import SpendCouponSheet from "./SpendCouponSheet";
import UndoCouponButton from "./UndoCouponButton";

interface CounterCouponsProps {
  /** Give it a `key` that changes with the customer. */
  of: { phone: string } | { customerId: string };
  empty?: ReactNode;
  /** Takes the confirmation, in place of showing it here. */
  onSpent?: (message: string, coupon: UserCoupon) => void;
}

/** A customer's coupons of this store, for staff to mark as used. */
export default function CounterCoupons({ of: body, empty, onSpent }: CounterCouponsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const coupons = useApiQuery(listCounterCoupons, { body });
  const [chosen, setChosen] = useState<UserCoupon | null>(null);
  const [outcome, setOutcome] = useState<string | null>(null);

  const rowOf = (coupon: UserCoupon) => (
    <HeldCouponRow
      key={coupon.id}
      coupon={coupon}
      hideStore
      undo={
        coupon.undoable && <UndoCouponButton coupon={coupon} onUndone={() => setOutcome(null)} />
      }
    >
      <Button
        size="medium"
        label={t("coupons.counter.use")}
        aria-label={t("coupons.counter.useLabel", { title: coupon.title })}
        disabled={!online}
        onPress={() => setChosen(coupon)}
      />
    </HeldCouponRow>
  );
  return (
    <>
      <Banner icon="checkmark-circle" message={outcome} />
      <QueryState query={coupons} compact={!empty}>
        {({ items }) =>
          items.length === 0 ? (
            empty
          ) : (
            <RowsCard title={t("tabs.coupons")}>{items.map(rowOf)}</RowsCard>
          )
        }
      </QueryState>
      {chosen && (
        <SpendCouponSheet
          coupon={chosen}
          onClose={() => setChosen(null)}
          onSpent={({ discount, payable }) => {
            setChosen(null);
            const amounts = { discount: formatWon(discount), payable: formatWon(payable) };
            const message = t("coupons.counter.done", amounts);
            if (onSpent) onSpent(message, chosen);
            else setOutcome(message);
          }}
        />
      )}
    </>
  );
}
