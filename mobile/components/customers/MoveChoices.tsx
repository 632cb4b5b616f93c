import type { LedgerEntry } from "@store-stamp/contract/loyalty/card";
import { useTranslation } from "react-i18next";

import type { Redeemable } from "@/components/keypad/CounterRedeemSheet";
import Button from "@/components/ui/Button";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Text from "@/components/ui/Text";
import type { PagesQuery } from "@/hooks/api/useApiPages";
import { formatBalance, formatChange, formatMoment } from "@/utils/format";

interface MoveChoicesProps {
  card: Redeemable;
  ledger: PagesQuery<LedgerEntry>;
  /** Undefined for the whole card. */
  entryIds: string[] | undefined;
  onChange: (entryIds: string[] | undefined) => void;
}

export default function MoveChoices({ card, ledger, entryIds, onChange }: MoveChoicesProps) {
  const { t } = useTranslation();
  const earns = ledger.data?.filter(({ isEarn, undone }) => isEarn && !undone) ?? [];
  return (
    <>
      <Text variant="label">{t("customers.move.what")}</Text>
      <ChoiceTile
        role="checkbox"
        label={t("customers.move.whole")}
        detail={formatBalance(card.type, card.balance)}
        selected={!entryIds}
        onPress={() => onChange(entryIds ? undefined : [])}
      />
      {entryIds &&
        earns.map(({ id, createdAt, delta }) => (
          <ChoiceTile
            key={id}
            role="checkbox"
            label={formatMoment(createdAt)}
            detail={formatChange(delta)}
            selected={entryIds.includes(id)}
            onPress={() =>
              onChange(
                entryIds.includes(id)
                  ? entryIds.filter((other) => other !== id)
                  : [...entryIds, id],
              )
            }
          />
        ))}
      {entryIds && ledger.hasNextPage && (
        <Button
          variant="ghost"
          size="medium"
          label={t("common.loadMore")}
          loading={ledger.isFetchingNextPage}
          onPress={() => void ledger.fetchNextPage()}
        />
      )}
    </>
  );
}
