import Ionicons from "@expo/vector-icons/Ionicons";
import { memo } from "react";
import { View } from "react-native";

import { type ColorName, colors } from "@/constants/colors";

// Now, so that it arrives while the first screen is drawn, and no icon is drawn twice.
Ionicons.loadFont().catch(() => {});

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds it carries the label. */
export default memo(function Icon({ name, size = 20, color = "ink" }: IconProps) {
  // A release holds only the icons that the sources name. A console error fails the browser tests.
  if (!(name in Ionicons.glyphMap)) console.error(`bundling/subsetIcons.js missed "${name}"`);
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
});
