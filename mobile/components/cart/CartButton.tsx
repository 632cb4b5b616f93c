import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import type { Cart, CartSource } from "@/hooks/menu/useCart";
import { formatWon } from "@/utils/format";

import { placeOf } from "./cartPlaces";

interface CartButtonProps {
  source: CartSource;
  cart: Cart;
}

export default function CartButton({ source, cart: { count, total } }: CartButtonProps) {
  const { t } = useTranslation();
  const open = () => router.push(placeOf(source, "cart"));
  if (count === 0) return <Button variant="secondary" label={t("cart.openEmpty")} onPress={open} />;
  return <Button label={t("cart.open", { count })} total={formatWon(total)} onPress={open} />;
}
