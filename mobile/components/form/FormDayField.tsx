import type { FieldValues } from "react-hook-form";

import TextField, { type TextFieldProps } from "@/components/ui/TextField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";
import { spellTypedDay } from "@/utils/typedDay";

/** A date, typed as eight digits. */
export default function FormDayField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & TextFieldProps) {
  const { value, onChange, ...field } = useFormField({ control, name });
  return (
    <TextField
      inputMode="numeric"
      placeholder="YYYY-MM-DD"
      value={value ?? ""}
      onChangeText={(text) => onChange(spellTypedDay(text))}
      {...field}
      {...props}
    />
  );
}
