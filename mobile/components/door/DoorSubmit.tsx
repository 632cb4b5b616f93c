import { useTranslation } from "react-i18next";

import Button from "@/components/ui/Button";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

export default function DoorSubmit({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t("board.door.submit")}
      disabled={!visit.canSubmit}
      loading={visit.isSending}
      onPress={visit.submit}
    />
  );
}
