import type { LedgerEntry } from "@store-stamp/contract/loyalty/card";
import { moveCard } from "@store-stamp/contract/loyalty/correctionEndpoints";
import {
  type CounterCustomer,
  lookUpCustomer,
  optionalReason,
} from "@store-stamp/contract/loyalty/counterEndpoints";
import { phone, toE164 } from "@store-stamp/contract/phone";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import FormPhoneField from "@/components/form/FormPhoneField";
import FormTextField from "@/components/form/FormTextField";
import type { Redeemable } from "@/components/keypad/CounterRedeemSheet";
import { namedAmount } from "@/components/keypad/keypadText";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import type { PagesQuery } from "@/hooks/api/useApiPages";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

import MoveChoices from "./MoveChoices";

const moveForm = z.object({ phone, reason: optionalReason });

interface MoveSheetProps {
  card: Redeemable;
  customer: CounterCustomer;
  ledger: PagesQuery<LedgerEntry>;
  onMoved: (message: string) => void;
  onClose: () => void;
}

export default function MoveSheet({ card, customer, ledger, onMoved, onClose }: MoveSheetProps) {
  const { t } = useTranslation();
  const [entryIds, setEntryIds] = useState<string[] | undefined>([]);
  const { control, handleSubmit } = useSchemaForm(moveForm, { phone: "", reason: "" });
  const title = t("customers.move.title");
  const request = useApiMutation(moveCard, {
    label: `${card.maskedPhone} ${title}`,
    onSuccess({ moved, target }, { body }) {
      const [amount, balance] = [moved, target.balance].map((size) => namedAmount(card.type, size));
      onMoved(
        t(body.entryIds ? "customers.move.done" : "customers.move.changed", { amount, balance }),
      );
      onClose();
    },
  });

  // Says whose number it is, so that a move does not repeat the slip it is meant to fix.
  const typed = toE164(useWatch({ control, name: "phone" }));
  const target = useApiQuery(lookUpCustomer, typed ? { body: { phone: typed } } : null).data;
  const held = target?.cards.find(({ type }) => type === card.type)?.balance ?? 0;
  const whose =
    target &&
    t(target.customerId ? "customers.move.known" : "customers.move.unknown", {
      balance: namedAmount(card.type, held),
    });

  return (
    <ConfirmSheet
      open
      title={title}
      subtitle={card.maskedPhone}
      confirmLabel={t("customers.move.confirm")}
      loading={request.isPending}
      disabled={entryIds?.length === 0 || request.error?.code === "unsettled"}
      error={request.error?.message}
      onConfirm={handleSubmit((form) =>
        request.mutate({ params: { id: card.id }, body: { ...form, entryIds } }),
      )}
      onClose={onClose}
    >
      <FormPhoneField control={control} name="phone" label={t("customers.move.to")} hint={whose} />
      <FormTextField
        control={control}
        name="reason"
        label={t("customers.move.reason")}
        hint={t("customers.move.reasonHelp")}
      />
      <MoveChoices customer={customer} ledger={ledger} entryIds={entryIds} onChange={setEntryIds} />
    </ConfirmSheet>
  );
}
