import { approvalMinutes, withdrawApproval } from "@store-stamp/contract/auth/lockedTablet";
import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { maskPhone } from "@store-stamp/contract/phone";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { minuteMs } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import type { Receipt } from "@/components/keypad/ReceiptView";
import Banner from "@/components/ui/Banner";
import OfflineBanner from "@/components/ui/OfflineBanner";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { receiptMs } from "@/hooks/keypad/useSale";
import { useFleeting } from "@/hooks/ui/useFleeting";
import { acknowledgeWrites } from "@/services/writes/queue";
import { announce } from "@/utils/announce";

import ApprovalStep from "./ApprovalStep";
import NumberStep from "./NumberStep";
import WelcomeStep from "./WelcomeStep";

type Turn = { step: "approval" } | { step: "number"; amount: number };

interface LockedEarnProps {
  rule: RuleNow;
}

/** One customer's turn. Each step ends by itself, and takes whatever was typed with it. */
export default function LockedEarn({ rule }: LockedEarnProps) {
  const { t } = useTranslation();
  const [turn, setTurn] = useFleeting<Turn>(approvalMinutes * minuteMs);
  const [receipt, showReceipt] = useFleeting<Receipt>(receiptMs);
  const withdraw = useApiMutation(withdrawApproval, { background: true });
  const request = useApiMutation(earn, {
    label: ({ body }) =>
      `${maskPhone(body.phone ?? null)} ${namedAmount(rule.type, earnedBy(rule, body.amount))}`,
    onSuccess(earned, { body }) {
      showReceipt({ earned, maskedPhone: maskPhone(body.phone ?? null) });
      announce(t("keypad.earned", { amount: namedAmount(earned.type, earned.delta) }));
      setTurn(null);
    },
    onError({ code }) {
      if (code === "unsettled") request.reset();
      if (code === "unsettled" || code === "not_approved") setTurn(null);
    },
  });

  function start() {
    request.reset();
    showReceipt(null);
    setTurn({ step: "approval" });
  }

  return (
    <>
      <OfflineBanner message={t("keypad.offline")} />
      <Banner tone="danger" message={request.error?.message} onDismiss={request.reset} />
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
              body: {
                phone,
                amount: turn.amount,
                ruleVersion: rule.version,
                promotionId: rule.promotion?.id,
                privacyVersion,
              },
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
