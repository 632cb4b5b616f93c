import { type PastImport, undoImport } from "@store-stamp/contract/imports/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOwnStoreId } from "@/store/session";
import { formatBalance } from "@/utils/format";

import { countCustomers } from "./countCustomers";

/** The server checks every card of the import before it replies. */
const checkWithinMs = 120_000;

interface UndoImportSheetProps {
  past: PastImport;
  onClose: () => void;
}

export default function UndoImportSheet({ past, onClose }: UndoImportSheetProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId(), importId: past.id };
  const [spent, setSpent] = useState<string | null>(null);
  const undo = useApiMutation(undoImport, {
    timeoutMs: checkWithinMs,
    onSuccess: onClose,
    onError: ({ code, message }) => code === "import_spent" && setSpent(message),
  });

  return (
    <ConfirmSheet
      open
      destructive
      title={t("imports.undoTitle")}
      subtitle={past.fileName}
      message={t("imports.undoHelp", {
        customers: countCustomers(past.customers),
        total: formatBalance(past.type, past.total),
      })}
      confirmLabel={t(spent ? "imports.undoWhatIsLeft" : "imports.undo")}
      loading={undo.isPending}
      error={undo.error?.code === "import_spent" ? undefined : undo.error?.message}
      onConfirm={() =>
        undo.mutate({ params, body: { evenIfSpent: spent !== null, background: true } })
      }
      onClose={onClose}
    >
      <Banner tone="warn" message={spent && `${spent} ${t("imports.undoSpentHelp")}`} />
    </ConfirmSheet>
  );
}
