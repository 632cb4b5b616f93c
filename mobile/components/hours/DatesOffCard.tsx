import { weekdayOf } from "@store-stamp/contract/stores/hours";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import TextField from "@/components/ui/TextField";
import { formatDay } from "@/utils/format";

interface DatesOffCardProps {
  dates: string[];
  typed: string;
  example: string;
  error: string | undefined;
  onType: (text: string) => void;
  onAdd: () => void;
  onRemove: (date: string) => void;
}

export default function DatesOffCard({
  dates,
  typed,
  example,
  error,
  onType,
  onAdd,
  onRemove,
}: DatesOffCardProps) {
  const { t } = useTranslation();
  return (
    <RowsCard title={t("running.datesOff.title")}>
      {dates.map((date) => (
        <Row
          key={date}
          title={formatDay(date)}
          subtitle={t(`running.hours.days.${weekdayOf(date)}`)}
          trailing={
            <IconButton
              icon="trash-outline"
              variant="danger"
              label={t("running.datesOff.remove", { day: formatDay(date) })}
              onPress={() => onRemove(date)}
            />
          }
        />
      ))}
      <View className="gap-3 py-3">
        <TextField
          label={t("running.datesOff.date")}
          placeholder={example.replaceAll("-", "")}
          inputMode="numeric"
          value={typed}
          hint={t("running.datesOff.hint")}
          error={error}
          onChangeText={onType}
          onSubmitEditing={onAdd}
        />
        <Button
          variant="soft"
          size="small"
          icon="add"
          label={t("running.datesOff.add")}
          onPress={onAdd}
        />
      </View>
    </RowsCard>
  );
}
