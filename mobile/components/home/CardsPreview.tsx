import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { cardStatus } from "@/components/cards/cardStatus";
import SignInPrompt from "@/components/navigation/SignInPrompt";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import SeeAllButton from "@/components/ui/SeeAllButton";
import Text from "@/components/ui/Text";
import { useMyCards } from "@/hooks/cards/useMyCards";
import { useUser } from "@/store/session";
import { categoryIcon } from "@/utils/categoryIcon";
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
              icon={categoryIcon(card.storeCategory)}
              title={card.storeName}
              subtitle={card.redeemable ? t("cards.readyNow") : cardStatus(card)}
              trailing={
                <Text variant="strong" color="brand">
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
