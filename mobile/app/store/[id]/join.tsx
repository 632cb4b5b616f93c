import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import RequireRole from "@/components/navigation/RequireRole";
import BackHeader from "@/components/ui/BackHeader";
import EmptyState from "@/components/ui/EmptyState";
import Screen from "@/components/ui/Screen";
import JoinForm from "@/components/waitlist/JoinForm";
import { useHasNoTexts } from "@/hooks/api/useServerInfo";
import { useUser } from "@/store/session";

export default function JoinRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation();
  const user = useUser();
  if (useHasNoTexts() && !user) {
    return (
      <Screen header={<BackHeader title={t("wait.join.action")} fallback={`/store/${id}`} />}>
        <EmptyState
          icon="people-outline"
          title={t("wait.join.atDoor")}
          message={t("wait.join.atDoorHelp")}
        />
      </Screen>
    );
  }
  return (
    <RequireRole of="customer">
      <JoinForm key={id} storeId={id} />
    </RequireRole>
  );
}
