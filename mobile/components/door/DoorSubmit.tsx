import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import Button from "@/components/ui/Button";
import type { Visit } from "@/hooks/waitlist/useDoorVisit";

export default function DoorSubmit({ visit }: { visit: Visit }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="danger" message={visit.step === "noPhone" ? null : visit.failure} />
      <Button
        label={t("board.door.submit")}
        disabled={!visit.canSubmit}
        loading={visit.isSending}
        onPress={visit.submit}
      />
    </>
  );
}
