import type { WaitCart } from "@store-stamp/contract/menu/cart";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";

/** For picks that have been through checkout. They read as ordered only once they are paid for. */
export default function OrderBadge({ state }: Pick<WaitCart, "state">) {
  const { t } = useTranslation();
  if (state === "ordered") return <Badge label={t("cart.ordered")} />;
  return state === "awaitingPayment" && <Badge tone="warn" label={t("cart.unpaid")} />;
}
