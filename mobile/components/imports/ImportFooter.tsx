import { importCustomers, type ImportResult } from "@store-stamp/contract/imports/endpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ChoiceTile from "@/components/ui/ChoiceTile";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import OfflineBanner from "@/components/ui/OfflineBanner";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import type { ImportChoices } from "@/hooks/imports/useImportDraft";
import { useOwnStoreId } from "@/store/session";
import { formatBalance } from "@/utils/format";

import { countCustomers } from "./countCustomers";

interface ImportFooterProps {
  file: File;
  choices: ImportChoices;
  preview: ImportResult;
  isCurrent: boolean;
  onCommitted: (importId: string | null) => void;
}

export default function ImportFooter({
  file,
  choices,
  preview,
  isCurrent,
  onCommitted,
}: ImportFooterProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId() };
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  // The choice to skip holds for the problems that were shown, not for another preview's.
  const [skippedIn, setSkippedIn] = useState<ImportResult | null>(null);
  const skipProblems = skippedIn === preview;
  const commit = useApiMutation(importCustomers, {
    onSuccess: ({ importId }) => onCommitted(importId),
  });

  const { problemCount, unchanged } = preview;
  const count = preview.customers - unchanged.customers;
  const label = t("imports.commit", { customers: countCustomers(count) });
  const total = formatBalance(preview.type, preview.total - unchanged.total);
  const query = {
    ...choices,
    commit: "true",
    background: "true",
    skipProblems: String(skipProblems),
  };
  return (
    <>
      <OfflineBanner />
      {count > 0 && problemCount > 0 && (
        <ChoiceTile
          role="checkbox"
          label={t("imports.skip", { amount: groupDigits(problemCount) })}
          selected={skipProblems}
          onPress={() => setSkippedIn(skipProblems ? null : preview)}
        />
      )}
      <Button
        label={count > 0 ? label : t("imports.nothingToImport")}
        disabled={!online || !isCurrent || count === 0 || (problemCount > 0 && !skipProblems)}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={label}
        message={t("imports.confirmHelp", { total })}
        confirmLabel={t("imports.confirm")}
        loading={commit.isPending}
        error={commit.error?.message}
        onConfirm={() => commit.mutate({ params, query, file })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
