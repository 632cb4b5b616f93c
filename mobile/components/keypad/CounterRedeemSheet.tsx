import { getCard, redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { useTranslation } from "react-i18next";

import RedeemSheet, { type RedeemableCard } from "@/components/cards/RedeemSheet";
import { voucherTitle } from "@/components/cards/voucherText";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { announce } from "@/utils/announce";

export type Redeemable = RedeemableCard & { maskedPhone: string };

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
  const latest = useApiQuery(getCard, { params: { id: card.id } });
  return (
    <RedeemSheet
      {...{ request, onClose }}
      card={(latest.isFetchedAfterMount && latest.isSuccess && latest.data) || card}
      atCounter={{
        title,
        subtitle: card.maskedPhone,
        message: t(`keypad.redeem.help.${card.type}`),
        confirmLabel: t("keypad.redeem.confirm"),
      }}
    />
  );
}
