import { groupDigits } from "@store-stamp/contract/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ChoiceTile from "@/components/ui/ChoiceTile";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import type { Drafting, ImportChoices, ImportEndpoint } from "@/hooks/imports/useImportDraft";
import type { InputOf, OutputOf } from "@/services/api/client";
import { useOwnStoreId } from "@/store/session";

interface ImportFooterProps<E extends ImportEndpoint> {
  endpoint: E;
  drafting: Drafting<E>;
  /** Sent with the commit, beside the draft's choices. */
  query?: ImportChoices;
  /** Null when the file would change nothing. */
  label: string | null;
  message: string;
  onCommitted: (result: OutputOf<E>) => void;
}

export default function ImportFooter<E extends ImportEndpoint>({
  endpoint,
  drafting: { draft, isCurrent, clear },
  query,
  label,
  message,
  onCommitted,
}: ImportFooterProps<E>) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId() };
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  // The choice to skip holds for the problems that were shown, not for another preview's.
  const [skippedIn, setSkippedIn] = useState<unknown>(null);
  const commit = useApiMutation(endpoint, {
    label: draft?.file.name,
    onSuccess(result) {
      onCommitted(result);
      clear();
    },
  });
  if (!draft?.preview) return null;

  const { file, choices, preview } = draft;
  const { problemCount } = preview as OutputOf<ImportEndpoint>;
  const skipProblems = skippedIn === preview;
  const flags = { commit: "true", skipProblems: String(skipProblems) };
  const input = { params, query: { ...choices, ...query, ...flags }, file };
  return (
    <>
      <OfflineBanner />
      {label && problemCount > 0 && (
        <ChoiceTile
          role="checkbox"
          label={t("imports.skip", { amount: groupDigits(problemCount) })}
          selected={skipProblems}
          onPress={() => setSkippedIn(skipProblems ? null : preview)}
        />
      )}
      <Button
        label={label ?? t("imports.nothingToImport")}
        disabled={!online || !isCurrent || !label || (problemCount > 0 && !skipProblems)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={label ?? ""}
        message={message}
        confirmLabel={t("imports.confirm")}
        loading={commit.isPending}
        error={commit.error?.message}
        onConfirm={() => commit.mutate(input as InputOf<E>)}
        onClose={() => {
          setAsking(false);
          commit.reset();
        }}
      />
    </>
  );
}
