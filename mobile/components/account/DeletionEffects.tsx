import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";

const effects = [
  ["number", "call-outline"],
  ["cards", "albums-outline"],
  ["active", "time-outline"],
  ["reviews", "star-outline"],
] as const;

export default function DeletionEffects() {
  const { t } = useTranslation();
  return (
    <View role="list" className="gap-3 rounded-2xl bg-fill p-4">
      {effects.map(([effect, icon]) => (
        <View key={effect} role="listitem" className="flex-row items-center gap-3">
          <Icon name={icon} color="muted" />
          <Text className="flex-1">{t(`account.effects.${effect}`)}</Text>
        </View>
      ))}
    </View>
  );
}
