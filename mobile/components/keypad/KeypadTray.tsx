import WriteTray from "@/components/ui/WriteTray";
import WriteTrayBar from "@/components/ui/WriteTrayBar";
import type { TrayWrite } from "@/hooks/api/useTrayWrites";
import type { Till } from "@/hooks/keypad/useSale";

import EnterAgainButton from "./EnterAgainButton";

interface KeypadTrayProps {
  till: Till;
  /** A phone has no room for the tray beside the keys. */
  compact?: boolean;
}

export default function KeypadTray({ till, compact }: KeypadTrayProps) {
  const Tray = compact ? WriteTrayBar : WriteTray;
  const actionFor = (write: TrayWrite, onDone?: () => void) => (
    <EnterAgainButton {...{ till, write, onDone }} />
  );
  return <Tray actionFor={actionFor} />;
}
