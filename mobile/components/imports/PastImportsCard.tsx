import { isUnderWay, type PastImport } from "@store-stamp/contract/imports/endpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import MoreButton from "@/components/ui/MoreButton";
import ProgressBar from "@/components/ui/ProgressBar";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import type { PagesQuery } from "@/hooks/api/useApiPages";
import { formatBalance, formatMoment } from "@/utils/format";

import { countCustomers } from "./countCustomers";
import SkippedRowsSheet from "./SkippedRowsSheet";
import UndoImportSheet from "./UndoImportSheet";

interface PastImportsCardProps {
  query: PagesQuery<PastImport>;
}

export default function PastImportsCard({ query }: PastImportsCardProps) {
  const { t } = useTranslation();
  const [undoing, setUndoing] = useState<PastImport | null>(null);
  const [explained, setExplained] = useState<PastImport | null>(null);

  function rowOf(past: PastImport) {
    const { state, type, customers, progress, shortfall } = past;
    const stateLabel = t(`imports.states.${state}`);
    return (
      <View key={past.id} className="gap-2 border-t border-fill pt-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{past.fileName}</Text>
            <Text variant="caption">{`${countCustomers(customers)} · ${formatBalance(type, past.total)}`}</Text>
            <Text variant="caption">{formatMoment(past.createdAt)}</Text>
          </View>
          {state === "applied" ? (
            <Button
              variant="secondary"
              size="small"
              label={t("imports.undo")}
              aria-label={t("imports.undoOf", { name: past.fileName })}
              onPress={() => setUndoing(past)}
            />
          ) : (
            <Badge tone={state === "undone" ? "neutral" : "warn"} label={stateLabel} />
          )}
        </View>
        {isUnderWay(past) && (
          <>
            <ProgressBar label={stateLabel} fraction={progress / customers} />
            <Text variant="caption">
              {t("imports.progress", { done: groupDigits(progress), all: groupDigits(customers) })}
            </Text>
          </>
        )}
        {past.skippedCount > 0 && (
          <Button
            variant="ghost"
            size="small"
            className="self-start"
            icon="alert-circle-outline"
            label={t("imports.skipped", { amount: groupDigits(past.skippedCount) })}
            onPress={() => setExplained(past)}
          />
        )}
        {shortfall > 0 && (
          <Text variant="caption" color="warn">
            {t("imports.shortfall", { total: formatBalance(type, shortfall) })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Card title={t("imports.history")}>
      <QueryState query={query} compact>
        {(imports) =>
          imports.length === 0 ? (
            <Text color="muted">{t("imports.noHistory")}</Text>
          ) : (
            imports.map(rowOf)
          )
        }
      </QueryState>
      <MoreButton query={query} />
      {undoing && <UndoImportSheet past={undoing} onClose={() => setUndoing(null)} />}
      {explained && <SkippedRowsSheet past={explained} onClose={() => setExplained(null)} />}
    </Card>
  );
}
