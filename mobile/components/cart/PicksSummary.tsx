import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import QueryState, { usableData } from "@/components/ui/QueryState";
import Text from "@/components/ui/Text";
import { useCart } from "@/hooks/menu/useCart";
import { formatWon } from "@/utils/format";

import CartProblems from "./CartProblems";
import DraftOfferCard from "./DraftOfferCard";
import LastPicksCard from "./LastPicksCard";
import LineList from "./LineList";
import SavingBadge from "./SavingBadge";

interface PicksSummaryProps {
  waitId: string;
}

/** The wait's picks on its status screen. Opening it moves its owner's earlier cart onto the wait. */
export default function PicksSummary({ waitId }: PicksSummaryProps) {
  const { t } = useTranslation();
  const query = useCart({ waitId });
  const cart = usableData(query);
  if (!cart) return query.error && <QueryState compact query={query} />;

  const { items, note, editable } = cart;
  const isEmpty = items.length + cart.content.length === 0 && !note;
  return (
    <>
      <CartProblems cart={cart} />
      <DraftOfferCard cart={cart} />
      {isEmpty && editable && (
        <Card title={t("cart.summaryTitle")}>
          <Text color="muted">{t("cart.emptyWhileWaiting")}</Text>
        </Card>
      )}
      {!isEmpty && (
        <Card title={t("cart.summaryTitle")} action={<SavingBadge cart={cart} />}>
          {items.length > 0 && <LineList lines={items} />}
          <Banner tone="warn" message={note && t("cart.noteIs", { note })} />
          {!cart.saved?.orderId && <Text variant="caption">{t("cart.notAnOrder")}</Text>}
          <Button
            variant="soft"
            size="medium"
            label={t(editable ? "cart.edit" : "cart.openEmpty")}
            total={formatWon(cart.total)}
            onPress={() => router.push(`/wait/${waitId}/cart`)}
          />
        </Card>
      )}
      <LastPicksCard cart={cart} />
    </>
  );
}
