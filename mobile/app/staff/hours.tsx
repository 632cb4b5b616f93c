import { useTranslation } from "react-i18next";

import HoursForm from "@/components/hours/HoursForm";
import BackHeader from "@/components/ui/BackHeader";
import QueryState from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function StaffHoursRoute() {
  const { t } = useTranslation();
  const query = useOwnStore();
  // The form replaces all the hours, so it starts from the server's and not from an old copy.
  if (query.data && query.isFetchedAfterMount) return <HoursForm store={query.data} />;
  return (
    <Screen header={<BackHeader title={t("running.hours.title")} fallback="/staff/store" />}>
      <QueryState query={{ ...query, data: undefined }} />
    </Screen>
  );
}
