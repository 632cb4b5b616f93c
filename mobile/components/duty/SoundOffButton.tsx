import { useTranslation } from "react-i18next";

import IconButton from "@/components/ui/IconButton";
import { chime, useSoundNeedsTouch } from "@/services/chime";

/** After a reload a browser may stay silent until touched, and nobody touches a kitchen's tablet. */
export default function SoundOffButton() {
  const { t } = useTranslation();
  if (!useSoundNeedsTouch()) return null;
  return <IconButton marked icon="volume-mute-outline" label={t("duty.soundOn")} onPress={chime} />;
}
