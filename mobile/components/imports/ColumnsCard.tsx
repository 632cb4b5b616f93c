import { type FileOutline, noColumn } from "@store-stamp/contract/imports/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import type { ImportChoices } from "@/hooks/imports/useImportDraft";

interface Question {
  title: string;
  answer: number | null;
  options: { position: number; label: string; subtitle?: string }[];
  choicesFor: (position: number) => ImportChoices;
}

export interface ColumnRole {
  /** The query's field that picks it. */
  field: string;
  title: string;
  position: number | null;
  isRequired: boolean;
}

interface ColumnsCardProps {
  layout: FileOutline;
  roles: ColumnRole[];
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

export default function ColumnsCard({ layout, roles, choices, onChoose }: ColumnsCardProps) {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<Question | null>(null);

  const sheetQuestion: Question = {
    title: t("imports.sheet"),
    answer: layout.sheet,
    options: layout.sheets.map((label, index) => ({ position: index + 1, label })),
    choicesFor: (sheet) => ({ sheet, existing: choices.existing }),
  };
  const columns = layout.columns.map(({ header, sample }, index) => ({
    position: index + 1,
    label: header || t("imports.column", { position: index + 1 }),
    subtitle: sample && t("imports.sample", { sample }),
  }));
  const none = { position: noColumn, label: t("imports.noColumn") };
  const columnQuestions = roles.map(({ field, title, position: answer, isRequired }): Question => ({
    title,
    answer,
    options: isRequired ? columns : [...columns, none],
    choicesFor(position) {
      // A column has one purpose, so an earlier pick of it gives way.
      const taken = roles.find((other) => position && choices[other.field] === position);
      return { ...choices, ...(taken && { [taken.field]: undefined }), [field]: position };
    },
  }));
  const unused = columns.filter(({ position }) => layout.unusedColumns.includes(position));
  const questions = [
    ...(layout.sheets.length > 1 ? [sheetQuestion] : []),
    ...(layout.sheet === null ? [] : columnQuestions),
  ];

  return (
    <>
      <RowsCard title={t("imports.columns")}>
        {questions.map((question) => (
          <Row
            key={question.title}
            title={question.title}
            subtitle={question.options.find(({ position }) => position === question.answer)?.label}
            trailing={
              question.answer === null && <Badge tone="warn" label={t("imports.notPicked")} />
            }
            onPress={() => setAsked(question)}
          />
        ))}
        {unused.length > 0 && (
          <Text variant="caption" className="py-3">
            {t("imports.unused", { columns: unused.map(({ label }) => label).join(", ") })}
          </Text>
        )}
      </RowsCard>
      {asked && (
        <Sheet open title={asked.title} onClose={() => setAsked(null)}>
          <View role="radiogroup" aria-label={asked.title} className="gap-2">
            {asked.options.map(({ position, ...option }) => (
              <ChoiceTile
                key={position}
                {...option}
                selected={position === asked.answer}
                onPress={() => {
                  setAsked(null);
                  onChoose(asked.choicesFor(position));
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
