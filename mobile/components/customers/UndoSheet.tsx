import type { EntryKind } from "@store-stamp/contract/loyalty/card";
import { optionalReason, undoEntry } from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormTextField from "@/components/form/FormTextField";
import { namedAmount } from "@/components/keypad/keypadText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { acknowledgeWrites } from "@/services/writes/queue";
import { announce } from "@/utils/announce";
import { formatMoment } from "@/utils/format";

const undoForm = z.object({ reason: optionalReason });

interface UndoSheetProps {
  entry: {
    id: string;
    kind: EntryKind;
    type: CardType;
    delta: number;
    maskedPhone: string;
    createdAt: string;
  };
  /** For the owner, who needs one for an older entry. */
  asksReason?: boolean;
  onClose: () => void;
}

export default function UndoSheet({ entry, asksReason, onClose }: UndoSheetProps) {
  const { t } = useTranslation();
  const kind = entry.kind === "redeem" ? "redeem" : "earn";
  const action = t(`cards.entry.undo_${kind}`);
  const { control, handleSubmit } = useSchemaForm(undoForm, { reason: "" });
  const request = useApiMutation(undoEntry, {
    label: `${entry.maskedPhone} ${action}`,
    onSuccess() {
      // The same earn entered after this is a new one, not a retry of what was undone.
      acknowledgeWrites();
      announce(action);
      onClose();
    },
  });
  return (
    <ConfirmSheet
      open
      destructive
      title={t(`customers.undo.${kind}.title`)}
      subtitle={`${entry.maskedPhone} · ${formatMoment(entry.createdAt)}`}
      message={t(`customers.undo.${kind}.message`, {
        amount: namedAmount(entry.type, Math.abs(entry.delta)),
      })}
      confirmLabel={t(`customers.undo.${kind}.confirm`)}
      loading={request.isPending}
      error={request.error?.message}
      onConfirm={handleSubmit((body) => request.mutate({ params: { id: entry.id }, body }))}
      onClose={onClose}
    >
      {(asksReason || request.error?.code === "reason_required") && (
        <FormTextField
          control={control}
          name="reason"
          label={t("customers.reason")}
          hint={t("customers.undo.reasonHelp")}
        />
      )}
    </ConfirmSheet>
  );
}
