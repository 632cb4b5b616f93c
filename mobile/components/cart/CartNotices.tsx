import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import OfflineBanner from "@/components/ui/OfflineBanner";
import type { Cart } from "@/hooks/menu/useCart";

import CartProblems from "./CartProblems";

interface CartNoticesProps {
  cart: Cart;
}

/** What the customer must know before the footer's button. It usually draws nothing. */
export default function CartNotices({ cart }: CartNoticesProps) {
  const { t } = useTranslation();
  const state = cart.saved?.state ?? "open";
  const count = cart.flagged.length;
  if (state !== "open") {
    return (
      <>
        <CartProblems cart={cart} />
        <Banner tone="neutral" message={t(`cart.closed.${state}`)} />
      </>
    );
  }
  return (
    <>
      <CartProblems cart={cart} />
      <OfflineBanner message={t(cart.saved ? "cart.unsentHelp" : "cart.offlineDraft")} />
      <Banner
        tone="warn"
        icon="alert-circle-outline"
        message={count ? t("cart.needsAttention", { count }) : null}
      />
    </>
  );
}
