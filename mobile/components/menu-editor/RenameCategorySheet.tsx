import { renameCategory } from "@store-stamp/contract/menu/menuEndpoints";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

interface RenameCategorySheetProps {
  category: string;
  onClose: () => void;
}

export default function RenameCategorySheet({ category, onClose }: RenameCategorySheetProps) {
  const { t } = useTranslation();
  const params = { storeId: useOwnStoreId() };
  const { control, handleSubmit } = useSchemaForm(renameCategory.body, {
    from: category,
    to: category,
  });
  const rename = useApiMutation(renameCategory, { onSuccess: onClose });
  return (
    <ConfirmSheet
      open
      title={t("menu.editor.rename")}
      confirmLabel={t("common.save")}
      loading={rename.isPending}
      error={rename.error?.message}
      onConfirm={handleSubmit((body) => rename.mutate({ params, body }))}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="to"
        label={t("menu.editor.category")}
        hint={t("menu.editor.renameHelp")}
      />
    </ConfirmSheet>
  );
}
