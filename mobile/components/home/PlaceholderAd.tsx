import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Text from "@/components/ui/Text";

export default function PlaceholderAd() {
  const { t } = useTranslation();
  return (
    <View
      accessible
      className="min-h-16 flex-row items-center gap-3 rounded-2xl border border-dashed border-outline px-4 py-2"
    >
      <Badge tone="neutral" label={t("home.ad")} className="border border-line" />
      <Text variant="caption" className="flex-1">
        {t("home.adPlaceholder")}
      </Text>
    </View>
  );
}
