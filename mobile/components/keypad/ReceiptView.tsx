import { useTranslation } from "react-i18next";
import { View } from "react-native";

import StampGrid from "@/components/cards/StampGrid";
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
  category: string;
  compact: boolean;
  /** Left out on a locked tablet, which cannot redeem. */
  onRedeem?: (card: Redeemable) => void;
}

export default function ReceiptView({ receipt, category, compact, onRedeem }: ReceiptViewProps) {
  const { t } = useTranslation();
  const { earned, maskedPhone } = receipt;
  const { type, balance, delta, threshold } = earned;
  const title = t("keypad.earned", { amount: namedAmount(type, delta) });
  const message = `${maskedPhone} · ${cardProgress(earned)}`;
  const redeemButton = onRedeem && balance >= threshold && (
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
          <Icon name="checkmark-circle" size={30} color="brand-bright" />
          <Text variant="heading" color="brand" className="flex-1">
            {title}
          </Text>
        </View>
      </View>
      <StampGrid
        size={onRedeem ? "small" : "large"}
        filled={balance}
        goal={threshold}
        category={category}
        landingAfter={balance - delta}
      />
      {redeemButton}
    </>
  );
}
