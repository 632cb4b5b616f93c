import { problemText } from "@store-stamp/contract/http/inputProblems";
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form";

import { useLanguage } from "@/hooks/ui/useLanguage";

export interface FormBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** One field of a `useSchemaForm`, with its error in the app's language. */
export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>(
  binding: FormBinding<Values, Output> & { name: Name },
) {
  const { field, fieldState } = useController<Values, Name, Output>(binding);
  const language = useLanguage();
  const message = fieldState.error?.message;
  const { value, onChange, onBlur, ref } = field;
  return { value, onChange, onBlur, ref, error: message && problemText(message, language) };
}
