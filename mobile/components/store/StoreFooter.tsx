import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/ui/Button";
import { useLine, useMyWaitAt } from "@/hooks/waitlist/useWait";

interface StoreFooterProps {
  storeId: string;
  takesWaits: boolean;
  takesOrders: boolean;
}

/** What a customer came to do, in reach however far they have scrolled. */
export default function StoreFooter({ storeId, takesWaits, takesOrders }: StoreFooterProps) {
  const { t } = useTranslation();
  const line = useLine(storeId).data;
  const isWaiting = useMyWaitAt(storeId) !== undefined;
  const joinLeads = takesWaits && !isWaiting && (line?.state ?? "open") === "open";
  return (
    <View className="flex-row flex-wrap gap-2">
      {takesOrders && (
        <Button
          variant={joinLeads ? "secondary" : "primary"}
          className="grow"
          label={t("orders.order")}
          onPress={() => router.push(`/store/${storeId}/menu`)}
        />
      )}
      {takesWaits && (
        <Button
          variant={joinLeads ? "primary" : "secondary"}
          className="grow"
          label={t("wait.join.action")}
          disabled={line && line.state !== "open"}
          onPress={() => router.push(`/store/${storeId}/join`)}
        />
      )}
    </View>
  );
}
