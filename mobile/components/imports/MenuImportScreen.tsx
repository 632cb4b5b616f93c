import {
  dishFields,
  exportMenu,
  importMenu,
  isRequiredField,
  type MenuImportResult,
} from "@store-stamp/contract/imports/menuEndpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import DiscardGuard from "@/components/form/DiscardGuard";
import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import RowsCard from "@/components/ui/RowsCard";
import Screen from "@/components/ui/Screen";
import { useImportDraft } from "@/hooks/imports/useImportDraft";
import { goBack } from "@/utils/goBack";
import { saveFile } from "@/utils/saveFile";

import ColumnsCard from "./ColumnsCard";
import ExportRow from "./ExportRow";
import ImportFooter from "./ImportFooter";
import MenuPreviewCard from "./MenuPreviewCard";
import MenuSourceCard from "./MenuSourceCard";
import ProblemsCard from "./ProblemsCard";

const editor = "/staff/menu";

export default function MenuImportScreen() {
  const { t } = useTranslation();
  const drafting = useImportDraft(importMenu);
  const [pasted, setPasted] = useState("");
  const [done, setDone] = useState<MenuImportResult | null>(null);
  const header = <BackHeader title={t("imports.menu.title")} fallback={editor} />;

  if (done) {
    const footer = <Button label={t("imports.menu.seeMenu")} onPress={() => goBack(editor)} />;
    return (
      <Screen header={header} footer={footer}>
        <EmptyState
          icon="checkmark-circle"
          title={t("imports.menu.done")}
          message={t("imports.menu.doneHelp", { added: done.added, changed: done.changed })}
        />
      </Screen>
    );
  }

  const { draft } = drafting;
  const preview = draft?.preview;
  const layout = preview?.layout;
  const isClear = Boolean(layout?.nameColumn && layout.priceColumn);
  const count = preview ? preview.added + preview.changed : 0;
  const footer = isClear && (
    <ImportFooter
      endpoint={importMenu}
      drafting={drafting}
      label={count > 0 ? t("imports.menu.commit", { amount: groupDigits(count) }) : null}
      message={t("imports.menu.confirmHelp")}
      onCommitted={setDone}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <MenuSourceCard drafting={drafting} pasted={pasted} onPaste={setPasted} />
      {draft && preview && layout && (
        <>
          <ProblemsCard found={preview} isClear={isClear} />
          {isClear && <MenuPreviewCard preview={preview} />}
          <ColumnsCard
            layout={layout}
            roles={dishFields.map((field) => ({
              field: `${field}Column`,
              title: t(`imports.menu.fields.${field}`),
              position: layout[`${field}Column`],
              isRequired: isRequiredField(field),
            }))}
            choices={draft.choices}
            onChoose={drafting.choose}
          />
        </>
      )}
      {!draft && saveFile && (
        <RowsCard>
          <ExportRow
            endpoint={exportMenu}
            icon="download-outline"
            title={t("imports.menu.export")}
            subtitle={t("imports.menu.exportHelp")}
          />
        </RowsCard>
      )}
      <DiscardGuard when={pasted.trim() !== ""} />
    </Screen>
  );
}
