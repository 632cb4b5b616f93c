import { pinLength } from "@store-stamp/contract/auth/lockedTablet";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import Text from "@/components/ui/Text";
import { useDigitEntry } from "@/hooks/pad/useDigitEntry";
import { pinFormat } from "@/utils/digitFormats";

import DigitPad from "./DigitPad";

interface PinPadProps {
  label: string;
  /** Called at the last digit, after which the pad is empty again. */
  onEntered: (pin: string) => void;
  error?: string;
  large?: boolean;
  disabled?: boolean;
}

export default function PinPad({ label, onEntered, error, ...pad }: PinPadProps) {
  const { t } = useTranslation();
  const entry = useDigitEntry(pinFormat);
  const typed = useStore(entry.store, ({ digits }) => digits.length);

  const finish = useEffectEvent((pin: string) => {
    entry.clear();
    onEntered(pin);
  });
  useEffect(
    () => entry.store.subscribe(({ digits }) => digits.length === pinLength && finish(digits)),
    [entry],
  );

  return (
    <>
      <View className="items-center gap-3 pb-2">
        <Text
          variant="strong"
          color={error ? "danger" : "ink"}
          aria-live="polite"
          className="text-center"
        >
          {error ?? label}
        </Text>
        <View
          accessible
          role="img"
          aria-label={t("pad.pinProgress", { typed, total: pinLength })}
          className="flex-row gap-4"
        >
          {Array.from({ length: pinLength }, (_, place) => (
            <View
              key={place}
              className={`h-5 w-5 rounded-full border-2 ${place < typed ? "border-ink bg-ink" : "border-faint"}`}
            />
          ))}
        </View>
      </View>
      <DigitPad entry={entry} className="min-h-56" {...pad} />
    </>
  );
}
