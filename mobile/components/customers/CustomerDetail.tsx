import { lookUpCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import CounterCoupons from "@/components/coupons/CounterCoupons";
import { lastVisit } from "@/components/keypad/keypadText";
import WaitingVouchersCard from "@/components/keypad/WaitingVouchersCard";
import BackHeader from "@/components/ui/BackHeader";
import PillSelector from "@/components/ui/PillSelector";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";

import CardHistory from "./CardHistory";
import RegularNote from "./RegularNote";

interface CustomerDetailProps {
  customerId: string;
}

export default function CustomerDetail({ customerId }: CustomerDetailProps) {
  const { t } = useTranslation();
  const query = useApiQuery(lookUpCustomer, { body: { customerId } }, { poll: true });
  const [chosenType, setChosenType] = useState<CardType | null>(null);
  const title = usableData(query)?.maskedPhone ?? t("keypad.customer");

  return (
    <Screen scroll={false} header={<BackHeader title={title} fallback="/staff/customers" />}>
      <QueryState query={query}>
        {(customer) => {
          const { maskedPhone, visits, waitingVouchers } = customer;
          const cards = [...customer.cards].sort((a, b) => a.type.localeCompare(b.type));
          const card =
            cards.find(({ type }) => type === chosenType) ??
            cards.find(({ stillEarning }) => stillEarning) ??
            cards[0];
          if (!card) return null;
          return (
            <CardHistory key={card.id} card={{ ...card, maskedPhone }} customer={customer}>
              <RegularNote customer={customer} />
              <Text color="muted">
                {[t("customers.visits", { count: visits }), lastVisit(customer)]
                  .filter(Boolean)
                  .join(" · ")}
              </Text>
              {cards.length > 1 && (
                <PillSelector
                  layout="fill"
                  label={t("customers.cards")}
                  options={cards.map(({ type }) => ({ value: type, label: t(`rule.${type}`) }))}
                  value={card.type}
                  onChange={setChosenType}
                />
              )}
              <WaitingVouchersCard
                vouchers={waitingVouchers.map((voucher) => ({ ...voucher, maskedPhone }))}
              />
              <CounterCoupons of={{ customerId }} />
            </CardHistory>
          );
        }}
      </QueryState>
    </Screen>
  );
}
