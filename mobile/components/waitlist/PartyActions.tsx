import { getCart } from "@store-stamp/contract/menu/cartEndpoints";
import { type Wait, isActive, maxPostpones } from "@store-stamp/contract/waitlist/wait";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { useWaitAction } from "@/hooks/waitlist/useWaitAction";

interface PartyActionsProps {
  wait: Wait;
}

/** Postpone and cancel, each behind a question. A companion is told who can do them. */
export default function PartyActions({ wait }: PartyActionsProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState<"postpone" | "cancel" | null>(null);
  const hasOrder = Boolean(useApiQuery(getCart, { params: { id: wait.id } }).data?.orderId);
  const close = () => setAsking(null);
  const actions = {
    postpone: useWaitAction("postpone", wait.id, close),
    cancel: useWaitAction("cancel", wait.id, close),
  };

  if (!isActive(wait.state)) return null;
  const note = (text: string) => (
    <Text variant="caption" className="px-2 text-center">
      {text}
    </Text>
  );
  if (wait.viewer === "companion") return note(t("wait.companions.viewing"));

  const canPostpone = wait.postponesLeft > 0;
  return (
    <>
      <View className="flex-row gap-3">
        {(["postpone", "cancel"] as const).map((name) => (
          <Button
            key={name}
            label={t(`wait.${name}.action`)}
            variant={name === "cancel" ? "danger" : "secondary"}
            size="medium"
            className="flex-1"
            disabled={!online || (name === "postpone" && !canPostpone)}
            onPress={() => {
              actions[name].reset();
              setAsking(name);
            }}
          />
        ))}
      </View>
      {!canPostpone && note(t("wait.postpone.usedUp", { count: maxPostpones }))}
      {asking && (
        <ConfirmSheet
          open
          title={t(`wait.${asking}.title`)}
          message={t(`wait.${asking}.help`, { count: wait.postponesLeft, number: wait.queueNo })}
          confirmLabel={t(`wait.${asking}.confirm`)}
          destructive={asking === "cancel"}
          loading={actions[asking].isPending}
          error={actions[asking].error?.message}
          onConfirm={() => actions[asking].run(wait)}
          onClose={close}
        >
          {asking === "cancel" && hasOrder && (
            <Banner tone="warn" message={t("wait.cancel.orderStays")} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
