import { earn, getCounter } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CardStyle } from "@/components/cards/cardStyle";
import { offerName } from "@/components/promotions/promotionText";
import AskStatus from "@/components/devices/AskStatus";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import type { Lookup } from "@/hooks/keypad/useCustomerLookup";
import { type Till, useSale } from "@/hooks/keypad/useSale";
import { type FoundCustomer, hasBegun } from "@/store/sale";

import type { Redeemable } from "./CounterRedeemSheet";
import EarnPreview from "./EarnPreview";
import { ruleSummary } from "./keypadText";
import OfferedCustomer from "./OfferedCustomer";
import PadHint from "./PadHint";
import ReceiptView from "./ReceiptView";
import SpentView from "./SpentView";
import WaitingVoucherHint from "./WaitingVoucherHint";

export interface CustomerViewProps {
  till: Till;
  rule: RuleNow;
  look: CardStyle;
  compact: boolean;
  isEarning: boolean;
  onEarn: (found: FoundCustomer) => void;
}

interface CustomerCardProps extends CustomerViewProps {
  lookup: Lookup;
}

function Content({ lookup, ...view }: CustomerCardProps) {
  const { t } = useTranslation();
  const { till, rule, compact } = view;
  const receipt = useSale(till, (sale) => sale.receipt);
  const hasNext = useSale(till, (sale) => sale.receipt !== null && hasBegun(sale));
  const isSending = useWritesUnderWay(earn).some(({ state }) => state === "sending");
  const vouchers = useApiQuery(getCounter, compact ? {} : null).data?.waitingVouchers ?? [];
  switch (lookup.state) {
    case "found":
      return <EarnPreview customer={lookup.customer} {...view} />;
    case "offered":
      return (
        <OfferedCustomer
          customer={lookup.customer}
          compact={compact}
          onChoose={() => till.dispatch({ type: "chosen", customerId: lookup.customerId })}
        />
      );
    case "failed":
      return (
        <Banner
          tone="warn"
          message={lookup.message}
          action={
            <Button variant="ghost" size="small" label={t("common.retry")} onPress={lookup.retry} />
          }
        />
      );
    case "tie":
      return (
        <PadHint
          compact={compact}
          icon="people-outline"
          tone="warn"
          title={t("keypad.tie", { count: lookup.matches })}
          message={t("keypad.tieHelp")}
        />
      );
    case "noMatch":
      return (
        <PadHint
          compact={compact}
          icon="keypad-outline"
          title={t("keypad.keepTyping")}
          message={t("keypad.noMatch")}
        />
      );
  }
  if (receipt?.kind === "spent") return <SpentView {...view} {...receipt} />;
  if (receipt) {
    const onRedeem = (card: Redeemable) =>
      till.dispatch({ type: "goTo", step: { name: "redeeming", card } });
    return <ReceiptView {...view} {...{ receipt, onRedeem }} isPast={hasNext} />;
  }
  const waitingFor = lookup.state === "loading" ? "looking" : isSending ? "sending" : null;
  if (compact && !waitingFor && vouchers[0])
    return <WaitingVoucherHint till={till} voucher={vouchers[0]} waiting={vouchers.length} />;
  const hint = (
    <PadHint
      compact={compact}
      icon={waitingFor ? "hourglass-outline" : "keypad-outline"}
      title={t(`keypad.${waitingFor ?? "hint"}`)}
      message={rule.promotion ? offerName(rule.promotion) : ruleSummary(rule)}
    />
  );
  return waitingFor === "sending" ? hint : <AskStatus {...{ till, compact }}>{hint}</AskStatus>;
}

/** Whoever the digits name, or else the last confirmation. Its least height keeps the rest still. */
export default memo(function CustomerCard(props: CustomerCardProps) {
  const { t } = useTranslation();
  const size = props.compact ? "min-h-[84px] gap-1.5 px-3 py-0.5" : "min-h-[244px] gap-3 p-4";
  return (
    <View
      role="region"
      aria-label={t("keypad.customer")}
      className={`justify-center rounded-3xl border border-line bg-surface ${size}`}
    >
      <Content {...props} />
    </View>
  );
});
