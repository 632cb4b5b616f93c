import type { Card, Voucher } from "@store-stamp/contract/loyalty/card";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";

import RedeemPointsSheet from "./RedeemPointsSheet";
import RedeemStampsSheet from "./RedeemStampsSheet";

interface RedeemFooterProps {
  card: Card;
}

export default function RedeemFooter({ card }: RedeemFooterProps) {
  const { t } = useTranslation();
  const online = useOnline();
  // Counts redemptions, so that the next one starts with an empty form.
  const [{ open, round }, setSheet] = useState({ open: false, round: 0 });
  const awaitsAnswer = useWritesUnderWay(redeem).some(({ input }) => input.params.id === card.id);

  function showVoucher({ voucher }: { voucher: Voucher }) {
    setSheet({ open: false, round: round + 1 });
    router.push(`/cards/${card.id}/${voucher.id}`);
  }
  const request = useApiMutation(redeem, {
    onSuccess: showVoucher,
    label: `${card.storeName} ${t("cards.voucher.title")}`,
  });
  const RedeemSheet = card.type === "stamp" ? RedeemStampsSheet : RedeemPointsSheet;

  return (
    <>
      <Button
        icon="gift-outline"
        label={t(`cards.redeem.${card.type}`)}
        disabled={!online || awaitsAnswer}
        onPress={() => {
          request.reset();
          setSheet({ open: true, round });
        }}
      />
      <RedeemSheet
        key={round}
        card={card}
        open={open}
        request={request}
        onClose={() => setSheet({ open: false, round })}
      />
    </>
  );
}
