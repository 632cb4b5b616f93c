import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

const shortcuts = [
  { screen: "report", icon: "bar-chart-outline" },
  { screen: "import", icon: "cloud-upload-outline" },
  { screen: "export", icon: "download-outline" },
] as const;

export default function OwnerShortcuts() {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-2">
      {shortcuts.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          onPress={() => router.push(`/staff/${screen}`)}
          className="flex-1 items-center justify-center gap-1 rounded-2xl border border-line bg-surface px-1 py-3 md:flex-row md:gap-2"
        >
          <Icon name={icon} size={22} color="brand" />
          <Text variant="label" className="text-center">
            {t(`customers.shortcuts.${screen}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
