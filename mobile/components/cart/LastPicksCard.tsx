import { getLastPicks } from "@store-stamp/contract/menu/cartEndpoints";
import { acceptPrice, isAvailable } from "@store-stamp/contract/menu/pricing";
import { seoulDay } from "@store-stamp/contract/time/seoul";
import { use } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import type { Cart } from "@/hooks/menu/useCart";
import { LinkTokenContext } from "@/services/api/linkToken";
import { changesToCarry } from "@/services/cart/changes";
import { useUser } from "@/store/session";
import { formatDay } from "@/utils/format";

import LineList from "./LineList";

interface LastPicksCardProps {
  cart: Cart;
}

/** Offers an empty cart the last visit's picks. It needs a sign-in, and never shows under a link. */
export default function LastPicksCard({ cart }: LastPicksCardProps) {
  const { t } = useTranslation();
  const linkToken = use(LinkTokenContext);
  const isWanted = useUser() && !linkToken && cart.editable && cart.items.length === 0;
  const last = useApiQuery(
    getLastPicks,
    isWanted ? { params: { storeId: cart.storeId } } : null,
  ).data;
  // The card shows today's prices, so they need no further accepting.
  const lines = (last?.items ?? []).map(acceptPrice);
  const available = lines.filter(isAvailable);
  if (!isWanted || !last?.visitedAt || available.length === 0) return null;

  const { note } = last;
  const again = () => cart.change(...changesToCarry({ items: available, note, content: [] }));
  return (
    <Card
      title={t("cart.lastTime")}
      action={<Text variant="caption">{formatDay(seoulDay(last.visitedAt))}</Text>}
    >
      <LineList lines={lines} />
      <Banner tone="warn" message={note && t("cart.noteIs", { note })} />
      <Button variant="soft" size="medium" icon="repeat" label={t("cart.again")} onPress={again} />
    </Card>
  );
}
