import { getOrder, setOrderState } from "@store-stamp/contract/orders/endpoints";
import { unacceptedStates } from "@store-stamp/contract/orders/order";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery, useSetApiData } from "@/hooks/api/useApiQuery";
import { useOnline } from "@/hooks/api/useOnline";
import { formatWon } from "@/utils/format";

import DepositCard from "./DepositCard";
import ReceiptCard from "./ReceiptCard";
import StatusCard from "./StatusCard";

interface OrderStatusProps {
  id: string;
}

export default function OrderStatus({ id }: OrderStatusProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { id };
  const query = useApiQuery(getOrder, { params }, { poll: true });
  const show = useSetApiData(getOrder, { params });
  const [asking, setAsking] = useState(false);
  const cancel = useApiMutation(setOrderState, {
    onSuccess(cancelled) {
      show(cancelled);
      setAsking(false);
    },
  });
  const order = usableData(query);
  const canCancel = order && unacceptedStates.includes(order.state);

  return (
    <Screen
      header={<BackHeader title={t("orders.status.title")} />}
      footer={
        canCancel && (
          <Button
            variant="danger"
            label={t("orders.cancel.action")}
            disabled={!online}
            onPress={() => {
              cancel.reset();
              setAsking(true);
            }}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <StatusCard order={loaded} />
            <DepositCard order={loaded} />
            <ReceiptCard order={loaded} />
            <ConfirmSheet
              destructive
              open={asking && !loaded.cancelReason}
              title={t("orders.cancel.title")}
              message={t(`orders.cancel.${loaded.paidAt ? "paid" : "unpaid"}`, {
                amount: formatWon(loaded.total),
              })}
              confirmLabel={t("orders.cancel.confirm")}
              loading={cancel.isPending}
              error={cancel.error?.message}
              onConfirm={() => cancel.mutate({ params, body: { state: "cancelled" } })}
              onClose={() => setAsking(false)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
