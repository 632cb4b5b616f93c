import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import SeatingPaceCard from "@/components/services/SeatingPaceCard";
import ServiceSwitches from "@/components/services/ServiceSwitches";
import BackHeader from "@/components/ui/BackHeader";
import Screen from "@/components/ui/Screen";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function StaffServicesRoute() {
  const { t } = useTranslation();
  const frame = { title: t("running.services.title"), fallback: "/staff/store" } as const;
  return (
    <FormLoader query={useOwnStore()} {...frame}>
      {(store) => (
        <Screen header={<BackHeader {...frame} />}>
          <ServiceSwitches store={store} />
          <SeatingPaceCard store={store} />
        </Screen>
      )}
    </FormLoader>
  );
}
