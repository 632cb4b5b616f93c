import type { Href } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import BackHeader from "@/components/ui/BackHeader";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Screen from "@/components/ui/Screen";
import { goBack } from "@/utils/goBack";

interface Write {
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

interface FormFrameProps {
  title: string;
  /** The list to go back to. */
  list: Href;
  form: { isDirty: boolean; errors: object };
  uploading: boolean;
  save: Write;
  onSave: () => void;
  /** Left out for something new. */
  removal?: { label: string; help: string; write: Write; onConfirm: () => void };
  children: ReactNode;
}

/** The screen of an item's or a post's form. It leaves once a save or a deletion has succeeded. */
export default function FormFrame({
  title,
  list,
  form,
  uploading,
  save,
  onSave,
  removal,
  children,
}: FormFrameProps) {
  const { t } = useTranslation();
  const [confirming, setConfirming] = useState(false);
  const isDone = save.isSuccess || Boolean(removal?.write.isSuccess);
  useEffect(() => {
    if (isDone) goBack(list);
  }, [isDone, list]);

  const hasErrors = Object.keys(form.errors).length > 0;
  const footer = (
    <>
      <Banner
        tone="danger"
        message={hasErrors ? t("menu.editor.checkFields") : save.error?.message}
      />
      <Button
        label={t("common.save")}
        loading={save.isPending}
        disabled={uploading}
        onPress={onSave}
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
            open={confirming && !isDone}
            title={removal.label}
            message={removal.help}
            confirmLabel={t("common.delete")}
            loading={removal.write.isPending}
            error={removal.write.error?.message}
            onConfirm={removal.onConfirm}
            onClose={() => setConfirming(false)}
          />
        </>
      )}
      <DiscardGuard when={form.isDirty && !isDone} />
    </Screen>
  );
}
