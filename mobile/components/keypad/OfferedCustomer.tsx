import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { customerName } from "@/components/customers/customerName";
import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

import { cardProgress, lastVisit } from "./keypadText";

interface OfferedCustomerProps {
  customer: CounterCustomer;
  compact: boolean;
  onChoose: () => void;
}

/** The one regular with these last four digits. They may as well be the start of a new number. */
export default function OfferedCustomer({ customer, compact, onChoose }: OfferedCustomerProps) {
  const { t } = useTranslation();
  const facts = [...customer.cards.map(cardProgress), lastVisit(customer)].filter(Boolean);
  return (
    <>
      {!compact && <Text variant="section">{t("keypad.offered")}</Text>}
      <Touchable
        onPress={onChoose}
        className={`grow flex-row items-center gap-x-2 rounded-2xl border-2 border-brand-bright bg-brand-soft ${compact ? "my-1.5 px-3 py-1" : "flex-wrap content-center p-4"}`}
      >
        <View className={compact ? "flex-1" : "max-w-full grow"}>
          <Text
            variant={compact ? "large" : "heading"}
            numberOfLines={compact ? 1 : 2}
            className="leading-tight"
          >
            {customerName(customer)}
          </Text>
          <Text
            variant={compact ? "caption" : "body"}
            color="muted"
            numberOfLines={compact ? 1 : 2}
            className={compact ? "leading-tight" : ""}
          >
            {facts.join(" · ")}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant={compact ? "strong" : "large"} color="brand">
            {t("keypad.choose")}
          </Text>
          <Icon name="arrow-forward" color="brand" />
        </View>
      </Touchable>
      {!compact && <Text variant="caption">{t("keypad.offeredHelp")}</Text>}
    </>
  );
}
