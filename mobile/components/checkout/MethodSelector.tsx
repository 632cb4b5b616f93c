import type { PayMethod } from "@store-stamp/contract/orders/order";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "@/components/ui/Card";
import ChoiceTile from "@/components/ui/ChoiceTile";

interface MethodSelectorProps {
  methods: readonly PayMethod[];
  value: PayMethod;
  onChange: (method: PayMethod) => void;
}

export default function MethodSelector({ methods, value, onChange }: MethodSelectorProps) {
  const { t } = useTranslation();
  return (
    <Card title={t("orders.method")}>
      <View role="radiogroup" aria-label={t("orders.method")} className="gap-2">
        {methods.map((method) => (
          <ChoiceTile
            key={method}
            label={t(`orders.methods.${method}`)}
            subtitle={t(`orders.methodHelp.${method}`)}
            selected={method === value}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
    </Card>
  );
}
