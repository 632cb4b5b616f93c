import { useTranslation } from "react-i18next";

import { voucherTitle } from "@/components/cards/voucherText";
import Button from "@/components/ui/Button";
import { useOnline } from "@/hooks/api/useOnline";
import type { Till } from "@/hooks/keypad/useSale";

import type { WaitingVoucher } from "./HandOverSheet";
import PadHint from "./PadHint";

interface WaitingVoucherHintProps {
  till: Till;
  /** The newest of those that wait. */
  voucher: WaitingVoucher;
  waiting: number;
}

/** On a phone the list of vouchers is below the keys, so the newest shows above them. */
export default function WaitingVoucherHint({ till, voucher, waiting }: WaitingVoucherHintProps) {
  const { t } = useTranslation();
  const { code, maskedPhone: phone } = voucher;
  return (
    <PadHint
      compact
      icon="ticket-outline"
      title={`${code} · ${voucherTitle(voucher)}`}
      message={waiting > 1 ? t("keypad.voucher.andMore", { phone, count: waiting - 1 }) : phone}
    >
      <Button
        variant="soft"
        size="small"
        icon="ticket-outline"
        label={t("keypad.voucher.handOver")}
        disabled={!useOnline()}
        onPress={() => till.dispatch({ type: "goTo", step: { name: "handingOver", voucher } })}
      />
    </PadHint>
  );
}
