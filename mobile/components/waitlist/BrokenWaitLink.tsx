import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";

export default function BrokenWaitLink() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="link-outline"
      title={t("wait.link.invalid")}
      message={t("wait.link.invalidHelp")}
    />
  );
}
