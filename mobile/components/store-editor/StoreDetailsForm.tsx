import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { maxStorePhotos, type Store, storeProfile } from "@store-stamp/contract/stores/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import EditScreen from "@/components/form/EditScreen";
import FormTextField from "@/components/form/FormTextField";
import PhotoField from "@/components/photos/PhotoField";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";

import PositionCard from "./PositionCard";

interface StoreDetailsFormProps {
  store: Store;
}

export default function StoreDetailsForm({ store }: StoreDetailsFormProps) {
  const { t } = useTranslation();
  const labels = {
    name: t("setup.name"),
    category: t("store.editor.category"),
    address: t("store.editor.address"),
    region: t("store.region"),
    photos: t("store.editor.photos"),
    lat: t("store.editor.lat"),
    lng: t("store.editor.lng"),
  };
  const edit = useEditForm({
    ...{ schema: storeProfile, labels, saved: store },
    change: { endpoint: updateStore, input: (body) => ({ params: { storeId: store.id }, body }) },
  });
  const { form, control } = edit;
  const photos = useFormField({ control, name: "photos" });
  const [uploading, setUploading] = useState(false);

  return (
    <EditScreen
      stays
      title={t("store.editor.details")}
      list="/staff/store"
      edit={edit}
      uploading={uploading}
    >
      <Card>
        <FormTextField control={control} name="name" label={labels.name} />
        <FormTextField
          control={control}
          name="category"
          label={labels.category}
          placeholder={t("setup.categoryExample")}
        />
        <FormTextField control={control} name="address" label={labels.address} />
        <FormTextField
          control={control}
          name="region"
          label={labels.region}
          hint={t("store.editor.regionHelp")}
        />
      </Card>
      <Card>
        <PhotoField
          label={labels.photos}
          max={maxStorePhotos}
          value={photos.value}
          onChange={photos.onChange}
          onUploading={setUploading}
        />
        <Text variant="caption">{t("store.editor.photosHelp")}</Text>
      </Card>
      <PositionCard form={form} />
    </EditScreen>
  );
}
