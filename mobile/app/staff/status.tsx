import { troublesOf } from "@store-stamp/contract/owner/status";
import { useTranslation } from "react-i18next";

import ClockJumpCard from "@/components/owner/ClockJumpCard";
import StatusRows from "@/components/owner/StatusRows";
import OwnerScreen from "@/components/staff/OwnerScreen";
import Banner from "@/components/ui/Banner";
import QueryState from "@/components/ui/QueryState";
import { useStatus } from "@/hooks/store/useStatus";

export default function StatusRoute() {
  const { t } = useTranslation();
  const query = useStatus();
  return (
    <OwnerScreen title={t("owner.status.title")}>
      <QueryState query={query}>
        {(status) => (
          <>
            {troublesOf(status).map((trouble) => (
              <Banner
                key={trouble}
                tone="danger"
                icon="warning-outline"
                title={t(`owner.trouble.${trouble}`)}
                message={t(`owner.advice.${trouble}`)}
              />
            ))}
            {status.clockJump && (
              <ClockJumpCard jump={status.clockJump} isOnlyStore={status.isOnlyStore} />
            )}
            <StatusRows status={status} />
          </>
        )}
      </QueryState>
    </OwnerScreen>
  );
}
