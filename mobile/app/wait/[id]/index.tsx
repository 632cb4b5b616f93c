import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import PicksSummary from "@/components/cart/PicksSummary";
import BackHeader from "@/components/ui/BackHeader";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import CompanionsCard from "@/components/waitlist/CompanionsCard";
import LanguageButton from "@/components/waitlist/LanguageButton";
import PartyActions from "@/components/waitlist/PartyActions";
import StaleWaitBanner from "@/components/waitlist/StaleWaitBanner";
import TicketCard from "@/components/waitlist/TicketCard";
import WaitAdvice from "@/components/waitlist/WaitAdvice";
import WaitFooter from "@/components/waitlist/WaitFooter";
import { useWait } from "@/hooks/waitlist/useWait";

export default function WaitStatusRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useWait(id);
  const wait = usableData(query);
  if (!wait) {
    return (
      <Screen header={<BackHeader title={t("wait.plainTitle")} />}>
        <QueryState query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <BackHeader
          title={t("wait.title", { store: wait.storeName })}
          action={<LanguageButton />}
        />
      }
      footer={<WaitFooter wait={wait} />}
    >
      <StaleWaitBanner waitId={id} />
      <TicketCard wait={wait} />
      <WaitAdvice wait={wait} />
      <PicksSummary waitId={id} />
      <CompanionsCard wait={wait} />
      <PartyActions wait={wait} />
    </Screen>
  );
}
