import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import type { DigitEntry } from "@/store/digitEntry";
import { phonePrefix } from "@/utils/digitFormats";
import { spellTypedPhone } from "@/utils/typedPhone";

import Readout, { type ReadoutLook } from "./Readout";

const blankNumber = "010-••••-••••";

interface PhoneDigitsProps extends ReadoutLook {
  entry: DigitEntry;
  label?: string;
  /** Shown in place of the digits, such as the masked number of a customer who was chosen. */
  standIn?: string;
}

/** The number being typed, with 010 filled in. */
export default function PhoneDigits({ entry, label, standIn, ...look }: PhoneDigitsProps) {
  const { t } = useTranslation();
  const { digits, pasteRefused } = useStore(entry.store);
  const typed = standIn ?? spellTypedPhone(phonePrefix + digits);
  return (
    <Readout
      {...look}
      label={label ?? t("common.phone")}
      typed={typed}
      rest={blankNumber.slice(typed.length)}
      problem={pasteRefused ? t("pad.notAPhone") : undefined}
    />
  );
}
