import { getCardLink } from "@store-stamp/contract/devices/cardLinks";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import QrCode from "@/components/ui/QrCode";
import QueryState from "@/components/ui/QueryState";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";

interface CardQrSheetProps {
  cardId: string;
  maskedPhone: string;
  onClose: () => void;
}

/** For staff to turn toward a customer who asks for their card. */
export default function CardQrSheet({ cardId, maskedPhone, onClose }: CardQrSheetProps) {
  const { t } = useTranslation();
  const link = useApiQuery(getCardLink, { params: { id: cardId } }, { staleMs: 60_000 });
  return (
    <Sheet open title={t("devices.card.title")} subtitle={maskedPhone} onClose={onClose}>
      <QueryState compact query={link}>
        {({ url }) =>
          url ? (
            <>
              <QrCode value={url} label={t("devices.card.qr")} size={240} />
              <Text color="muted" className="text-center">
                {t("devices.card.help")}
              </Text>
            </>
          ) : (
            <Banner tone="neutral" message={t("devices.card.unreachable")} />
          )
        }
      </QueryState>
    </Sheet>
  );
}
