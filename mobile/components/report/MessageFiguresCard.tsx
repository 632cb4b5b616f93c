import { groupDigits } from "@store-stamp/contract/language";
import type { Report } from "@store-stamp/contract/report/endpoints";
import { useTranslation } from "react-i18next";

import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";

import FigureTiles from "./FigureTiles";

const kinds = ["shortSms", "longSms", "messenger", "push"] as const;

interface MessageFiguresCardProps {
  report: Report;
}

export default function MessageFiguresCard({ report: { messages } }: MessageFiguresCardProps) {
  const { t } = useTranslation();
  if (!messages) return null;
  return (
    <Card title={t("report.messages.title")}>
      <FigureTiles
        tiles={kinds
          .filter((kind) => kind !== "push" || messages.push > 0)
          .map((kind) => [
            t(`report.messages.${kind}`),
            t("report.messages.amount", { amount: groupDigits(messages[kind]) }),
          ])}
      />
      <Text variant="caption">{t("report.messages.help")}</Text>
    </Card>
  );
}
