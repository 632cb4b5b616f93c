import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";

export interface Removal {
  label: string;
  /** The sheet's title, if not the label. */
  question?: string;
  help: string;
  /** The sheet's button, if not "Delete". */
  confirmLabel?: string;
  write: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onConfirm: () => void;
}

/** Deletes what a form edits, after asking. */
export default function RemovalButton({
  label,
  question = label,
  help,
  confirmLabel,
  write,
  onConfirm,
}: Removal) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button variant="danger" size="medium" label={label} onPress={() => setConfirming(true)} />
      <ConfirmSheet
        destructive
        open={confirming && !write.isSuccess}
        title={question}
        message={help}
        confirmLabel={confirmLabel ?? t("common.delete")}
        loading={write.isPending}
        error={write.error?.message}
        onConfirm={onConfirm}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
