import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

export default function NoPhoneButton({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="medium"
      label={t("board.door.noPhone")}
      disabled={!visit.isOpen}
      onPress={() => visit.setStep("noPhone")}
    />
  );
}
