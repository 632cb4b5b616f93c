import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { useTranslation } from "react-i18next";

import RedeemPointsSheet from "@/components/cards/RedeemPointsSheet";
import RedeemStampsSheet, { type RedeemSheetProps } from "@/components/cards/RedeemStampsSheet";
import { voucherTitle } from "@/components/cards/voucherText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { announce } from "@/utils/announce";

export type Redeemable = RedeemSheetProps["card"] & { maskedPhone: string };

interface CounterRedeemSheetProps {
  card: Redeemable;
  onRedeemed?: (message: string) => void;
  onClose: () => void;
}

/** Staff redeem on the spot, so the customer gets the reward and no voucher. */
export default function CounterRedeemSheet({ card, onRedeemed, onClose }: CounterRedeemSheetProps) {
  const { t } = useTranslation();
  const title = t(`keypad.redeem.${card.type}`);
  const request = useApiMutation(redeem, {
    label: `${card.maskedPhone} ${title}`,
    onSuccess({ voucher }) {
      const message = t("keypad.redeem.done", { reward: voucherTitle(voucher) });
      announce(message);
      onRedeemed?.(message);
      onClose();
    },
  });
  const RedeemSheet = card.type === "stamp" ? RedeemStampsSheet : RedeemPointsSheet;
  return (
    <RedeemSheet
      {...{ card, request, onClose }}
      open
      wording={{
        title,
        subtitle: card.maskedPhone,
        message: t(`keypad.redeem.help.${card.type}`),
        confirmLabel: t("keypad.redeem.confirm"),
      }}
    />
  );
}
