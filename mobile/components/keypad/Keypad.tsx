import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { useTranslation } from "react-i18next";

import { cardStyle } from "@/components/cards/cardStyle";
import RegularNote from "@/components/customers/RegularNote";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import { useOnline } from "@/hooks/api/useOnline";
import { useCounterEarn } from "@/hooks/keypad/useCounterEarn";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { searchableDigits } from "@/hooks/keypad/useCustomerLookup";
import { type Till, useFound } from "@/hooks/keypad/useSale";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { amountOf } from "@/store/sale";

import CounterActivity from "./CounterActivity";
import CustomerLookup from "./CustomerLookup";
import KeypadLayout from "./KeypadLayout";
import KeypadTray from "./KeypadTray";
import PadCard from "./PadCard";
import SaleSheets from "./SaleSheets";
import StampsStepper from "./StampsStepper";

function FoundNote({ till }: { till: Till }) {
  const found = useFound(till);
  return found && <RegularNote customer={found.customer} />;
}

interface KeypadProps {
  till: Till;
  rule: RuleNow;
}

export default function Keypad({ till, rule }: KeypadProps) {
  const { t } = useTranslation();
  const layout = useCounterLayout();
  const online = useOnline();
  const store = useOwnStore().data;
  const isEarning = store?.services.stamps !== false;

  const { earnFor, confirm } = useCounterEarn(till, rule);
  const compact = layout === "phone";

  function submit() {
    const sale = till.store.getState();
    const { lookup, digits, chosenId } = till.preview.getState();
    const isOutdated = digits !== searchableDigits(sale) || chosenId !== sale.chosenId;
    if (isOutdated || lookup.state === "loading") return;
    if (lookup.state === "offered")
      till.dispatch({ type: "chosen", customerId: lookup.customerId });
    else if (lookup.state !== "found") till.dispatch({ type: "goTo", step: { name: "number" } });
    else if (amountOf(sale) === 0) till.dispatch({ type: "goTo", step: { name: "amount" } });
    else if (isEarning) earnFor(lookup);
  }

  const alerts = (
    <>
      <OfflineBanner message={t("keypad.offline")} />
      {!isEarning && <Banner tone="neutral" message={t("keypad.earningOff")} />}
    </>
  );

  return (
    <>
      <KeypadLayout
        layout={layout}
        alerts={alerts}
        tray={<KeypadTray till={till} />}
        pad={
          <PadCard {...{ till, rule, compact, isEarning }} disabled={!online} onSubmit={submit} />
        }
        customer={
          <CustomerLookup
            {...{ till, rule, compact, isEarning }}
            look={cardStyle(rule.look, store?.category)}
            onEarn={earnFor}
          />
        }
        amount={
          rule.type === "stamp" &&
          !compact && (
            <Card>
              <StampsStepper till={till} />
            </Card>
          )
        }
        activity={
          <>
            {compact && <FoundNote till={till} />}
            <CounterActivity />
          </>
        }
      />
      <SaleSheets {...{ till, rule }} onConfirmEarn={confirm} />
    </>
  );
}
