import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import { useOnline } from "@/hooks/api/useOnline";
import type { Cart } from "@/hooks/menu/useCart";

import OrderBadge from "./OrderBadge";

interface SavingBadgeProps {
  cart: Cart;
}

/** Where the picks are. It says "shared" only once the store has all of them. */
export default function SavingBadge({ cart: { saved, saving } }: SavingBadgeProps) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!saved) return <Badge tone="neutral" label={t("cart.onDevice")} />;
  if (saving)
    return (
      <Badge tone={online ? "neutral" : "warn"} label={t(online ? "cart.saving" : "cart.unsent")} />
    );
  if (saved.orderId) return <OrderBadge state={saved.state} />;
  return <Badge label={t(saved.done ? "cart.doneShared" : "cart.shared")} />;
}
