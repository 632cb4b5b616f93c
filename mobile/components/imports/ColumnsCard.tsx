import { columnRoles, type ImportLayout, noColumn } from "@store-stamp/contract/imports/endpoints";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Badge from "@/components/ui/Badge";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Sheet from "@/components/ui/Sheet";
import type { ImportChoices } from "@/hooks/imports/useImportDraft";

interface Question {
  title: string;
  answer: number | null;
  options: { position: number; label: string; subtitle?: string }[];
  choicesFor: (position: number) => ImportChoices;
}

interface ColumnsCardProps {
  type: CardType;
  layout: ImportLayout;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

export default function ColumnsCard({ type, layout, choices, onChoose }: ColumnsCardProps) {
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
  const columnQuestions = columnRoles
    .filter((role) => role !== "expiry" || type === "point")
    .map((role): Question => ({
      title: t(`imports.roles.${role}`),
      answer: layout[`${role}Column`],
      options:
        role === "expiry"
          ? [...columns, { position: noColumn, label: t("imports.noColumn") }]
          : columns,
      choicesFor(position) {
        // A column has one purpose, so an earlier pick of it gives way.
        const taken = columnRoles.find((other) => choices[`${other}Column`] === position);
        return {
          ...choices,
          ...(taken && { [`${taken}Column`]: undefined }),
          [`${role}Column`]: position,
        };
      },
    }));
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
