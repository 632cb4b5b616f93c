import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import IconButton from "@/components/ui/IconButton";
import { useGravestTrouble } from "@/hooks/store/useStatus";

interface TroubleButtonProps {
  /** For its words as well as its icon. */
  hasRoom: boolean;
}

/** For the header of staff mode, where its coming and going moves no key. */
export default function TroubleButton({ hasRoom }: TroubleButtonProps) {
  const { t } = useTranslation();
  const trouble = useGravestTrouble();
  if (!trouble) return null;
  const button = {
    variant: "destructive",
    icon: "warning-outline",
    label: t(`owner.trouble.${trouble}`),
    onPress: () => router.push("/staff/status"),
  } as const;
  return hasRoom ? <Button {...button} size="small" /> : <IconButton {...button} />;
}
