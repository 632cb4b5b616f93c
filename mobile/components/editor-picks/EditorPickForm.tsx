import {
  createEditorPick,
  deleteEditorPick,
  type EditorPick,
  updateEditorPick,
} from "@store-stamp/contract/editor-picks/endpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EditNotices from "@/components/form/EditNotices";
import FormTextField from "@/components/form/FormTextField";
import RemovalButton from "@/components/form/RemovalButton";
import PhotoField from "@/components/photos/PhotoField";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useEditForm } from "@/hooks/form/useEditForm";
import { useFormField } from "@/hooks/form/useFormField";
import { goBack } from "@/utils/goBack";

import LinkedStoresCard from "./LinkedStoresCard";
import PublishedBadge from "./PublishedBadge";

interface EditorPickFormProps {
  /** Left out for a new one. */
  pick?: EditorPick;
}

export default function EditorPickForm({ pick }: EditorPickFormProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<Store[]>([]);
  const known = [...chosen, ...(pick?.stores ?? [])];
  const storesOf = (ids: string[] = []) =>
    ids.flatMap((id) => known.find((store) => store.id === id) ?? []);
  const edit = useEditForm({
    ...{ schema: createEditorPick.body, saved: pick, label: pick?.title },
    labels: {
      title: t("editorPicks.titleField"),
      body: t("editorPicks.body"),
      cover: t("editorPicks.cover"),
      storeIds: t("editorPicks.stores"),
      published: t("editorPicks.publish"),
    },
    words: {
      storeIds: (ids) =>
        storesOf(ids)
          .map(({ name }) => name)
          .join(", "),
    },
    change: { endpoint: updateEditorPick, input: (body, { id }) => ({ params: { id }, body }) },
    add: {
      endpoint: createEditorPick,
      blank: { title: "", body: "", cover: null, storeIds: [], published: false },
      input: (body) => ({ body }),
    },
    onSaved: () => goBack("/editor"),
  });
  const { control } = edit;
  const cover = useFormField({ control, name: "cover" });
  const storeIds = useFormField({ control, name: "storeIds" });
  const publishing = useFormField({ control, name: "published" });
  const [uploading, setUploading] = useState(false);
  const deletion = useApiMutation(deleteEditorPick, { label: pick?.title });
  const isGone = deletion.isSuccess;
  useEffect(() => {
    if (isGone) goBack("/editor");
  }, [isGone]);

  // The button for the state that the screen shows leaves `published` unedited, and so unsent.
  const saveButton = (published: boolean) => {
    const isSaving = edit.isPending && publishing.value === published;
    return {
      loading: isSaving,
      disabled: uploading || (edit.isPending && !isSaving),
      onPress() {
        publishing.onChange(published);
        edit.save();
      },
    };
  };
  const footer = (
    <>
      <EditNotices {...{ edit, isGone, uploading }} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t(pick?.published ? "editorPicks.unpublish" : "editorPicks.saveDraft")}
          {...saveButton(false)}
        />
        <Button
          className="grow"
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
        stores={storesOf(storeIds.value)}
        onChange={(linked) => {
          setChosen(linked);
          storeIds.onChange(linked.map((store) => store.id));
        }}
      />
      {pick && (
        <RemovalButton
          label={t("editorPicks.delete")}
          help={t("editorPicks.deleteHelp")}
          write={deletion}
          onConfirm={() => deletion.mutate({ params: { id: pick.id } })}
        />
      )}
    </Screen>
  );
}
