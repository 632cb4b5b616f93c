import { getCard } from "@store-stamp/contract/loyalty/cardEndpoints";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import Spinner from "@/components/ui/Spinner";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useMyCards } from "@/hooks/cards/useMyCards";

import { cardStyle } from "./cardStyle";
import VoucherTicket from "./VoucherTicket";

interface VoucherDetailProps {
  cardId: string;
  voucherId: string;
}

/** What the customer shows at the counter. It turns to "used" as the staff hand the reward over. */
export default function VoucherDetail({ cardId, voucherId }: VoucherDetailProps) {
  const { t } = useTranslation();
  const offlineCopy = useMyCards().data?.some(({ id }) => id === cardId);
  const card = useApiQuery(getCard, { params: { id: cardId } }, { poll: true, offlineCopy });
  const cardHref = `/cards/${cardId}` as const;

  return (
    <Screen
      header={<BackHeader title={t("cards.voucher.title")} fallback={cardHref} />}
      footer={
        <Button
          variant="secondary"
          label={t("cards.voucher.toCard")}
          onPress={() => router.dismissTo(cardHref)}
        />
      }
    >
      <QueryState query={card}>
        {({ vouchers, storeName, storeCategory, look }) => {
          const voucher = vouchers.find(({ id }) => id === voucherId);
          if (voucher)
            return (
              <VoucherTicket
                voucher={voucher}
                storeName={storeName}
                look={cardStyle(look, storeCategory)}
              />
            );
          if (!card.isFetchedAfterMount || card.isError) return <Spinner />;
          return (
            <EmptyState tone="warn" icon="ticket-outline" title={t("cards.voucher.missing")} />
          );
        }}
      </QueryState>
    </Screen>
  );
}
