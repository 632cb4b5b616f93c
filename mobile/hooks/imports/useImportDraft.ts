import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type ExistingChoice,
  importCustomers,
  importLimits,
  type ImportResult,
  type LayoutChoice,
  maxImportBytes,
} from "@store-stamp/contract/imports/endpoints";
import { useState } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { useOwnStoreId } from "@/store/session";

export type ImportChoices = LayoutChoice & { existing?: ExistingChoice };

interface Draft {
  file: File;
  choices: ImportChoices;
  /** The latest preview, which stays on the screen while the next one loads. */
  preview?: ImportResult;
}

/** A chosen file and the owner's choices for it. Every change asks for a new preview. */
export function useImportDraft() {
  const params = { storeId: useOwnStoreId() };
  const language = useLanguage();
  const [draft, setDraft] = useState<Draft | null>(null);
  const request = useApiMutation(importCustomers);
  const isTooLarge = (file: File) => file.size > maxImportBytes;

  function show(next: Draft): void {
    setDraft(next);
    if (isTooLarge(next.file)) return request.reset();
    // A callback given here runs for the latest call only, so a slow reply replaces no newer one.
    request.mutate(
      { params, query: next.choices, file: next.file },
      { onSuccess: (preview) => setDraft({ ...next, preview }) },
    );
  }

  const tooLarge = commonRefusals.too_large(`${importLimits.megabytes} MB`).text[language];
  return {
    draft,
    isReading: request.isPending,
    /** The preview on the screen is of the present file and choices. */
    isCurrent: request.isSuccess,
    error: draft && isTooLarge(draft.file) ? tooLarge : request.error?.message,
    retry: draft && request.error && !request.error.isFinal ? () => show(draft) : undefined,
    chooseFile: (file: File) => show({ file, choices: {} }),
    choose: (choices: ImportChoices) => void (draft && show({ ...draft, choices })),
    clear: () => setDraft(null),
  };
}
