import { acceptClock } from "@store-stamp/contract/operator/endpoints";
import { inSeoul } from "@store-stamp/contract/time/seoul";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import Card from "@/components/ui/Card";
import ConfirmSheet from "@/components/ui/ConfirmSheet";
import Text from "@/components/ui/Text";
import { useApiMutation } from "@/hooks/api/useApiMutation";
import { useUser } from "@/store/session";

interface ClockJumpCardProps {
  jump: { seen: string; shown: string };
  isOnlyStore: boolean;
}

export default function ClockJumpCard({ jump, isOnlyStore }: ClockJumpCardProps) {
  const { t } = useTranslation();
  const isOwner = useUser()?.isOwner;
  const [isAsking, setIsAsking] = useState(false);
  const accept = useApiMutation(acceptClock, { onSuccess: () => setIsAsking(false) });
  const spell = (moment: string) => inSeoul(moment).format(t("common.dayWithYearFormat"));
  const dates = { seen: spell(jump.seen), shown: spell(jump.shown) };
  return (
    <Card>
      <Text>{t("owner.status.clockDates", dates)}</Text>
      {isOwner && isOnlyStore && (
        <Button
          variant="secondary"
          size="medium"
          label={t("owner.status.acceptClock")}
          onPress={() => setIsAsking(true)}
        />
      )}
      <ConfirmSheet
        destructive
        open={isAsking}
        title={t("owner.status.acceptClockTitle", dates)}
        message={t("owner.status.acceptClockHelp")}
        confirmLabel={t("owner.status.acceptClock")}
        loading={accept.isPending}
        error={accept.error?.message}
        onConfirm={() => accept.mutate({})}
        onClose={() => setIsAsking(false)}
      />
    </Card>
  );
}
