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
import {
  searchableDigits,
  useCustomerLookup,
  useSearchedDigits,
} from "@/hooks/keypad/useCustomerLookup";
import { useTill } from "@/hooks/keypad/useSale";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { amountOf } from "@/store/sale";

import CounterActivity from "./CounterActivity";
import CustomerCard from "./CustomerCard";
import KeypadLayout from "./KeypadLayout";
import KeypadTray from "./KeypadTray";
import PadCard from "./PadCard";
import SaleSheets from "./SaleSheets";
import StampsStepper from "./StampsStepper";

interface KeypadProps {
  /** Give the keypad the rule's type as its `key`: a sale is for stamps or for points. */
  rule: RuleNow;
}

export default function Keypad({ rule }: KeypadProps) {
  const { t } = useTranslation();
  const layout = useCounterLayout();
  const online = useOnline();
  const store = useOwnStore().data;
  const isEarning = store?.services.stamps !== false;

  const till = useTill(rule.type);
  const searched = useSearchedDigits(till);
  const lookup = useCustomerLookup(till, searched);
  const { earnFor, confirm } = useCounterEarn(till, rule);
  const found = lookup.state === "found" ? lookup : null;
  const compact = layout === "phone";

  function submit() {
    const sale = till.store.getState();
    // Never act on a preview of digits that have since changed.
    if (searched !== searchableDigits(sale) || lookup.state === "loading") return;
    if (lookup.state === "offered")
      till.dispatch({ type: "chosen", customerId: lookup.customerId });
    else if (!found) till.dispatch({ type: "goTo", step: { name: "number" } });
    else if (amountOf(sale) === 0) till.dispatch({ type: "goTo", step: { name: "amount" } });
    else if (isEarning) earnFor(found);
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
        tray={<KeypadTray {...{ till, compact }} />}
        pad={
          <PadCard
            {...{ till, rule, compact }}
            standIn={found && "customerId" in found.who ? found.customer.maskedPhone : undefined}
            canEarn={found !== null && isEarning}
            disabled={!online}
            onSubmit={submit}
          />
        }
        customer={
          <CustomerCard
            {...{ till, rule, lookup, compact, isEarning }}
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
            {compact && found && <RegularNote customer={found.customer} />}
            <CounterActivity />
          </>
        }
      />
      <SaleSheets {...{ till, rule }} onConfirmEarn={confirm} />
    </>
  );
}
