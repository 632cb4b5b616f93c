import { zodResolver } from "@hookform/resolvers/zod";
import { parsingIn } from "@store-stamp/contract/http/inputProblems";
import { type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";

import { useLanguage } from "@/hooks/ui/useLanguage";

/** A form checked by one of the contract's schemas, as the server will check it. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const resolver = zodResolver(schema, parsingIn(useLanguage()));
  return useForm<Input, unknown, Output>({ resolver, defaultValues });
}
