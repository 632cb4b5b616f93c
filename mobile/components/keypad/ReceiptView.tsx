import { useTranslation } from "react-i18next";

import StampGrid from "@/components/cards/StampGrid";
import type { Earned } from "@/hooks/useCounterEarn";

import type { Redeemable } from "./CounterRedeemSheet";
import { cardProgress, namedAmount } from "./keypadText";
import PadHint from "./PadHint";
import RedeemButton from "./RedeemButton";

/** How long a confirmation stays before it makes way for the next customer. */
export const receiptMs = 6_000;

/** Of an earn, or of a redemption. */
export type Receipt = { earned: Earned; maskedPhone: string } | { message: string; cardId: string };

interface ReceiptViewProps {
  receipt: Receipt;
  category: string;
  compact: boolean;
  /** Left out on a locked tablet, which cannot redeem. */
  onRedeem?: (card: Redeemable) => void;
}

export default function ReceiptView({ receipt, category, compact, onRedeem }: ReceiptViewProps) {
  const { t } = useTranslation();
  if ("message" in receipt)
    return <PadHint icon="gift" title={receipt.message} compact={compact} />;

  const { earned, maskedPhone } = receipt;
  const { type, balance, delta, threshold } = earned;
  const showsGrid = type === "stamp" && !compact;
  const redeemButton = onRedeem && balance >= threshold && (
    <RedeemButton card={{ ...earned, id: earned.cardId, maskedPhone }} {...{ compact, onRedeem }} />
  );
  return (
    <>
      <PadHint
        icon="checkmark"
        compact={compact || showsGrid}
        title={t("keypad.earned", { amount: namedAmount(type, delta) })}
        message={`${maskedPhone} · ${cardProgress(earned)}`}
      >
        {compact && redeemButton}
      </PadHint>
      {showsGrid && (
        <StampGrid
          filled={balance}
          goal={threshold}
          category={category}
          landingAfter={balance - delta}
        />
      )}
      {!compact && redeemButton}
    </>
  );
}
