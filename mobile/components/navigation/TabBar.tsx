import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

const tabs = [
  { name: "index", icon: "home" },
  { name: "cards", icon: "albums" },
  { name: "coupons", icon: "ticket" },
  { name: "stores", icon: "search" },
] as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <View role="navigation" className="bg-ground">
      <View
        role="tablist"
        className="w-full max-w-xl flex-row self-center rounded-t-3xl border border-b-0 border-line bg-surface"
        style={{ paddingBottom: insets.bottom }}
      >
        {tabs.map(({ name, icon }) => {
          const selected = state.routes[state.index]?.name === name;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              className="h-[72px] flex-1 items-center justify-center gap-1"
            >
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={26}
                color={selected ? "brand-bright" : "faint"}
              />
              <Text
                variant="tag"
                color={selected ? "brand" : "muted"}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
