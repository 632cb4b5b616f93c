import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import PhotoField from "@/components/photos/PhotoField";
import { type FormBinding, useFormField } from "@/hooks/form/useFormField";

export default function SinglePhotoField<Values extends FieldValues, Output>({
  onUploading,
  ...binding
}: FormBinding<Values, Output> & { onUploading: (uploading: boolean) => void }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField(binding);
  return (
    <PhotoField
      label={t("menu.editor.photo")}
      max={1}
      value={value ? [value] : []}
      error={error}
      onChange={([id]) => onChange(id ?? null)}
      onUploading={onUploading}
    />
  );
}
