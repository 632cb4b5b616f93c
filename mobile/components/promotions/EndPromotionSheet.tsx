import type { Offer, Promotion } from "@store-stamp/contract/loyalty/promotion";
import { endPromotion } from "@store-stamp/contract/loyalty/promotionEndpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useApiMutation } from "@/hooks/api/useApiMutation";

import { offerName, promotionPeriod } from "./promotionText";

interface EndPromotionSheetProps {
  promotion: Offer | Promotion;
  onClose: () => void;
  children?: ReactNode;
}

export default function EndPromotionSheet({
  promotion,
  onClose,
  children,
}: EndPromotionSheetProps) {
  const { t } = useTranslation();
  const end = useApiMutation(endPromotion, {
    label: `${promotion.title} ${t("promotions.end.action")}`,
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      open
      destructive
      title={offerName(promotion)}
      subtitle={"from" in promotion ? promotionPeriod(promotion) : " "}
      message={t("promotions.end.help")}
      confirmLabel={t("promotions.end.action")}
      loading={end.isPending}
      error={end.error?.message}
      onConfirm={() => end.mutate({ params: { id: promotion.id } })}
      onClose={onClose}
    >
      {children}
    </ConfirmSheet>
  );
}
