import { useTranslation } from "react-i18next";

import DeadEnd from "@/components/navigation/DeadEnd";

export default function BrokenCardLink() {
  const { t } = useTranslation();
  return (
    <DeadEnd
      icon="link-outline"
      title={t("cards.link.invalid")}
      message={t("cards.link.invalidHelp")}
    />
  );
}
