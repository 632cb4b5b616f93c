import { canRedeem } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useCard } from "@/hooks/cards/useCard";
import { useMyCards } from "@/hooks/cards/useMyCards";

import BalanceCard from "./BalanceCard";
import LedgerList from "./LedgerList";
import RedeemFooter from "./RedeemFooter";
import VouchersCard from "./VouchersCard";

const pastVouchersShown = 2;

interface CardDetailProps {
  id: string;
}

export default function CardDetail({ id }: CardDetailProps) {
  const { t } = useTranslation();
  const myCards = useMyCards();
  const listed = myCards.data?.find((one) => one.id === id);
  // Staff may open a customer's card too, and that must not stay on their device.
  const { card: loaded, ledger } = useCard(id, { offlineCopy: listed !== undefined });
  // The list's copy stands in until the card has loaded, and when it cannot.
  const query = {
    ...loaded,
    data: loaded.data ?? (listed && { ...listed, vouchers: [] }),
    dataUpdatedAt: loaded.dataUpdatedAt || myCards.dataUpdatedAt,
  };
  const card = usableData(query);

  return (
    <Screen
      scroll={false}
      header={<BackHeader title={card?.storeName ?? t("tabs.cards")} fallback="/cards" />}
      footer={card && canRedeem(card) && <RedeemFooter card={card} />}
    >
      <QueryState query={query}>
        {({ vouchers, ...shown }) => (
          <LedgerList ledger={ledger} type={shown.type}>
            <VouchersCard
              title={t("cards.voucher.title")}
              vouchers={vouchers.filter(({ state }) => state === "waiting")}
            />
            <BalanceCard card={shown} />
            <VouchersCard
              title={t("cards.voucher.past")}
              vouchers={vouchers
                .filter(({ state }) => state !== "waiting")
                .slice(0, pastVouchersShown)}
            />
          </LedgerList>
        )}
      </QueryState>
    </Screen>
  );
}
