import type { MenuItem } from "@store-stamp/contract/menu/item";
import { renameCategory } from "@store-stamp/contract/menu/menuEndpoints";
import { useTranslation } from "react-i18next";

import FormTextField from "@/components/form/FormTextField";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { useOwnStoreId } from "@/store/session";

interface RenameCategorySheetProps {
  /** Any item of the category. */
  item: MenuItem;
  onClose: () => void;
}

export default function RenameCategorySheet({ item, onClose }: RenameCategorySheetProps) {
  const { t } = useTranslation();
  const { category, categoryEn } = item;
  const params = { storeId: useOwnStoreId() };
  const { control, handleSubmit } = useSchemaForm(renameCategory.body, {
    from: category,
    to: category,
    toEn: categoryEn,
  });
  const rename = useApiMutation(renameCategory, { onSuccess: onClose, label: category });
  return (
    <ConfirmSheet
      open
      title={t("menu.editor.rename")}
      confirmLabel={t("common.save")}
      loading={rename.isPending}
      error={rename.error?.message}
      onConfirm={handleSubmit(({ toEn, ...names }) =>
        rename.mutate({ params, body: { ...names, ...(toEn !== categoryEn && { toEn }) } }),
      )}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="to"
        label={t("menu.editor.category")}
        hint={t("menu.editor.renameHelp")}
      />
      <FormTextField control={control} name="toEn" label={t("menu.editor.nameEn")} />
    </ConfirmSheet>
  );
}
