import { getRecoveryKey, makeRecoveryKey } from "@store-stamp/contract/owner/endpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import OwnerScreen from "@/components/staff/OwnerScreen";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import QueryState from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { formatMoment } from "@/utils/format";
import { goBack } from "@/utils/goBack";

import RecoveryKeyCard from "./RecoveryKeyCard";

export default function RecoveryKeyScreen() {
  const { t } = useTranslation();
  const present = useApiQuery(getRecoveryKey, {});
  const [isAsking, setIsAsking] = useState(false);
  const make = useApiMutation(makeRecoveryKey, { onSuccess: () => setIsAsking(false) });
  const title = t("owner.recovery.title");

  if (make.data) {
    return (
      <OwnerScreen
        title={title}
        footer={<Button label={t("owner.recovery.kept")} onPress={() => goBack("/staff/start")} />}
      >
        <RecoveryKeyCard recoveryKey={make.data.key} />
      </OwnerScreen>
    );
  }

  const hasKey = Boolean(present.data?.createdAt);
  const footer = (
    <>
      <Banner tone="danger" message={isAsking ? null : make.error?.message} />
      <Button
        label={t(hasKey ? "owner.recovery.remake" : "owner.recovery.make")}
        disabled={!present.data}
        loading={make.isPending}
        onPress={() => (hasKey ? setIsAsking(true) : make.mutate({}))}
      />
    </>
  );
  return (
    <OwnerScreen title={title} footer={footer}>
      <QueryState query={present}>
        {({ createdAt }) => (
          <Card>
            <Text>{t("owner.recovery.about")}</Text>
            {createdAt && (
              <Text variant="caption">
                {t("owner.recovery.madeAt", { moment: formatMoment(createdAt) })}
              </Text>
            )}
          </Card>
        )}
      </QueryState>
      <ConfirmSheet
        open={isAsking}
        title={t("owner.recovery.remake")}
        message={t("owner.recovery.remakeHelp")}
        confirmLabel={t("owner.recovery.remake")}
        loading={make.isPending}
        error={make.error?.message}
        onConfirm={() => make.mutate({})}
        onClose={() => setIsAsking(false)}
      />
    </OwnerScreen>
  );
}
