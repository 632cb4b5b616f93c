import { maxLinkedStores } from "@store-stamp/contract/editor-picks/endpoints";
import type { Store } from "@store-stamp/contract/stores/store";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import IconButton from "@/components/ui/IconButton";
import Row from "@/components/ui/Row";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";

import StoreSelector from "./StoreSelector";

interface LinkedStoresCardProps {
  stores: Store[];
  onChange: (stores: Store[]) => void;
}

export default function LinkedStoresCard({ stores, onChange }: LinkedStoresCardProps) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const without = ({ id }: Store) => stores.filter((other) => other.id !== id);
  return (
    <Card
      title={t("editorPicks.stores")}
      action={<Text variant="caption">{`${stores.length}/${maxLinkedStores}`}</Text>}
    >
      {stores.map((store) => (
        <Row
          key={store.id}
          title={store.name}
          subtitle={store.address}
          trailing={
            <IconButton
              icon="close"
              variant="ghost"
              label={t("editorPicks.unlink", { name: store.name })}
              onPress={() => onChange(without(store))}
            />
          }
        />
      ))}
      <Button
        variant="soft"
        size="medium"
        icon="add"
        label={t("editorPicks.link")}
        disabled={stores.length >= maxLinkedStores}
        onPress={() => setChoosing(true)}
      />
      <Sheet open={choosing} onClose={() => setChoosing(false)} title={t("editorPicks.link")}>
        <StoreSelector
          onChoose={(store) => {
            onChange([...without(store), store]);
            setChoosing(false);
          }}
        />
      </Sheet>
    </Card>
  );
}
