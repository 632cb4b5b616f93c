import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "./IconButton";
import Text from "./Text";

interface StepperProps {
  label: string;
  /** Leaves the label to screen readers, for a stepper at the end of a row. */
  hideLabel?: boolean;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  disabled?: boolean;
}

export default function Stepper({
  label,
  hideLabel,
  value,
  min,
  max,
  onChange,
  disabled,
}: StepperProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1">
      {!hideLabel && (
        <Text variant="strong" className="flex-1">
          {label}
        </Text>
      )}
      <IconButton
        repeats
        icon="remove"
        label={t("common.decrease", { label })}
        disabled={disabled || value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="section" aria-live="polite" className="min-w-9 text-center">
        {value}
      </Text>
      <IconButton
        repeats
        icon="add"
        label={t("common.increase", { label })}
        disabled={disabled || value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
