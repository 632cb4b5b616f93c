import { approvalMinutes, withdrawApproval } from "@store-stamp/contract/auth/lockedTablet";
import { earn, getRule } from "@store-stamp/contract/loyalty/counterEndpoints";
import { earnedBy, type VersionedRule } from "@store-stamp/contract/loyalty/rule";
import { maskPhone } from "@store-stamp/contract/phone";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { getStore } from "@store-stamp/contract/stores/endpoints";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import { type Receipt, receiptMs } from "@/components/keypad/ReceiptView";
import Banner from "@/components/ui/Banner";
import OfflineBanner from "@/components/ui/OfflineBanner";
import UnsettledWrites from "@/components/ui/UnsettledWrites";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFleeting } from "@/hooks/ui/useFleeting";
import { acknowledgeWrites } from "@/services/api/durableWrites";
import { announce } from "@/utils/announce";

import ApprovalStep from "./ApprovalStep";
import NumberStep from "./NumberStep";
import WelcomeStep from "./WelcomeStep";

type Turn = { step: "approval" } | { step: "number"; amount: number };

interface LockedEarnProps {
  rule: VersionedRule;
}

/** One customer's turn. Each step ends by itself, and takes whatever was typed with it. */
export default function LockedEarn({ rule }: LockedEarnProps) {
  const { t } = useTranslation();
  const [turn, setTurn] = useFleeting<Turn>(approvalMinutes * minuteMs);
  const [receipt, showReceipt] = useFleeting<Receipt>(receiptMs);
  const withdraw = useApiMutation(withdrawApproval);
  const request = useApiMutation(earn, {
    refreshes: [getRule, getStore],
    // The next customer may read this label, so it holds no part of the number.
    durable: {
      label: ({ body }) =>
        t("keypad.earn", { amount: namedAmount(rule.type, earnedBy(rule, body.amount)) }),
    },
    onSuccess(earned, { body }) {
      showReceipt({ earned, maskedPhone: maskPhone(body.phone ?? null) });
      announce(t("keypad.earned", { amount: namedAmount(earned.type, earned.delta) }));
      setTurn(null);
    },
    onError: ({ code }) => (code === "unsettled" || code === "not_approved") && setTurn(null),
  });
  const refusal = request.error?.code === "unsettled" ? undefined : request.error?.message;

  function start() {
    request.reset();
    showReceipt(null);
    setTurn({ step: "approval" });
  }

  return (
    <>
      <OfflineBanner message={t("keypad.offline")} />
      <UnsettledWrites endpoints={[earn]} />
      <Banner tone="danger" message={refusal} onDismiss={request.reset} />
      {turn === null && <WelcomeStep rule={rule} receipt={receipt} onStart={start} />}
      {turn?.step === "approval" && (
        <ApprovalStep
          rule={rule}
          onApproved={(amount) => {
            // Staff have approved a new earn, so it must not pass for a retry of an earlier one.
            acknowledgeWrites();
            setTurn({ step: "number", amount });
          }}
          onCancel={() => setTurn(null)}
        />
      )}
      {turn?.step === "number" && (
        <NumberStep
          rule={rule}
          amount={turn.amount}
          isSending={request.isPending}
          onAgree={(phone) =>
            request.mutate({
              body: { phone, amount: turn.amount, ruleVersion: rule.version, privacyVersion },
            })
          }
          onDecline={() => {
            withdraw.mutate({});
            setTurn(null);
          }}
        />
      )}
    </>
  );
}
