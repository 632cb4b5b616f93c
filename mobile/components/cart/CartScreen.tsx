import { getStore } from "@store-stamp/contract/stores/endpoints";
import type { Wait } from "@store-stamp/contract/waitlist/wait";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import BackHeader from "@/components/ui/BackHeader";
import Card from "@/components/ui/Card";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Screen from "@/components/ui/Screen";
import Text from "@/components/ui/Text";
import CompanionsCard from "@/components/waitlist/CompanionsCard";
import PlaceBar from "@/components/waitlist/PlaceBar";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { type Cart, type CartSource, useCart } from "@/hooks/menu/useCart";
import { useTakesOrders } from "@/hooks/orders/useTakesOrders";

import CartFooter from "./CartFooter";
import CartNotices from "./CartNotices";
import { placeOf } from "./cartPlaces";
import DraftOfferCard from "./DraftOfferCard";
import LastPicksCard from "./LastPicksCard";
import LinesCard from "./LinesCard";
import NoteCard from "./NoteCard";
import SavedContentCard from "./SavedContentCard";
import Total from "./Total";

/** A seated party can still pay for its picks, at the prices that seating fixed. */
function mayOrder({ saved, total }: Cart, wait?: Wait): boolean {
  if (!saved) return true;
  if (wait?.viewer !== "party") return false;
  return saved.state !== "waitEnded" || (wait.state === "seated" && total > 0);
}

interface CartScreenProps extends CartSource {
  wait?: Wait;
}

export default function CartScreen({ wait, ...source }: CartScreenProps) {
  const { t } = useTranslation();
  const query = useCart(source);
  const cart = usableData(query);
  const store = useApiQuery(getStore, cart ? { params: { storeId: cart.storeId } } : null).data;
  const takesOrders = useTakesOrders(store);
  const menuBoard = placeOf(source, "menu");
  const header = (
    <>
      <BackHeader title={t("cart.title")} fallback={menuBoard} />
      {source.waitId && <PlaceBar waitId={source.waitId} />}
    </>
  );
  if (!cart) {
    return (
      <Screen header={header}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const next = {
    order: takesOrders && mayOrder(cart, wait),
    waitlist: Boolean(store?.services.waitlist) && !cart.saved,
  };
  const advice = next.order ? "notAnOrderYet" : next.waitlist ? "movesOntoWait" : "notAnOrder";
  const footer = (
    <>
      <CartNotices cart={cart} />
      <CartFooter source={source} cart={cart} next={next} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <DraftOfferCard cart={cart} />
      <LinesCard cart={cart} onBrowse={() => router.dismissTo(menuBoard)} />
      <LastPicksCard cart={cart} />
      {cart.items.length > 0 && (
        <Card>
          <Total total={cart.total} partySize={cart.saved?.partySize} />
          {!cart.saved?.orderId && <Text variant="caption">{t(`cart.${advice}`)}</Text>}
        </Card>
      )}
      <NoteCard cart={cart} />
      {wait && cart.editable && <CompanionsCard wait={wait} />}
      <SavedContentCard cart={cart} />
    </Screen>
  );
}
