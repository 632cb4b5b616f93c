import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import { useGravestTrouble } from "@/hooks/store/useStatus";

/** For Home, which is where an owner's own phone opens. */
export default function TroubleBanner() {
  const { t } = useTranslation();
  const trouble = useGravestTrouble();
  if (!trouble) return null;
  return (
    <Banner
      tone="danger"
      icon="warning-outline"
      title={t(`owner.trouble.${trouble}`)}
      message={t(`owner.advice.${trouble}`)}
      action={
        <Button
          variant="secondary"
          size="small"
          label={t("owner.status.see")}
          onPress={() => router.push("/staff/status")}
        />
      }
    />
  );
}
