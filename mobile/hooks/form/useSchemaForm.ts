import { toNestErrors } from "@hookform/resolvers";
import { parsingIn } from "@store-stamp/contract/http/inputProblems";
import {
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Resolver,
  useForm,
} from "react-hook-form";
import type { z } from "zod";

import { useLanguage } from "@/hooks/ui/useLanguage";

/** A form checked by one of the contract's schemas, as the server will check it. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const language = useLanguage();
  // `zodResolver` would bring all of zod's core into the download a second time.
  const resolver: Resolver<Input, unknown, Output> = (values, _, options) => {
    const parsed = schema.safeParse(values, parsingIn(language));
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const { path, code, message } of parsed.error.issues)
      errors[path.join(".")] ??= { type: code, message };
    return { values: {}, errors: toNestErrors(errors, options) };
  };
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}
