import type { KitchenParty } from "@store-stamp/contract/menu/kitchenEndpoints";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { countLine } from "@/components/cart/lineText";
import IconButton from "@/components/ui/IconButton";
import Text from "@/components/ui/Text";
import { formatTime } from "@/utils/format";

import { nameParty, nameTable } from "./kitchenText";

interface StartedRowProps {
  party: KitchenParty;
  isBusy: boolean;
  onUndo: () => void;
}

/** A started party stays in sight, since its table may come later and its note still holds. */
export default function StartedRow({ party, isBusy, onUndo }: StartedRowProps) {
  const { t } = useTranslation();
  const { table, note, items, startedAt } = party;
  const name = nameParty(party);
  return (
    <View className="flex-row items-center gap-1 py-2">
      <View className="flex-1">
        <Text variant="strong">{table ? `${name} · ${nameTable(table)}` : name}</Text>
        <Text variant="caption" numberOfLines={2}>
          {[formatTime(startedAt ?? 0), ...items.map(countLine)].join(" · ")}
        </Text>
        {note ? (
          <Text variant="label" color="danger">
            {note}
          </Text>
        ) : null}
      </View>
      <IconButton
        icon="arrow-undo-outline"
        variant="ghost"
        label={`${name} ${t("kitchen.unstart")}`}
        disabled={isBusy}
        onPress={onUndo}
      />
    </View>
  );
}
