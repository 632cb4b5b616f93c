import { calendarDay } from "@store-stamp/contract/time/seoul";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";

interface MonthSelectorProps {
  /** As `2027-01`. */
  month: string;
  latest: string;
  onChange: (month: string) => void;
}

export default function MonthSelector({ month, latest, onChange }: MonthSelectorProps) {
  const { t } = useTranslation();
  const first = calendarDay(`${month}-01`);
  const step = (months: number) => onChange(first.add(months, "month").format("YYYY-MM"));
  return (
    <View className="flex-row items-center justify-between gap-3">
      <IconButton
        repeats
        icon="chevron-back"
        label={t("report.monthBefore")}
        onPress={() => step(-1)}
      />
      <Text variant="large" aria-live="polite" className="min-w-36 shrink text-center">
        {first.format(t("report.monthFormat"))}
      </Text>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t("report.monthAfter")}
        disabled={month >= latest}
        onPress={() => step(1)}
      />
    </View>
  );
}
