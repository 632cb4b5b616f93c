import { askForNumber } from "@store-stamp/contract/devices/asks";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { askPollMs, useCounterTablet } from "@/hooks/devices/useCounterTablet";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { amountOf, hasBegun } from "@/store/sale";

interface AskButtonProps {
  till: Till;
  rule: RuleNow;
  disabled: boolean;
  /** The keypad's own button, which has the place once staff type a number. */
  children: ReactNode;
}

/** Sends the amount to the counter tablet, where the customer types their number. */
export default function AskButton({ till, rule, disabled, children }: AskButtonProps) {
  const { t } = useTranslation();
  const { tablet } = useCounterTablet();
  const isBusy = tablet?.ask?.state === "open";
  useCounterTablet(isBusy ? askPollMs : true);
  const amount = useSale(till, (sale) => (!tablet || hasBegun(sale) ? null : amountOf(sale)));
  const ask = useApiMutation(askForNumber);
  const isSending = useWritesUnderWay(askForNumber).length > 0;
  if (!tablet || amount === null) return children;

  const delta = earnedBy(rule, amount);
  const earned = namedAmount(rule.type, delta);
  const send = () => {
    if (amount === 0) return till.dispatch({ type: "goTo", step: { name: "amount" } });
    const input = { params: { id: tablet.id }, body: { amount, type: rule.type } };
    ask.mutate(input, { label: `${tablet.name} ${earned}` });
    till.dispatch({ type: "earning" });
  };
  const whyNot = t(amount === 0 ? "devices.ask.amountFirst" : "keypad.tooSmall");
  return (
    <Button
      variant="dark"
      icon="tablet-landscape-outline"
      label={delta > 0 ? t("devices.ask.send", { amount: earned }) : whyNot}
      loading={isSending}
      disabled={disabled || (amount > 0 && (isBusy || delta === 0))}
      onPress={send}
    />
  );
}
