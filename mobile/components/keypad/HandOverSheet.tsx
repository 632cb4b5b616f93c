import type { Voucher } from "@store-stamp/contract/loyalty/card";
import { handOverVoucher } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";

import { voucherTitle } from "@/components/cards/voucherText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Summary from "@/components/ui/Summary";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { announce } from "@/utils/announce";

export type WaitingVoucher = Voucher & { maskedPhone: string };

interface HandOverSheetProps {
  voucher: WaitingVoucher;
  onHandedOver?: (message: string) => void;
  onClose: () => void;
}

/** Keep it apart from the voucher's row, which goes away if another till hands it over first. */
export default function HandOverSheet({ voucher, onHandedOver, onClose }: HandOverSheetProps) {
  const { t } = useTranslation();
  const reward = voucherTitle(voucher);
  const request = useApiMutation(handOverVoucher, {
    label: `${voucher.maskedPhone} ${reward}`,
    onSuccess() {
      const message = t("keypad.redeem.done", { reward });
      announce(message);
      onHandedOver?.(message);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      title={t("keypad.voucher.title")}
      subtitle={voucher.maskedPhone}
      message={t("keypad.voucher.help")}
      confirmLabel={t("keypad.voucher.confirm")}
      loading={request.isPending}
      error={request.error?.message}
      onConfirm={() => request.mutate({ params: { id: voucher.id } })}
      onClose={onClose}
    >
      <Summary
        lines={[
          [t("cards.redeem.reward"), reward],
          [t("cards.voucher.code"), voucher.code],
        ]}
      />
    </ConfirmSheet>
  );
}
