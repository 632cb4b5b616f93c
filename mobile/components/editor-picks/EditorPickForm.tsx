import {
  createEditorPick,
  type EditorPick,
  updateEditorPick,
} from "@store-stamp/contract/editor-picks/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import DiscardGuard from "@/components/form/DiscardGuard";
import FormTextField from "@/components/form/FormTextField";
import PhotoField from "@/components/photos/PhotoField";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useFormField } from "@/hooks/form/useFormField";
import { useSchemaForm } from "@/hooks/form/useSchemaForm";
import { goBack } from "@/utils/goBack";

import LinkedStoresCard from "./LinkedStoresCard";
import PublishedBadge from "./PublishedBadge";

interface EditorPickFormProps {
  /** Left out for a new one. */
  pick?: EditorPick;
}

export default function EditorPickForm({ pick }: EditorPickFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSchemaForm(
    createEditorPick.body,
    pick ?? { title: "", body: "", cover: null, storeIds: [] },
  );
  const cover = useFormField({ control, name: "cover" });
  const storeIds = useFormField({ control, name: "storeIds" });
  const [stores, setStores] = useState(pick?.stores ?? []);
  const [uploading, setUploading] = useState(false);

  const leaveWhenSaved = { onSuccess: () => goBack("/editor") };
  const create = useApiMutation(createEditorPick, leaveWhenSaved);
  const update = useApiMutation(updateEditorPick, leaveWhenSaved);
  const save = pick ? update : create;

  const saveButton = (published: boolean) => {
    const isSaving = save.isPending && save.variables.body?.published === published;
    return {
      loading: isSaving,
      disabled: uploading || (save.isPending && !isSaving),
      onPress: handleSubmit((fields) => {
        const body = { ...fields, published };
        if (pick) update.mutate({ params: { id: pick.id }, body });
        else create.mutate({ body });
      }),
    };
  };
  const footer = (
    <>
      <Banner tone="danger" message={save.error?.message} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          label={t(pick?.published ? "editorPicks.unpublish" : "editorPicks.saveDraft")}
          {...saveButton(false)}
        />
        <Button
          className="flex-1"
          label={t(pick?.published ? "common.save" : "editorPicks.publish")}
          {...saveButton(true)}
        />
      </View>
    </>
  );
  const header = (
    <BackHeader
      title={t(pick ? "editorPicks.edit" : "editorPicks.write")}
      fallback="/editor"
      action={pick && <PublishedBadge published={pick.published} />}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <Card>
        <FormTextField control={control} name="title" label={t("editorPicks.titleField")} />
        <FormTextField
          control={control}
          name="body"
          label={t("editorPicks.body")}
          multiline
          numberOfLines={8}
        />
        <PhotoField
          label={t("editorPicks.cover")}
          max={1}
          value={cover.value ? [cover.value] : []}
          onChange={([id]) => cover.onChange(id ?? null)}
          onUploading={setUploading}
        />
      </Card>
      <LinkedStoresCard
        stores={stores}
        onChange={(linked) => {
          setStores(linked);
          storeIds.onChange(linked.map((store) => store.id));
        }}
      />
      <DiscardGuard when={formState.isDirty && (save.isIdle || save.isError)} />
    </Screen>
  );
}
