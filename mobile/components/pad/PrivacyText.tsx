import { privacyText } from "@store-stamp/contract/privacy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { useLanguage } from "@/hooks/useLanguage";

/** What is collected and why. A write that follows it sends the contract's `privacyVersion`. */
export default function PrivacyText() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className="gap-0.5 rounded-2xl bg-ground p-3">
      <Text variant="label">{t("pad.privacy")}</Text>
      {Object.entries(privacyText).map(([topic, line]) => (
        <Text key={topic} variant="caption">
          {line[language]}
        </Text>
      ))}
    </View>
  );
}
