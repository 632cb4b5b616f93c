import { canRedeem } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CardStyle } from "@/components/cards/cardStyle";
import StampGrid from "@/components/cards/StampGrid";
import { offerName } from "@/components/promotions/promotionText";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import type { Earned } from "@/store/sale";

import type { Redeemable } from "./CounterRedeemSheet";
import { cardProgress, namedAmount } from "./keypadText";
import PadHint from "./PadHint";
import RedeemButton from "./RedeemButton";

export interface Receipt {
  earned: Earned;
  maskedPhone: string;
}

interface ReceiptViewProps {
  receipt: Receipt;
  look: CardStyle;
  compact: boolean;
  /** Left out on a locked tablet, which cannot redeem. */
  onRedeem?: (card: Redeemable) => void;
  /** The next customer has begun, and is about to be offered where Redeem is. */
  isPast?: boolean;
}

export default function ReceiptView({
  receipt,
  look,
  compact,
  onRedeem,
  isPast,
}: ReceiptViewProps) {
  const { t } = useTranslation();
  const { earned, maskedPhone } = receipt;
  const { type, balance, delta, promotion } = earned;
  const title = t("keypad.earned", { amount: namedAmount(type, delta) });
  const message = [maskedPhone, cardProgress(earned), promotion && offerName(promotion)]
    .filter(Boolean)
    .join(" · ");
  const redeemButton = onRedeem && !isPast && canRedeem(earned) && (
    <RedeemButton card={{ ...earned, id: earned.cardId, maskedPhone }} {...{ compact, onRedeem }} />
  );
  if (compact || type === "point") {
    return (
      <PadHint icon="checkmark" {...{ compact, title, message }}>
        {redeemButton}
      </PadHint>
    );
  }
  return (
    <>
      <View>
        <Text variant="caption">{message}</Text>
        <View className="min-h-11 flex-row items-center gap-2">
          <Icon name="checkmark-circle" size={30} color={look.color} />
          <Text variant="heading" color={look.color} className="flex-1">
            {title}
          </Text>
        </View>
      </View>
      <StampGrid
        size={onRedeem ? "small" : "large"}
        card={earned}
        look={look}
        landingAfter={balance - delta}
      />
      {redeemButton}
    </>
  );
}
