import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { sectionsOf } from "@/components/menu/boardRows";
import MenuSearchField from "@/components/menu/MenuSearchField";
import NoItems from "@/components/menu/NoItems";
import Button from "@/components/ui/Button";
import QueryState from "@/components/ui/QueryState";
import Sheet from "@/components/ui/Sheet";
import ToggleRow from "@/components/ui/ToggleRow";
import { useMenu } from "@/hooks/menu/useMenu";
import { useOwnStoreId } from "@/store/session";

import { useSoldOut } from "./useSoldOut";

/** A sheet draws all its rows at once. */
const rowsAtATime = 50;

interface SoldOutSheetProps {
  onClose: () => void;
}

export default function SoldOutSheet({ onClose }: SoldOutSheetProps) {
  const { t } = useTranslation();
  const query = useMenu(useOwnStoreId());
  const switchFor = useSoldOut();
  const [typed, setTyped] = useState("");
  const [shown, setShown] = useState(rowsAtATime);
  const items = sectionsOf(query.data?.items ?? [], typed).flatMap(({ entries }) => entries);
  return (
    <Sheet
      open
      title={t("cart.host.soldOut")}
      subtitle={t("cart.host.soldOutHelp")}
      onClose={onClose}
    >
      <MenuSearchField value={typed} onChange={setTyped} />
      <QueryState query={query}>
        {() => (
          <View>
            {items.length === 0 && <NoItems searching={typed !== ""} />}
            {items.slice(0, shown).map((item) => (
              <ToggleRow
                key={item.id}
                title={item.name}
                subtitle={item.category}
                {...switchFor(item)}
              />
            ))}
          </View>
        )}
      </QueryState>
      {items.length > shown && (
        <Button
          variant="ghost"
          size="medium"
          label={t("common.loadMore")}
          onPress={() => setShown(shown + rowsAtATime)}
        />
      )}
    </Sheet>
  );
}
