import { useTranslation } from "react-i18next";

import { spellTypedPhone } from "@/utils/typedPhone";

import TextField, { type TextFieldProps } from "./TextField";

export interface PhoneFieldProps extends Omit<TextFieldProps, "label"> {
  label?: string;
  /** Lets the system offer the device's own number. Leave it off for a customer's number. */
  own?: boolean;
}

export default function PhoneField({ label, own, onChangeText, ...field }: PhoneFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label ?? t("common.phone")}
      placeholder="010-0000-0000"
      inputMode="tel"
      autoComplete={own ? "tel" : "off"}
      onChangeText={(text) => onChangeText?.(spellTypedPhone(text))}
      {...field}
    />
  );
}
