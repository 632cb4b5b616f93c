import type { Voucher } from "@store-stamp/contract/loyalty/card";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";

import { voucherOutcome, voucherTitle } from "./voucherText";

interface VouchersCardProps {
  title: string;
  vouchers: Voucher[];
}

export default function VouchersCard({ title, vouchers }: VouchersCardProps) {
  const { t } = useTranslation();
  if (vouchers.length === 0) return null;
  return (
    <RowsCard title={title}>
      {vouchers.map((voucher) => (
        <Row
          key={voucher.id}
          icon="ticket-outline"
          tone={voucher.state === "waiting" ? "brand" : "neutral"}
          title={voucherTitle(voucher)}
          subtitle={
            voucherOutcome(voucher) ?? t("cards.voucher.waitingRow", { code: voucher.code })
          }
          onPress={() => router.push(`/cards/${voucher.cardId}/${voucher.id}`)}
        />
      ))}
    </RowsCard>
  );
}
