import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";

export default function DeletedRoute() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      tone="brand"
      icon="checkmark"
      title={t("account.deleted")}
      message={t("account.deletedHelp")}
    />
  );
}
