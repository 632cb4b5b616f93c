import { useTranslation } from "react-i18next";

import SeatingPaceCard from "@/components/services/SeatingPaceCard";
import ServiceSwitches from "@/components/services/ServiceSwitches";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function StaffServicesRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t("running.services.title")} fallback="/staff/store" />}>
      <QueryState query={useOwnStore()}>
        {(store) => (
          <>
            <ServiceSwitches store={store} />
            <SeatingPaceCard store={store} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
