import { useIsFocused } from "expo-router";
import { useRef, useState } from "react";
import { TextInput } from "react-native";

import type { DigitTarget, PadKey } from "@/store/digitEntry";

export interface HardwareKeysProps {
  entry: DigitTarget;
  onSubmit?: () => void;
}

/** Android reports a hardware Backspace only as a change of text, so there must be some to delete. */
const filler = "_".repeat(32);
const mostKept = 200;

/**
 * A phone gives key presses only to a focused field, so this is one, unseen. Each change is read
 * against the one before, since the field ignores a new value while keys are still arriving.
 */
export default function HardwareKeys({ entry, onSubmit }: HardwareKeysProps) {
  const [value, setValue] = useState(filler);
  const lastTyped = useRef("");
  if (!useIsFocused()) return null;

  function onChangeText(text: string) {
    const [before, typed] = [lastTyped.current, text.replace(/^_+/, "")];
    lastTyped.current = typed;
    setValue(typed.length > mostKept ? filler : filler + typed);

    const isBackspace = typed ? typed === before.slice(0, -1) : text.length <= filler.length;
    const added = typed.startsWith(before) ? typed.slice(before.length) : typed;
    if (isBackspace) entry.press("erase");
    // No paste is as short as a keyboard's 000 key.
    else if (added.length > 3) entry.paste(added);
    else for (const digit of added.replace(/\D/g, "")) entry.press(digit as PadKey);
  }

  return (
    <TextInput
      aria-hidden
      autoFocus
      caretHidden
      testID="hardware-keys"
      value={value}
      selection={{ start: value.length, end: value.length }}
      autoCorrect={false}
      autoComplete="off"
      smartInsertDelete={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
      onChangeText={onChangeText}
      className="absolute h-px w-px opacity-0"
    />
  );
}
