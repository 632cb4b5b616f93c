import { useTranslation } from "react-i18next";

import EmptyState from "@/components/ui/EmptyState";
import { useServerInfo } from "@/hooks/api/useServerInfo";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function EmptyQueue() {
  const { t } = useTranslation();
  const lacksGateway = useServerInfo()?.canTakePayments === false;
  const isOff = useOwnStore().data?.services.order === false;
  const why = lacksGateway ? "comingSoon" : isOff ? "off" : "empty";
  return (
    <EmptyState
      icon="receipt-outline"
      title={t(`orders.queue.${why}`)}
      message={t(`orders.queue.${why}Help`)}
    />
  );
}
