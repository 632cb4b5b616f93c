import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useFirstSteps } from "@/hooks/store/useFirstSteps";
import { usePreferences } from "@/store/preferences";

/** Leads back to the checklist until the owner puts it away. */
export default function FirstStepsCard() {
  const { t } = useTranslation();
  const { query, progress } = useFirstSteps();
  const isPutAway = usePreferences(({ hidesFirstSteps }) => hidesFirstSteps);
  if (isPutAway) return null;
  return (
    <RowsCard>
      <Row
        icon="flag-outline"
        title={t("owner.steps.title")}
        subtitle={query.data ? t("owner.steps.progress", progress) : t("common.loading")}
        onPress={() => router.push("/staff/start")}
      />
    </RowsCard>
  );
}
