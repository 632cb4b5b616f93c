import { commonRefusals } from "@store-stamp/contract/http/refusal";
import {
  type importCustomers,
  importLimits,
  maxImportBytes,
} from "@store-stamp/contract/imports/endpoints";
import type { importMenu } from "@store-stamp/contract/imports/menuEndpoints";
import { useState } from "react";

import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useLanguage } from "@/hooks/ui/useLanguage";
import type { InputOf, OutputOf, UploadFile } from "@/services/api/client";
import { useOwnStoreId } from "@/store/session";

export type ImportEndpoint = typeof importCustomers | typeof importMenu;

export type ListFile = UploadFile & { name: string };

/** The sheet, the columns and whatever else of the endpoint's query has been picked. */
export type ImportChoices = Record<string, number | string | undefined>;

interface Draft<Preview> {
  file: ListFile;
  choices: ImportChoices;
  /** The latest preview, which stays on the screen while the next one loads. */
  preview?: Preview;
}

/** A chosen file and the choices made for it. Every change asks for a new preview. */
export function useImportDraft<E extends ImportEndpoint>(endpoint: E) {
  const params = { storeId: useOwnStoreId() };
  const language = useLanguage();
  const [draft, setDraft] = useState<Draft<OutputOf<E>> | null>(null);
  const request = useApiMutation(endpoint);
  const isTooLarge = (file: ListFile) => "size" in file && file.size > maxImportBytes;

  function show(next: Draft<OutputOf<E>>): void {
    setDraft(next);
    if (isTooLarge(next.file)) return request.reset();
    // A callback given here runs for the latest call only, so a slow reply replaces no newer one.
    request.mutate({ params, query: next.choices, file: next.file } as InputOf<E>, {
      onSuccess: (preview) => setDraft({ ...next, preview }),
    });
  }

  const tooLarge = commonRefusals.too_large(`${importLimits.megabytes} MB`).text[language];
  return {
    draft,
    isReading: request.isPending,
    /** The preview on the screen is of the present file and choices. */
    isCurrent: request.isSuccess,
    error: draft && isTooLarge(draft.file) ? tooLarge : request.error?.message,
    retry: draft && request.error && !request.error.isFinal ? () => show(draft) : undefined,
    chooseFile: (file: ListFile) => show({ file, choices: {} }),
    choose: (choices: ImportChoices) => void (draft && show({ ...draft, choices })),
    clear() {
      // Also lets go of a preview that is still on its way.
      request.reset();
      setDraft(null);
    },
  };
}

export type Drafting<E extends ImportEndpoint> = ReturnType<typeof useImportDraft<E>>;
