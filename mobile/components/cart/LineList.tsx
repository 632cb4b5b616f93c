import type { CartLine } from "@store-stamp/contract/menu/cart";
import { isAvailable, lineKey } from "@store-stamp/contract/menu/pricing";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import { formatWon } from "@/utils/format";

import FlagBadge from "./FlagBadge";
import { spellLine } from "./lineText";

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
          className="flex-row items-center gap-2 border-t border-fill py-3"
        >
          <Text
            color={isAvailable(line) ? "ink" : "faint"}
            className={`flex-1 ${isAvailable(line) ? "" : "line-through"}`}
          >
            {spellLine(line)}
          </Text>
          <FlagBadge flag={line.flag} />
          {isAvailable(line) && <Text variant="strong">{formatWon(line.lineTotal)}</Text>}
        </View>
      ))}
    </View>
  );
}
