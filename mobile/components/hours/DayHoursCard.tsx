import type { DayHours, Weekday } from "@store-stamp/contract/stores/hours";
import { openingWords } from "@store-stamp/contract/stores/wording";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import RowsCard from "@/components/ui/RowsCard";
import TextField from "@/components/ui/TextField";
import ToggleRow from "@/components/ui/ToggleRow";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { completeTypedTime, spellTypedTime } from "@/utils/typedMoments";

import { completeDay } from "./hoursDraft";

const usualBreak = { start: "15:00", end: "17:00" };

interface DayHoursCardProps {
  day: Weekday;
  /** Undefined on a closed day. */
  today: DayHours | undefined;
  /** The problem at a path such as `mon.open`. */
  problemAt: (path: string) => string | undefined;
  onToggle: (isOpen: boolean) => void;
  onChange: (today: DayHours) => void;
  onCopy: (today: DayHours) => void;
}

export default function DayHoursCard({
  day,
  today,
  problemAt,
  onToggle,
  onChange,
  onCopy,
}: DayHoursCardProps) {
  const { t } = useTranslation();
  const name = t(`running.hours.days.${day}`);
  const summary = openingWords(today && completeDay(today))[useLanguage()];

  function timeFields<Key extends "open" | "close" | "start" | "end">(
    keys: Key[],
    times: Record<Key, string>,
    path: string,
    set: (change: Partial<Record<Key, string>>) => void,
  ) {
    const setTime = (key: Key, time: string) =>
      set({ [key]: time } as Partial<Record<Key, string>>);
    return (
      <View className="flex-row gap-3">
        {keys.map((key) => {
          const label = t(`running.hours.${key as "open"}`);
          return (
            <TextField
              key={key}
              className="flex-1"
              label={label}
              aria-label={`${name} ${label}`}
              inputMode="numeric"
              maxLength={5}
              selectTextOnFocus
              value={times[key]}
              error={problemAt(`${path}.${key}`)}
              onChangeText={(text) => setTime(key, spellTypedTime(text))}
              onBlur={() => setTime(key, completeTypedTime(times[key]))}
            />
          );
        })}
      </View>
    );
  }

  function tool(key: "addBreak" | "removeBreak" | "copy", onPress: () => void) {
    const label = t(`running.hours.${key}`);
    return (
      <Button
        variant="soft"
        size="small"
        className="grow"
        label={label}
        aria-label={`${name} ${label}`}
        onPress={onPress}
      />
    );
  }

  const pause = today?.break;
  return (
    <RowsCard>
      <ToggleRow title={name} subtitle={summary} value={Boolean(today)} onChange={onToggle} />
      {today && (
        <View className="gap-3 py-3">
          {timeFields(["open", "close"], today, day, (change) => onChange({ ...today, ...change }))}
          {pause &&
            timeFields(["start", "end"], pause, `${day}.break`, (change) =>
              onChange({ ...today, break: { ...pause, ...change } }),
            )}
          <Banner tone="danger" message={problemAt(day)} />
          <View className="flex-row flex-wrap gap-2">
            {pause
              ? tool("removeBreak", () => onChange({ open: today.open, close: today.close }))
              : tool("addBreak", () => onChange({ ...today, break: usualBreak }))}
            {tool("copy", () => onCopy(today))}
          </View>
        </View>
      )}
    </RowsCard>
  );
}
