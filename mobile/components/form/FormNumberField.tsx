import type { FieldValues } from "react-hook-form";

import NumberField, { type NumberFieldProps } from "@/components/ui/NumberField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";

export default function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormBinding<Values, Output> & Omit<NumberFieldProps, "value" | "onChange">) {
  return <NumberField {...useFormField({ control, name })} {...props} />;
}
