import { listOrderQueue, setOrderState } from "@store-stamp/contract/orders/endpoints";
import type { OrderState, QueuedOrder } from "@store-stamp/contract/orders/order";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import PagedList from "@/components/ui/PagedList";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiPages } from "@/hooks/api/useApiPages";
import { useOnline } from "@/hooks/api/useOnline";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";
import { useOwnStoreId } from "@/store/session";
import { formatWon } from "@/utils/format";

import EmptyQueue from "./EmptyQueue";
import QueueCard from "./QueueCard";

export default function OrderQueue() {
  const { t } = useTranslation();
  const online = useOnline();
  const params = { storeId: useOwnStoreId() };
  const queue = useApiPages(listOrderQueue, { params, query: {} }, { poll: true });
  const [rejecting, setRejecting] = useState<QueuedOrder>();
  const move = useApiMutation(setOrderState);
  // After a refusal the list shows the order as it is now, and the tray says why.
  const close = () => setRejecting(undefined);
  const reject = useApiMutation(setOrderState, { onSuccess: close, onError: close });
  const underWay = useWritesUnderWay(setOrderState);

  /** Until the list shows the move, the order's buttons are those of its old step. */
  const isMoving = ({ id }: QueuedOrder) => underWay.some(({ input }) => input.params.id === id);
  const send = (write: typeof move, order: QueuedOrder, state: OrderState) =>
    write.mutate(
      { params: { id: order.id }, body: { state, saw: { state: order.state } } },
      { label: `${t("writes.topics.orders")} ${order.orderNo}` },
    );

  return (
    <>
      <PagedList
        query={queue}
        empty={<EmptyQueue />}
        renderItem={(order) => (
          <QueueCard
            order={order}
            disabled={!online || isMoving(order)}
            onMove={(state) => send(move, order, state)}
            onReject={() => {
              reject.reset();
              setRejecting(order);
            }}
          />
        )}
      />
      {rejecting && (
        <ConfirmSheet
          open
          destructive
          title={t("orders.queue.rejectTitle", { orderNo: rejecting.orderNo })}
          message={t("orders.queue.rejectHelp", { amount: formatWon(rejecting.total) })}
          confirmLabel={t("orders.queue.rejectConfirm")}
          loading={reject.isPending}
          onConfirm={() => send(reject, rejecting, "cancelled")}
          onClose={close}
        />
      )}
    </>
  );
}
