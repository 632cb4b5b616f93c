import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { useOwnStore } from "@/hooks/store/useOwnStore";
import { hasHours } from "@store-stamp/contract/stores/wording";

export default function EmptyQueue() {
  const { t } = useTranslation();
  const lacksGateway = useServerInfo()?.canTakePayments === false;
  const store = useOwnStore().data;
  const isOff = store?.services.order === false;
  const whyEmpty = store && !hasHours(store) ? "noHours" : "empty";
  const why = lacksGateway ? "comingSoon" : isOff ? "off" : whyEmpty;
  return (
    <EmptyState
      icon="receipt-outline"
      title={t(`orders.queue.${why}`)}
      message={t(`orders.queue.${why}Help`)}
    />
  );
}
