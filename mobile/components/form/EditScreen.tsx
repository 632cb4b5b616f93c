import type { Href } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import Screen from "@/components/ui/Screen";
import type { EditState } from "@/hooks/form/useEditForm";
import { goBack } from "@/utils/goBack";

import EditNotices from "./EditNotices";
import RemovalButton, { type Removal } from "./RemovalButton";

interface EditScreenProps {
  title: string;
  /** The screen to go back to. */
  list: Href;
  edit: EditState;
  /** It stays open after a save, and says that it saved. */
  stays?: boolean;
  saveLabel?: string;
  uploading?: boolean;
  removal?: Removal;
  children: ReactNode;
}

/** The screen of a `useEditForm`. It leaves once all is saved, or the thing is deleted. */
export default function EditScreen({
  title,
  list,
  edit,
  stays,
  saveLabel,
  uploading,
  removal,
  children,
}: EditScreenProps) {
  const { t } = useTranslation();
  const isGone = Boolean(removal?.write.isSuccess);
  const leaves = isGone || (edit.isSaved && !stays && !uploading);
  useEffect(() => {
    if (leaves) goBack(list);
  }, [leaves, list]);

  const footer = (
    <>
      <EditNotices {...{ edit, isGone, uploading }} />
      <Button
        label={saveLabel ?? t("common.save")}
        loading={edit.isPending}
        disabled={uploading}
        onPress={edit.save}
      />
    </>
  );
  return (
    <Screen header={<BackHeader title={title} fallback={list} />} footer={footer}>
      {children}
      {removal && <RemovalButton {...removal} />}
    </Screen>
  );
}
