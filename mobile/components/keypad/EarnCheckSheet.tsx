import {
  type CounterCustomer,
  repeatEarnMinutes,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";

import PrivacyText from "@/components/pad/PrivacyText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { isFirstEarn } from "@/hooks/keypad/useCustomerLookup";
import type { EarnCheck } from "@/store/sale";
import { formatTime } from "@/utils/format";

interface EarnCheckSheetProps {
  kind: EarnCheck;
  customer: CounterCustomer;
  /** What would be earned, in words. */
  amount: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a repeat earn, or shows the privacy text before a first one. */
export default function EarnCheckSheet({ kind, customer, amount, ...sheet }: EarnCheckSheetProps) {
  const { t } = useTranslation();
  const { maskedPhone, lastEarnAt } = customer;
  return (
    <ConfirmSheet
      {...sheet}
      open
      title={t(`keypad.${kind}.title`)}
      subtitle={maskedPhone}
      message={t(`keypad.${kind}.message`, {
        minutes: repeatEarnMinutes,
        time: lastEarnAt && formatTime(lastEarnAt),
      })}
      confirmLabel={t(`keypad.${kind}.confirm`, { amount })}
    >
      {isFirstEarn(customer) && <PrivacyText />}
    </ConfirmSheet>
  );
}
