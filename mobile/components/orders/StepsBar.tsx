import { type OrderStep, orderSteps } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";

interface StepsBarProps {
  reached: OrderStep;
}

export default function StepsBar({ reached }: StepsBarProps) {
  const { t } = useTranslation();
  const place = orderSteps.indexOf(reached) + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t("orders.progress", { place, step: t(`orders.states.${reached}`) })}
      className="flex-row gap-1 pt-2"
    >
      {orderSteps.map((step, index) => (
        <View key={step} className="flex-1 gap-1.5">
          <View className={`h-2 rounded-full ${index < place ? "bg-brand-bright" : "bg-line"}`} />
          <Text
            variant="plain"
            color={step === reached ? "brand" : "muted"}
            className={`text-center text-[11px] ${step === reached ? "font-bold" : ""}`}
          >
            {t(`orders.states.${step}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
