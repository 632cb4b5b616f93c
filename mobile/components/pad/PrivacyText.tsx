import { privacyText } from "@store-stamp/contract/privacy";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { useLanguage } from "@/hooks/ui/useLanguage";

interface PrivacyTextProps {
  /** Smaller and with no box, to share a phone's screen with the keys. */
  dense?: boolean;
}

/** What is collected and why. A write that follows it sends the contract's `privacyVersion`. */
export default function PrivacyText({ dense }: PrivacyTextProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View className={dense ? "" : "gap-0.5 rounded-2xl bg-ground p-3"}>
      <Text variant={dense ? "tag" : "label"}>{t("pad.privacy")}</Text>
      {Object.entries(privacyText).map(([topic, line]) => (
        <Text key={topic} variant="plain" color="muted" className={dense ? "text-xs" : "text-sm"}>
          {line[language]}
        </Text>
      ))}
    </View>
  );
}
