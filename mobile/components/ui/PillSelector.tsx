import { useRef } from "react";
import { ScrollView, View } from "react-native";

import type { IconName } from "./Icon";
import Pill from "./Pill";

interface PillSelectorProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly {
    value: Value;
    label: string;
    icon?: IconName;
    count?: number;
    "aria-label"?: string;
  }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Tabs switch what the screen shows. Radios are a value in a form. */
  role?: "tab" | "radio";
  /**
   * One line that scrolls, one line that shares the width, or as many lines as it takes.
   * When large text overfills a shared line, radios wrap, and tabs scroll to spare the height.
   */
  layout?: "scroll" | "fill" | "wrap";
}

export default function PillSelector<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  role = "tab",
  layout = "scroll",
}: PillSelectorProps<Value>) {
  const line = useRef<ScrollView>(null);
  const scrolls = layout === "scroll" || (layout === "fill" && role === "tab");
  const isLast = options[options.length - 1]?.value === value;
  const pills = (
    <View
      role={role === "tab" ? "tablist" : "radiogroup"}
      aria-label={label}
      className={`flex-row ${layout === "fill" ? "gap-1.5" : "gap-2"} ${scrolls ? "grow" : "flex-wrap"}`}
    >
      {options.map((option) => (
        <Pill
          key={option.value}
          role={role}
          label={option.label}
          icon={option.icon}
          count={option.count}
          aria-label={option["aria-label"]}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={layout === "fill" ? "grow px-1" : undefined}
        />
      ))}
    </View>
  );
  if (!scrolls) return pills;
  return (
    // The line runs on into the margin, so that the edge of a hidden pill shows there is more.
    <View className="-mr-4">
      <ScrollView
        ref={line}
        horizontal
        contentContainerClassName="grow pr-4"
        onContentSizeChange={() => isLast && line.current?.scrollToEnd({ animated: false })}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {pills}
      </ScrollView>
    </View>
  );
}
