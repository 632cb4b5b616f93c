import { useTranslation } from "react-i18next";

import ConfirmSheet from "@/components/ui/ConfirmSheet";
import { useCounterLayout } from "@/hooks/keypad/useCounterLayout";
import { useDoorVisit } from "@/hooks/waitlist/useDoorVisit";

import DoorOnPhone from "./DoorOnPhone";
import DoorOnTablet from "./DoorOnTablet";
import DoorTicket from "./DoorTicket";

interface DoorVisitProps {
  onOver: () => void;
}

export default function DoorVisit({ onOver }: DoorVisitProps) {
  const { t } = useTranslation();
  const layout = useCounterLayout();
  const visit = useDoorVisit(onOver);
  if (visit.ticket) return <DoorTicket wait={visit.ticket} onOver={onOver} />;
  return (
    <>
      {layout === "phone" ? (
        <DoorOnPhone visit={visit} />
      ) : (
        <DoorOnTablet visit={visit} sideBySide={layout === "sideways"} />
      )}
      <ConfirmSheet
        open={visit.step === "noPhone"}
        title={t("board.door.noPhoneTitle")}
        message={t("board.door.noPhoneHelp")}
        confirmLabel={t("wait.join.submit", { count: visit.partySize })}
        loading={visit.isSending}
        disabled={!visit.canSubmit}
        error={visit.failure}
        onConfirm={visit.submit}
        onClose={() => visit.setStep("size")}
      />
    </>
  );
}
