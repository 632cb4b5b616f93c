import { adjustCard } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import type { Redeemable } from "@/components/keypad/CounterRedeemSheet";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import PillSelector from "@/components/ui/PillSelector";
import Summary from "@/components/ui/Summary";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { formatBalance } from "@/utils/format";

const directions = ["add", "take"] as const;

interface AdjustSheetProps {
  card: Redeemable;
  onClose: () => void;
}

export default function AdjustSheet({ card, onClose }: AdjustSheetProps) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<(typeof directions)[number]>("add");
  const sign = direction === "add" ? 1 : -1;
  const notASize = t("customers.adjust.notASize");
  const tooMany = t("customers.adjust.tooMany", { amount: formatBalance(card.type, card.balance) });
  const size = z
    .int(notASize)
    .positive(notASize)
    .max(sign < 0 ? card.balance : Infinity, tooMany)
    .pipe(adjustCard.body.shape.delta);
  const { control, handleSubmit } = useSchemaForm(adjustCard.body.extend({ delta: size }), {
    delta: NaN,
    reason: "",
  });
  const change = sign * (size.safeParse(useWatch({ control, name: "delta" })).data ?? 0);
  const title = t("customers.adjust.title");
  const request = useApiMutation(adjustCard, {
    label: `${card.maskedPhone} ${title}`,
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      open
      title={title}
      subtitle={card.maskedPhone}
      confirmLabel={t("customers.adjust.confirm")}
      loading={request.isPending}
      // Another figure would be a second adjustment, beside the one whose answer is still to come.
      disabled={request.error?.code === "unsettled"}
      error={request.error?.message}
      onConfirm={handleSubmit(({ delta, reason }) =>
        request.mutate({ params: { id: card.id }, body: { delta: sign * delta, reason } }),
      )}
      onClose={onClose}
    >
      <PillSelector
        role="radio"
        layout="fill"
        label={title}
        options={directions.map((value) => ({ value, label: t(`customers.adjust.${value}`) }))}
        value={direction}
        onChange={setDirection}
      />
      <FormNumberField control={control} name="delta" label={t(`rule.${card.type}`)} />
      <FormTextField
        control={control}
        name="reason"
        label={t("customers.reason")}
        hint={t("customers.reasonShown")}
      />
      <Summary
        lines={[[t("customers.adjust.after"), formatBalance(card.type, card.balance + change)]]}
      />
    </ConfirmSheet>
  );
}
