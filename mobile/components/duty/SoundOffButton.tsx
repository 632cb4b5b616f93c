import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import { chime, useSoundNeedsTouch } from "@/services/chime";

/** After a reload a browser may stay silent until touched, and nobody touches a kitchen's tablet. */
export default function SoundOffButton() {
  const { t } = useTranslation();
  if (!useSoundNeedsTouch()) return null;
  return (
    <Button
      variant="secondary"
      size="small"
      icon="volume-mute-outline"
      label={t("duty.soundOn")}
      onPress={chime}
    />
  );
}
