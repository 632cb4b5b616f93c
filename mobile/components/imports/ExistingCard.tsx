import { existingChoices, type ImportResult } from "@store-stamp/contract/imports/endpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import ChoiceTile from "@/components/ui/ChoiceTile";
import Text from "@/components/ui/Text";
import type { ImportChoices } from "@/hooks/imports/useImportDraft";
import { formatBalance } from "@/utils/format";

import { countCustomers } from "./countCustomers";

interface ExistingCardProps {
  preview: ImportResult;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

export default function ExistingCard({ preview, choices, onChoose }: ExistingCardProps) {
  const { t } = useTranslation();
  const { customers, total } = preview.existing;
  const title = t("imports.existing", { customers: countCustomers(customers) });
  return (
    <Card title={title}>
      <Text color="muted">
        {t("imports.existingHelp", { total: formatBalance(preview.type, total) })}
      </Text>
      <View role="radiogroup" aria-label={title} className="gap-2">
        {[undefined, ...existingChoices].map((existing) => (
          <ChoiceTile
            key={existing ?? "leave"}
            label={t(`imports.choices.${existing ?? "leave"}`)}
            subtitle={t(`imports.choiceHelp.${existing ?? "leave"}`)}
            selected={existing === choices.existing}
            onPress={() => onChoose({ ...choices, existing })}
          />
        ))}
      </View>
    </Card>
  );
}
