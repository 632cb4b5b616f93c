import { type Order, orderSteps } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { tones } from "@/constants/tones";
import { formatWon } from "@/utils/format";

import NextStep from "./NextStep";
import { adviceFor, phaseOf, toneOf } from "./orderText";
import StepsBar from "./StepsBar";

interface StatusCardProps {
  order: Order;
}

export default function StatusCard({ order }: StatusCardProps) {
  const { t } = useTranslation();
  const step = orderSteps.find((one) => one === order.state);
  return (
    <Card>
      <View className="items-center pt-2">
        <Text variant="caption">{t("orders.numberLabel")}</Text>
        <Text variant="hero" color={tones[toneOf(order)].text}>
          {order.orderNo}
        </Text>
      </View>
      <View aria-live="polite" className="gap-1">
        <Text variant="heading" role="heading" aria-level={2} className="text-center">
          {t(`orders.states.${phaseOf(order)}`)}
        </Text>
        <Text color="muted" className="text-center">
          {adviceFor(order)}
        </Text>
      </View>
      <NextStep order={order} />
      {step && <StepsBar reached={step} />}
      {order.refundPending > 0 && !order.needsRefundAccount && (
        <Banner
          tone="warn"
          icon="sync-outline"
          message={t("orders.refundPending", { amount: formatWon(order.refundPending) })}
        />
      )}
      {order.refunded > 0 && (
        <Banner
          icon="checkmark-circle-outline"
          message={t("orders.refunded", { amount: formatWon(order.refunded) })}
        />
      )}
    </Card>
  );
}
