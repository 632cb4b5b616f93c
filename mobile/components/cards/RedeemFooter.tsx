import type { Card, Voucher } from "@store-stamp/contract/loyalty/card";
import { redeem } from "@store-stamp/contract/loyalty/cardEndpoints";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useOnline } from "@/hooks/api/useOnline";
import { useWritesUnderWay } from "@/hooks/api/useWritesUnderWay";

import RedeemSheet from "./RedeemSheet";

interface RedeemFooterProps {
  card: Card;
}

export default function RedeemFooter({ card }: RedeemFooterProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const awaitsAnswer = useWritesUnderWay(redeem).some(({ input }) => input.params.id === card.id);

  function showVoucher({ voucher }: { voucher: Voucher }) {
    setOpen(false);
    router.push(`/cards/${card.id}/${voucher.id}`);
  }
  const request = useApiMutation(redeem, {
    onSuccess: showVoucher,
    label: `${card.storeName} ${t("cards.voucher.title")}`,
  });

  return (
    <>
      <Button
        icon="gift-outline"
        label={t(`cards.redeem.${card.type}`)}
        disabled={!online || awaitsAnswer}
        onPress={() => {
          request.reset();
          setOpen(true);
        }}
      />
      {open && <RedeemSheet card={card} request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
