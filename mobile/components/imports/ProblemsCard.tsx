import type { RowProblems } from "@store-stamp/contract/imports/endpoints";
import { groupDigits } from "@store-stamp/contract/language";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import MoreButton from "@/components/ui/MoreButton";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Text from "@/components/ui/Text";
import { useFirstFew } from "@/hooks/ui/useFirstFew";

interface ProblemsCardProps {
  found: RowProblems;
  /** False while a sheet or a column is still to be picked, which is no fault of a row. */
  isClear?: boolean;
}

export default function ProblemsCard({
  found: { problems, problemCount },
  isClear = true,
}: ProblemsCardProps) {
  const { t } = useTranslation();
  const shown = useFirstFew(problems, 10);
  const unnamed = problemCount - problems.length;
  if (problemCount === 0) return null;
  if (!isClear)
    return <Banner tone="warn" message={problems.map(({ message }) => message).join("\n")} />;
  return (
    <>
      <RowsCard title={t("imports.problems", { amount: groupDigits(problemCount) })}>
        {shown.items.map(({ row, value, message }) => (
          <Row
            key={row}
            icon="alert-circle-outline"
            tone="warn"
            title={[t("imports.row", { row }), value].filter(Boolean).join(" · ")}
            subtitle={message}
          />
        ))}
        {unnamed > 0 && !shown.hasNextPage && (
          <Text variant="caption" className="py-3">
            {t("imports.unnamedProblems", { amount: groupDigits(unnamed) })}
          </Text>
        )}
      </RowsCard>
      <MoreButton query={shown} />
    </>
  );
}
