import type { CartLine } from "@store-stamp/contract/menu/cart";
import { isAvailable, lineKey } from "@store-stamp/contract/menu/pricing";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";
import { shownOptions } from "@/utils/menuNames";

import FlagBadge from "./FlagBadge";
import { countLine } from "./lineText";

interface LineListProps {
  lines: CartLine[];
}

/** Picks to read, one to a row. */
export default function LineList({ lines }: LineListProps) {
  return (
    <View role="list" className="-mb-2">
      {lines.map((line) => (
        <View
          key={lineKey(line)}
          role="listitem"
          className="flex-row flex-wrap items-center justify-end gap-x-2 border-t border-fill py-3"
        >
          <View className="shrink grow basis-40">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text
                color={isAvailable(line) ? "ink" : "faint"}
                className={`shrink ${isAvailable(line) ? "" : "line-through"}`}
              >
                {countLine(line)}
              </Text>
              <FlagBadge flag={line.flag} />
            </View>
            {line.optionNames.length > 0 && (
              <Text variant="caption">{shownOptions(line).join(" · ")}</Text>
            )}
          </View>
          {isAvailable(line) && <Text variant="strong">{formatWon(line.lineTotal)}</Text>}
        </View>
      ))}
    </View>
  );
}
