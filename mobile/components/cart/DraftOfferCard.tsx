import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import Text from "@/components/ui/Text";
import type { Cart } from "@/hooks/menu/useCart";
import { keepDraftFrom, moveDraftOnto, useCarts } from "@/store/carts";

import LineList from "./LineList";

interface DraftOfferCardProps {
  cart: Cart;
}

/** Asks a companion whether a cart begun earlier on this phone should join the party's. */
export default function DraftOfferCard({ cart: { id, storeId, saved } }: DraftOfferCardProps) {
  const { t } = useTranslation();
  const draft = useCarts(({ drafts }) => drafts[storeId]);
  if (!saved?.editable || saved.viewer !== "companion" || !draft || draft.keptFrom === id)
    return null;
  const { items, note } = draft;
  if (items.length === 0 && !note) return null;
  return (
    <Card title={t("cart.draft.title")}>
      <Text color="muted">{t("cart.draft.help")}</Text>
      <LineList lines={items} />
      <Banner tone="warn" message={note && t("cart.noteIs", { note })} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          size="medium"
          className="flex-1"
          label={t("cart.draft.keep")}
          onPress={() => keepDraftFrom(id, storeId)}
        />
        <Button
          variant="soft"
          size="medium"
          className="flex-1"
          label={t("cart.draft.add")}
          onPress={() => moveDraftOnto(id, storeId)}
        />
      </View>
    </Card>
  );
}
