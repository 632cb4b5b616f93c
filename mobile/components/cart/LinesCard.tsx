import type { CartLine } from "@store-stamp/contract/menu/cart";
import { indexMenu, isAvailable, lineKey } from "@store-stamp/contract/menu/pricing";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ItemSheet from "@/components/menu/ItemSheet";
import Photo from "@/components/photos/Photo";
import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import EmptyState from "@/components/ui/EmptyState";
import RowsCard from "@/components/ui/RowsCard";
import type { Cart } from "@/hooks/menu/useCart";
import { useMenu } from "@/hooks/menu/useMenu";
import { shownName } from "@/utils/menuNames";

import LineRow from "./LineRow";
import SavingBadge from "./SavingBadge";

const canPutBack = (line: CartLine) => isAvailable(line) || line.flag === "soldOut";

interface LinesCardProps {
  cart: Cart;
  onBrowse: () => void;
}

export default function LinesCard({ cart, onBrowse }: LinesCardProps) {
  const { t } = useTranslation();
  const menu = indexMenu(useMenu(cart.storeId).data?.items ?? []);
  const [editing, setEditing] = useState<CartLine>();
  const [removed, setRemoved] = useState<CartLine[]>([]);
  const editedItem = editing && menu.get(editing.menuItemId);

  function rowFor(line: CartLine) {
    const item = menu.get(line.menuItemId);
    const canChoose = item && !item.soldOut && (item.options.length > 0 || line.flag === "changed");
    return (
      <LineRow
        key={lineKey(line)}
        cart={cart}
        line={line}
        photo={item?.photo && <Photo id={item.photo} className="h-14 w-14 rounded-2xl" />}
        onEdit={canChoose ? () => setEditing(line) : undefined}
        onRemoved={() => canPutBack(line) && setRemoved([...removed, line])}
      />
    );
  }

  function putBack() {
    if (cart.change(...removed.map((line) => ({ kind: "add" as const, line })))) setRemoved([]);
  }

  return (
    <>
      {cart.items.length === 0 ? (
        <EmptyState
          icon="restaurant-outline"
          title={t("cart.empty")}
          message={cart.editable ? t("cart.emptyHelp") : undefined}
        />
      ) : (
        <RowsCard
          title={t("cart.open", { count: cart.count })}
          action={<SavingBadge cart={cart} />}
        >
          {cart.items.map(rowFor)}
          {cart.editable && (
            <Button
              variant="ghost"
              size="medium"
              icon="add"
              className="my-1"
              label={t("cart.addMore")}
              onPress={onBrowse}
            />
          )}
        </RowsCard>
      )}
      {removed.length > 0 && cart.editable && (
        <Banner
          tone="neutral"
          message={t("cart.removed", { name: removed.map(shownName).join(", ") })}
          action={<Button variant="ghost" size="small" label={t("cart.undo")} onPress={putBack} />}
          onDismiss={() => setRemoved([])}
        />
      )}
      {editedItem && (
        <ItemSheet
          cart={cart}
          item={editedItem}
          line={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
