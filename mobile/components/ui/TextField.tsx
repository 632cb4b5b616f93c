import { type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { colors } from "@/constants/colors";
import { noteOtherKey, takeTap } from "@/services/tapGuard";

import Icon, { type IconName } from "./Icon";
import Text from "./Text";

export interface TextFieldProps extends Omit<TextInputProps, "onBlur" | "onFocus"> {
  label: string;
  /** Leaves the label to screen readers, as a search field does. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** After the text, such as "원". */
  unit?: string;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export default function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  unit,
  onBlur,
  onChangeText,
  onSubmitEditing,
  className = "",
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const border = error ? "border-danger" : focused ? "border-brand" : "border-outline";
  // The thicker border takes its point from the padding, so that focusing moves nothing.
  const ring = focused ? "border-2 px-[15px]" : "border px-4 py-px";
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-2 rounded-2xl ${input.readOnly ? "bg-fill" : "bg-surface"} ${ring} ${border}`}
      >
        {icon && <Icon name={icon} color="faint" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.faint}
          maxFontSizeMultiplier={2}
          textAlignVertical={input.multiline ? "top" : "center"}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          onChangeText={(text) => {
            noteOtherKey();
            onChangeText?.(text);
          }}
          onSubmitEditing={
            onSubmitEditing && ((event) => takeTap("enter") && onSubmitEditing(event))
          }
          className={`min-w-0 flex-1 py-3 text-[16px] text-ink web:!text-ink web:outline-none web:placeholder:text-faint ${input.multiline ? "min-h-28" : "min-h-12"}`}
          {...input}
        />
        {unit ? <Text color="muted">{unit}</Text> : null}
      </View>
      {error ? (
        <Text variant="caption" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {!error && hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
