import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import DeleteByLinkButton from "@/components/account/DeleteByLinkButton";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useCard } from "@/hooks/cards/useCard";
import { useUser } from "@/store/session";

import BalanceCard from "./BalanceCard";
import BrokenCardLink from "./BrokenCardLink";
import LedgerList from "./LedgerList";

interface LinkedCardProps {
  id: string;
}

/** A card as its link shows it: to read, with no sign-in. */
export default function LinkedCard({ id }: LinkedCardProps) {
  const { t } = useTranslation();
  const user = useUser();
  const { card, ledger } = useCard(id);
  if (card.error?.isFinal) return <BrokenCardLink />;

  return (
    <Screen
      scroll={false}
      header={
        card.data && (
          <TitleHeader
            title={card.data.storeName}
            subtitle={t("cards.link.subtitle", { phone: card.data.maskedPhone })}
          />
        )
      }
      footer={
        <>
          <Button
            label={t(user ? "cards.link.open" : "cards.link.signIn")}
            onPress={() => router.push(`/cards/${id}`)}
          />
          {card.data && <DeleteByLinkButton cardId={id} maskedPhone={card.data.maskedPhone} />}
        </>
      }
    >
      <QueryState query={card}>
        {(shown) => (
          <LedgerList ledger={ledger} type={shown.type}>
            <BalanceCard card={shown} />
          </LedgerList>
        )}
      </QueryState>
    </Screen>
  );
}
