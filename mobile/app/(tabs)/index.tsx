import { useTranslation } from "react-i18next";

import CardsPreview from "@/components/home/CardsPreview";
import StaffModeCard from "@/components/home/StaffModeCard";
import Screen from "@/components/ui/Screen";
import TitleHeader from "@/components/ui/TitleHeader";

export default function HomeRoute() {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleHeader title={t("common.appName")} subtitle={t("home.subtitle")} />}>
      <StaffModeCard />
      <CardsPreview />
    </Screen>
  );
}
