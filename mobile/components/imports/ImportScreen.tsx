import {
  columnRoles,
  importCustomers,
  importLimits,
  isUnderWay,
  listImports,
} from "@store-stamp/contract/imports/endpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useImportDraft } from "@/hooks/imports/useImportDraft";
import { useOwnStoreId } from "@/store/session";
import { formatBalance } from "@/utils/format";

import ColumnsCard from "./ColumnsCard";
import { countCustomers } from "./countCustomers";
import ExistingCard from "./ExistingCard";
import FileField from "./FileField";
import ImportFooter from "./ImportFooter";
import PastImportsCard from "./PastImportsCard";
import PreviewCard from "./PreviewCard";
import ProblemsCard from "./ProblemsCard";
import ReadingState from "./ReadingState";

const progressEveryMs = 1_000;

export default function ImportScreen() {
  const { t } = useTranslation();
  const drafting = useImportDraft(importCustomers);
  const { draft } = drafting;
  const [madeId, setMadeId] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);
  const input = { params: { storeId: useOwnStoreId() }, query: { limit: 10 } };
  const past = useApiPages(listImports, input, { poll: isBusy && progressEveryMs });
  if (isBusy !== Boolean(past.data?.some(isUnderWay))) setBusy(!isBusy);

  const made = past.data?.find(({ id, state }) => id === madeId && state === "applied");
  const preview = draft?.preview;
  const layout = preview?.layout;
  const isClear =
    layout && ![layout.phoneColumn, layout.balanceColumn, layout.expiryColumn].includes(null);
  const count = preview
    ? preview.customers - preview.unchanged.customers + preview.gainingDetails
    : 0;
  const footer = preview && isClear && (
    <ImportFooter
      endpoint={importCustomers}
      drafting={drafting}
      query={{ type: preview.type, background: "true" }}
      label={count > 0 ? t("imports.commit", { customers: countCustomers(count) }) : null}
      message={t("imports.confirmHelp", {
        total: formatBalance(preview.type, preview.total - preview.unchanged.total),
      })}
      onCommitted={({ importId }) => setMadeId(importId)}
    />
  );
  const limits = { megabytes: importLimits.megabytes, rows: groupDigits(importLimits.rows) };

  return (
    <OwnerScreen title={t("imports.title")} footer={footer}>
      {made && !draft && (
        <Banner
          icon="checkmark-circle"
          title={t("imports.done")}
          message={`${countCustomers(made.customers)} · ${formatBalance(made.type, made.total)}`}
        />
      )}
      <Card>
        {!draft && <Text color="muted">{t("imports.intro")}</Text>}
        <FileField
          chosenName={draft?.file.name}
          limits={t("imports.limits", limits)}
          onChoose={drafting.chooseFile}
        />
        <ReadingState {...drafting} />
      </Card>
      {draft && preview && layout ? (
        <>
          {isClear && <PreviewCard preview={preview} />}
          {preview.existing.customers > 0 && (
            <ExistingCard preview={preview} choices={draft.choices} onChoose={drafting.choose} />
          )}
          <ProblemsCard found={preview} isClear={Boolean(isClear)} />
          <ColumnsCard
            layout={layout}
            roles={columnRoles
              .filter((role) => role !== "expiry" || preview.type === "point")
              .map((role) => ({
                field: `${role}Column`,
                title: t(`imports.roles.${role}`),
                position: layout[`${role}Column`],
                isRequired: role === "phone" || role === "balance",
              }))}
            choices={draft.choices}
            onChoose={drafting.choose}
          />
        </>
      ) : (
        <PastImportsCard query={past} />
      )}
    </OwnerScreen>
  );
}
