import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import { colors } from "@/constants/colors";

import type { CardStyle } from "./cardStyle";

interface CardMarkProps {
  look: CardStyle;
  large?: boolean;
}

/** A store's stamp, in its colour. */
export default function CardMark({ look, large }: CardMarkProps) {
  return (
    <View
      className={`items-center justify-center rounded-full ${large ? "h-24 w-24" : "h-11 w-11"}`}
      style={{ backgroundColor: colors[look.tint] }}
    >
      <Icon name={look.icon} size={large ? 44 : 20} color={look.color} />
    </View>
  );
}
