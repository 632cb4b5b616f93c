import type { Offer } from "@store-stamp/contract/loyalty/promotion";
import { createPromotion, listPromotions } from "@store-stamp/contract/loyalty/promotionEndpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { useOwnStoreId } from "@/store/session";
import { announce } from "@/utils/announce";
import { formatDay } from "@/utils/format";

import EndPromotionSheet from "./EndPromotionSheet";

interface DoubleTodaySheetProps {
  running: Offer | null;
  onClose: () => void;
}

export default function DoubleTodaySheet({ running, onClose }: DoubleTodaySheetProps) {
  const { t } = useTranslation();
  // A colleague's promotion must not turn Start into End under the finger.
  const [seen] = useState(running);
  const params = { storeId: useOwnStoreId() };
  const list = useApiQuery(listPromotions, { params });
  const today = list.isFetchedAfterMount ? list.data?.today : undefined;
  const start = useApiMutation(createPromotion, {
    label: t("promotions.double.action"),
    onSuccess() {
      announce(t("promotions.running", { multiplier: 2 }));
      onClose();
    },
  });
  const manage = (
    <Button
      variant="ghost"
      size="medium"
      label={t("promotions.manage")}
      onPress={() => {
        onClose();
        router.push("/staff/promotions");
      }}
    />
  );

  if (seen) {
    const promotion = list.data?.items.find(({ id }) => id === seen.id) ?? seen;
    return <EndPromotionSheet {...{ promotion, onClose }}>{manage}</EndPromotionSheet>;
  }
  return (
    <ConfirmSheet
      open
      title={t("promotions.double.title")}
      subtitle={today ? formatDay(today) : " "}
      message={t("promotions.double.help")}
      confirmLabel={t("promotions.double.confirm")}
      loading={start.isPending || !list.isFetchedAfterMount}
      disabled={list.isError}
      error={start.error?.message ?? list.error?.message}
      onConfirm={() => {
        const title = t("promotions.double.name");
        if (today) start.mutate({ params, body: { title, multiplier: 2, from: today, to: today } });
      }}
      onClose={onClose}
    >
      {manage}
    </ConfirmSheet>
  );
}
