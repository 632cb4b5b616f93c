import { useIsFocused } from "expo-router";
import { TextInput } from "react-native";

import type { DigitTarget, PadKey } from "@/store/digitEntry";

export interface HardwareKeysProps {
  entry: DigitTarget;
  onSubmit?: () => void;
}

/** A phone gives key presses only to a focused field, so this is one, unseen and kept empty. */
export default function HardwareKeys({ entry, onSubmit }: HardwareKeysProps) {
  if (!useIsFocused()) return null;
  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      testID="hardware-keys"
      value=""
      autoCorrect={false}
      autoComplete="off"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === "Backspace" && entry.press("erase")}
      onChangeText={(text) => {
        // Keys struck faster than the field empties arrive together. No paste is that short.
        if (text.length > 3) entry.paste(text);
        else if (/\d$/.test(text)) entry.press(text.slice(-1) as PadKey);
      }}
      className="absolute h-px w-px opacity-0"
    />
  );
}
