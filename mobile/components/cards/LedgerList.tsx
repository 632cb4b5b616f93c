import type { LedgerEntry } from "@store-stamp/contract/loyalty/card";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";
import PagedList from "@/components/ui/PagedList";
import type { PagesQuery } from "@/hooks/api/useApiPages";

import LedgerRow from "./LedgerRow";

interface LedgerListProps {
  ledger: PagesQuery<LedgerEntry>;
  type: CardType;
  /** What a tap on an entry does, if anything. */
  actionOf?: (entry: LedgerEntry) => (() => void) | undefined;
  /** The cards above the history, which scroll with it. */
  children: ReactNode;
}

export default function LedgerList({ ledger, type, actionOf, children }: LedgerListProps) {
  const { t } = useTranslation();
  return (
    <PagedList
      compact
      query={ledger}
      header={children}
      inCard={t("cards.ledger")}
      renderItem={(entry) => <LedgerRow entry={entry} type={type} onPress={actionOf?.(entry)} />}
      empty={<EmptyState icon="receipt-outline" title={t("cards.emptyLedger")} />}
    />
  );
}
