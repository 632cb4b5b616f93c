import { useTranslation } from "react-i18next";

import FormLoader from "@/components/form/FormLoader";
import RequireRole from "@/components/navigation/RequireRole";
import CardLookForm from "@/components/rule/CardLookForm";
import { useOwnRule } from "@/hooks/keypad/useOwnRule";

export default function CardLookRoute() {
  const { t } = useTranslation();
  const query = useOwnRule();
  return (
    <RequireRole of="owner">
      <FormLoader query={query} title={t("cardLook.title")} fallback="/staff/store">
        {(rule) => <CardLookForm rule={rule} />}
      </FormLoader>
    </RequireRole>
  );
}
