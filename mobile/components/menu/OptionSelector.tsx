import type { OptionGroup } from "@store-stamp/contract/menu/item";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";
import { secondName, shownName } from "@/utils/menuNames";

export function isOneOf({ min, max }: OptionGroup): boolean {
  return min === 1 && max === 1;
}

function spellDelta(won: number): string | undefined {
  return won === 0 ? undefined : `${won < 0 ? "−" : "+"}${formatWon(Math.abs(won))}`;
}

interface OptionSelectorProps {
  group: OptionGroup;
  /** The chosen ids of all the item's groups. */
  value: string[];
  onChange: (value: string[]) => void;
}

export default function OptionSelector({ group, value, onChange }: OptionSelectorProps) {
  const { t } = useTranslation();
  const { min, max, choices } = group;
  const name = shownName(group);
  const inOtherGroups = value.filter((id) => !choices.some((choice) => choice.id === id));
  const isFull = max > 1 && value.length - inOtherGroups.length >= max;
  const required = t(min === max ? "menu.required" : "menu.requiredRange", {
    count: min,
    min,
    max,
  });

  function toggle(id: string) {
    if (!value.includes(id)) onChange([...(max === 1 ? inOtherGroups : value), id]);
    else if (!isOneOf(group)) onChange(value.filter((other) => other !== id));
  }

  return (
    <View role={isOneOf(group) ? "radiogroup" : "group"} aria-label={name} className="gap-2">
      <View className="flex-row items-center gap-2">
        <Text variant="strong" className="flex-1">
          {name}
        </Text>
        <Badge
          tone={min > 0 ? "brand" : "neutral"}
          label={min > 0 ? required : t("menu.optional", { count: Math.min(max, choices.length) })}
        />
      </View>
      {choices.map((choice) => (
        <ChoiceTile
          key={choice.id}
          role={isOneOf(group) ? "radio" : "checkbox"}
          label={shownName(choice)}
          subtitle={secondName(choice)}
          detail={spellDelta(choice.priceDelta)}
          selected={value.includes(choice.id)}
          disabled={isFull && !value.includes(choice.id)}
          onPress={() => toggle(choice.id)}
        />
      ))}
    </View>
  );
}
