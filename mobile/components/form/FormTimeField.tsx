import type { FieldValues } from "react-hook-form";

import TextField, { type TextFieldProps } from "@/components/ui/TextField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";
import { completeTypedTime, spellTypedTime } from "@/utils/typedMoments";

/** A time of day, typed as digits. */
export default function FormTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & TextFieldProps) {
  const { value, onChange, onBlur, ...field } = useFormField({ control, name });
  return (
    <TextField
      inputMode="numeric"
      maxLength={5}
      selectTextOnFocus
      value={value ?? ""}
      onChangeText={(text) => onChange(spellTypedTime(text))}
      onBlur={() => {
        onChange(completeTypedTime(value ?? ""));
        onBlur();
      }}
      {...field}
      {...props}
    />
  );
}
