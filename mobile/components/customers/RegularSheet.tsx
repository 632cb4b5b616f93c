import {
  changeRegular,
  type RegularDetails,
  regularDetails,
} from "@store-stamp/contract/loyalty/regular";
import { useTranslation } from "react-i18next";

import EditNotices from "@/components/form/EditNotices";
import FormTextField from "@/components/form/FormTextField";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useOwnStoreId } from "@/store/session";

interface RegularSheetProps {
  customerId: string;
  maskedPhone: string;
  saved: RegularDetails;
  onClose: () => void;
}

export default function RegularSheet({
  customerId,
  maskedPhone,
  saved,
  onClose,
}: RegularSheetProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId(), id: customerId };
  const title = t("customers.regular.title");
  const labels = { name: t("customers.regular.name"), memo: t("customers.regular.memo") };
  const edit = useEditForm({
    ...{ schema: regularDetails, labels, saved },
    change: { endpoint: changeRegular, input: (body) => ({ params, body }) },
    label: `${maskedPhone} ${title}`,
    onSaved: onClose,
  });

  return (
    <Sheet
      open
      title={title}
      subtitle={maskedPhone}
      onClose={onClose}
      footer={
        <>
          <EditNotices edit={edit} />
          <Button
            label={t("common.save")}
            disabled={!edit.isDirty}
            loading={edit.isPending}
            onPress={edit.save}
          />
        </>
      }
    >
      <FormTextField
        control={edit.control}
        name="name"
        label={labels.name}
        autoComplete="off"
        onSubmitEditing={edit.save}
      />
      <FormTextField
        multiline
        control={edit.control}
        name="memo"
        label={labels.memo}
        placeholder={t("customers.regular.memoExample")}
        hint={t("customers.regular.help")}
      />
    </Sheet>
  );
}
