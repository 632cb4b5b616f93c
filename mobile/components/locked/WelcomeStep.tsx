import type { Rule } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ruleSummary } from "@/components/keypad/keypadText";
import ReceiptView, { type Receipt } from "@/components/keypad/ReceiptView";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import { useOnline } from "@/hooks/api/useOnline";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { categoryIcon } from "@/utils/categoryIcon";

interface WelcomeStepProps {
  rule: Rule;
  /** The last customer's confirmation, for the few seconds that it lasts. */
  receipt: Receipt | null;
  onStart: () => void;
}

/** It has no keys, so that a customer who types a number too early spends no PIN tries. */
export default function WelcomeStep({ rule, receipt, onStart }: WelcomeStepProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const store = useOwnStore().data;
  const category = store?.category ?? "";
  const isEarning = store?.services.stamps !== false;
  const earned = receipt?.earned;

  return (
    <Card className="grow items-center">
      <View className="w-full max-w-md grow justify-center gap-5 py-4">
        {receipt ? (
          <ReceiptView receipt={receipt} category={category} compact={false} />
        ) : (
          <View className="items-center gap-3">
            <IconDisc large icon={categoryIcon(category, "filled")} />
            <Text variant="title" role="heading" aria-level={2} className="text-center">
              {t("locked.welcome")}
            </Text>
            <Text variant="section" color="brand" className="text-center web:text-balance">
              {ruleSummary(rule)}
            </Text>
            <Text color="muted" className="text-center">
              {t(isEarning ? "locked.welcomeHelp" : "locked.earningOff")}
            </Text>
          </View>
        )}
        {earned && earned.balance >= earned.threshold && (
          <Banner icon="gift-outline" message={t("locked.askForReward")} />
        )}
      </View>
      <Button
        variant="dark"
        label={t("locked.start")}
        disabled={!online || !isEarning}
        onPress={onStart}
        className="w-full max-w-md"
      />
    </Card>
  );
}
