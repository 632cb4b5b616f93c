import { View } from "react-native";

import { type Tone, tones } from "@/constants/tones";

import Icon, { type IconName } from "./Icon";

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  large?: boolean;
}

export default function IconDisc({ icon, tone = "brand", large }: IconDiscProps) {
  const look = large ? `h-24 w-24 ${tones[tone].tint}` : `h-11 w-11 ${tones[tone].soft}`;
  return (
    <View className={`items-center justify-center rounded-full ${look}`}>
      <Icon name={icon} size={large ? 44 : 20} color={tones[tone].icon} />
    </View>
  );
}
