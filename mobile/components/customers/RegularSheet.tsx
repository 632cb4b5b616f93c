import {
  changeRegular,
  type RegularDetails,
  regularDetails,
} from "@store-stamp/contract/loyalty/regular";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

const fields = ["name", "memo"] as const;

export interface Regular extends RegularDetails {
  customerId: string;
  maskedPhone: string;
}

interface RegularSheetProps {
  regular: Regular;
  onClose: () => void;
}

export default function RegularSheet({ regular, onClose }: RegularSheetProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId(), id: regular.customerId };
  const current = { name: regular.name, memo: regular.memo };
  const [opened] = useState(current);
  const [wasTold, setWasTold] = useState(false);
  const { control, handleSubmit } = useSchemaForm(regularDetails, opened);
  const title = t("customers.regular.title");
  const save = useApiMutation(changeRegular, {
    label: `${regular.maskedPhone} ${title}`,
    onSuccess: onClose,
    onError: ({ code }) => code === "changed_meanwhile" && setWasTold(true),
  });

  const submit = handleSubmit((typed) => {
    const edited = fields.filter((field) => typed[field] !== opened[field]);
    const editedIn = (values: RegularDetails) =>
      Object.fromEntries(edited.map((field) => [field, values[field]]));
    // Once a colleague's words have been pointed out, saving again means to replace them.
    save.mutate({
      params,
      body: { ...editedIn(typed), saw: editedIn(wasTold ? current : opened) },
    });
  });
  const newerOf = (field: keyof RegularDetails) =>
    current[field] === opened[field] || save.isPending
      ? undefined
      : t("customers.regular.newer", { text: current[field] || t("customers.regular.erased") });

  return (
    <ConfirmSheet
      open
      title={title}
      subtitle={regular.maskedPhone}
      confirmLabel={t("common.save")}
      loading={save.isPending}
      error={save.error?.message}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t("customers.regular.name")}
        hint={newerOf("name")}
        autoComplete="off"
        onSubmitEditing={() => void submit()}
      />
      <FormTextField
        multiline
        control={control}
        name="memo"
        label={t("customers.regular.memo")}
        placeholder={t("customers.regular.memoExample")}
        hint={newerOf("memo") ?? t("customers.regular.help")}
      />
    </ConfirmSheet>
  );
}
