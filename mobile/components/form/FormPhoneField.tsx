import type { FieldValues } from "react-hook-form";

import PhoneField, { type PhoneFieldProps } from "@/components/ui/PhoneField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";

export default function FormPhoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & PhoneFieldProps) {
  const { value, onChange, ...field } = useFormField({ control, name });
  return <PhoneField value={value ?? ""} onChangeText={onChange} {...field} {...props} />;
}
