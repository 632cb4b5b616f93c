import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { useGravestTrouble } from "@/hooks/store/useStatus";

/** For the header of staff mode, where its coming and going moves no key. */
export default function TroubleButton() {
  const { t } = useTranslation();
  const trouble = useGravestTrouble();
  if (!trouble) return null;
  return (
    <Button
      variant="destructive"
      size="small"
      icon="warning-outline"
      label={t(`owner.trouble.${trouble}`)}
      onPress={() => router.push("/staff/status")}
    />
  );
}
