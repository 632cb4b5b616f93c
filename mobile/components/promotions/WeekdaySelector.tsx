import { type Weekday, weekdays } from "@store-stamp/contract/stores/hours";
import { weekdayWords } from "@store-stamp/contract/stores/wording";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Pill from "@/components/ui/Pill";
import Text from "@/components/ui/Text";
import { useLanguage } from "@/hooks/ui/useLanguage";

interface WeekdaySelectorProps {
  label: string;
  /** Null is every day. */
  value: Weekday[] | null;
  error?: string;
  onChange: (days: Weekday[] | null) => void;
}

export default function WeekdaySelector({ label, value, error, onChange }: WeekdaySelectorProps) {
  const { t } = useTranslation();
  const language = useLanguage();

  function toggle(day: Weekday) {
    const next = weekdays.filter((one) => (one === day) !== Boolean(value?.includes(one)));
    onChange(next.length % weekdays.length === 0 ? null : next);
  }

  return (
    <View role="group" aria-label={label} className="gap-1.5">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Pill
          label={t("promotions.form.everyDay")}
          selected={!value}
          onPress={() => onChange(null)}
        />
        {weekdays.map((day) => (
          <Pill
            key={day}
            label={weekdayWords[day][language]}
            selected={Boolean(value?.includes(day))}
            onPress={() => toggle(day)}
          />
        ))}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
