import { useTranslation } from "react-i18next";

import DeleteByLinkButton from "@/components/account/DeleteByLinkButton";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";
import { useCard } from "@/hooks/cards/useCard";
import { LinkTokenContext } from "@/services/api/linkToken";

import BalanceCard from "./BalanceCard";
import BrokenCardLink from "./BrokenCardLink";
import LedgerList from "./LedgerList";
import OpenCardButton from "./OpenCardButton";

interface LinkedCardProps {
  id: string;
}

/** A card as its link shows it: to read, with no sign-in. */
export default function LinkedCard({ id }: LinkedCardProps) {
  const { t } = useTranslation();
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
          <LinkTokenContext value={null}>
            <OpenCardButton id={id} />
          </LinkTokenContext>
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
