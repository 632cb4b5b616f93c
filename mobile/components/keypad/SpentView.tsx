import { lookUpCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useSale } from "@/hooks/keypad/useSale";
import { amountOf, type Regular } from "@/store/sale";

import type { CustomerViewProps } from "./CustomerCard";
import { namedAmount } from "./keypadText";
import PadHint from "./PadHint";

interface SpentViewProps extends CustomerViewProps {
  message?: string;
  mayEarn?: Regular;
}

/** After a redemption. The keys are already the next customer's, and one tap earns for this one. */
export default function SpentView({ message, mayEarn, ...view }: SpentViewProps) {
  const { t } = useTranslation();
  const { till, rule, compact, isEarning, onEarn } = view;
  const online = useOnline();
  const amount = useSale(till, amountOf);
  const who = mayEarn && isEarning ? { customerId: mayEarn.customerId } : null;
  const { data: customer, isFetchedAfterMount } = useApiQuery(lookUpCustomer, who && { body: who });
  const isStamps = rule.type === "stamp";
  const what = isStamps
    ? t("keypad.earn", { amount: namedAmount("stamp", earnedBy(rule, amount)) })
    : t("keypad.earnPoints");

  return (
    <PadHint
      compact={compact}
      icon={message ? "gift" : "person-outline"}
      title={message ?? mayEarn?.maskedPhone ?? t("keypad.hint")}
      message={message && mayEarn?.maskedPhone}
    >
      {who && (
        <Button
          variant="soft"
          size={compact ? "small" : "medium"}
          label={compact ? t("keypad.earnToo.short") : t("keypad.earnToo.long", { what })}
          disabled={!online || !customer || !isFetchedAfterMount}
          onPress={() => {
            if (!isStamps) till.dispatch({ type: "chosen", ...who });
            else if (customer) onEarn({ customer, who });
          }}
        />
      )}
    </PadHint>
  );
}
