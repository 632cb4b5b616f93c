import { type QueuedOrder, type StaffStep, stepsAfter } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { nameTable } from "@/components/kitchen/kitchenText";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { formatMoment, formatTime } from "@/utils/format";

import OrderLines from "./OrderLines";
import { phaseOf } from "./orderText";

interface QueueCardProps {
  order: QueuedOrder;
  disabled: boolean;
  onMove: (step: StaffStep) => void;
  onReject: () => void;
}

export default function QueueCard({ order, disabled, onMove, onReject }: QueueCardProps) {
  const { t } = useTranslation();
  const { party } = order;
  const number = t("orders.number", { orderNo: order.orderNo });
  const [next, ...later] = stepsAfter(order.state);
  const action = (label: string) => ({ label, disabled, "aria-label": `${number} ${label}` });
  const move = (step: StaffStep) => ({
    ...action(t(`orders.queue.moves.${step}`)),
    onPress: () => onMove(step),
  });

  return (
    <Card className="lg:flex-row lg:gap-6">
      <View className="gap-1 lg:w-40">
        <View className="flex-row flex-wrap items-center gap-2">
          <Text variant="heading" role="heading" aria-level={2}>
            {number}
          </Text>
          <Badge
            label={t(`orders.states.${phaseOf(order)}`)}
            tone={order.state === "paid" ? "warn" : "brand"}
          />
        </View>
        {party && (
          <Text variant="strong" color="brand">
            {[
              t("orders.queue.party", { number: party.queueNo }),
              party.table && nameTable(party.table),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-x-3">
          <Text variant="caption">{order.maskedPhone}</Text>
          <Text variant="caption">
            {formatMoment(order.paidAt ?? order.createdAt, order.serverTime)}
          </Text>
        </View>
        {order.state === "paid" && order.acceptBy && (
          <Text variant="caption">
            {t("orders.queue.acceptBy", { time: formatTime(order.acceptBy) })}
          </Text>
        )}
      </View>
      <View className="lg:flex-1">
        <OrderLines items={order.items} note={order.note} total={order.total} />
      </View>
      <View className="gap-2 md:flex-row-reverse lg:w-64 lg:flex-col">
        {next && <Button className="md:grow lg:grow-0" {...move(next)} />}
        <View className="flex-row flex-wrap gap-2 md:grow md:flex-nowrap lg:grow-0 lg:flex-wrap">
          {later.includes("ready") && (
            <Button variant="secondary" size="medium" className="grow" {...move("ready")} />
          )}
          <Button
            variant="danger"
            size="medium"
            className="grow"
            {...action(t("orders.queue.reject"))}
            onPress={onReject}
          />
        </View>
      </View>
    </Card>
  );
}
