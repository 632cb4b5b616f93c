import type { CounterCustomer } from "@store-stamp/contract/loyalty/counterEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/ui/Icon";
import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

import RegularSheet from "./RegularSheet";

interface RegularNoteProps {
  customer: CounterCustomer;
  /** Of the memo, where room is short. The sheet shows all of it. */
  lines?: number;
}

/** A customer's name and memo, or the offer to write them. */
export default function RegularNote({ customer, lines }: RegularNoteProps) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  const { customerId, maskedPhone, name, memo } = customer;
  if (!customerId) return null;
  const look = memo ? "border-warn-line bg-warn-soft" : "border-line bg-surface";
  return (
    <>
      <Touchable
        meaning={customerId}
        aria-label={[t("customers.regular.edit"), name, memo].filter(Boolean).join(", ")}
        onPress={() => setEditing(true)}
        className={`flex-row items-center gap-3 rounded-2xl border px-3.5 py-2 ${look}`}
      >
        <View className="flex-1">
          {name ? (
            <Text variant="large" numberOfLines={lines && 1}>
              {name}
            </Text>
          ) : null}
          {memo ? <Text numberOfLines={lines}>{memo}</Text> : null}
          {!name && !memo && <Text color="muted">{t("customers.regular.edit")}</Text>}
        </View>
        <Icon name="create-outline" color="muted" />
      </Touchable>
      {editing && (
        <RegularSheet
          key={customerId}
          {...{ customerId, maskedPhone }}
          saved={{ name, memo }}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}
