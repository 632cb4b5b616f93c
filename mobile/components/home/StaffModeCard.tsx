import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useUser } from "@/store/session";

export default function StaffModeCard() {
  const { t } = useTranslation();
  if (!useUser()?.storeId) return null;
  return (
    <RowsCard>
      <Row
        icon="storefront-outline"
        title={t("staff.mode")}
        subtitle={t("staff.modeHelp")}
        onPress={() => router.push("/staff")}
      />
    </RowsCard>
  );
}
