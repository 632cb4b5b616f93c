import { getCompanionLink } from "@store-stamp/contract/waitlist/endpoints";
import { type Wait, isActive } from "@store-stamp/contract/waitlist/wait";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import QrCode from "@/components/ui/QrCode";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import Sheet from "@/components/ui/Sheet";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import { shareLink } from "@/utils/shareLink";

interface CompanionsCardProps {
  wait: Wait;
}

/** Hands the party a link for its companions, as a QR code or through the share sheet. */
export default function CompanionsCard({ wait }: CompanionsCardProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const canInvite = wait.viewer === "party" && isActive(wait.state);
  const link = useApiQuery(getCompanionLink, canInvite ? { params: { id: wait.id } } : null).data
    ?.link;
  const share = useMutation({ mutationFn: shareLink });
  if (!canInvite || !link) return null;

  return (
    <>
      <RowsCard>
        <Row
          icon="people-outline"
          title={t("wait.companions.action")}
          subtitle={t("wait.companions.help")}
          onPress={() => {
            share.reset();
            setOpen(true);
          }}
        />
      </RowsCard>
      <Sheet
        open={open}
        title={t("wait.companions.action")}
        subtitle={t("wait.companions.limits")}
        onClose={() => setOpen(false)}
        footer={
          <>
            <Banner message={share.data === "copied" ? t("wait.companions.copied") : null} />
            <Banner tone="danger" message={share.error && t("wait.companions.notShared")} />
            <Button
              icon="share-outline"
              label={t("wait.companions.share")}
              onPress={() => share.mutate(link)}
            />
          </>
        }
      >
        <QrCode value={link} label={t("wait.companions.qr")} size={220} />
      </Sheet>
    </>
  );
}
