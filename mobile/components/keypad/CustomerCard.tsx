import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import type { Lookup } from "@/hooks/keypad/useCustomerLookup";
import type { EarnDraft } from "@/store/earnDraft";

import type { Redeemable } from "./CounterRedeemSheet";
import EarnPreview from "./EarnPreview";
import type { WaitingVoucher } from "./HandOverSheet";
import { ruleSummary } from "./keypadText";
import OfferedCustomer from "./OfferedCustomer";
import PadHint from "./PadHint";
import ReceiptView, { type Receipt } from "./ReceiptView";

export interface CustomerViewProps {
  draft: EarnDraft;
  rule: Rule;
  /** The store's category, which chooses the stamp's icon. */
  category: string;
  compact: boolean;
  isEarning: boolean;
  receipt: Receipt | null;
  onRedeem: (card: Redeemable) => void;
  onHandOver: (voucher: WaitingVoucher) => void;
}

interface CustomerCardProps extends CustomerViewProps {
  lookup: Lookup;
  isSending: boolean;
}

function Content({ lookup, isSending, ...view }: CustomerCardProps) {
  const { t } = useTranslation();
  const { draft, rule, compact, receipt } = view;
  switch (lookup.state) {
    case "found":
      return <EarnPreview customer={lookup.customer} {...view} />;
    case "offered":
      return (
        <OfferedCustomer
          customer={lookup.customer}
          compact={compact}
          onChoose={() => draft.choose(lookup.customerId)}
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
  if (receipt) return <ReceiptView {...view} receipt={receipt} />;
  const waitingFor = lookup.state === "loading" ? "looking" : isSending ? "sending" : null;
  return (
    <PadHint
      compact={compact}
      icon={waitingFor ? "hourglass-outline" : "keypad-outline"}
      title={t(`keypad.${waitingFor ?? "hint"}`)}
      message={ruleSummary(rule)}
    />
  );
}

/** Whoever the digits name, or else the last confirmation. Its least height keeps the rest still. */
export default function CustomerCard(props: CustomerCardProps) {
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
}
