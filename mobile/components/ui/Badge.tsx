import { View } from "react-native";

import { type Tone, tones } from "@/constants/tones";

import Text from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export default function Badge({ label, tone = "brand", className = "" }: BadgeProps) {
  return (
    <View className={`rounded-full px-2.5 py-1 ${tones[tone].tint} ${className}`}>
      <Text variant="tag" color={tones[tone].text}>
        {label}
      </Text>
    </View>
  );
}
