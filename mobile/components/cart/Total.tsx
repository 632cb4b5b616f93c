import { perPerson } from "@store-stamp/contract/menu/pricing";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";

interface TotalProps {
  total: number;
  /** Adds each person's share for a party of two or more. */
  partySize?: number;
}

export default function Total({ total, partySize = 1 }: TotalProps) {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("cart.total")} className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text color="muted">{t("cart.total")}</Text>
        <Text variant="title" color="brand">
          {formatWon(total)}
        </Text>
      </View>
      {partySize > 1 && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="caption">{t("cart.perPerson", { count: partySize })}</Text>
          <Text variant="strong">{formatWon(perPerson(total, partySize))}</Text>
        </View>
      )}
    </View>
  );
}
