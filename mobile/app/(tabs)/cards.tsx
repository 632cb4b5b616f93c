import { useTranslation } from "react-i18next";

import LoyaltyCard from "@/components/cards/LoyaltyCard";
import NoCards from "@/components/cards/NoCards";
import SignInPrompt from "@/components/navigation/SignInPrompt";
import InboxButton from "@/components/notices/InboxButton";
import PagedList from "@/components/ui/PagedList";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useMyCards } from "@/hooks/cards/useMyCards";
import { useUser } from "@/store/session";

export default function CardsRoute() {
  const { t } = useTranslation();
  const user = useUser();
  const cards = useMyCards({ poll: true });
  const count = cards.hasNextPage ? 0 : cards.data?.length;
  const subtitle = count ? t("cards.count", { count }) : undefined;

  return (
    <Screen
      scroll={!user}
      header={<TitleHeader title={t("tabs.cards")} subtitle={subtitle} action={<InboxButton />} />}
    >
      {user ? (
        <PagedList
          query={cards}
          renderItem={(card) => <LoyaltyCard card={card} />}
          empty={<NoCards />}
        />
      ) : (
        <SignInPrompt />
      )}
    </Screen>
  );
}
