import { rewardsInReach } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useOnline } from "@/hooks/api/useOnline";

import type { Redeemable } from "./CounterRedeemSheet";

interface RedeemButtonProps {
  card: Redeemable;
  compact?: boolean;
  onRedeem: (card: Redeemable) => void;
}

export default function RedeemButton({ card, compact, onRedeem }: RedeemButtonProps) {
  const { t } = useTranslation();
  const action = t(`keypad.redeem.${card.type}`);
  const [reward, another] = rewardsInReach(card);
  return (
    <Button
      variant="soft"
      size={compact ? "small" : "medium"}
      icon={compact ? undefined : "gift-outline"}
      label={compact || !reward || another ? action : `${action} · ${reward.rewardText}`}
      disabled={!useOnline()}
      onPress={() => onRedeem(card)}
    />
  );
}
