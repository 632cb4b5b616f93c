import type { CartLine } from "@store-stamp/contract/menu/cart";
import { maxLineQty, type MenuItem } from "@store-stamp/contract/menu/item";
import { lineKey, lineProblem, pickLine, priceLine } from "@store-stamp/contract/menu/pricing";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CartProblems from "@/components/cart/CartProblems";
import LineRow from "@/components/cart/LineRow";
import Photo from "@/components/photos/Photo";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Sheet from "@/components/ui/Sheet";
import Stepper from "@/components/ui/Stepper";
import Text from "@/components/ui/Text";
import type { Cart } from "@/hooks/menu/useCart";
import { useLanguage } from "@/hooks/ui/useLanguage";
import { announce } from "@/utils/announce";
import { formatWon } from "@/utils/format";
import { secondName, shownName } from "@/utils/menuNames";

import OptionSelector, { isOneOf } from "./OptionSelector";

/** A dish opens at its listed price: a choice that costs more, or less, is the customer's to make. */
function freeChoices({ options }: MenuItem): string[] {
  return options
    .filter(isOneOf)
    .flatMap(({ choices }) => choices.find(({ priceDelta }) => priceDelta === 0)?.id ?? []);
}

interface ItemSheetProps {
  cart: Cart;
  item: MenuItem;
  /** The line to change. Without one the sheet adds. */
  line?: CartLine;
  onClose: () => void;
}

export default function ItemSheet({ cart, item, line, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [options, setOptions] = useState(line?.options ?? freeChoices(item));
  const [wanted, setWanted] = useState(line?.qty ?? 1);
  const [tried, setTried] = useState(false);

  // The store may change the item while the sheet is open.
  const picked = pickLine(item, { options, qty: Math.max(wanted, item.minQty) });
  const problem = lineProblem(item, picked);
  const price = formatWon(picked.seenPrice * picked.qty);
  const canPick = cart.editable && !item.soldOut;
  const inCart = line ? [] : cart.items.filter(({ menuItemId }) => menuItemId === item.id);

  function confirm() {
    setTried(true);
    if (problem) return;
    const next = priceLine(picked, item);
    if (!cart.change(line ? { kind: "replace", line, next } : { kind: "add", line: next })) return;
    announce(t("menu.added", { name: shownName(item) }));
    onClose();
  }

  const action = item.soldOut ? "menu.soldOut" : line ? "menu.changeTo" : "menu.addFor";
  const footer = cart.editable && (
    <>
      {canPick && (
        <Stepper
          label={t("menu.qty")}
          value={picked.qty}
          min={item.minQty}
          max={maxLineQty}
          onChange={setWanted}
        />
      )}
      <Banner tone="danger" message={tried ? problem?.text[language] : null} />
      <CartProblems cart={cart} />
      <Button label={t(action, { price })} disabled={item.soldOut} onPress={confirm} />
    </>
  );
  const minimum = item.minQty > 1 && t("menu.minQty", { count: item.minQty });
  return (
    <Sheet
      open
      title={shownName(item)}
      subtitle={[secondName(item), formatWon(item.price), minimum].filter(Boolean).join(" · ")}
      onClose={onClose}
      footer={footer}
    >
      {item.photo && (
        <Photo
          id={item.photo}
          size="full"
          className={`rounded-2xl ${item.options.length > 0 ? "aspect-[5/2]" : "aspect-[16/10]"}`}
        />
      )}
      {item.description ? <Text color="muted">{item.description}</Text> : null}
      {item.options.map((group, index) => (
        <OptionSelector key={index} group={group} value={picked.options} onChange={setOptions} />
      ))}
      {inCart.length > 0 && (
        <View className="rounded-2xl bg-ground px-4 pt-3">
          <Text variant="label" color="muted">
            {t("menu.alreadyPicked")}
          </Text>
          {inCart.map((one) => (
            <LineRow key={lineKey(one)} cart={cart} line={one} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
