import { useTranslation } from "react-i18next";

import type { Typed } from "@/store/digitEntry";
import { phonePrefix } from "@/utils/digitFormats";
import { spellTypedPhone } from "@/utils/typedPhone";

import Readout, { type ReadoutLook } from "./Readout";

const blankNumber = "010-••••-••••";

export interface PhoneReadoutProps extends ReadoutLook {
  typed: Typed;
  label?: string;
  /** Shown in place of the digits, such as the masked number of a customer who was chosen. */
  standIn?: string;
}

/** The number being typed, with 010 filled in. */
export default function PhoneReadout({ typed, label, standIn, ...look }: PhoneReadoutProps) {
  const { t } = useTranslation();
  const shown = standIn ?? spellTypedPhone(phonePrefix + typed.digits);
  return (
    <Readout
      {...look}
      label={label ?? t("common.phone")}
      typed={shown}
      rest={blankNumber.slice(shown.length)}
      problem={typed.problem ? t(`pad.phone.${typed.problem}`) : undefined}
    />
  );
}
