import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="compass-outline"
      title={t("common.notFound")}
      message={t("common.notFoundHelp")}
    />
  );
}
