import { endOtherSignIns, listSignIns } from "@store-stamp/contract/devices/endpoints";
import { issueOwnPairingCode } from "@store-stamp/contract/devices/pairing";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import QueryState from "@/components/ui/QueryState";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useUser } from "@/store/session";

import { lastUsed } from "./deviceText";
import PairingCodeSheet from "./PairingCodeSheet";

export default function SignInsScreen() {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const signIns = useApiQuery(listSignIns, {});
  const [isAsking, setAsking] = useState(false);
  const carry = useApiMutation(issueOwnPairingCode);
  const endOthers = useApiMutation(endOtherSignIns, {
    label: t("devices.own.endOthers"),
    onSuccess: () => setAsking(false),
  });

  return (
    <Screen
      header={<BackHeader title={t("devices.own.title")} fallback="/settings" />}
      footer={
        <>
          <Banner tone="danger" message={carry.error?.message} />
          <Button
            icon="qr-code-outline"
            label={t("devices.own.carry")}
            loading={carry.isPending}
            onPress={() => carry.mutate({})}
          />
        </>
      }
    >
      <QueryState query={signIns}>
        {({ items }) => (
          <>
            <RowsCard>
              {items.map(({ id, label, isCurrent, isLocked, lastUsedAt }) => (
                <Row
                  key={id}
                  icon={isLocked ? "lock-closed-outline" : "phone-portrait-outline"}
                  title={label ?? t("devices.own.unknown")}
                  subtitle={isCurrent ? undefined : lastUsed(lastUsedAt)}
                  trailing={isCurrent && <Badge tone="brand" label={t("devices.thisOne")} />}
                />
              ))}
            </RowsCard>
            {items.length > 1 && (
              <Button
                variant="danger"
                label={t("devices.own.endOthers")}
                onPress={() => setAsking(true)}
              />
            )}
          </>
        )}
      </QueryState>
      <ConfirmSheet
        open={isAsking}
        destructive
        title={t("devices.own.endOthers")}
        message={t("devices.own.endOthersHelp")}
        confirmLabel={t("settings.signOut")}
        loading={endOthers.isPending}
        error={endOthers.error?.message}
        onConfirm={() => endOthers.mutate({})}
        onClose={() => setAsking(false)}
      />
      {carry.data && (
        <PairingCodeSheet
          title={t("devices.own.carry")}
          pairing={carry.data}
          warning={t(isOwner ? "devices.own.ownerWarning" : "devices.own.warning")}
          onClose={carry.reset}
        />
      )}
    </Screen>
  );
}
