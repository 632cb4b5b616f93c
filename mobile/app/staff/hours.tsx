import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import HoursForm from "@/components/hours/HoursForm";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function StaffHoursRoute() {
  const { t } = useTranslation();
  return (
    <FormLoader query={useOwnStore()} title={t("running.hours.title")} fallback="/staff/store">
      {(store) => <HoursForm store={store} />}
    </FormLoader>
  );
}
