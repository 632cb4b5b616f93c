import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

/** The Store section's way to the service switches and the hours. */
export default function RunningCard() {
  const { t } = useTranslation();
  return (
    <RowsCard>
      {(["services", "hours"] as const).map((editor) => (
        <Row
          key={editor}
          icon={editor === "hours" ? "time-outline" : "toggle-outline"}
          title={t(`running.${editor}.title`)}
          subtitle={t(`running.${editor}.help`)}
          onPress={() => router.push(`/staff/${editor}`)}
        />
      ))}
    </RowsCard>
  );
}
