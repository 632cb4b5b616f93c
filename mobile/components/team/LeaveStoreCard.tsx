import { getMe } from "@store-stamp/contract/auth/endpoints";
import { leaveStore } from "@store-stamp/contract/team/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useSetApiData } from "@/hooks/api/useApiQuery";
import { useOwnStore } from "@/hooks/store/useOwnStore";

export default function LeaveStoreCard() {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const storeName = useOwnStore().data?.name;
  const label = t("team.actions.leave");
  const leave = useApiMutation(leaveStore, { label, onSuccess: useSetApiData(getMe, {}) });

  return (
    <>
      <RowsCard>
        <Row
          icon="storefront-outline"
          tone="neutral"
          title={label}
          subtitle={storeName}
          onPress={() => setAsking(true)}
        />
      </RowsCard>
      <ConfirmSheet
        open={isAsking}
        destructive
        title={label}
        subtitle={storeName}
        message={t("team.effects.leave")}
        confirmLabel={label}
        loading={leave.isPending}
        error={leave.error?.message}
        onConfirm={() => leave.mutate({})}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
