import type { Services } from "@store-stamp/contract/stores/store";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useOnline } from "@/hooks/api/useOnline";
import type { Cart, CartSource } from "@/hooks/menu/useCart";
import { formatWon } from "@/utils/format";

import { placeOf } from "./cartPlaces";

interface CartFooterProps {
  source: CartSource;
  cart: Cart;
  /** What this viewer can go on to. */
  next: Pick<Services, "order" | "waitlist">;
}

export default function CartFooter({ source, cart, next }: CartFooterProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const { storeId, saved, items } = cart;
  const total = formatWon(cart.total);

  if (saved?.orderId && saved.viewer === "party") {
    return (
      <Button label={t("cart.viewOrder")} onPress={() => router.push(`/orders/${saved.orderId}`)} />
    );
  }
  if (items.length === 0 || saved?.orderId) {
    return (
      <Button
        icon="book-outline"
        label={t("cart.browse")}
        onPress={() => router.dismissTo(placeOf(source, "menu"))}
      />
    );
  }
  const checkout = {
    pathname: "/store/[id]/checkout",
    params: { id: storeId, ...(saved && { waitId: cart.id }) },
  } as const;
  function finish() {
    if (saved && cart.editable && !cart.done) cart.change({ kind: "done" });
    router.dismissTo(placeOf(source));
  }
  return (
    <>
      {next.waitlist && (
        <Button
          variant={next.order ? "secondary" : "primary"}
          label={t("cart.join")}
          onPress={() => router.push(`/store/${storeId}/join`)}
        />
      )}
      {next.order && (
        <Button
          label={t("cart.order")}
          total={total}
          disabled={!online || cart.saving || cart.flagged.length > 0}
          onPress={() => router.push(checkout)}
        />
      )}
      {/* Last, so that it stays where it is when the store's reply adds Order. */}
      {(saved?.editable || !(next.order || next.waitlist)) && (
        <Button
          variant={next.order ? "secondary" : "primary"}
          label={t("cart.done")}
          total={next.order ? undefined : total}
          onPress={finish}
        />
      )}
    </>
  );
}
