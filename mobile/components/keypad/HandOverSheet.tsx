import type { Voucher } from "@store-stamp/contract/loyalty/card";
import { handOverVoucher } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";

import { voucherTitle } from "@/components/cards/voucherText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Summary from "@/components/ui/Summary";
import { useCounterWrite } from "@/hooks/keypad/useCounterWrite";
import { announce } from "@/utils/announce";

export type WaitingVoucher = Voucher & { maskedPhone: string };

interface HandOverSheetProps {
  voucher: WaitingVoucher;
  onClose: () => void;
}

/** Keep it apart from the voucher's row, which goes away if another till hands it over first. */
export default function HandOverSheet({ voucher, onClose }: HandOverSheetProps) {
  const { t } = useTranslation();
  const reward = voucherTitle(voucher);
  const request = useCounterWrite(handOverVoucher, `${voucher.maskedPhone} ${reward}`, () => {
    announce(t("keypad.redeem.done", { reward }));
    onClose();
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
