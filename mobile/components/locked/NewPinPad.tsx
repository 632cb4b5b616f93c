import { useState } from "react";
import { useTranslation } from "react-i18next";

import PinPad from "@/components/pad/PinPad";

interface NewPinPadProps {
  error?: string;
  disabled?: boolean;
  isSending: boolean;
  /** Either of the two times. */
  onTyped: () => void;
  onChosen: (pin: string) => void;
}

/** Asks for a new PIN twice. */
export default function NewPinPad({ error, disabled, isSending, ...on }: NewPinPadProps) {
  const { t } = useTranslation();
  const [{ first, differed }, setTry] = useState({ first: "", differed: false });

  function take(pin: string) {
    on.onTyped();
    setTry({ first: first ? "" : pin, differed: first !== "" && first !== pin });
    if (pin === first) on.onChosen(pin);
  }

  return (
    <PinPad
      label={t(first || isSending ? "locked.pinAgain" : "locked.newPin")}
      error={error ?? (differed ? t("locked.pinsDiffer") : undefined)}
      disabled={disabled || isSending}
      onEntered={take}
    />
  );
}
