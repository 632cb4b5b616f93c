import { earn, handOverVoucher, undoEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { earnedBy, type VersionedRule } from "@store-stamp/contract/loyalty/rule";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import OfflineBanner from "@/components/ui/OfflineBanner";
import UnsettledWrites from "@/components/ui/UnsettledWrites";
import { useOnline } from "@/hooks/api/useOnline";
import {
  type EarnCheck,
  type FoundCustomer,
  repeatCheckFor,
  useCounterEarn,
} from "@/hooks/keypad/useCounterEarn";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import {
  isFirstEarn,
  searchableDigits,
  useCustomerLookup,
  useSearchedDigits,
} from "@/hooks/keypad/useCustomerLookup";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { useFleeting } from "@/hooks/ui/useFleeting";
import { createEarnDraft } from "@/store/earnDraft";
import { announce } from "@/utils/announce";

import CounterActivity from "./CounterActivity";
import CounterRedeemSheet, { type Redeemable } from "./CounterRedeemSheet";
import CustomerCard from "./CustomerCard";
import EarnCheckSheet from "./EarnCheckSheet";
import HandOverSheet, { type WaitingVoucher } from "./HandOverSheet";
import KeypadLayout from "./KeypadLayout";
import { namedAmount } from "./keypadText";
import PadCard from "./PadCard";
import { type Receipt, receiptMs } from "./ReceiptView";
import StampsStepper from "./StampsStepper";

interface KeypadProps {
  /** Give the keypad the rule's type as its `key`: a draft is for stamps or for points. */
  rule: VersionedRule;
}

export default function Keypad({ rule }: KeypadProps) {
  const { t } = useTranslation();
  const layout = useCounterLayout();
  const online = useOnline();
  const store = useOwnStore().data;
  const isEarning = store?.services.stamps !== false;

  const [draft] = useState(() => createEarnDraft(rule.type));
  const searched = useSearchedDigits(draft);
  const lookup = useCustomerLookup(draft, searched);
  const [receipt, showReceipt] = useFleeting<Receipt>(receiptMs);
  const [checking, setChecking] = useState<(FoundCustomer & { check: EarnCheck }) | null>(null);
  const [redeeming, setRedeeming] = useState<Redeemable | null>(null);
  const [handing, setHanding] = useState<WaitingVoucher | null>(null);
  const earning = useCounterEarn(draft, rule, (earned, maskedPhone) => {
    showReceipt({ earned, maskedPhone });
    announce(t("keypad.earned", { amount: namedAmount(earned.type, earned.delta) }));
  });

  const found = lookup.state === "found" ? lookup : null;
  const compact = layout === "phone";

  function send(customer: FoundCustomer, confirmed?: EarnCheck) {
    setChecking(null);
    showReceipt(null);
    // A double tap finds the draft already handed off.
    if (draft.phone.digits()) void earning.send(customer, confirmed);
  }

  function submit() {
    // Never act on a preview of digits that have since changed.
    if (searched !== searchableDigits(draft) || lookup.state === "loading") return;
    if (lookup.state === "offered") return draft.choose(lookup.customerId);
    if (!found) return draft.store.setState({ field: "phone" });
    if (draft.amount() === 0) return draft.store.setState({ field: "won" });
    if (!isEarning || earnedBy(rule, draft.amount()) === 0) return;
    // Only a tablet on its side has room for the whole privacy text beside the keys.
    const needsPrivacyText = layout !== "sideways" && isFirstEarn(found.customer);
    const check = repeatCheckFor(found) ?? (needsPrivacyText ? "consent" : null);
    if (check) setChecking({ ...found, check });
    else send(found);
  }

  const alerts = (
    <>
      <OfflineBanner message={t("keypad.offline")} />
      {!isEarning && <Banner tone="neutral" message={t("keypad.earningOff")} />}
      <Banner
        tone="danger"
        title={earning.refusal ? t("keypad.notEarned", { label: earning.refusal.label }) : ""}
        message={earning.refusal?.message}
        onDismiss={earning.dismissRefusal}
      />
      <UnsettledWrites endpoints={[earn, redeem, undoEntry, handOverVoucher]} />
    </>
  );

  return (
    <>
      <KeypadLayout
        layout={layout}
        alerts={alerts}
        pad={
          <PadCard
            {...{ draft, rule, compact }}
            standIn={found && "customerId" in found.who ? found.customer.maskedPhone : undefined}
            canEarn={found !== null && isEarning}
            disabled={!online}
            onSubmit={submit}
          />
        }
        customer={
          <CustomerCard
            {...{ draft, rule, lookup, receipt, compact, isEarning }}
            category={store?.category ?? ""}
            isSending={earning.isSending}
            onRedeem={setRedeeming}
            onHandOver={setHanding}
          />
        }
        amount={
          rule.type === "stamp" &&
          !compact && (
            <Card>
              <StampsStepper draft={draft} />
            </Card>
          )
        }
        activity={<CounterActivity />}
      />
      {checking && (
        <EarnCheckSheet
          kind={checking.check}
          customer={checking.customer}
          amount={namedAmount(rule.type, earnedBy(rule, draft.amount()))}
          onConfirm={() => send(checking, checking.check)}
          onClose={() => setChecking(null)}
        />
      )}
      {handing && <HandOverSheet voucher={handing} onClose={() => setHanding(null)} />}
      {redeeming && (
        <CounterRedeemSheet
          card={redeeming}
          onRedeemed={(message) => showReceipt({ message, cardId: redeeming.id })}
          onClose={() => setRedeeming(null)}
        />
      )}
    </>
  );
}
