import { updateStore } from "@store-stamp/contract/stores/endpoints";
import { maxStorePhotos, type Store, storeProfile } from "@store-stamp/contract/stores/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import FormTextField from "@/components/form/FormTextField";
import PhotoField from "@/components/photos/PhotoField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";

import PositionCard from "./PositionCard";

interface StoreDetailsFormProps {
  store: Store;
}

export default function StoreDetailsForm({ store }: StoreDetailsFormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(storeProfile, store);
  const { control, formState } = form;
  const photos = useFormField({ control, name: "photos" });
  const [uploading, setUploading] = useState(false);
  const save = useApiMutation(updateStore, { onSuccess: (saved) => form.reset(saved) });

  const footer = (
    <>
      <Banner tone="danger" message={save.error?.message} />
      {save.isSuccess && !formState.isDirty && <Banner message={t("common.saved")} />}
      <Button
        label={t("common.save")}
        loading={save.isPending}
        disabled={uploading}
        onPress={form.handleSubmit((body) => save.mutate({ params: { storeId: store.id }, body }))}
      />
    </>
  );
  return (
    <Screen
      header={<BackHeader title={t("store.editor.details")} fallback="/staff/store" />}
      footer={footer}
    >
      <Card>
        <FormTextField control={control} name="name" label={t("setup.name")} />
        <FormTextField
          control={control}
          name="category"
          label={t("store.editor.category")}
          placeholder={t("setup.categoryExample")}
        />
        <FormTextField control={control} name="address" label={t("store.editor.address")} />
        <FormTextField
          control={control}
          name="region"
          label={t("store.region")}
          hint={t("store.editor.regionHelp")}
        />
      </Card>
      <Card>
        <PhotoField
          label={t("store.editor.photos")}
          max={maxStorePhotos}
          value={photos.value}
          onChange={photos.onChange}
          onUploading={setUploading}
        />
        <Text variant="caption">{t("store.editor.photosHelp")}</Text>
      </Card>
      <PositionCard form={form} />
      <DiscardGuard when={formState.isDirty} />
    </Screen>
  );
}
