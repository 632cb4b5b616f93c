import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";

import { type Till, useSale } from "@/hooks/keypad/useSale";
import { amountOf } from "@/store/sale";

import CounterRedeemSheet from "./CounterRedeemSheet";
import EarnCheckSheet from "./EarnCheckSheet";
import HandOverSheet from "./HandOverSheet";
import { namedAmount } from "./keypadText";

interface SaleSheetsProps {
  till: Till;
  rule: RuleNow;
  onConfirmEarn: () => void;
}

/** The sheet of the sale's step, if it has one. */
export default function SaleSheets({ till, rule, onConfirmEarn }: SaleSheetsProps) {
  const step = useSale(till, (sale) => sale.step);
  const amount = useSale(till, amountOf);
  const onClose = () => till.dispatch({ type: "sheetClosed" });
  const onDone = (message: string) => till.dispatch({ type: "spent", message });
  switch (step.name) {
    case "checking":
      return (
        <EarnCheckSheet
          kind={step.check}
          customer={step.found.customer}
          amount={namedAmount(rule.type, earnedBy(rule, amount))}
          onConfirm={onConfirmEarn}
          onClose={onClose}
        />
      );
    case "redeeming":
      return <CounterRedeemSheet card={step.card} onRedeemed={onDone} onClose={onClose} />;
    case "handingOver":
      return <HandOverSheet voucher={step.voucher} onHandedOver={onDone} onClose={onClose} />;
    default:
      return null;
  }
}
