import type { CartLine } from "@store-stamp/contract/menu/cart";
import { maxLineQty } from "@store-stamp/contract/menu/item";
import { isAvailable, withQty } from "@store-stamp/contract/menu/pricing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import type { Cart } from "@/hooks/menu/useCart";
import { formatWon } from "@/utils/format";
import { secondName, shownName, shownOptions } from "@/utils/menuNames";

import FlagBadge from "./FlagBadge";
import { countLine, nameLine } from "./lineText";

interface LineRowProps {
  cart: Cart;
  line: CartLine;
  photo?: ReactNode;
  /** Given where the line's options can be chosen again. */
  onEdit?: () => void;
  onRemoved?: () => void;
}

/** A pick with the controls that change it. */
export default function LineRow({ cart, line, photo, onEdit, onRemoved }: LineRowProps) {
  const { t } = useTranslation();
  const name = nameLine(line);
  const available = isAvailable(line);
  const { editable, change } = cart;

  function setQty(qty: number) {
    if (qty > line.qty) change({ kind: "add", line: withQty(line, qty - line.qty) });
    else change({ kind: "lessen", line, by: line.qty - qty });
  }

  return (
    <View className="gap-2 py-3">
      <View className="flex-row items-center gap-3">
        {photo}
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="strong" color={available ? "ink" : "faint"} className="shrink">
              {available && editable ? shownName(line) : countLine(line)}
            </Text>
            <FlagBadge flag={line.flag} />
          </View>
          <Text variant="caption">
            {[
              secondName(line),
              ...shownOptions(line),
              available ? formatWon(line.price) : t("cart.leftOut"),
            ]
              .filter(Boolean)
              .join(" · ")}
          </Text>
        </View>
        {editable && (
          <View className="-mr-2">
            <IconButton
              icon="close"
              variant="ghost"
              label={t("cart.remove", { name })}
              onPress={() => change({ kind: "remove", line }) && onRemoved?.()}
            />
          </View>
        )}
      </View>
      {editable && line.flag === "repriced" && (
        <Banner
          tone="warn"
          message={t("cart.priceChange", {
            from: formatWon(line.seenPrice),
            to: formatWon(line.price),
          })}
          action={
            <Button
              variant="ghost"
              size="small"
              label={t("cart.acceptPrice")}
              aria-label={t("cart.acceptPriceOf", { name })}
              onPress={() => change({ kind: "acceptPrice", line })}
            />
          }
        />
      )}
      {editable && (available || onEdit) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {available && (
            <Stepper
              hideLabel
              label={t("cart.qtyOf", { name })}
              value={line.qty}
              min={line.minQty}
              max={maxLineQty}
              onChange={setQty}
            />
          )}
          {onEdit && (
            <Button
              variant={available ? "ghost" : "secondary"}
              size="small"
              label={t("cart.options")}
              aria-label={t("cart.optionsOf", { name })}
              onPress={onEdit}
            />
          )}
          {available && (
            <Text variant="strong" className="grow text-right">
              {formatWon(line.lineTotal)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}
