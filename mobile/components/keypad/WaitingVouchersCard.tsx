import { useState } from "react";
import { useTranslation } from "react-i18next";

import { voucherTitle } from "@/components/cards/voucherText";
import Badge from "@/components/ui/Badge";
import Button from "@/components/ui/Button";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import { useOnline } from "@/hooks/api/useOnline";

import HandOverSheet, { type WaitingVoucher } from "./HandOverSheet";

const shownAtFirst = 2;

interface WaitingVouchersCardProps {
  vouchers: WaitingVoucher[];
}

export default function WaitingVouchersCard({ vouchers }: WaitingVouchersCardProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [showsAll, setShowsAll] = useState(false);
  const [handing, setHanding] = useState<WaitingVoucher | null>(null);
  const shown = showsAll ? vouchers : vouchers.slice(0, shownAtFirst);

  return (
    <>
      {vouchers.length > 0 && (
        <RowsCard
          title={t("keypad.voucher.waiting")}
          action={<Badge label={String(vouchers.length)} />}
        >
          {shown.map((voucher) => (
            <Row
              key={voucher.id}
              title={`${voucher.code} · ${voucherTitle(voucher)}`}
              subtitle={voucher.maskedPhone}
              trailing={
                <Button
                  variant="soft"
                  size="medium"
                  label={t("keypad.voucher.handOver")}
                  aria-label={t("keypad.voucher.handOverOne", { code: voucher.code })}
                  disabled={!online}
                  onPress={() => setHanding(voucher)}
                />
              }
            />
          ))}
          {shown.length < vouchers.length && (
            <Button
              variant="ghost"
              size="medium"
              label={t("common.seeAll")}
              onPress={() => setShowsAll(true)}
            />
          )}
        </RowsCard>
      )}
      {handing && <HandOverSheet voucher={handing} onClose={() => setHanding(null)} />}
    </>
  );
}
