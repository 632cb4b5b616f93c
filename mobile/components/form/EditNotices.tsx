import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import type { EditState } from "@/hooks/form/useEditForm";

import ClashSheet from "./ClashSheet";
import DiscardGuard from "./DiscardGuard";

interface EditNoticesProps {
  edit: EditState;
  /** The thing has been deleted, so there is nothing left to lose. */
  isGone?: boolean;
  /** A photo is on its way, and is not yet among the form's values. */
  uploading?: boolean;
}

/** All that a `useEditForm` has to say or ask. It goes above the Save button. */
export default function EditNotices({ edit, isGone, uploading = false }: EditNoticesProps) {
  const { t } = useTranslation();
  const problem = edit.hasErrors ? t("forms.checkFields") : edit.error?.message;
  return (
    <>
      <Banner tone="danger" message={problem} />
      {edit.isSaved && <Banner message={t("common.saved")} />}
      <ClashSheet clashes={edit.clashes} onChoose={edit.choose} />
      <DiscardGuard when={(edit.isDirty || uploading) && !isGone} />
    </>
  );
}
