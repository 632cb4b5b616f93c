import { adjustCard, maxStampsAdded } from "@store-stamp/contract/loyalty/correctionEndpoints";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormNumberField from "@/components/form/FormNumberField";
import FormTextField from "@/components/form/FormTextField";
import type { Redeemable } from "@/components/keypad/CounterRedeemSheet";
import { namedAmount } from "@/components/keypad/keypadText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import PillSelector from "@/components/ui/PillSelector";
import Summary from "@/components/ui/Summary";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { formatBalance } from "@/utils/format";

const directions = ["add", "take"] as const;

/** More than this is asked about first. It is more often a slip of the finger than meant. */
const usualMost = { stamp: 20, point: 50_000 };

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
  const pastLimit = t("customers.adjust.pastLimit", {
    amount: formatBalance("stamp", maxStampsAdded),
  });
  const size = z
    .int(notASize)
    .positive(notASize)
    .max(sign < 0 ? card.balance : Infinity, tooMany)
    .max(sign > 0 && card.type === "stamp" ? maxStampsAdded : Infinity, pastLimit)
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

  const [large, setLarge] = useState<{ delta: number; reason: string } | null>(null);
  // The card follows other devices unnoticed, so a new balance counts as seen only after a refusal.
  const [noticed, setNoticed] = useState(card.balance);
  function send(body: NonNullable<typeof large>) {
    const seenBalance = request.error?.code === "balance_changed" ? card.balance : noticed;
    setNoticed(seenBalance);
    request.mutate({ params: { id: card.id }, body: { ...body, seenBalance } });
  }
  const sheet = {
    ...{ open: true, subtitle: card.maskedPhone, loading: request.isPending },
    // Another figure would be a second adjustment, beside the one whose answer is still to come.
    disabled: request.error?.code === "unsettled",
    error: request.error?.message,
  };
  const summary = (
    <Summary
      lines={[[t("customers.adjust.after"), formatBalance(card.type, card.balance + change)]]}
    />
  );

  if (large) {
    const amount = namedAmount(card.type, Math.abs(large.delta));
    return (
      <ConfirmSheet
        {...sheet}
        key="large"
        destructive
        title={t(`customers.adjust.large.${direction}`, { amount })}
        message={t("customers.adjust.large.help")}
        confirmLabel={t("customers.adjust.large.confirm")}
        onConfirm={() => send(large)}
        onClose={() => setLarge(null)}
      >
        {summary}
      </ConfirmSheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheet}
      title={title}
      confirmLabel={t("customers.adjust.confirm")}
      onConfirm={handleSubmit(({ delta, reason }) =>
        (delta > usualMost[card.type] ? setLarge : send)({ delta: sign * delta, reason }),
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
      {summary}
    </ConfirmSheet>
  );
}
