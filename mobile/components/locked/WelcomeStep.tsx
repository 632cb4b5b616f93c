import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { blankCard, canRedeem } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CardMark from "@/components/cards/CardMark";
import { cardStyle } from "@/components/cards/cardStyle";
import RewardList from "@/components/cards/RewardList";
import { ruleSummary } from "@/components/keypad/keypadText";
import ReceiptView, { type Receipt } from "@/components/keypad/ReceiptView";
import OfferBanner from "@/components/promotions/OfferBanner";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QrCode from "@/components/ui/QrCode";
import Spinner from "@/components/ui/Spinner";
import Text from "@/components/ui/Text";
import { useOnline } from "@/hooks/api/useOnline";
import { useOwnStore } from "@/hooks/store/useOwnStore";

interface WelcomeStepProps {
  rule: RuleNow;
  /** The last customer's confirmation, for the few seconds that it lasts. */
  receipt: Receipt | null;
  /** The link to a new customer's card. */
  cardUrl?: string | null;
  isSending: boolean;
  onDone: () => void;
  onStart?: () => void;
}

/** It has no keys, so that a customer who types a number too early spends no PIN tries. */
export default function WelcomeStep({
  rule,
  receipt,
  cardUrl,
  isSending,
  onDone,
  onStart,
}: WelcomeStepProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const store = useOwnStore().data;
  const [look, card] = [cardStyle(rule.look, store?.category), blankCard(rule)];
  const isEarning = store?.services.stamps !== false;
  const earned = receipt?.earned;

  if (isSending) {
    return (
      <Card className="grow items-center justify-center">
        <Spinner />
        <Text variant="section">{t("keypad.sending")}</Text>
      </Card>
    );
  }
  return (
    <Card className="grow items-center">
      <View className="w-full grow flex-row flex-wrap content-center items-center justify-center gap-x-12">
        <View className="w-full max-w-md justify-center gap-5 py-4">
          {receipt ? (
            <ReceiptView receipt={receipt} look={look} compact={false} />
          ) : (
            <View className="items-center gap-3">
              <CardMark large look={look} />
              <Text variant="title" role="heading" aria-level={2} className="text-center">
                {t("locked.welcome")}
              </Text>
              <Text variant="section" color={look.color} className="text-center web:text-balance">
                {ruleSummary(rule)}
              </Text>
              {card.smallerRewards.length > 0 && (
                <View className="w-64 max-w-full">
                  <RewardList card={card} look={look} />
                </View>
              )}
              <OfferBanner large offer={rule.promotion} />
              <Text color="muted" className="text-center">
                {t(isEarning ? "locked.welcomeHelp" : "locked.earningOff")}
              </Text>
            </View>
          )}
          {earned && canRedeem(earned) && (
            <Banner icon="gift-outline" message={t("locked.askForReward")} />
          )}
        </View>
        {cardUrl && (
          <View className="items-center gap-2">
            <QrCode value={cardUrl} label={t("devices.card.qr")} size={220} />
            <Text variant="strong" className="text-center">
              {t("devices.card.help")}
            </Text>
            <Button variant="secondary" size="medium" label={t("devices.done")} onPress={onDone} />
          </View>
        )}
      </View>
      {onStart && (
        <Button
          variant="dark"
          label={t("locked.start")}
          disabled={!online || !isEarning}
          onPress={onStart}
          className="w-full max-w-md"
        />
      )}
    </Card>
  );
}
