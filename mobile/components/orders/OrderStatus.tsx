import { getOrder, setOrderState } from "@store-stamp/contract/orders/endpoints";
import { type Order, unacceptedStates } from "@store-stamp/contract/orders/order";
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
import RefundAccountCard from "./RefundAccountCard";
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
  /** The order as it was when the question opened. */
  const [asking, setAsking] = useState<Order>();
  const close = () => setAsking(undefined);
  const cancel = useApiMutation(setOrderState, {
    onSuccess(cancelled) {
      show(cancelled);
      close();
    },
    onError: close,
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
              setAsking(order);
            }}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <>
            <StatusCard order={loaded} />
            {loaded.needsRefundAccount && <RefundAccountCard orderId={id} onAnswer={show} />}
            <DepositCard order={loaded} />
            <ReceiptCard order={loaded} />
          </>
        )}
      </QueryState>
      {asking && !order?.cancelReason && (
        <ConfirmSheet
          open
          destructive
          title={t("orders.cancel.title")}
          message={t(`orders.cancel.${asking.paidAt ? "paid" : "unpaid"}`, {
            amount: formatWon(asking.total),
          })}
          confirmLabel={t("orders.cancel.confirm")}
          loading={cancel.isPending}
          onConfirm={() =>
            cancel.mutate(
              { params, body: { state: "cancelled", saw: { state: asking.state } } },
              { label: `${asking.storeName} ${t("orders.cancel.action")}` },
            )
          }
          onClose={close}
        />
      )}
    </Screen>
  );
}
