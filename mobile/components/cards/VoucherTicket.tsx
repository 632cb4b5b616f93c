import type { Voucher } from "@store-stamp/contract/loyalty/card";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Appear from "@/components/ui/Appear";
import Badge from "@/components/ui/Badge";
import Banner from "@/components/ui/Banner";
import Card from "@/components/ui/Card";
import IconDisc from "@/components/ui/IconDisc";
import Text from "@/components/ui/Text";
import { formatMoment } from "@/utils/format";

import CardMark from "./CardMark";
import type { CardStyle } from "./cardStyle";
import { voucherOutcome, voucherTitle } from "./voucherText";

const icons = { used: "checkmark", void: "close" } as const;

interface VoucherTicketProps {
  voucher: Voucher;
  storeName: string;
  look: CardStyle;
}

export default function VoucherTicket({ voucher, storeName, look }: VoucherTicketProps) {
  const { t } = useTranslation();
  const { state } = voucher;
  const tone = state === "waiting" ? "brand" : "neutral";
  return (
    <>
      <Card className="items-center py-6">
        <Appear key={state} motion="land">
          {state === "waiting" ? (
            <CardMark large look={{ ...look, icon: "gift" }} />
          ) : (
            <IconDisc large icon={icons[state]} tone={tone} />
          )}
        </Appear>
        <View className="max-w-full">
          <Text color="muted" className="text-center">
            {storeName}
          </Text>
          <Text variant="heading" className="text-center">
            {voucherTitle(voucher)}
          </Text>
        </View>
        <Badge tone={tone} label={t(`cards.voucher.state.${state}`)} />
        <View className="my-2 h-px w-full bg-line" />
        <View className="items-center">
          <Text variant="caption">{t("cards.voucher.code")}</Text>
          <Text
            variant="hero"
            color={state === "waiting" ? look.color : "faint"}
            className={`tracking-widest ${state === "waiting" ? "" : "line-through"}`}
          >
            {voucher.code}
          </Text>
          <Text variant="caption">
            {t("cards.voucher.issuedAt", { moment: formatMoment(voucher.createdAt) })}
          </Text>
        </View>
      </Card>
      <Banner tone={tone} message={voucherOutcome(voucher) ?? t("cards.voucher.show")} />
    </>
  );
}
