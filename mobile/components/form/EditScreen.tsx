import type { Href } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Screen from "@/components/ui/Screen";
import type { EditState } from "@/hooks/form/useEditForm";
import { goBack } from "@/utils/goBack";

import EditNotices from "./EditNotices";

interface Removal {
  label: string;
  /** The sheet's title, if not the label. */
  question?: string;
  help: string;
  /** The sheet's button, if not "Delete". */
  confirmLabel?: string;
  write: { isPending: boolean; isSuccess: boolean; error: Error | null };
  onConfirm: () => void;
}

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
  const [confirming, setConfirming] = useState(false);
  const isGone = Boolean(removal?.write.isSuccess);
  const leaves = isGone || (edit.isSaved && !stays && !uploading);
  useEffect(() => {
    if (leaves) goBack(list);
  }, [leaves, list]);

  const footer = (
    <>
      <EditNotices edit={edit} isGone={isGone} />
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
      {removal && (
        <>
          <Button
            variant="danger"
            size="medium"
            label={removal.label}
            onPress={() => setConfirming(true)}
          />
          <ConfirmSheet
            destructive
            open={confirming && !isGone}
            title={removal.question ?? removal.label}
            message={removal.help}
            confirmLabel={removal.confirmLabel ?? t("common.delete")}
            loading={removal.write.isPending}
            error={removal.write.error?.message}
            onConfirm={removal.onConfirm}
            onClose={() => setConfirming(false)}
          />
        </>
      )}
    </Screen>
  );
}
