import { canRedeem } from "@store-stamp/contract/loyalty/terms";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import CardMark from "@/components/cards/CardMark";
import { cardStatus } from "@/components/cards/cardStatus";
import { cardPalette, cardStyle } from "@/components/cards/cardStyle";
import SignInPrompt from "@/components/navigation/SignInPrompt";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import SeeAllButton from "@/components/ui/SeeAllButton";
import Text from "@/components/ui/Text";
import { useMyCards } from "@/hooks/cards/useMyCards";
import { useUser } from "@/store/session";
import { formatPoints } from "@/utils/format";

const cardsShown = 3;

export default function CardsPreview() {
  const { t } = useTranslation();
  const cards = useMyCards();
  if (!useUser()) return <SignInPrompt />;

  return (
    <QueryState query={cards} compact={cards.data === undefined}>
      {(loaded) => (
        <RowsCard
          title={t("tabs.cards")}
          action={<SeeAllButton of={t("tabs.cards")} onPress={() => router.navigate("/cards")} />}
        >
          {loaded.length === 0 && (
            <Row icon="albums-outline" title={t("cards.empty")} subtitle={t("cards.emptyHelp")} />
          )}
          {loaded.slice(0, cardsShown).map((card) => (
            <Row
              key={card.id}
              leading={<CardMark look={cardStyle(card.look, card.storeCategory)} />}
              title={card.storeName}
              subtitle={canRedeem(card) ? t("cards.readyNow") : cardStatus(card)}
              trailing={
                <Text variant="strong" color={cardPalette(card.look.color).color}>
                  {card.type === "stamp"
                    ? `${card.balance}/${card.threshold}`
                    : formatPoints(card.balance)}
                </Text>
              }
              onPress={() => router.push(`/cards/${card.id}`)}
            />
          ))}
        </RowsCard>
      )}
    </QueryState>
  );
}
