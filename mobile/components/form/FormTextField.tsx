import type { FieldValues } from "react-hook-form";

import TextField, { type TextFieldProps } from "@/components/ui/TextField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";

export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & TextFieldProps) {
  const { value, onChange, ...field } = useFormField({ control, name });
  return <TextField value={value ?? ""} onChangeText={onChange} {...field} {...props} />;
}
