import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";
import type { DigitTarget, PadKey } from "@/store/digitEntry";

interface DigitKeyProps {
  value: PadKey;
  entry: DigitTarget;
  large?: boolean;
  disabled?: boolean;
}

export default memo(function DigitKey({ value, entry, large, disabled }: DigitKeyProps) {
  const { t } = useTranslation();
  const color = disabled ? "faint" : "ink";
  const isWord = value === "clear";
  const size = large ? (isWord ? "text-xl" : "text-4xl") : isWord ? "text-base" : "text-2xl";
  const look = `flex-1 items-center justify-center rounded-2xl bg-fill active:bg-outline web:select-none web:data-[held]:bg-outline ${large ? "min-h-16" : "min-h-11"}`;
  const key = { disabled, className: look, onPress: () => entry.press(value) };

  if (value === "erase") {
    return (
      <Pressable
        {...key}
        role="button"
        aria-label={t("pad.erase")}
        onLongPress={() => entry.press("clear")}
      >
        <Icon name="backspace-outline" size={large ? 34 : 26} color={color} />
      </Pressable>
    );
  }
  return (
    <Touchable {...key} isKey repeats>
      <Text
        variant="plain"
        color={color}
        maxFontSizeMultiplier={1.3}
        className={`leading-tight ${size}`}
      >
        {isWord ? t("pad.clear") : value}
      </Text>
    </Touchable>
  );
});
