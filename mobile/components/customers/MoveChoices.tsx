import type { LedgerEntry } from "@store-stamp/contract/loyalty/card";
import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import MoreButton from "@/components/ui/MoreButton";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Text from "@/components/ui/Text";
import type { PagesQuery } from "@/hooks/api/useApiPages";
import { formatChange, formatMoment } from "@/utils/format";

interface MoveChoicesProps {
  customer: CounterCustomer;
  ledger: PagesQuery<LedgerEntry>;
  /** Undefined for a change of number. */
  entryIds: string[] | undefined;
  onChange: (entryIds: string[] | undefined) => void;
}

export default function MoveChoices({ customer, ledger, entryIds, onChange }: MoveChoicesProps) {
  const { t } = useTranslation();
  const earns = ledger.data?.filter(({ isEarn, undone }) => isEarn && !undone) ?? [];
  const { cards, waitingVouchers, visits, name, memo } = customer;
  const everything = [
    ...cards.map(({ type, balance }) => namedAmount(type, balance)),
    waitingVouchers.length > 0 && t("customers.move.vouchers", { count: waitingVouchers.length }),
    visits > 0 && t("customers.visits", { count: visits }),
    (name || memo) && t("customers.regular.title"),
  ];
  return (
    <>
      <Text variant="label">{t("customers.move.what")}</Text>
      <ChoiceTile
        role="checkbox"
        label={t("customers.move.whole")}
        subtitle={everything.filter(Boolean).join(" · ")}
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
      {entryIds && <MoreButton query={ledger} />}
    </>
  );
}
