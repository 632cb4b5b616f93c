import type { LedgerEntry } from "@store-stamp/contract/loyalty/card";
import {
  optionalReason,
  returnedWon,
  undoEntry,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { pointsKeptAfter } from "@store-stamp/contract/loyalty/terms";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import { namedAmount } from "@/components/keypad/keypadText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import PillSelector from "@/components/ui/PillSelector";
import Summary from "@/components/ui/Summary";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { acknowledgeWrites } from "@/services/writes/queue";
import { announce } from "@/utils/announce";
import { formatMoment, formatPoints, formatWon } from "@/utils/format";

const extents = ["whole", "part"] as const;

interface UndoSheetProps {
  entry: Pick<LedgerEntry, "id" | "kind" | "delta" | "returnable" | "createdAt"> & {
    type: CardType;
    maskedPhone: string;
  };
  /** For the owner, who needs one for an older entry. */
  asksReason?: boolean;
  onClose: () => void;
}

export default function UndoSheet({ entry, asksReason, onClose }: UndoSheetProps) {
  const { t } = useTranslation();
  const [extent, setExtent] = useState<(typeof extents)[number]>("whole");
  const { returnable: purchase } = entry;
  const isPart = extent === "part";
  const kind = entry.kind === "redeem" ? "redeem" : "earn";
  const wording = isPart ? "part" : kind;
  const action = t(isPart ? "cards.entry.return" : `cards.entry.undo_${kind}`);

  const mostWon = purchase?.won ?? 0;
  const tooMuch = t("customers.undo.part.tooMuch", { amount: formatWon(mostWon) });
  const returned = z.number(tooMuch).max(mostWon, tooMuch).pipe(returnedWon);
  const { control, handleSubmit } = useSchemaForm(
    z.object({ reason: optionalReason, amount: isPart ? returned : z.custom<number>() }),
    { reason: "", amount: NaN },
  );
  const won = returned.safeParse(useWatch({ control, name: "amount" })).data ?? 0;
  const standing = purchase ? pointsKeptAfter(purchase, 0) : Math.abs(entry.delta);

  const request = useApiMutation(undoEntry, {
    label: `${entry.maskedPhone} ${action}`,
    onSuccess({ lapsed }) {
      // The same earn entered after this is a new one, not a retry of what was undone.
      acknowledgeWrites();
      announce(action);
      if (lapsed === 0) onClose();
    },
  });

  if (request.isSuccess && request.data.lapsed > 0) {
    const [points, balance] = [request.data.lapsed, request.data.balance].map(formatPoints);
    return (
      <ConfirmSheet
        open
        title={t("customers.undo.expired.title")}
        subtitle={entry.maskedPhone}
        message={t("customers.undo.expired.message", { points, balance })}
        confirmLabel={t("common.confirm")}
        onConfirm={onClose}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      open
      destructive
      title={t(`customers.undo.${wording}.title`)}
      subtitle={`${entry.maskedPhone} · ${formatMoment(entry.createdAt)}`}
      message={t(`customers.undo.${wording}.message`, {
        amount: namedAmount(entry.type, standing),
      })}
      confirmLabel={t(`customers.undo.${wording}.confirm`)}
      loading={request.isPending}
      disabled={isPart && request.error?.code === "purchase_changed"}
      error={request.error?.message}
      onConfirm={handleSubmit(({ reason, amount }) =>
        request.mutate({
          params: { id: entry.id },
          body: { reason, ...(isPart && { amount, seenWon: mostWon }) },
        }),
      )}
      onClose={onClose}
    >
      {kind === "redeem" && entry.type === "point" && (
        <Text color="muted">{t("customers.undo.mayHaveExpired")}</Text>
      )}
      {purchase && (
        <PillSelector
          role="radio"
          layout="fill"
          label={t("customers.undo.extent.label")}
          options={extents.map((value) => ({ value, label: t(`customers.undo.extent.${value}`) }))}
          value={extent}
          onChange={setExtent}
        />
      )}
      {purchase && isPart && (
        <>
          <FormNumberField
            control={control}
            name="amount"
            label={t("customers.undo.part.amount")}
            unit={t("coupons.editor.won")}
          />
          <Summary
            lines={[
              [t("customers.undo.part.wonLeft"), formatWon(mostWon - won)],
              [
                t("customers.undo.part.pointsLeft"),
                [standing, pointsKeptAfter(purchase, won)].map(formatPoints).join(" → "),
              ],
            ]}
          />
        </>
      )}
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
