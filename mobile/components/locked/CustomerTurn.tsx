import { withdrawApproval } from "@store-stamp/contract/auth/lockedTablet";
import { getFirstCardLink } from "@store-stamp/contract/devices/cardLinks";
import { earn } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { maskPhone } from "@store-stamp/contract/phone";
import { privacyVersion } from "@store-stamp/contract/privacy";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { namedAmount } from "@/components/keypad/keypadText";
import type { Receipt } from "@/components/keypad/ReceiptView";
import OfflineBanner from "@/components/ui/OfflineBanner";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { receiptMs } from "@/hooks/keypad/useSale";
import { announce } from "@/utils/announce";

import NumberStep from "./NumberStep";
import WelcomeStep from "./WelcomeStep";

/** Time to find a phone and open its camera. */
const cardLinkMs = 45_000;

export interface Approval {
  id: string;
  /** Stamps, or won paid. */
  amount: number;
}

interface CustomerTurnProps {
  rule: RuleNow;
  /** The earn that staff allow now. */
  approval: Approval | null;
  /** The customer has given a number, or declined. */
  onOver: () => void;
  /** On a locked tablet, where staff approve on this same screen. */
  onStart?: () => void;
}

/** What customers see. A number leaves the screen as it is sent, and the tray shows any failure. */
export default function CustomerTurn({ rule, approval, onOver, onStart }: CustomerTurnProps) {
  const { t } = useTranslation();
  const [receipt, setReceipt] = useState<(Receipt & { approvalId: string }) | null>(null);
  if (approval && receipt && receipt.approvalId !== approval.id) setReceipt(null);

  const withdraw = useApiMutation(withdrawApproval, { background: true });
  // By the time that a late answer comes, someone else may be standing here.
  const request = useApiMutation(earn, { evenOffline: true, onError: () => request.reset() });
  const query = receipt && { query: { approvalId: receipt.approvalId } };
  const cardUrl = useApiQuery(getFirstCardLink, query, { staleMs: cardLinkMs }).data?.url;

  useEffect(() => {
    if (!receipt) return;
    const timer = setTimeout(() => setReceipt(null), cardUrl ? cardLinkMs : receiptMs);
    return () => clearTimeout(timer);
  }, [receipt, cardUrl]);

  function send({ id: approvalId, amount }: Approval, phone: string) {
    const maskedPhone = maskPhone(phone);
    request.mutate(
      { body: { phone, amount, approvalId, promotionId: rule.promotion?.id, privacyVersion } },
      {
        isAnother: true,
        label: `${maskedPhone} ${namedAmount(rule.type, earnedBy(rule, amount))}`,
        onSuccess(earned) {
          setReceipt({ earned, maskedPhone, approvalId });
          announce(t("keypad.earned", { amount: namedAmount(earned.type, earned.delta) }));
        },
      },
    );
    onOver();
  }

  if (approval) {
    return (
      <NumberStep
        key={approval.id}
        rule={rule}
        amount={approval.amount}
        onAgree={(phone) => send(approval, phone)}
        onDecline={() => {
          withdraw.mutate({ query: { approvalId: approval.id } });
          onOver();
        }}
      />
    );
  }
  return (
    <>
      <OfflineBanner message={t("locked.offline")} />
      <WelcomeStep
        {...{ rule, receipt, cardUrl, onStart }}
        isSending={request.isPending}
        onDone={() => setReceipt(null)}
      />
    </>
  );
}
