import type { EntryKind, LedgerEntry } from "@store-stamp/contract/loyalty/card";
import type { CardType } from "@store-stamp/contract/loyalty/rule";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { offerName } from "@/components/promotions/promotionText";
import type { IconName } from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Text from "@/components/ui/Text";
import { formatBalance, formatChange, formatMoment, formatWon } from "@/utils/format";

const icons: Record<EntryKind, IconName> = {
  earn: "add",
  redeem: "gift-outline",
  expire: "hourglass-outline",
  undo_earn: "arrow-undo-outline",
  undo_redeem: "arrow-undo-outline",
  return: "return-down-back-outline",
  convert_out: "sync-outline",
  convert_in: "sync-outline",
  undo_convert: "arrow-undo-outline",
  adjust: "create-outline",
  move_out: "swap-horizontal",
  move_in: "swap-horizontal",
  import: "download-outline",
  undo_import: "arrow-undo-outline",
  erase: "trash-outline",
};

interface LedgerRowProps {
  entry: LedgerEntry;
  type: CardType;
  onPress?: () => void;
}

export default function LedgerRow({ entry, type, onPress }: LedgerRowProps) {
  const { t } = useTranslation();
  const { kind, delta, purchaseAmount } = entry;
  const undone = entry.undone && !entry.atLaterNumber;
  const title =
    kind === "earn" || kind === "redeem"
      ? t(`cards.entry.${type}.${kind}`)
      : t(`cards.entry.${kind}`);
  const paid =
    purchaseAmount !== null &&
    t(kind === "return" ? "cards.entry.returned" : "cards.entry.paid", {
      amount: formatWon(purchaseAmount),
    });
  const promoted = entry.isEarn && entry.promotion && offerName(entry.promotion);
  const earlier = entry.atEarlierNumber && t("cards.entry.atEarlierNumber");
  const later = entry.atLaterNumber && kind !== "move_out" && t("cards.entry.atLaterNumber");
  const when = [formatMoment(entry.createdAt), earlier, later];
  const details = [...when, paid, promoted, entry.rewardText, entry.note];

  return (
    <Row
      icon={icons[kind]}
      tone={undone ? "neutral" : "brand"}
      title={undone ? `${title} · ${t("cards.entry.undone")}` : title}
      subtitle={details.filter(Boolean).join("\n")}
      onPress={onPress}
      trailing={
        <View className="items-end">
          <Text
            variant="strong"
            color={undone ? "faint" : delta > 0 ? "brand" : "ink"}
            className={undone ? "line-through" : ""}
          >
            {formatChange(delta)}
          </Text>
          <Text variant="caption">{formatBalance(type, entry.balanceAfter)}</Text>
        </View>
      }
    />
  );
}
