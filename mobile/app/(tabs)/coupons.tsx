import { useTranslation } from "react-i18next";

import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";

export default function CouponsRoute() {
  const { t } = useTranslation();
  return <Screen header={<TitleHeader title={t("tabs.coupons")} />} />;
}
