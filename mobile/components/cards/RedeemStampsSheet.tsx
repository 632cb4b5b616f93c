import type { Card } from "@store-stamp/contract/loyalty/card";
import type { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Summary from "@/components/ui/Summary";
import type { ApiMutation } from "@/hooks/api/useApiMutation";
import { formatBalance } from "@/utils/format";

export interface RedeemSheetProps {
  card: Pick<Card, "id" | "type" | "balance" | "threshold" | "rewardText">;
  /** In place of the customer's texts, for staff. */
  wording?: Record<"title" | "subtitle" | "message" | "confirmLabel", string>;
  open: boolean;
  request: ApiMutation<typeof redeem>;
  onClose: () => void;
}

export default function RedeemStampsSheet({ card, request, wording, ...sheet }: RedeemSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheet}
      title={t("cards.redeem.stampTitle")}
      message={t("cards.redeem.stampHelp")}
      confirmLabel={t("cards.redeem.confirm")}
      {...wording}
      loading={request.isPending}
      error={request.error?.message}
      onConfirm={() => request.mutate({ params: { id: card.id } })}
    >
      <Summary
        lines={[
          [t("cards.redeem.reward"), card.rewardText],
          [t("cards.redeem.spent"), formatBalance("stamp", card.threshold)],
          [
            t("cards.redeem.left.stamp"),
            formatBalance("stamp", Math.max(card.balance - card.threshold, 0)),
          ],
        ]}
      />
    </ConfirmSheet>
  );
}
