import type { RuleNow } from "@store-stamp/contract/loyalty/ruleEndpoints";
import { earnedBy } from "@store-stamp/contract/loyalty/terms";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { namedAmount } from "@/components/keypad/keypadText";
import DigitPad from "@/components/pad/DigitPad";
import PhoneDigits from "@/components/pad/PhoneDigits";
import PrivacyText from "@/components/pad/PrivacyText";
import { offerName } from "@/components/promotions/promotionText";
import Button from "@/components/ui/Button";
import Text from "@/components/ui/Text";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { usePhoneEntry } from "@/hooks/pad/useDigitEntry";
import { formatWon } from "@/utils/format";

import StepLayout from "./StepLayout";

interface NumberStepProps {
  rule: RuleNow;
  /** The stamps or won that staff approved. */
  amount: number;
  onAgree: (phone: string) => void;
  onDecline: () => void;
}

/** The customer's part. Nothing is looked up, so no number typed here reveals anything. */
export default function NumberStep({ rule, amount, onAgree, onDecline }: NumberStepProps) {
  const { t } = useTranslation();
  const compact = useCounterLayout() === "phone";
  const { entry, phone } = usePhoneEntry();
  const agree = () => phone && onAgree(phone);
  const buttonSize = compact ? "medium" : "large";

  const about = (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant={compact ? "section" : "figure"} color="brand" role="heading" aria-level={2}>
          {t("locked.earning", { amount: namedAmount(rule.type, earnedBy(rule, amount)) })}
        </Text>
        {rule.type === "point" && (
          <Text color="muted">{t("cards.entry.paid", { amount: formatWon(amount) })}</Text>
        )}
        {rule.promotion && (
          <Text variant="strong" color="warn">
            {offerName(rule.promotion)}
          </Text>
        )}
      </View>
      <PrivacyText dense={compact} />
    </>
  );

  return (
    <StepLayout about={about} bare={compact}>
      <PhoneDigits
        entry={entry}
        label={t("locked.yourNumber")}
        size={compact ? "regular" : "large"}
      />
      <DigitPad entry={entry} large={!compact} onSubmit={agree} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size={buttonSize}
          label={t("locked.decline")}
          onPress={onDecline}
        />
        <Button
          size={buttonSize}
          label={t("locked.agree")}
          disabled={!phone}
          onPress={agree}
          className="flex-1"
        />
      </View>
    </StepLayout>
  );
}
