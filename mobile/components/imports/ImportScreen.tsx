import { isUnderWay, listImports } from "@store-stamp/contract/imports/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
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

const progressEveryMs = 1_000;

export default function ImportScreen() {
  const { t } = useTranslation();
  const { draft, ...drafting } = useImportDraft();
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
  const footer = draft && preview && isClear && (
    <ImportFooter
      {...{ ...draft, preview }}
      isCurrent={drafting.isCurrent}
      onCommitted={(importId) => {
        setMadeId(importId);
        drafting.clear();
      }}
    />
  );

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
        <FileField chosenName={draft?.file.name} onChoose={drafting.chooseFile} />
        {drafting.isReading && (
          <Banner tone="neutral" icon="hourglass-outline" message={t("imports.reading")} />
        )}
        <Banner
          tone="danger"
          message={drafting.error}
          action={
            drafting.retry && (
              <Button
                variant="ghost"
                size="small"
                label={t("common.retry")}
                onPress={drafting.retry}
              />
            )
          }
        />
      </Card>
      {draft && preview && layout ? (
        <>
          {isClear && <PreviewCard preview={preview} />}
          {preview.existing.customers > 0 && (
            <ExistingCard preview={preview} choices={draft.choices} onChoose={drafting.choose} />
          )}
          {isClear && preview.problemCount > 0 && <ProblemsCard preview={preview} />}
          <ColumnsCard
            type={preview.type}
            layout={layout}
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
