import type { Card } from "@store-stamp/contract/loyalty/card";
import type { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { type CardTerms, canRedeem } from "@store-stamp/contract/loyalty/terms";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Summary from "@/components/ui/Summary";
import type { ApiMutation } from "@/hooks/api/useApiMutation";
import type { InputOf } from "@/services/api/client";
import { formatBalance } from "@/utils/format";

import RedeemPointsSheet from "./RedeemPointsSheet";
import RedeemStampsSheet from "./RedeemStampsSheet";

export type RedeemableCard = CardTerms & Pick<Card, "id" | "rewardsEarned">;

interface RedeemSheetProps {
  /** Keep it fresh: the sheet says so if someone else redeems while it is open. */
  card: RedeemableCard;
  /** In place of the customer's texts. Staff hand the reward over on the spot. */
  atCounter?: Record<"title" | "subtitle" | "message" | "confirmLabel", string>;
  request: ApiMutation<typeof redeem>;
  onClose: () => void;
}

/** What the sheet of either type of card is given. */
export interface SpendSheetProps extends Pick<RedeemSheetProps, "card" | "onClose"> {
  wording: RedeemSheetProps["atCounter"];
  loading: boolean;
  error: string | undefined;
  /** Another choice would be a second redemption, beside the one whose answer is still to come. */
  isFixed: boolean;
  onSpend: (choice: InputOf<typeof redeem>["body"]) => void;
}

/** Mount it when it opens, since it remembers the card as it was seen then. */
export default function RedeemSheet({ card, atCounter, request, onClose }: RedeemSheetProps) {
  const { t } = useTranslation();
  const [seenRewardsEarned, setSeen] = useState(card.rewardsEarned);
  const { error, isPending, isSuccess, variables } = request;
  const isFixed = isPending || error?.code === "unsettled";

  if (card.rewardsEarned !== seenRewardsEarned && !isFixed && !isSuccess) {
    const change = card.rewardsEarned > seenRewardsEarned ? "redeemed" : "undone";
    return (
      <ConfirmSheet
        open
        title={t("cards.redeem.changed.title")}
        subtitle={atCounter?.subtitle}
        confirmLabel={t("common.confirm")}
        error={error?.code === "card_changed" ? undefined : error?.message}
        onConfirm={onClose}
        onClose={onClose}
      >
        <Banner
          tone="warn"
          icon="alert-circle-outline"
          message={t(`cards.redeem.changed.${change}`)}
        />
        <Summary
          lines={[[t("cards.redeem.changed.now"), formatBalance(card.type, card.balance)]]}
        />
        {canRedeem(card) && (
          <Button
            variant="ghost"
            size="medium"
            label={t("cards.redeem.changed.again")}
            onPress={() => {
              request.reset();
              setSeen(card.rewardsEarned);
            }}
          />
        )}
      </ConfirmSheet>
    );
  }

  const SpendSheet = card.type === "stamp" ? RedeemStampsSheet : RedeemPointsSheet;
  return (
    <SpendSheet
      {...{ card, isFixed, onClose }}
      wording={atCounter}
      loading={isPending}
      error={error?.message}
      onSpend={(choice) => {
        const body = { ...choice, seenRewardsEarned, ...(atCounter && { atCounter: true }) };
        request.mutate(isFixed && variables ? variables : { params: { id: card.id }, body });
      }}
    />
  );
}
