import type { KitchenLine } from "@store-stamp/contract/menu/kitchenEndpoints";
import { isAvailable } from "@store-stamp/contract/menu/pricing";
import { View } from "react-native";

import FlagBadge from "@/components/cart/FlagBadge";
import Badge from "@/components/ui/Badge";
import Text from "@/components/ui/Text";
import { formatChange } from "@/utils/format";
import { shownName, shownOptions } from "@/utils/menuNames";

interface DishRowProps {
  line: KitchenLine;
  /** Says how it differs from what the kitchen has started. */
  showsChange: boolean;
}

export default function DishRow({ line, showsChange }: DishRowProps) {
  const { qty, startedQty } = line;
  const available = isAvailable(line);
  const look = available && qty > 0 ? {} : ({ color: "faint", className: "line-through" } as const);
  return (
    <View className="flex-row items-center gap-2 border-t border-fill py-2">
      <View className="flex-1">
        <Text variant="large" {...look}>
          {shownName(line)}
        </Text>
        {line.options.length > 0 && <Text color="muted">{shownOptions(line).join(" · ")}</Text>}
      </View>
      {!available && <FlagBadge flag={line.flag} />}
      {showsChange && available && qty !== startedQty && (
        <Badge tone="danger" label={formatChange(qty - startedQty)} />
      )}
      <Text variant="heading" {...look}>
        {qty}
      </Text>
    </View>
  );
}
