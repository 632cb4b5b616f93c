import { View } from "react-native";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
}

export default function ProgressBar({ fraction, label }: ProgressBarProps) {
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 rounded-full bg-brand-bright" style={{ width: `${percent}%` }} />
    </View>
  );
}
